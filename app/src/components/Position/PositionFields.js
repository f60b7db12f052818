import { Field } from '../ui';
import { CostField } from './CostField';
import { PositionPreview } from './PositionPreview';

/** Quantity and average cost, for a `useAmountForm` of those two. */
export function PositionFields({ form, item, quote, onSubmit }) {
  const priced = { quote, currency: quote?.currency ?? item.quoteCurrency };
  return (
    <>
      <Field label="Quantity" {...form.field('quantity')} onSubmitEditing={onSubmit} />
      <CostField
        form={form}
        name="avgCost"
        label="Average cost"
        {...priced}
        onSubmitEditing={onSubmit}
      />
      <PositionPreview
        holding={{ type: item.type, symbol: item.symbol, ...form.values }}
        {...priced}
      />
    </>
  );
}
