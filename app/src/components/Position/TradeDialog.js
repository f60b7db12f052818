import { addPurchase, recordSale, recordSplit } from '#core/valuation/trades.js';
import { useAmountForm } from '../../hooks/useAmountForm';
import { attempt } from '../../utils/attempt';
import { Field, Notice } from '../ui';
import { CostField } from './CostField';
import { FormDialog } from './FormDialog';
import { PositionPreview } from './PositionPreview';
import { useCheckedSave } from './questions';

export const TRADES = {
  purchase: {
    title: 'Add a purchase',
    icon: 'add-circle-outline',
    message: 'Your average cost is worked out again.',
    apply: addPurchase,
    fields: { quantity: 'Quantity bought', price: 'Price paid' },
  },
  sale: {
    title: 'Record a sale',
    icon: 'remove-circle-outline',
    message: 'Your quantity goes down. Your average cost stays the same.',
    apply: recordSale,
    fields: { quantity: 'Quantity sold' },
  },
  split: {
    title: 'Record a split',
    icon: 'git-branch-outline',
    message: 'For a 10-for-1 split, enter 10 new shares and 1 old share.',
    apply: recordSplit,
    fields: { newShares: 'New shares', oldShares: 'Old shares' },
  },
};

export function TradeDialog({ kind, row: { holding, quote }, onSave, onClose }) {
  const { title, message, apply, fields } = TRADES[kind];
  const names = Object.keys(fields);
  const form = useAmountForm(Object.fromEntries(names.map((name) => [name, null])), {
    required: true,
  });
  const { value: after, error } = form.valid ? attempt(() => apply(holding, form.values)) : {};
  const priced = { quote, currency: holding.quoteCurrency ?? quote?.currency };
  const save = () => after && onSave(after);
  const { submit, question } = useCheckedSave({ form, costField: 'price', quote, save });

  return (
    <FormDialog
      form={form}
      title={title}
      message={message}
      question={question}
      onSave={submit}
      onClose={onClose}
    >
      {names.map((name, index) => {
        const field = { label: fields[name], autoFocus: index === 0, onSubmitEditing: submit };
        return name === 'price' ? (
          <CostField key={name} form={form} name={name} {...priced} {...field} />
        ) : (
          <Field key={name} {...form.field(name)} {...field} />
        );
      })}
      {error && <Notice tone="error" message={error} />}
      {after?.quantity === null && (
        <Notice message="That is all you hold, so the position is cleared." />
      )}
      {after && <PositionPreview item={holding} position={after} {...priced} />}
    </FormDialog>
  );
}
