import { changeOf, recentNews } from '../../market/quotes.js';
import { sortedBy } from '../../sorting.js';
import { markMarket, marketOf } from './markets.js';
import { markerFor } from './mentions.js';
import { agreesWith, movesIn } from './moves.js';
import { isAboutSession, timingOf } from './session.js';

const WORTH = { reason: 1, market: 0.9, after: 0.8, session: 0.75, earlier: 0.4, none: 0.2 };

/** Of two market stories the later is the better, as it knows more of the day. */
const MARKET_LOSS_AN_HOUR = 0.01;

/** Gives `movesOf(text)`: what a headline says that the instrument's price did. */
export function moveReader(instrument) {
  const market = marketOf(instrument);
  const mark = market ? (text) => markMarket(market, text) : markerFor(instrument);
  return (text) => movesIn(mark(text));
}

export const allAgree = (moves, quote) =>
  moves.every((move) => agreesWith(move, changeOf(quote)?.pct));

/**
 * An instrument's recent headlines that the editor passed, best first, as `{item, kind, timing,
 * weight}`. `kind` is null for a move that is another session's, or that the quote contradicts.
 */
export function rankNews(items, quote, now) {
  const passed = recentNews(items, now).filter(({ verdict }) => verdict);
  if (passed.length === 0) return [];
  const movesOf = moveReader(quote);

  function kindOfStory(item) {
    const moves = movesOf(item.verdict.text);
    if (moves.length === 0) return item.verdict.kind === 'event' ? 'event' : null;
    if (!allAgree(moves, quote) || !isAboutSession(item, moves, quote, passed)) return null;
    return item.verdict.kind === 'market' ? 'market' : 'reason';
  }

  const ranked = passed.map((item) => {
    const kind = kindOfStory(item);
    const timing = kind === 'event' ? timingOf(item, quote) : 'session';
    const hours = Math.max(0, now - Date.parse(item.publishedAt)) / 3_600_000;
    const freshness = kind === 'market' ? 1 - MARKET_LOSS_AN_HOUR * hours : 1;
    const worth = WORTH[kind === 'event' ? timing : (kind ?? 'none')];
    return { item, kind, timing, weight: item.verdict.score * worth * freshness };
  });
  return sortedBy(ranked, ({ weight }) => -weight);
}
