import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAmounts } from '../../hooks/useAmounts';
import { setDevice } from '../../store/deviceSlice';
import { colors, space } from '../../theme';
import { ValueChart } from '../Chart/ValueChart';
import { BigFigure } from '../Position/BigFigure';
import { Gain } from '../Position/Gain';
import { hasOtherGains } from '../Position/GainFigures';
import { Stat } from '../Position/Stat';
import { StaleClock } from '../Quote';
import { AppText, Card, IconButton } from '../ui';
import { Breadth } from './Breadth';
import { Breakdown } from './Breakdown';
import { SummaryNotes } from './SummaryNotes';

function Totals({ total }) {
  const dispatch = useDispatch();
  const { money, hidden } = useAmounts();
  const { currency } = total;
  return (
    <>
      <View>
        <View style={styles.line}>
          <AppText variant="captionStrong" color="muted">
            Total value
          </AppText>
          {total.stale && <StaleClock />}
        </View>
        <BigFigure testID="total-value">{money(total.value, currency)}</BigFigure>
        <AppText variant="caption" color="muted">
          Cost {money(total.cost, currency)}
        </AppText>
        <IconButton
          icon={hidden ? 'eye-off-outline' : 'eye-outline'}
          label={hidden ? 'Show amounts' : 'Hide amounts'}
          onPress={() => dispatch(setDevice({ hideAmounts: !hidden }))}
          style={styles.eye}
        />
      </View>
      <View style={styles.pair}>
        <Stat label={total.dayLabel}>
          <Gain amount={total.dayChange} pct={total.dayPct} digits={2} currency={currency} />
        </Stat>
        <Stat label={hasOtherGains(total) ? 'Unrealised gain' : 'Total gain'}>
          <Gain amount={total.gain} pct={total.gainPct} currency={currency} testID="total-gain" />
        </Stat>
      </View>
    </>
  );
}

function Watchlist({ rows, total }) {
  if (!rows.some(({ quote }) => quote)) return <AppText variant="heading">No prices yet</AppText>;
  return (
    <Stat label={total.dayLabel}>
      <Breadth total={total} variant="heading" />
      {total.leftOut.length === 0 && (
        <AppText variant="caption" color="muted">
          Open an item and add your position to see your gain and loss.
        </AppText>
      )}
    </Stat>
  );
}

function Summary({ valuation }) {
  const { rows, total } = valuation;
  const valued = total.value !== null;
  return (
    <>
      {valued ? <Totals total={total} /> : <Watchlist rows={rows} total={total} />}
      <SummaryNotes total={total} />
      {rows.some(({ shown, history }) => shown && history?.closes.length > 0) && (
        <View style={styles.ruled}>
          <ValueChart valuation={valuation} />
        </View>
      )}
      {valued && (
        <View style={styles.ruled}>
          <Breakdown rows={rows} total={total} />
        </View>
      )}
    </>
  );
}

/** `valuation` is what `useValuation` gives. */
export function SummaryCard({ valuation }) {
  const { rows, pending, status } = valuation;
  const waiting = pending || (status.loading && !rows.some(({ quote }) => quote));
  return (
    <Card raised testID="summary">
      {waiting ? (
        <AppText variant="heading" color="muted">
          Loading prices…
        </AppText>
      ) : (
        <Summary valuation={valuation} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  eye: { position: 'absolute', top: -12, right: -10 },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.sm,
  },
  ruled: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
});
