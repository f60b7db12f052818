import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Gain } from '../Position/Gain';
import { AppText } from '../ui';

/**
 * The figures over a chart. A scrubbed `point` is written on top of the period's, which are the
 * children, so that the chart never moves under the finger.
 */
export function Readout({ point, children }) {
  return (
    <View style={styles.period}>
      {children}
      {point && (
        <View aria-hidden testID="chart-point" style={styles.point}>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {point.title}
          </AppText>
          <AppText variant="label" color="brand" numberOfLines={1}>
            {point.value ? `${point.value}  ` : null}
            <Gain pct={point.pct} />
            {point.index && <AppText color="muted">{`  ${point.index}`}</AppText>}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  period: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    minHeight: 44,
    marginBottom: space.xs,
  },
  point: { ...StyleSheet.absoluteFill, justifyContent: 'center', backgroundColor: colors.page },
});
