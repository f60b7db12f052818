import { useState } from 'react';
import { useSnackbar } from '../../context/SnackbarContext.js';
import { useTask } from '../../hooks/useTask.js';
import { syncer } from '../../services/sync/syncer.js';
import { Button, Dialog, Notice } from '../ui/index.js';

const WHAT_HAPPENS =
  'The current code stops working, which cuts off a lost phone. Each linked device keeps what ' +
  'it has, and stops syncing until you enter the new code on it.';

function Confirmation({ onChanged, onClose }) {
  const show = useSnackbar();
  const { run, busy, error } = useTask();
  async function change() {
    await syncer.makeNewCode();
    await onChanged();
    onClose();
    show({ message: 'The code has changed. Enter it on your other devices.' });
  }
  return (
    <Dialog
      visible
      title="Get a new code?"
      message={WHAT_HAPPENS}
      onClose={() => busy || onClose()}
      actions={[
        { label: 'Cancel', variant: 'secondary', disabled: busy, onPress: onClose },
        { label: 'Change the code', busy, onPress: () => run(change) },
      ]}
    >
      {error && <Notice tone="error" message={`The code has not changed. ${error}`} />}
    </Dialog>
  );
}

export function NewCodeButton({ onChanged }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label="Lost a device? Get a new code"
        onPress={() => setAsking(true)}
      />
      {asking && <Confirmation onChanged={onChanged} onClose={() => setAsking(false)} />}
    </>
  );
}
