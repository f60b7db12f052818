import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { instrumentKey } from '#core/instruments.js';
import { NO_QUOTES, QUOTES_KEY, quotesIn, refreshQuotes } from '../api/market';

export const REFRESH_MS = 60_000;

/** Cached quotes at once, then fresh ones each minute, on reconnecting and on coming back. */
export function useQuotes(items) {
  const { data: cache = NO_QUOTES } = useQuery({ queryKey: QUOTES_KEY, queryFn: skipToken });
  const poll = useQuery({
    queryKey: ['poll', 'quotes', items.map(instrumentKey).join()],
    queryFn: async () => (await refreshQuotes(items)).error?.message ?? null,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  const quotes = useMemo(() => quotesIn(cache, items), [cache, items]);
  return { quotes, loading: poll.isPending, error: poll.data ?? null, refetch: poll.refetch };
}
