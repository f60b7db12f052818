import { StyleSheet, View } from 'react-native';
import { isStale } from '#core/market/quotes.js';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { colors, radius, space } from '../../theme';
import { describePrice, nameOf } from '../../utils/words';
import { AppText, textWidth, Touchable } from '../ui';
import { DayChange } from './DayChange';
import { StaleClock } from './StaleClock';

function Price({ quote }) {
  const now = useNow();
  const online = useOnline();
  return (
    <View style={styles.price}>
      <View style={styles.amount}>
        {isStale(quote, { now, offline: !online }) && <StaleClock />}
        <AppText variant="label" style={styles.shrink}>
          {describePrice(quote.price, quote)}
        </AppText>
      </View>
      <DayChange quote={quote} />
    </View>
  );
}

/**
 * An instrument and its price, with any small `chart` between.
 * `children` go under a rule; other props make it a button.
 */
export function QuoteRow({ quote, item = quote, loading, chart, children, ...control }) {
  const Box = control.onPress ? Touchable : View;
  return (
    <Box style={styles.card} {...control}>
      <View style={styles.line}>
        <View style={styles.names}>
          <AppText variant="label" numberOfLines={2}>
            {nameOf(item, quote)}
          </AppText>
          <AppText variant="caption" color="muted">
            {item.symbol}
          </AppText>
        </View>
        {chart}
        {quote?.price != null ? (
          <Price quote={quote} />
        ) : (
          <AppText variant="caption" color="muted">
            {loading ? 'Loading…' : 'No price'}
          </AppText>
        )}
      </View>
      {children ? <View style={styles.below}>{children}</View> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.row,
    backgroundColor: colors.page,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(84) },
  price: { alignItems: 'flex-end', marginLeft: 'auto', minWidth: 76, maxWidth: '100%' },
  amount: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  below: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
});
