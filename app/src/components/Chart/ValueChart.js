import { useMemo } from 'react';
import { valueSeries } from '#core/valuation/series.js';
import { useAmounts } from '../../hooks/useAmounts';
import { useChartChoices } from '../../hooks/useChartChoices';
import { useLateValue } from '../../hooks/useLateValue';
import { useMarketSince } from '../../hooks/useMarketSince';
import { Gain } from '../Position/Gain';
import { RangeChart } from './RangeChart';

/** A portfolio's value over time. `valuation` is what `useValuation` gives. */
export function ValueChart({ valuation: { holdings, market, from } }) {
  const { money, hidden } = useAmounts();
  const choices = useChartChoices(market.quotes, from, market.now);
  const { range, index } = choices;
  const { input, loading } = useMarketSince(choices.from, holdings, market);
  const asked = useLateValue(
    useMemo(() => (loading ? null : { input, range, index }), [loading, input, range, index]),
  );
  const series = useMemo(() => asked && valueSeries(asked.input, asked), [asked]);
  const { period, missing = [] } = series ?? {};
  const lacking = missing.map(({ symbol }) => symbol).join(', ');
  return (
    <RangeChart
      label="Value over time"
      {...{ choices, series }}
      drawnRange={asked?.range}
      write={hidden ? undefined : (value) => money(value, market.currency)}
      gain={<Gain amount={period?.gain} pct={period?.pct} currency={market.currency} />}
      basis={period && (period.assumed ? 'what you hold now' : 'time-weighted')}
      note={lacking && `Earlier prices or exchange rates are missing for ${lacking}.`}
    />
  );
}
