import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { instrumentKey } from '#core/instruments.js';
import { prefetchRequest } from '../services/briefing/request';
import { selectHoldings, selectPreferences } from '../store/librarySlice';
import { useOnline } from './useOnline';

const CHECK_EVERY_MS = 60_000;

/** Keeps a portfolio's briefing data at hand, so that the tap waits for none of it. */
export function useBriefingPrefetch(portfolioId, { enabled = true } = {}) {
  const holdings = useSelector((state) => selectHoldings(state, portfolioId));
  const preferences = useSelector(selectPreferences);
  const { speakGains, currency } = preferences;
  useQuery({
    queryKey: ['poll', 'briefing', holdings.map(instrumentKey).join(), speakGains, currency],
    queryFn: () => prefetchRequest(holdings, preferences).then(() => null),
    enabled: useOnline() && enabled,
    refetchInterval: CHECK_EVERY_MS,
    gcTime: 0,
  });
}
