import { useState } from 'react';
import { useTask } from '../../hooks/useTask.js';
import { syncer } from '../../services/sync/syncer.js';
import { CodeField } from '../Share/CodeField.js';
import { AppText, Dialog, Notice, Row } from '../ui/index.js';
import { canScan, Scanner } from './Scanner';

const WHAT_HAPPENS =
  'The code is in the other device\'s Settings, under "Link another device". Both devices get ' +
  'both sets of portfolios, and this one takes on the settings of the other.';

export function EnterSyncCode() {
  const [mode, setMode] = useState(null);
  const [typed, setTyped] = useState('');
  const { run, busy, error, clear } = useTask();
  function show(next) {
    clear();
    setMode(next);
  }
  const link = (code) =>
    run(async () => {
      setTyped(code);
      await syncer.link(code);
      setTyped('');
      setMode('linked');
    });
  const close = () => show(null);
  const cancel = { label: 'Cancel', variant: 'secondary', onPress: close };
  const submit = { label: 'Link', busy, disabled: !typed, onPress: () => link(typed) };
  const linked = mode === 'linked';
  return (
    <>
      {canScan && <Row icon="scan-outline" label="Scan QR code" onPress={() => show('scan')} />}
      <Row icon="keypad-outline" label="Enter code" onPress={() => show('type')} />
      <Dialog
        keepOpen
        visible={mode !== null}
        title={linked ? 'Devices linked' : 'Link this device'}
        actions={linked ? [{ label: 'Done', onPress: close }] : [cancel, submit]}
        onClose={close}
      >
        {mode === 'scan' && <Scanner onScan={link} />}
        {mode === 'scan' && error && <Notice tone="error" message={error} />}
        {mode === 'type' && (
          <CodeField
            multiline
            blurOnSubmit
            numberOfLines={4}
            label="Sync code"
            value={typed}
            error={error}
            onChangeText={(text) => {
              clear();
              setTyped(text);
            }}
            onSubmitEditing={submit.onPress}
          />
        )}
        <AppText color="muted">
          {linked ? 'Your portfolios and settings now stay in step.' : WHAT_HAPPENS}
        </AppText>
      </Dialog>
    </>
  );
}
