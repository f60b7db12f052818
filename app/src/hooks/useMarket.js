import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { loadQuotes, loadRates } from '../api/market';
import { selectPreferences } from '../store/librarySlice';
import { useNow } from './useNow';
import { useOnline } from './useOnline';
import { useQuotes } from './useQuotes';
import { useRates } from './useRates';

/** `market` is everything that `valuePortfolio` needs beside the holdings. */
export function useMarket(holdings) {
  const currency = useSelector((state) => selectPreferences(state).currency);
  const { quotes, loading, error, refetch } = useQuotes(holdings);
  const { rates, loading: converting } = useRates(quotes, currency);
  const now = useNow();
  const offline = !useOnline();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async () => {
    setRefreshing(true);
    const fresh = await loadQuotes(holdings, { force: true });
    const currencies = fresh.map((quote) => quote.currency);
    await Promise.all([loadRates(currencies, currency, { force: true }), refetch()]);
    setRefreshing(false);
  };
  const market = useMemo(
    () => ({ quotes, rates, currency, now, offline }),
    [quotes, rates, currency, now, offline],
  );
  return {
    market,
    loading: loading || converting,
    error: offline ? null : error,
    refresh,
    refreshing,
  };
}
