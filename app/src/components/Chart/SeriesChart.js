import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { formatPercent } from '#core/money/format.js';
import { useAmounts } from '../../hooks/useAmounts';
import { locale } from '../../utils/locale';
import { countOf, describeDate } from '../../utils/words';
import { Extreme, Legend, TRADE_VERBS } from './Axes';
import { CompareSwitch } from './CompareSwitch';
import { extremesOf, tradesByPoint } from './geometry';
import { Plot } from './Plot';
import { Readout } from './Readout';
import { ScrubArea } from './ScrubArea';

const percent = (pct) => formatPercent(pct, { locale, digits: 1 });

function describeTrades(trades, { hidden, quantity }) {
  if (trades.length !== 1) return trades.length > 0 && countOf(trades.length, 'trade');
  const [{ kind, symbol, quantity: units }] = trades;
  return [TRADE_VERBS[kind], !hidden && quantity(units), symbol].filter(Boolean).join(' ');
}

/**
 * A series from core, drawn under its `summary`. `write(value)` words a value, and is absent while
 * values are hidden. Beside an index, both lines are drawn as percentages.
 */
export function SeriesChart(props) {
  const { label, series, summary, write, indexName, atTradePrice, compare, onCompare } = props;
  const { points, indexPct } = series;
  const amounts = useAmounts();
  const [chosen, setChosen] = useState(null);
  const cursor = points[chosen] ? chosen : null;
  const comparable = indexPct !== null && points.at(-1).pct !== null;
  const comparing = compare && comparable;
  const trades = useMemo(() => tradesByPoint(series), [series]);
  const lines = useMemo(
    () => (comparing ? ['pct', 'indexPct'] : ['value']).map((key) => points.map((it) => it[key])),
    [points, comparing],
  );

  const { low, high } = extremesOf(lines);
  const writeExtreme = comparing ? percent : write;
  const extreme = ({ place, value }) => (
    <Extreme place={place}>{writeExtreme?.(value) ?? '\u00a0'}</Extreme>
  );

  const at = cursor ?? points.length - 1;
  const { date, value, pct } = points[at];
  const point = {
    title: [describeDate(date), describeTrades(trades[at], amounts)].filter(Boolean).join(' · '),
    value: !comparing && write?.(value),
    pct,
    index: comparing && `${indexName} ${percent(points[at].indexPct)}`,
  };

  return (
    <View>
      <Readout point={cursor !== null && point}>
        {summary}
        {comparable && (
          <CompareSwitch name={indexName} pct={indexPct} value={comparing} onChange={onCompare} />
        )}
      </Readout>
      {extreme(high)}
      <ScrubArea
        label={label}
        valueText={[point.title, point.value, percent(pct), point.index].filter(Boolean).join(', ')}
        count={points.length}
        cursor={cursor}
        onCursor={setChosen}
      >
        {(width) => (
          <Plot {...{ lines, trades, width, cursor }} atTradePrice={atTradePrice && !comparing} />
        )}
      </ScrubArea>
      {extreme(low)}
      <Legend series={series} />
    </View>
  );
}
