import { useState } from 'react';
import { sayName } from '#core/speech/index.js';
import { Row, Section } from '../ui';
import { SayAsDialog } from './SayAsDialog';

export function SayAsSection({ holding }) {
  const [editing, setEditing] = useState(false);
  return (
    <Section title="In briefings">
      <Row
        icon="mic-outline"
        label="Say it as"
        value={holding.sayAs ?? sayName(holding).spoken}
        onPress={() => setEditing(true)}
      />
      {editing && <SayAsDialog holding={holding} onClose={() => setEditing(false)} />}
    </Section>
  );
}
