import { useAmountForm } from '../../hooks/useAmountForm';
import { FormDialog } from './FormDialog';
import { PositionFields } from './PositionFields';
import { useCheckedSave } from './questions';

export function EditDialog({ row: { holding, quote, leftOut }, onSave, onClose }) {
  // A cost in the old currency must not be saved under the new one's name.
  const avgCost = leftOut?.code === 'currency-changed' ? null : holding.avgCost;
  const form = useAmountForm({ quantity: holding.quantity, avgCost });
  const save = () => onSave(form.values);
  const { submit, question } = useCheckedSave({ form, costField: 'avgCost', quote, save });
  return (
    <FormDialog
      form={form}
      title={`Your ${holding.symbol} position`}
      question={question}
      onSave={submit}
      onClose={onClose}
    >
      <PositionFields form={form} item={holding} quote={quote} onSubmit={submit} />
    </FormDialog>
  );
}
