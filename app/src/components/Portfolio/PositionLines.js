import { StyleSheet, View } from 'react-native';
import { useAmounts } from '../../hooks/useAmounts';
import { space } from '../../theme';
import { describeReason, describeWeight } from '../../utils/words';
import { Gain } from '../Position/Gain';
import { AppText } from '../ui';
import { describeOldRate } from './SummaryNotes';

function Held({ row: { weight, gainPct, dayLabel }, amounts, totalPending }) {
  const { money } = useAmounts();
  const { value, gain, dayChange, currency } = amounts;
  return (
    <>
      <View style={styles.line}>
        <AppText variant="label" color="brand" style={styles.shrink}>
          {money(value, currency)}
        </AppText>
        <Gain amount={gain} pct={gainPct} currency={currency} style={styles.right} />
      </View>
      <View style={styles.line}>
        <AppText variant="caption" color="muted" style={styles.shrink}>
          {!totalPending && (weight ? `${describeWeight(weight)} of total` : 'Not in the total')}
        </AppText>
        <AppText variant="caption" color="muted" style={styles.right}>
          {dayLabel} <Gain variant="caption" amount={dayChange} currency={currency} />
        </AppText>
      </View>
    </>
  );
}

function SoldOut({ amounts: { realised, currency } }) {
  return (
    <View style={styles.line}>
      <AppText variant="captionStrong" color="muted">
        Sold out
      </AppText>
      <AppText variant="caption" color="muted" style={styles.right}>
        Realised <Gain variant="captionStrong" amount={realised} currency={currency} />
      </AppText>
    </View>
  );
}

/** The lower half of a holding's card. */
export function PositionLines({ row, totalPending }) {
  const { holding, own, shown, soldOut, leftOut, oldRate } = row;
  const Figures = soldOut ? SoldOut : Held;
  const warning =
    (leftOut && describeReason(leftOut)) ??
    (holding.conflict && 'Another device has a different position') ??
    (oldRate && describeOldRate(oldRate));
  return (
    <>
      {own && <Figures row={row} amounts={shown ?? own} totalPending={totalPending} />}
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
