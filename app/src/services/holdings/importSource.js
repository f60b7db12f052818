import { loadHistory, loadRateHistory, lookUpSymbols, searchQuery } from '../../api/market';
import { queryClient } from '../../api/queryClient';

const KEPT_MS = 5 * 60_000;

/** The market as `planImport` asks it. Replies are kept, since each answer plans the file again. */
export const importSource = {
  quotes: (symbols) =>
    queryClient.fetchQuery({
      queryKey: ['symbols', symbols],
      queryFn: () => lookUpSymbols(symbols),
      staleTime: KEPT_MS,
      gcTime: KEPT_MS,
    }),
  search: (type, text) => queryClient.fetchQuery(searchQuery(type, text)),
  history: loadHistory,
  rateHistory: loadRateHistory,
};
