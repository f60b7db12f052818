import { useSelector } from 'react-redux';
import { selectHoldings } from '../store/librarySlice';
import { useMarket } from './useMarket';
import { useValued } from './useValued';

/** One portfolio's holdings, valued at the latest prices. */
export function useValuation(portfolioId) {
  const holdings = useSelector((state) => selectHoldings(state, portfolioId));
  const { market, ...status } = useMarket(holdings);
  return { holdings, market, status, ...useValued(holdings, market, status.loading) };
}
