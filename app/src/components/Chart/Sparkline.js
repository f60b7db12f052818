import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { localDate } from '#core/ledger/dates.js';
import { since } from '#core/market/history.js';
import { pricesOf } from '#core/valuation/closes.js';
import { periodStarts } from '#core/valuation/periods.js';
import { colors } from '../../theme';
import { pathOf, scalesOf } from './geometry';

const BOX = { width: 56, height: 28, inset: 2 };

/** The month that leads up to a quote, the size of a word. */
export function Sparkline({ quote, history }) {
  const time = Date.parse(quote.asOf);
  const month = since(history, periodStarts(time).month);
  const values = pricesOf({ quote, history: month, currency: quote.currency }, localDate(time)).map(
    ([, price]) => Number(price),
  );
  if (values.length < 3) return null;
  return (
    <View aria-hidden testID="sparkline">
      <Svg width={BOX.width} height={BOX.height}>
        <Path
          d={pathOf(values, scalesOf([values], BOX))}
          fill="none"
          stroke={colors.brandMid}
          strokeWidth={1.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
