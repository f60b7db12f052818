import { useState } from 'react';
import { describeReason } from '../../utils/words';
import { describeOldRate } from '../Portfolio/SummaryNotes';
import { EditDialog } from '../Position/EditDialog';
import { AppText, Button, Notice, Section } from '../ui';
import { PositionFigures } from './PositionFigures';

export function PositionSection({ row, totalPending }) {
  const { holding, own, leftOut, oldRate, soldOut, pending } = row;
  const [editing, setEditing] = useState(false);
  const hasFigures = Boolean(own ?? leftOut);
  if (!hasFigures && holding.type === 'index') return null;

  const edit =
    hasFigures && !soldOut ? { label: 'Edit position' } : { label: 'Add position', icon: 'add' };
  return (
    <Section
      title="Your position"
      action={<Button variant="tonal" {...edit} onPress={() => setEditing(true)} />}
    >
      {leftOut && !pending && (
        <Notice tone="warning" message={`Left out of the total. ${describeReason(leftOut)}.`} />
      )}
      {oldRate && <Notice tone="warning" icon="time-outline" message={describeOldRate(oldRate)} />}
      {hasFigures ? (
        <PositionFigures row={row} totalPending={totalPending} />
      ) : (
        <AppText color="muted">
          You follow the price only. Add a quantity and a cost to see your gain.
        </AppText>
      )}
      {editing && <EditDialog row={row} onClose={() => setEditing(false)} />}
    </Section>
  );
}
