import { instrumentKey } from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';
import { LATEST, queryClient } from '../queryClient';
import { entryFor, NO_QUOTES, quotesIn, withFailure, withReply } from './quoteCache';
import { RATES_KEY } from './rates';
import { BY_INSTRUMENT, getShared, isWithin } from './requests';

const FRESH_MS = 30_000;

export const QUOTES_KEY = [LATEST, 'quotes'];

const listeners = new Set();
const quoteCache = () => queryClient.getQueryData(QUOTES_KEY) ?? NO_QUOTES;

function batchesOf(items) {
  const unique = [...new Map(items.map((item) => [instrumentKey(item), item])).values()];
  const size = LIMITS.symbolsPerCall;
  return Array.from({ length: Math.ceil(unique.length / size) }, (_, index) =>
    unique.slice(index * size, (index + 1) * size),
  );
}

/** Invented rates, headlines and history must not outlive the sample feed, nor real ones join it. */
function forgetOtherFeed() {
  queryClient.setQueryData(RATES_KEY, {});
  // What is still on its first way from the server is from the new feed.
  const predicate = ({ state }) => state.data !== undefined;
  for (const kind of ['detail', 'history'])
    queryClient.resetQueries({ queryKey: [kind], predicate });
}

async function refreshBatch(items) {
  try {
    const quotes = await getShared('/quotes', BY_INSTRUMENT.paramsOf(items));
    const before = quoteCache();
    const after = withReply(before, { items, quotes, now: Date.now() });
    queryClient.setQueryData(QUOTES_KEY, after);
    if (after.feed !== before.feed) forgetOtherFeed();
  } catch (error) {
    queryClient.setQueryData(QUOTES_KEY, withFailure(quoteCache(), items));
    return error;
  }
}

export const cachedQuotes = (items) => quotesIn(quoteCache(), items);

/** Like `loadQuotes`, and also gives the `error` that kept any of them from being refreshed. */
export async function refreshQuotes(items, { force, maxAgeMs } = {}) {
  const cache = quoteCache();
  const due = items.filter((item) => {
    const entry = entryFor(cache, item);
    const usualMs = force || entry?.quote?.stale ? 0 : FRESH_MS;
    return !isWithin(entry?.checkedAt, maxAgeMs ?? usualMs);
  });
  const errors = await Promise.all(batchesOf(due).map(refreshBatch));
  const quotes = cachedQuotes(items);
  if (due.length) listeners.forEach((listener) => listener(quotes));
  return { quotes, error: errors.find(Boolean) ?? null };
}

/** Never rejects: what cannot be refreshed comes from the cache, marked stale, or is absent. */
export const loadQuotes = async (items, options) => (await refreshQuotes(items, options)).quotes;

export function onQuotesRefreshed(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
