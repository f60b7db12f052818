import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { allocationOf } from '#core/valuation/portfolio.js';
import { colors, radius, space } from '../../theme';
import { describeWeight } from '../../utils/words';
import { AppText } from '../ui';

const MAX_SLICES = 6;
// A circumference of 100, so that a weight is the length of its arc.
const RADIUS = 50 / Math.PI;
const GAP = 1;

const colorOf = (slice, index) => (slice.symbol ? colors.chart[index] : colors.chart.at(-1));

function Arc({ start, length, color }) {
  const drawn = Math.max(length - GAP, length / 2);
  return (
    <Circle
      r={RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={7.5}
      strokeDasharray={[drawn, 100 - drawn]}
      transform={`rotate(${start * 3.6 - 90})`}
    />
  );
}

export function AllocationRing({ rows }) {
  const slices = allocationOf({ rows }, MAX_SLICES);
  const lengths = slices.map(({ weight }) => Number(weight));
  const startOf = (index) => lengths.slice(0, index).reduce((a, b) => a + b, 0);
  return (
    <View style={styles.allocation}>
      <View role="img" aria-label="Allocation by value">
        <Svg width={96} height={96} viewBox="-20 -20 40 40">
          {slices.map((slice, index) => (
            <Arc
              key={index}
              start={startOf(index)}
              length={lengths[index]}
              color={colorOf(slice, index)}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        {slices.map((slice, index) => (
          <View key={index} accessible style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: colorOf(slice, index) }]} />
            <AppText variant="caption" numberOfLines={1} style={styles.symbol}>
              {slice.symbol ?? 'Others'}
            </AppText>
            <AppText variant="captionStrong">{describeWeight(slice.weight)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  allocation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xl,
    rowGap: space.sm,
  },
  legend: { flexGrow: 1, flexShrink: 1, gap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  symbol: { flexGrow: 1, flexShrink: 1 },
});
