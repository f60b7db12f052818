import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { describeMoment, describePrice, nameOf, TYPE_NAMES } from '../../utils/words';
import { BigFigure } from '../Position/BigFigure';
import { DayChange, StaleClock } from '../Quote';
import { AppText } from '../ui';

export function PriceHeader({ row: { holding, quote, stale }, loading }) {
  const now = useNow();
  const facts = [
    TYPE_NAMES[holding.type],
    quote?.marketOpen === false && 'Market closed',
    quote && `As of ${describeMoment(quote.asOf, now)}`,
  ];
  return (
    <View>
      <AppText variant="large">{nameOf(holding, quote)}</AppText>
      <View style={styles.price}>
        <BigFigure>
          {quote ? describePrice(quote.price, quote) : loading ? 'Loading…' : 'No price'}
        </BigFigure>
        {quote && <DayChange quote={quote} variant="cardTitle" />}
      </View>
      <View style={styles.facts}>
        {stale && <StaleClock />}
        <AppText variant="caption" color="muted" style={styles.shrink}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
});
