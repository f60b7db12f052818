import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SHARE_DAYS } from '#core/share/snapshot.js';
import { inGroups } from '#core/share/typed-code.js';
import { useTask } from '../../hooks/useTask.js';
import { hasShareSheet, openShareSheet } from '../../services/platform/shareSheet';
import { sharePortfolio } from '../../services/sync/shares.js';
import { colors, radius, space } from '../../theme/index.js';
import { AppText, Button, Dialog, IconButton, Notice } from '../ui/index.js';
import { CopyButton } from './CopyButton.js';

const invitation = ({ name, code, url }) =>
  `Listen to "${name}" on Portfolio Podcast: ${url}\nOr enter the code ${inGroups(code)} in the app.`;

export function ShareButton({ portfolioId }) {
  const dispatch = useDispatch();
  const [open, setOpen] = useState(false);
  const [share, setShare] = useState(null);
  const { run, busy, error } = useTask();
  const close = () => setOpen(false);
  const start = () => {
    setShare(null);
    setOpen(true);
    run(async () => setShare(await dispatch(sharePortfolio(portfolioId))));
  };
  return (
    <>
      <IconButton icon="share-outline" label="Share" onPress={start} />
      <Dialog
        visible={open}
        title="Share this portfolio"
        actions={[{ label: 'Close', variant: 'secondary', onPress: close }]}
        onClose={close}
      >
        {busy && !share && <ActivityIndicator aria-label="Making a code" color={colors.brand} />}
        {error && <Notice tone="error" message={error} />}
        {share && (
          <>
            <View style={styles.well}>
              <AppText testID="share-code" selectable variant="title" align="center">
                {inGroups(share.code)}
              </AppText>
              <AppText
                testID="share-link"
                selectable
                variant="caption"
                color="muted"
                align="center"
              >
                {share.url}
              </AppText>
            </View>
            {hasShareSheet && (
              <Button
                icon="share-outline"
                label="Send link"
                onPress={() => run(() => openShareSheet(invitation(share)))}
              />
            )}
            <CopyButton label="Copy link" text={share.url} />
          </>
        )}
        <AppText color="muted">
          Anyone with the code sees its name and symbols as they are now, for {SHARE_DAYS} days.
          Quantities and costs are never shared.
        </AppText>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  well: { padding: space.md, borderRadius: radius.row, backgroundColor: colors.well },
});
