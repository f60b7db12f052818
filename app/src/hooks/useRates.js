import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { loadRates, RATES_KEY, ratesIn } from '../api/market';
import { REFRESH_MS } from './useQuotes';

const NO_RATES = {};

/** The rates that turn the currencies of `quotes` into `to`. */
export function useRates(quotes, to) {
  const currencies = useMemo(
    () => [...new Set(quotes.map(({ currency }) => currency))].filter((code) => code !== to).sort(),
    [quotes, to],
  );
  const { data: cache = NO_RATES } = useQuery({ queryKey: RATES_KEY, queryFn: skipToken });
  const poll = useQuery({
    queryKey: ['poll', 'rates', to, currencies, quotes.some(({ sample }) => sample)],
    queryFn: () => loadRates(currencies, to),
    enabled: currencies.length > 0,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  const rates = useMemo(() => ratesIn(cache, currencies, to), [cache, currencies, to]);
  return { rates, loading: poll.isLoading };
}
