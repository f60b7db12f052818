import { daysBefore, since, spanOf } from '#core/market/history.js';
import { queryClient } from '../queryClient';
import { batched, cachedData } from './requests';

const FRESH_MS = 15 * 60_000;
const MOST_A_REQUEST = 25;

const getHistory = batched('/history', { most: MOST_A_REQUEST });
const getRateHistory = batched('/rates/history', {
  list: 'currencies',
  field: 'from',
  most: MOST_A_REQUEST,
});

/** A whole span is loaded and cached, so that every `from` within it shares one request. */
function spanQuery(key, from, load) {
  const span = spanOf(from, Date.now());
  return {
    queryKey: ['history', ...key, span],
    queryFn: async () => (await load(daysBefore(Date.now(), span)))[0] ?? null,
    select: (history) => (history && from ? since(history, from) : history),
    staleTime: FRESH_MS,
  };
}

/** Query options for an instrument's history since the date `from`. Null if the feed has none. */
export const historyQuery = ({ type, symbol }, { from } = {}) =>
  spanQuery([type, symbol], from, (start) => getHistory(symbol, { type, from: start }));

export const rateHistoryQuery = (currency, to, { from } = {}) =>
  spanQuery([currency, to], from, (start) => getRateHistory(currency, { to, from: start }));

const historyQueries = (items, period) => items.map((item) => historyQuery(item, period));

const rateQueries = (currencies, to, period) =>
  [...new Set(currencies)]
    .filter((currency) => currency && currency !== to)
    .map((currency) => rateHistoryQuery(currency, to, period));

const cachedAll = (queries) => queries.flatMap((query) => cachedData(query) ?? []);

/** Never rejects: what cannot be refreshed is the last known, or is absent. */
async function loadAll(queries) {
  await Promise.all(queries.map((query) => queryClient.prefetchQuery(query)));
  return cachedAll(queries);
}

export const cachedHistory = (...asked) => cachedAll(historyQueries(...asked));
export const loadHistory = (...asked) => loadAll(historyQueries(...asked));
export const cachedRateHistory = (...asked) => cachedAll(rateQueries(...asked));
export const loadRateHistory = (...asked) => loadAll(rateQueries(...asked));
