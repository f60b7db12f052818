import { daysBefore, since, spanOf } from '#core/market/history.js';
import { queryClient } from '../queryClient';
import { batched, cachedData } from './requests';

const FRESH_MS = { known: 15 * 60_000, absent: 60_000 };

const getHistory = batched('/history');
const getRateHistory = batched('/rates/history', {
  paramsOf: (currencies) => ({ currencies: currencies.join(',') }),
  isFor: (currency, { from }) => from === currency,
});

/** A whole span is loaded and cached, so that every `from` within it shares one request. */
function spanQuery(key, from, load) {
  const span = spanOf(from, Date.now());
  const queryKey = ['history', ...key, span];
  return {
    queryKey,
    async queryFn() {
      const [history = null] = await load(daysBefore(Date.now(), span));
      // A feed that fails for one symbol leaves it out, which must not erase its splits.
      if (!history && queryClient.getQueryData(queryKey)) throw new Error('No history was sent.');
      return history;
    },
    select: (history) => (history && from ? since(history, from) : history),
    staleTime: ({ state }) => FRESH_MS[state.data ? 'known' : 'absent'],
  };
}

/** Query options for an instrument's history since the date `from`. Null if the feed has none. */
export const historyQuery = ({ type, symbol }, { from } = {}) =>
  spanQuery([type, symbol], from, (start) => getHistory({ symbol, type }, { from: start }));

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
