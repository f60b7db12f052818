import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useSelector } from 'react-redux';
import { PROBLEMS } from '#core/sync/problems.js';
import { CopyButton } from '../components/Sync/CopyButton.js';
import { EnterSyncCode } from '../components/Sync/EnterSyncCode.js';
import { LeftOnServer } from '../components/Sync/LeftOnServer.js';
import { NewCodeButton } from '../components/Sync/NewCodeButton.js';
import { SyncStatus } from '../components/Sync/SyncStatus.js';
import { AppText, Card, Notice, Screen } from '../components/ui/index.js';
import { syncer } from '../services/sync/syncer.js';
import { selectSync } from '../store/syncSlice.js';
import { colors, space } from '../theme/index.js';

const QR_SIZE = 232;

function SyncCode() {
  const {
    data: code,
    error,
    refetch,
  } = useQuery({
    queryKey: ['syncCode'],
    queryFn: syncer.syncCode,
    gcTime: 0,
  });
  if (error) {
    const action = { label: 'Try again', onPress: () => refetch() };
    return <Notice tone="error" message={error.message} action={action} />;
  }
  if (!code) return null;
  return (
    <>
      <AppText>On your other device, open Settings and scan this, or enter the code.</AppText>
      <Card style={styles.card}>
        <View accessible role="img" aria-label="QR code of the sync code">
          <QRCode value={code} size={QR_SIZE} quietZone={space.lg} color={colors.brand} />
        </View>
        <AppText testID="sync-code" selectable variant="large" align="center" style={styles.code}>
          {code}
        </AppText>
        <CopyButton label="Copy code" text={code} />
      </Card>
      <Notice
        icon="lock-closed-outline"
        message="Keep it private: anyone with this code can read and change your portfolios. It is also the only way to get them back if you lose every device."
      />
      <NewCodeButton onChanged={refetch} />
    </>
  );
}

export default function SyncScreen({ navigation }) {
  const { enabled, problem } = useSelector(selectSync);
  const { isPaused, needsNewCode } = PROBLEMS[problem] ?? {};
  // Kept for the whole visit, so that linking again does not take its own confirmation away.
  const [wasCutOff] = useState(needsNewCode);
  return (
    <Screen title={isPaused ? 'Sync' : 'Link another device'} onBack={navigation.goBack}>
      <Card style={styles.status}>
        <SyncStatus turnOnAtOnce />
        {wasCutOff && <EnterSyncCode />}
      </Card>
      {!enabled && (
        <AppText color="muted">The code that links your devices shows while sync is on.</AppText>
      )}
      {enabled && !needsNewCode && <SyncCode />}
      <LeftOnServer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.xs, paddingVertical: space.sm },
  card: { alignItems: 'center', gap: space.md },
  code: { maxWidth: 360, letterSpacing: 1 },
});
