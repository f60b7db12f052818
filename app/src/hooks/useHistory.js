import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { historyQuery, rateHistoryQuery } from '../api/market';
import { REFRESH_MS } from './useQuotes';

const combine = (results) => ({
  data: results.map(({ data }) => data ?? null),
  awaited: results.map(({ isFetched }) => !isFetched),
});

/** `queryOf` is called with each of `asked`, which are lists of plain arguments. */
function useEach(queryOf, asked) {
  const client = useQueryClient();
  // Equal arguments must keep their queries, or every edit would cut each history again.
  const key = JSON.stringify(asked);
  const queries = useMemo(() => JSON.parse(key).map((each) => queryOf(...each)), [queryOf, key]);
  // One timer for all, so that those that have grown old share a request.
  useQuery({
    queryKey: ['poll', 'history', key],
    queryFn: () => Promise.all(queries.map((query) => client.prefetchQuery(query))),
    refetchInterval: REFRESH_MS,
    notifyOnChangeProps: [],
    gcTime: 0,
  });
  return useQueries({ queries, combine });
}

/**
 * For each item, in order: its history since `from` or null (`data`), and whether its first answer
 * is still `awaited`.
 */
export const useHistory = (items, from) =>
  useEach(
    historyQuery,
    items.map(({ type, symbol }) => [{ type, symbol }, { from }]),
  );

/** The same for the daily rates that turn each currency into `to`. */
export const useRateHistory = (currencies, to, from) =>
  useEach(
    rateHistoryQuery,
    [...new Set(currencies)]
      .filter((code) => code && code !== to)
      .map((code) => [code, to, { from }]),
  );
