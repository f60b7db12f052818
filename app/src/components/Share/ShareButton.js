import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { inGroups } from '#core/share/typed-code.js';
import { useShares } from '../../hooks/useShares.js';
import { useTask } from '../../hooks/useTask.js';
import { hasShareSheet, openShareSheet } from '../../services/platform/shareSheet';
import { syncer } from '../../services/sync/syncer.js';
import { selectPortfolio } from '../../store/librarySlice.js';
import { colors, radius, space } from '../../theme/index.js';
import { CopyButton } from '../Sync/CopyButton.js';
import { LeftOnServer } from '../Sync/LeftOnServer.js';
import { AppText, Button, Dialog, IconButton, Notice } from '../ui/index.js';
import { lastDayOf, ShareRow } from './ShareRow.js';
import { WithdrawButton } from './WithdrawButton.js';

const invitation = (name, { code, url }) =>
  `Listen to "${name}" on Portfolio Podcast: ${url}\nOr enter the code ${inGroups(code)} in the app.`;

function CurrentShare({ share, onSend }) {
  return (
    <>
      <View style={styles.well}>
        <AppText testID="share-code" selectable variant="title" align="center">
          {inGroups(share.code)}
        </AppText>
        <AppText testID="share-link" selectable variant="caption" color="muted" align="center">
          {share.url}
        </AppText>
      </View>
      {hasShareSheet && <Button icon="share-outline" label="Send link" onPress={onSend} />}
      <CopyButton label="Copy link" text={share.url} />
      <AppText color="muted">
        Anyone with the code sees its name and symbols as they are now, until {lastDayOf(share)}.
        Quantities and costs are never shared.
      </AppText>
      <WithdrawButton share={share} />
    </>
  );
}

export function ShareButton({ portfolioId }) {
  const name = useSelector((state) => selectPortfolio(state, portfolioId)?.name);
  const [open, setOpen] = useState(false);
  const [code, setCode] = useState(null);
  const { run, busy, error } = useTask();
  const shares = useShares().filter((share) => share.portfolioId === portfolioId);
  const current = shares.find((share) => share.code === code);
  const earlier = code ? shares.filter((share) => share !== current) : [];
  const close = () => setOpen(false);
  const send = () => run(() => openShareSheet(invitation(name, current)));
  const start = () => {
    setCode(null);
    setOpen(true);
    run(async () => setCode((await syncer.share(portfolioId)).code));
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
        {busy && !code && <ActivityIndicator aria-label="Making a code" color={colors.brand} />}
        {error && <Notice tone="error" message={error} />}
        {current && <CurrentShare share={current} onSend={send} />}
        <LeftOnServer>
          {code && !current && <Notice tone="success" message="The code is withdrawn." />}
        </LeftOnServer>
        {earlier.length > 0 && <AppText variant="label">Earlier codes that still work</AppText>}
        {earlier.map((share) => (
          <ShareRow key={share.code} share={share} />
        ))}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  well: { padding: space.md, borderRadius: radius.row, backgroundColor: colors.well },
});
