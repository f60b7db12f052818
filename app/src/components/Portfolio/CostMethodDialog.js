import { useUndoable } from '../../hooks/useUndoable';
import { setCostMethod } from '../../services/library/edits';
import { ChoiceDialog } from '../ui';

const COST_METHODS = [
  {
    id: 'average',
    label: 'Average cost',
    detail: 'A sale costs the average of all that you held.',
  },
  { id: 'fifo', label: 'First in, first out', detail: 'A sale uses up your oldest shares first.' },
];

export const costMethodName = (method) =>
  COST_METHODS.find(({ id }) => id === method)?.label ?? method;

export function CostMethodDialog({ portfolio: { id, costMethod }, ...dialog }) {
  const saveEdit = useUndoable();
  return (
    <ChoiceDialog
      title="Cost method"
      message="It decides how much of your gain counts as realised. The overall gain stays the same."
      options={COST_METHODS}
      chosen={costMethod}
      onChoose={(method) =>
        method !== costMethod && saveEdit(setCostMethod(id, method), 'Cost method changed')
      }
      {...dialog}
    />
  );
}
