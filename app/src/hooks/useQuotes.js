import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { instrumentKey } from '#core/instruments.js';
import { QUOTES_KEY, refreshQuotes } from '../api/market';
import { EMPTY_BOOK, quotesIn } from '../api/quoteBook';

export const REFRESH_MS = 60_000;

/** Cached quotes at once, then fresh ones each minute, on reconnecting and on coming back. */
export function useQuotes(items) {
  const { data: book = EMPTY_BOOK } = useQuery({ queryKey: QUOTES_KEY, queryFn: skipToken });
  const poll = useQuery({
    queryKey: ['poll', 'quotes', items.map(instrumentKey).join()],
    queryFn: async () => (await refreshQuotes(items)).error?.message ?? null,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  const quotes = useMemo(() => quotesIn(book, items), [book, items]);
  return { quotes, loading: poll.isPending, error: poll.data ?? null, refetch: poll.refetch };
}
