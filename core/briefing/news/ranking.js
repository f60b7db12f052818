import { changeOf, recentNews } from '../../market/quotes.js';
import { sortedBy } from '../../sorting.js';
import { marketMovesIn, marketOf } from './markets.js';
import { markerFor } from './mentions.js';
import { agreesWith, movesIn, withoutPassedFigures } from './moves.js';
import { isAboutSession, timingOf } from './session.js';

const WORTH = {
  reason: 1,
  market: 0.9,
  after: 0.8,
  session: 0.75,
  earlier: 0.4,
  small: 0.35,
  none: 0.2,
};

/** A smaller move than this needs no reason. */
const SMALL_MOVE_PCT = 1;

/** Of two market stories the later is the better, as it knows more of the day. */
const MARKET_LOSS_AN_HOUR = 0.01;

/** Gives `movesOf(text)`: what a headline says that the instrument's price did. */
export function moveReader(instrument) {
  const market = marketOf(instrument);
  if (market) return (text) => marketMovesIn(text, market, instrument);
  const mark = markerFor(instrument);
  return (text) => movesIn(mark(text));
}

export const allAgree = (moves, quote) =>
  moves.every((move) => agreesWith(move, changeOf(quote)?.pct));

/**
 * An instrument's recent headlines that the editor passed, best first, as `{item, kind, timing,
 * weight}`. `kind` is null for a move that is another session's, too small, or not the quote's.
 */
export function rankNews(items, quote, now) {
  const passed = recentNews(items, now).filter(({ verdict }) => verdict);
  if (passed.length === 0) return [];
  const movesOf = moveReader(quote);

  const changePct = changeOf(quote)?.pct;
  const hardlyMoved = Math.abs(changePct) < SMALL_MOVE_PCT;

  function kindOfStory(item, moves) {
    if (moves.length === 0) return item.verdict.kind === 'event' ? 'event' : null;
    if (!allAgree(moves, quote) || !isAboutSession(item, moves, quote, passed)) return null;
    if (item.verdict.kind === 'market') return 'market';
    if (!moves.some(({ hasReason }) => hasReason)) return 'event';
    return hardlyMoved ? null : 'reason';
  }

  function worthOf({ publishedAt }, kind, moves, timing) {
    if (!kind) return WORTH.none;
    if (moves.length === 0) return WORTH[timing];
    const hours = Math.max(0, now - Date.parse(publishedAt)) / 3_600_000;
    if (kind === 'market') return WORTH.market - MARKET_LOSS_AN_HOUR * hours;
    return kind === 'reason' ? WORTH.reason : WORTH.small;
  }

  const ranked = passed.map((item) => {
    const { text } = item.verdict;
    const moves = movesOf(withoutPassedFigures(text, movesOf(text), changePct));
    const kind = kindOfStory(item, moves);
    const timing = moves.length === 0 ? timingOf(item, quote) : 'session';
    const weight = Math.sqrt(item.verdict.score) * worthOf(item, kind, moves, timing);
    return { item, kind, timing, weight };
  });
  return sortedBy(ranked, ({ weight }) => -weight);
}
