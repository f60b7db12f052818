import { instrumentKey, INSTRUMENT_TYPES } from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';
import { TOO_OLD_MS } from '#core/market/quotes.js';
import { client } from './client';
import { queryClient } from './queryClient';
import { EMPTY_BOOK, entryFor, quotesIn, withFailure, withReply } from './quoteBook';

const MINUTE = 60_000;
const FRESH = { quotes: MINUTE / 2, rates: MINUTE, news: 5 * MINUTE, fundamentals: 60 * MINUTE };

export const NEWS_FRESH_MS = FRESH.news;
export const QUOTES_KEY = ['book', 'quotes'];
export const RATES_KEY = ['book', 'rates'];

const listeners = new Set();
const get = async (path, params, signal) => (await client.get(path, { params, signal })).data;
const quoteBook = () => queryClient.getQueryData(QUOTES_KEY) ?? EMPTY_BOOK;
const rateBook = () => queryClient.getQueryData(RATES_KEY) ?? {};
const isFresh = (entry, freshMs) => entry && Math.abs(Date.now() - entry.checkedAt) < freshMs;

/** Callers that ask for the same thing at the same time share one request. */
const getShared = (path, params) =>
  queryClient.fetchQuery({
    queryKey: ['request', path, params],
    queryFn: () => get(path, params),
    gcTime: 0,
  });

/** One batch for each type, split at the server's limit. */
function batchesOf(items) {
  const unique = [...new Map(items.map((item) => [instrumentKey(item), item])).values()];
  return INSTRUMENT_TYPES.flatMap((type) => {
    const ofType = unique.filter((item) => item.type === type);
    const size = LIMITS.symbolsPerCall;
    return Array.from({ length: Math.ceil(ofType.length / size) }, (_, index) =>
      ofType.slice(index * size, (index + 1) * size),
    );
  });
}

const symbolList = (items) => items.map(({ symbol }) => symbol).join(',');

async function refreshBatch(items) {
  try {
    const quotes = await getShared('/quotes', { symbols: symbolList(items), type: items[0].type });
    const before = quoteBook();
    const after = withReply(before, { items, quotes, now: Date.now() });
    queryClient.setQueryData(QUOTES_KEY, after);
    if (after.feed !== before.feed) forgetOtherFeed();
  } catch (error) {
    queryClient.setQueryData(QUOTES_KEY, withFailure(quoteBook(), items));
    return error;
  }
}

/** Invented rates, headlines and ratios must not outlive the sample feed, nor real ones join it. */
function forgetOtherFeed() {
  queryClient.setQueryData(RATES_KEY, {});
  queryClient.resetQueries({ queryKey: ['detail'] });
}

export const cachedQuotes = (items) => quotesIn(quoteBook(), items);

/** Like `loadQuotes`, and also gives the `error` that kept any of them from being refreshed. */
export async function refreshQuotes(items, { force = false } = {}) {
  const book = quoteBook();
  const due = items.filter((item) => {
    const entry = entryFor(book, item);
    return force || !isFresh(entry, FRESH.quotes) || entry.quote?.stale;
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

const pairOf = (from, to) => `${from}/${to}`;

export const ratesIn = (book, currencies, to) =>
  [...new Set(currencies)].flatMap((from) => book[pairOf(from, to)]?.rate ?? []);

/** A rate that the server has not confirmed for days is dropped, so the total says it has none. */
function keepRates(rates, to) {
  const kept = Object.entries(rateBook()).filter(([, entry]) => isFresh(entry, TOO_OLD_MS));
  const entries = rates.map((rate) => [pairOf(rate.from, to), { rate, checkedAt: Date.now() }]);
  queryClient.setQueryData(RATES_KEY, Object.fromEntries([...kept, ...entries]));
}

/** Never rejects: a rate that cannot be refreshed is the last one known, or is absent. */
export async function loadRates(currencies, to, { force = false } = {}) {
  const due = [...new Set(currencies)]
    .filter((from) => from && from !== to)
    .filter((from) => force || !isFresh(rateBook()[pairOf(from, to)], FRESH.rates));
  if (due.length) {
    const rates = await getShared('/rates', { from: due.sort().join(','), to }).catch(() => null);
    if (rates) keepRates(rates, to);
  }
  return ratesIn(rateBook(), currencies, to);
}

/** Query options for an instrument's `news` or `fundamentals`. */
export const detailQuery = (kind, { type, symbol }) => ({
  queryKey: ['detail', kind, type, symbol],
  queryFn: () => get(`/${kind}`, { symbol, type }),
  staleTime: FRESH[kind],
});

function loadDetail(kind, item, absent) {
  const query = detailQuery(kind, item);
  return queryClient
    .fetchQuery(query)
    .catch(() => queryClient.getQueryData(query.queryKey) ?? absent);
}

export const loadNews = (item) => loadDetail('news', item, []);

export const loadFundamentals = (item) => loadDetail('fundamentals', item, null);

export const searchQuery = (type, text) => ({
  queryKey: ['search', type, text],
  queryFn: ({ signal }) => get('/search', { type, q: text }, signal),
  staleTime: 5 * MINUTE,
  gcTime: 5 * MINUTE,
});

/** Quotes of every type for bare symbols. Rejects when the server cannot answer. */
export const lookUpSymbols = async (symbols) =>
  symbols.length > 0 ? get('/quotes', { symbols: symbols.join(',') }) : [];
