import { currencyDigits } from '#core/money/currencies.js';
import { formatPercent, toneOf, UNKNOWN } from '#core/money/format.js';
import { useAmounts } from '../../hooks/useAmounts';
import { locale } from '../../utils/locale';
import { AppText } from '../ui';

/** "+$200.00 (+20.0%)", coloured as it is shown. With amounts hidden, the percentage alone. */
export function Gain({ amount, currency, pct, digits = 1, reveal, variant = 'label', ...text }) {
  const { money, hidden } = useAmounts({ reveal });
  const percent = pct != null && formatPercent(pct, { locale, digits });
  const sum = amount != null && !(hidden && percent) && money(amount, currency, { signed: true });
  const tone = sum ? toneOf(amount, currencyDigits(currency)) : toneOf(pct, digits);
  return (
    <AppText variant={variant} color={tone} {...text}>
      {(sum && percent ? `${sum} (${percent})` : sum || percent) || UNKNOWN}
    </AppText>
  );
}
