import { useNavigation } from '@react-navigation/native';
import { EnterSyncCode } from '../Sync/EnterSyncCode.js';
import { SyncStatus } from '../Sync/SyncStatus.js';
import { Row, Section } from '../ui/index.js';

export function SyncSection() {
  const navigation = useNavigation();
  return (
    <Section
      title="Your devices"
      note="No account is needed. Your data is encrypted on this device, and the server cannot read it."
    >
      <SyncStatus />
      <Row
        icon="qr-code-outline"
        label="Link another device"
        onPress={() => navigation.navigate('Sync')}
      />
      <EnterSyncCode />
    </Section>
  );
}
