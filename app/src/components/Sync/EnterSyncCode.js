import { useState } from 'react';
import { useTask } from '../../hooks/useTask.js';
import { syncer } from '../../services/sync/syncer.js';
import { AppText, Dialog, Notice, Row } from '../ui/index.js';
import { CodeField } from './CodeField.js';
import { canScan, Scanner } from './Scanner';

const ENTERING = {
  title: 'Link this device',
  text:
    'The code is in the other device\'s Settings, under "Link another device". Both devices get ' +
    'both sets of portfolios, and this one takes on the settings of the other.',
};
const STEPS = {
  confirm: {
    title: 'Switch to this code?',
    text: "To keep all your devices in step, cancel, and enter this device's code on the new one.",
  },
  linked: { title: 'Devices linked', text: 'Your portfolios and settings now stay in step.' },
};

export function EnterSyncCode() {
  const [{ step, warning }, setDialog] = useState({});
  const [typed, setTyped] = useState('');
  const { run, busy, error, clear } = useTask();
  function show(next) {
    clear();
    setDialog({ step: next });
  }
  const link = (code) =>
    run(async () => {
      setTyped(code);
      try {
        await syncer.link(code, { leaveCurrent: step === 'confirm' });
      } catch (failure) {
        if (failure.code !== 'already_syncing') throw failure;
        return setDialog({ step: 'confirm', warning: failure.message });
      }
      syncer.cycle();
      setTyped('');
      show('linked');
    });
  function close() {
    if (busy) syncer.cancel();
    show(undefined);
  }
  const cancel = { label: 'Cancel', variant: 'secondary', onPress: close };
  const label = step === 'confirm' ? 'Switch' : 'Link';
  const submit = { label, busy, disabled: !typed, onPress: () => link(typed) };
  const { title, text } = STEPS[step] ?? ENTERING;
  return (
    <>
      {canScan && <Row icon="scan-outline" label="Scan QR code" onPress={() => show('scan')} />}
      <Row icon="keypad-outline" label="Enter code" onPress={() => show('type')} />
      <Dialog
        keepOpen
        visible={step !== undefined}
        title={title}
        actions={step === 'linked' ? [{ label: 'Done', onPress: close }] : [cancel, submit]}
        onClose={close}
      >
        {step === 'scan' && <Scanner onScan={link} />}
        {warning && <Notice tone="warning" message={warning} />}
        {step !== 'type' && error && <Notice tone="error" message={error} />}
        {step === 'type' && (
          <CodeField
            multiline
            blurOnSubmit
            numberOfLines={4}
            label="Sync code"
            value={typed}
            error={error}
            onChangeText={(next) => {
              clear();
              setTyped(next);
            }}
            onSubmitEditing={submit.onPress}
          />
        )}
        <AppText color="muted">{text}</AppText>
      </Dialog>
    </>
  );
}
