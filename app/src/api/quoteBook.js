import { instrumentKey } from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';

export const MAX_QUOTES = LIMITS.portfolios * LIMITS.holdings + LIMITS.symbolsPerCall;

/**
 * The last quote of each instrument, as `{quote, checkedAt}` by key. Real and sample quotes lie on
 * separate shelves, and only the shelf of the feed last heard from is read, so they never mix.
 */
export const EMPTY_BOOK = { feed: 'real', real: {}, sample: {} };

export const entryFor = (book, item) => book[book.feed][instrumentKey(item)];

export const quotesIn = (book, items) => items.flatMap((item) => entryFor(book, item)?.quote ?? []);

const asStale = (entry) => (entry?.quote ? { ...entry.quote, stale: true } : null);

function shelve(book, entries) {
  const newest = Object.entries({ ...book[book.feed], ...Object.fromEntries(entries) })
    .sort(([, a], [, b]) => b.checkedAt - a.checkedAt)
    .slice(0, MAX_QUOTES);
  return { ...book, [book.feed]: Object.fromEntries(newest) };
}

/** An item that the reply leaves out keeps its last real quote, marked stale. */
export function withReply(book, { items, quotes, now }) {
  const feed = quotes.length
    ? quotes.some((quote) => quote.sample)
      ? 'sample'
      : 'real'
    : book.feed;
  const current = feed === book.feed ? book : { ...book, feed, sample: {} };
  const replied = new Map(quotes.map((quote) => [instrumentKey(quote), quote]));
  const entries = items.map((item) => {
    const key = instrumentKey(item);
    const last = feed === 'real' ? asStale(entryFor(current, item)) : null;
    return [key, { quote: replied.get(key) ?? last, checkedAt: now }];
  });
  return shelve(current, entries);
}

export function withFailure(book, items) {
  const entries = items
    .filter((item) => entryFor(book, item))
    .map((item) => {
      const entry = entryFor(book, item);
      return [instrumentKey(item), { ...entry, quote: asStale(entry) }];
    });
  return shelve(book, entries);
}
