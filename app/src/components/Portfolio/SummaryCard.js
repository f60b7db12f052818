import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAmounts } from '../../hooks/useAmounts';
import { setDevice } from '../../store/deviceSlice';
import { colors, space } from '../../theme';
import { BigFigure } from '../Position/BigFigure';
import { Gain } from '../Position/Gain';
import { StaleClock } from '../Quote';
import { AppText, Card, IconButton } from '../ui';
import { AllocationRing } from './AllocationRing';
import { Breadth } from './Breadth';
import { SummaryNotes } from './SummaryNotes';

function Stat({ label, children }) {
  return (
    <View accessible style={styles.stat}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

function Performer({ label, holding: { symbol, gainPct } }) {
  return (
    <Stat label={label}>
      <AppText variant="label">
        {symbol} <Gain pct={gainPct} />
      </AppText>
    </Stat>
  );
}

function Totals({ rows, total }) {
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
        <Stat label="Total gain">
          <Gain amount={total.gain} pct={total.gainPct} currency={currency} testID="total-gain" />
        </Stat>
      </View>
      {rows.filter(({ weight }) => weight).length > 1 && (
        <>
          <View style={styles.rule} />
          <AllocationRing rows={rows} />
          <View style={styles.pair}>
            <Performer label="Best overall" holding={total.best} />
            <Performer label="Worst overall" holding={total.worst} />
          </View>
        </>
      )}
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

export function SummaryCard({ rows, total, loading, pending }) {
  const waiting = pending || (loading && !rows.some(({ quote }) => quote));
  const Figures = total.value === null ? Watchlist : Totals;
  return (
    <Card raised testID="summary" style={styles.card}>
      {waiting ? (
        <AppText variant="heading" color="muted">
          Loading prices…
        </AppText>
      ) : (
        <>
          <Figures rows={rows} total={total} />
          <SummaryNotes total={total} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  eye: { position: 'absolute', top: -14, right: -12 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm },
  stat: { flexGrow: 1, flexShrink: 1, minWidth: '46%' },
  rule: { height: 1, backgroundColor: colors.hairline },
});
