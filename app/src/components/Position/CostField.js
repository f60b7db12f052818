import { DISPLAY_CURRENCIES } from '#core/money/currencies.js';
import { majorUnitCost, minorUnitHint } from '#core/valuation/minor-units.js';
import { locale } from '../../utils/locale';
import { Field, Notice } from '../ui';

function unitOf(currency) {
  if (!currency) return 'For one unit, in the currency it is quoted in (pounds, not pence)';
  const name = DISPLAY_CURRENCIES.find(({ code }) => code === currency)?.name ?? currency;
  return `${name}, for one share or unit`;
}

/** A price for one unit. It names its currency, and questions a figure that looks like pence. */
export function CostField({ form, name, label, quote, currency, ...field }) {
  const cost = form.values[name];
  const question = minorUnitHint(cost, quote, { locale });
  return (
    <>
      <Field
        label={currency ? `${label} (${currency})` : label}
        hint={unitOf(currency)}
        {...form.field(name)}
        {...field}
      />
      {question && (
        <Notice
          tone="warning"
          message={question}
          action={{
            label: 'Yes, use that',
            onPress: () => form.setValue(name, majorUnitCost(cost, quote)),
          }}
        />
      )}
    </>
  );
}
