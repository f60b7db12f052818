import { useMemo } from 'react';
import { kindOf } from '#core/market/kinds.js';
import { formatPercent, formatPrice, toneOf, UNKNOWN } from '#core/money/format.js';
import { priceSeries } from '#core/valuation/series.js';
import { useChartChoices } from '../../hooks/useChartChoices';
import { useHistory } from '../../hooks/useHistory';
import { locale } from '../../utils/locale';
import { describePrice } from '../../utils/words';
import { AppText } from '../ui';
import { RangeChart } from './RangeChart';

function describeMove({ change, pct }, quote) {
  if (change === null) return UNKNOWN;
  const amount = formatPrice(change, quote, { locale, signed: true });
  if (kindOf(quote) === 'yield') return `${amount} points`;
  return `${amount} (${formatPercent(pct, { locale, digits: 1 })})`;
}

/** A holding's price over time, with the listener's trades at the prices that they paid. */
export function PriceChart({ row: { holding, quote }, from, now }) {
  const quotes = useMemo(() => [quote], [quote]);
  const choices = useChartChoices(quotes, from, now);
  const { range, index } = choices;
  const { data, awaited } = useHistory([holding], choices.from);
  const series = useMemo(
    () => priceSeries({ holding, quote, history: data[0], now }, { range, index }),
    [holding, quote, data, now, range, index],
  );
  return (
    <RangeChart
      atTradePrice
      label="Price over time"
      {...{ choices, series }}
      drawnRange={!awaited[0] && range}
      write={(price) => describePrice(price, quote)}
      gain={
        <AppText variant="label" color={toneOf(series.pct, 1)}>
          {describeMove(series, quote)}
        </AppText>
      }
    />
  );
}
