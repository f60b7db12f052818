import { useState } from 'react';
import { useOnline } from '../../hooks/useOnline.js';
import { useTask } from '../../hooks/useTask.js';
import { deleteAllData } from '../../services/deleteAll.js';
import { AppText, Dialog, Notice, Row, Section } from '../ui/index.js';

const WARNING =
  'This erases your portfolios, briefings and settings from this device, deletes the synced copy ' +
  'and withdraws your share codes. Linked devices keep their own copy. It cannot be undone.';

export function DeleteAllSection() {
  const [asking, setAsking] = useState(false);
  const online = useOnline();
  const { run, busy, error } = useTask();
  const close = () => setAsking(false);
  return (
    <Section title="Your data">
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
            onPress: () => run(deleteAllData),
          },
        ]}
      >
        {error && <Notice tone="error" message={`Not everything was deleted. ${error}`} />}
        <AppText color="muted">{WARNING}</AppText>
        {!online && (
          <Notice message="You are offline. What is on the server goes when the app next connects, so keep it installed until then." />
        )}
      </Dialog>
    </Section>
  );
}
