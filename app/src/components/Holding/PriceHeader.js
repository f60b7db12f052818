import { StyleSheet, View } from 'react-native';
import { formatPrice } from '#core/money/format.js';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { locale } from '../../utils/locale';
import { describeMoment, TYPE_NAMES } from '../../utils/words';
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
      <AppText variant="large">{holding.displayName}</AppText>
      <View style={styles.price}>
        <AppText variant="display" maxFontSizeMultiplier={1.3} style={styles.shrink}>
          {quote ? formatPrice(quote.price, quote, { locale }) : loading ? 'Loading…' : 'No price'}
        </AppText>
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
