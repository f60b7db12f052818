import { instrumentKey } from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';

export const MAX_QUOTES = LIMITS.portfolios * LIMITS.holdings + LIMITS.symbolsPerCall;

/**
 * The last quote of each instrument, as `{quote, checkedAt}` by key. Real and sample quotes are kept
 * apart, and only those of the feed last heard from are read, so they never mix.
 */
export const NO_QUOTES = { feed: 'real', real: {}, sample: {} };

export const entryFor = (cache, item) => cache[cache.feed][instrumentKey(item)];

export const quotesIn = (cache, items) =>
  items.flatMap((item) => entryFor(cache, item)?.quote ?? []);

const asStale = (entry) => (entry?.quote ? { ...entry.quote, stale: true } : null);

function withEntries(cache, entries) {
  const newest = Object.entries({ ...cache[cache.feed], ...Object.fromEntries(entries) })
    .sort(([, a], [, b]) => b.checkedAt - a.checkedAt)
    .slice(0, MAX_QUOTES);
  return { ...cache, [cache.feed]: Object.fromEntries(newest) };
}

const feedOf = (quotes) => (quotes.some((quote) => quote.sample) ? 'sample' : 'real');

/** An item that the reply leaves out keeps its last real quote, marked stale. */
export function withReply(cache, { items, quotes, now }) {
  const feed = quotes.length > 0 ? feedOf(quotes) : cache.feed;
  const current = feed === cache.feed ? cache : { ...cache, feed, sample: {} };
  const replied = new Map(quotes.map((quote) => [instrumentKey(quote), quote]));
  const entries = items.map((item) => {
    const key = instrumentKey(item);
    const last = feed === 'real' ? asStale(entryFor(current, item)) : null;
    return [key, { quote: replied.get(key) ?? last, checkedAt: now }];
  });
  return withEntries(current, entries);
}

export function withFailure(cache, items) {
  const entries = items
    .filter((item) => entryFor(cache, item))
    .map((item) => {
      const entry = entryFor(cache, item);
      return [instrumentKey(item), { ...entry, quote: asStale(entry) }];
    });
  return withEntries(cache, entries);
}
