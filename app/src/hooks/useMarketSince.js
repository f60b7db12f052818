import { useMemo } from 'react';
import { useHistory, useRateHistory } from './useHistory';

/**
 * `input` is all that core needs to value `holdings` back to the date `from`. `awaited` says, for
 * each holding, whether its history is still on its way.
 */
export function useMarketSince(from, holdings, market) {
  const { data: history, awaited } = useHistory(holdings, from);
  const currencies = holdings.map((it, index) => history[index]?.currency ?? it.quoteCurrency);
  const rates = useRateHistory(currencies, market.currency, from);
  const input = useMemo(
    () => ({ ...market, holdings, history, rateHistory: rates.data }),
    [market, holdings, history, rates.data],
  );
  return { input, awaited, loading: [...awaited, ...rates.awaited].includes(true) };
}
