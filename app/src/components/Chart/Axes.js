import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { space } from '../../theme';
import { describeDate } from '../../utils/words';
import { AppText } from '../ui';
import { TradeMark } from './Plot';

export const TRADE_VERBS = { buy: 'Bought', sell: 'Sold' };

function Caption(props) {
  return <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3} {...props} />;
}

/** The chart's high or low, written at its `place` along the line. */
export function Extreme({ place, children }) {
  return (
    <View aria-hidden style={styles.line}>
      <View style={{ flexGrow: place }} />
      <Caption numberOfLines={1}>{children}</Caption>
      <View style={{ flexGrow: 1 - place }} />
    </View>
  );
}

/** Where the line starts, and what its marks mean. */
export function Legend({ series: { from, trades } }) {
  const marked = Object.entries(TRADE_VERBS).filter(([kind]) =>
    trades.some((it) => it.kind === kind),
  );
  return (
    <View style={styles.legend}>
      <Caption style={styles.start}>Since {describeDate(from)}</Caption>
      <View aria-hidden style={styles.keys}>
        {marked.map(([kind, verb]) => (
          <View key={kind} style={styles.line}>
            <Svg width={16} height={14}>
              <TradeMark kind={kind} x={7} y={7} />
            </Svg>
            <Caption>{verb}</Caption>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: space.xs },
  keys: { flexDirection: 'row', gap: space.sm },
  start: { flexGrow: 1 },
});
