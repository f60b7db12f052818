import { StyleSheet, View } from 'react-native';
import { useAmounts } from '../../hooks/useAmounts';
import { space } from '../../theme';
import { Gain } from '../Position/Gain';
import { AppText } from '../ui';
import { formatWeight } from './AllocationRing';

/** The lower half of a holding's card. */
export function PositionLines({
  row: { holding, own, shown, gainPct, weight, leftOut, dayLabel },
  pending,
}) {
  const { money, twinNotice } = useAmounts();
  const amounts = shown ?? own;
  const warning = twinNotice(holding) ?? (!pending && leftOut?.message);
  return (
    <>
      {amounts && (
        <>
          <View style={styles.line}>
            <AppText variant="label" color="brand" style={styles.shrink}>
              {money(amounts.value, amounts.currency)}
            </AppText>
            <Gain
              amount={amounts.gain}
              pct={gainPct}
              currency={amounts.currency}
              style={styles.right}
            />
          </View>
          <View style={styles.line}>
            <AppText variant="caption" color="muted" style={styles.shrink}>
              {!pending && (weight ? `${formatWeight(weight)} of total` : 'Not in the total')}
            </AppText>
            <AppText variant="caption" color="muted" style={styles.right}>
              {dayLabel}{' '}
              <Gain variant="caption" amount={amounts.dayChange} currency={amounts.currency} />
            </AppText>
          </View>
        </>
      )}
      {warning && (
        <AppText variant="caption" color="warning">
          {warning}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  shrink: { flexShrink: 1 },
  right: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
});
