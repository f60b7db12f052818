import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { changeOf } from '#core/market/quotes.js';
import { formatPercent, formatPrice, toneOf } from '#core/money/format.js';
import { usePlayhead } from '../../hooks/usePlayhead';
import { selectTimeline } from '../../store/nowPlaying';
import { selectCurrentContent } from '../../store/contentsSlice';
import { radius, space } from '../../theme/index.js';
import { night } from '../../theme/night';
import { locale } from '../../utils/locale';
import { chapterIndexAt } from '../../utils/timeline';
import { OneLine } from './OneLine';

function Figures({ quote }) {
  const pct = changeOf(quote)?.pct ?? null;
  return (
    <View style={styles.figures}>
      <OneLine variant="cardTitle" color="onBrand">
        {formatPrice(quote.price, quote, { locale })}
      </OneLine>
      <OneLine variant="label" color={night[toneOf(pct, 2)]}>
        {formatPercent(pct, { locale })}
      </OneLine>
    </View>
  );
}

/** The holding being discussed, at the price that the cohosts were given; else the chapter. */
export function SubjectCard() {
  const { chapters } = useSelector(selectTimeline);
  const quotes = useSelector((state) => selectCurrentContent(state).quotes);
  const index = usePlayhead((ms) => chapterIndexAt(chapters, ms));
  const chapter = chapters[index];
  if (!chapter) return null;
  const quote = quotes.find(
    ({ symbol, type }) => symbol === chapter.symbol && type === chapter.type,
  );
  const sample = quotes.some((each) => each.sample) && 'Sample prices';
  const detail = [quote ? quote.symbol : `Chapter ${index + 1}`, sample].filter(Boolean);
  return (
    <View role="group" aria-label="Now discussing" style={styles.card}>
      <View style={styles.names}>
        <OneLine variant="cardTitle" color="onBrand">
          {quote?.displayName ?? chapter.title}
        </OneLine>
        <OneLine variant="body">{detail.join(' · ')}</OneLine>
      </View>
      {quote && <Figures quote={quote} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    borderRadius: radius.card,
    backgroundColor: night.glass,
  },
  names: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
