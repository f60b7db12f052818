import { useQuery } from '@tanstack/react-query';
import { instrumentKey } from '#core/instruments.js';
import { loadFundamentals, loadNews, NEWS_FRESH_MS } from '../api/market';
import { useOnline } from './useOnline';

/** One instrument at a time, which leaves the other connections free for what the listener does. */
async function prefetch(quotes, signal) {
  for (const quote of quotes) {
    if (signal.aborted) break;
    await Promise.all([loadNews(quote), loadFundamentals(quote)]);
  }
  return null;
}

/** Loads a briefing's news and fundamentals ahead, so that Generate waits for none of them. */
export function useBriefingPrefetch(quotes) {
  useQuery({
    queryKey: ['poll', 'details', quotes.map(instrumentKey).join()],
    queryFn: ({ signal }) => prefetch(quotes, signal),
    enabled: useOnline(),
    refetchInterval: NEWS_FRESH_MS,
    gcTime: 0,
  });
}
