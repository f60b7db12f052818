import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { changeOf, rangePosition } from '#core/market/quotes.js';
import { formatCompact, formatQuantity } from '#core/money/format.js';
import { detailQuery } from '../../api/market';
import { colors, radius, space } from '../../theme';
import { locale } from '../../utils/locale';
import { describePrice } from '../../utils/words';
import { Figure } from '../Position/Figure';
import { AppText } from '../ui';
import { DetailSection } from './DetailSection';

const MARKER = 16;

function RangeBar({ quote, low, high }) {
  const place = rangePosition(quote.price, low, high);
  if (place === null) return null;
  const [from, to, now] = [low, high, quote.price].map((price) => describePrice(price, quote));
  return (
    <View
      accessible
      role="img"
      aria-label={`52-week range ${from} to ${to}, now ${now}`}
      style={styles.range}
    >
      <AppText color="muted">52-week range</AppText>
      <View style={styles.track}>
        <View style={[styles.filled, { flexGrow: place }]} />
        <View style={styles.marker} />
        <View style={{ flexGrow: 1 - place }} />
      </View>
      <View style={styles.ends}>
        <AppText variant="captionStrong">{from}</AppText>
        <AppText variant="captionStrong">{to}</AppText>
      </View>
    </View>
  );
}

export function Fundamentals({ quote }) {
  const query = useQuery(detailQuery('fundamentals', quote));
  const { marketCap, peRatio, week52Low, week52High } = query.data ?? {};
  const figures = [
    ['Previous close', changeOf(quote) && describePrice(quote.prevClose, quote)],
    ['Market cap', marketCap && formatCompact(marketCap, quote.currency, { locale })],
    ['P/E ratio', peRatio && formatQuantity(peRatio, { locale, digits: 1 })],
  ].filter(([, value]) => value);
  const ranged = rangePosition(quote.price, week52Low, week52High) !== null;
  return (
    <DetailSection title="Fundamentals" query={query} empty="The feed has none for this item.">
      {(ranged || figures.length > 0) && (
        <>
          <RangeBar quote={quote} low={week52Low} high={week52High} />
          {figures.map(([label, value]) => (
            <Figure key={label} label={label} value={value} />
          ))}
        </>
      )}
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  range: { gap: space.sm, paddingVertical: space.xs },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
  filled: { height: 6, borderRadius: radius.pill, backgroundColor: colors.brandSoft },
  marker: {
    width: MARKER,
    height: MARKER,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
