import { useAmountForm } from '../../hooks/useAmountForm';
import { useUndoable } from '../../hooks/useUndoable';
import { setPosition } from '../../services/library/edits';
import { FormDialog } from './FormDialog';
import { PositionFields } from './PositionFields';
import { useCheckedSave } from './questions';

/** The quick way to state a position: a quantity and an average cost, as of today. */
export function EditDialog({ row: { holding, quote, leftOut, soldOut }, onClose }) {
  const saveEdit = useUndoable();
  // A cost in the old currency must not be saved under the new one's name.
  const inOldCurrency = leftOut?.code === 'currency-changed';
  const form = useAmountForm({
    quantity: soldOut ? null : holding.quantity,
    avgCost: inOldCurrency ? null : holding.avgCost,
  });
  const save = () => {
    // Only what differs from `shown` is written, so another device's edit to the rest stays.
    const shown = inOldCurrency ? { ...form.opened, avgCost: holding.avgCost } : form.opened;
    const position = { ...form.values, shown, quoteCurrency: quote?.currency };
    if (form.dirty || inOldCurrency) saveEdit(setPosition(holding.id, position), 'Position saved');
    onClose();
  };
  const clear = () => {
    saveEdit(setPosition(holding.id, { quantity: null, avgCost: null }), 'Position cleared');
    onClose();
  };
  const held = !soldOut && (holding.quantity ?? holding.avgCost);
  const { submit, question } = useCheckedSave({ form, costField: 'avgCost', quote, save });
  return (
    <FormDialog
      dirty={form.dirty}
      title={`Your ${holding.symbol} position`}
      question={question}
      removal={held && { label: 'Clear position', onPress: clear }}
      onSave={submit}
      onClose={onClose}
    >
      <PositionFields form={form} item={holding} quote={quote} onSubmit={submit} />
    </FormDialog>
  );
}
