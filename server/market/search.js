import { instrumentKey } from '#core/instruments.js';

const MOST_RESULTS = 20;

const wordsOf = (text) =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Lower is closer, and Infinity is no match. Case, accents and punctuation do not count. */
export function distanceTo(query, { symbol, displayName, isin }) {
  const typed = wordsOf(query);
  const text = typed.join('');
  const [ticker, name] = [wordsOf(symbol), wordsOf(displayName ?? '')];
  const rank = [
    [symbol.toUpperCase(), isin].includes(query.trim().toUpperCase()),
    ticker.join('') === text || ticker[0] === text,
    ticker.join('').startsWith(text) || name.join('').startsWith(text),
    typed.every((start) => [...ticker, ...name].some((word) => word.startsWith(start))),
    text.length > 2 && [ticker, name].some((words) => words.join('').includes(text)),
  ].indexOf(true);
  return rank < 0 ? Infinity : rank;
}

/** The closest first. Among equals, and for matches only the feed understands, its order stands. */
export function rankMatches(results, query) {
  const unique = new Map(results.map((result) => [instrumentKey(result), result]));
  return [...unique.values()]
    .map((result) => ({ result, distance: Math.min(distanceTo(query, result), 9) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MOST_RESULTS)
    .map(({ result }) => result);
}
