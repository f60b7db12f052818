import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useSnackbar } from '../../context/SnackbarContext.js';
import { useOnline } from '../../hooks/useOnline.js';
import { useTask } from '../../hooks/useTask.js';
import { deleteAllData } from '../../services/deleteAll.js';
import { selectEntitlement } from '../../store/entitlementSlice.js';
import { ShareCodes } from '../Share/ShareCodes.js';
import { AppText, Dialog, Notice, Row, Section } from '../ui/index.js';

const WARNING =
  'This erases your portfolios, briefings, cohosts, music and settings from this device and the ' +
  'server, and withdraws your share codes. Linked devices keep their own copy. It cannot be undone.';
const RADIO_MODE_GOES = 'Your Radio Mode purchase goes too, and cannot be restored.';

export function DeleteAllSection() {
  const [asking, setAsking] = useState(false);
  const online = useOnline();
  const { run, busy, error } = useTask();
  const { radioMode } = useSelector(selectEntitlement);
  const show = useSnackbar();
  const close = () => busy || setAsking(false);
  async function deleteAll() {
    await deleteAllData();
    // This also takes the place of any Undo that still shows.
    show({ message: 'Everything on this device is deleted.' });
  }
  return (
    <Section title="Your data">
      <ShareCodes />
      <Row danger icon="trash-outline" label="Delete all data" onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        title="Delete all data?"
        onClose={close}
        actions={[
          { label: 'Cancel', variant: 'secondary', disabled: busy, onPress: close },
          {
            label: 'Delete everything',
            variant: 'danger',
            busy,
            onPress: () => run(deleteAll),
          },
        ]}
      >
        {error && <Notice tone="error" message={`Not everything was deleted. ${error}`} />}
        <AppText color="muted">{WARNING}</AppText>
        {radioMode && <Notice tone="warning" message={RADIO_MODE_GOES} />}
        {!online && (
          <Notice message="You are offline. What is on the server goes when the app next connects, so keep it installed until then." />
        )}
      </Dialog>
    </Section>
  );
}
