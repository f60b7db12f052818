import { useSelector } from 'react-redux';
import { selectHoldings } from '../store/librarySlice';
import { useMarket } from './useMarket';
import { useValued } from './useValued';

/** One portfolio's holdings, valued at the latest prices. */
export function useValuation(portfolioId) {
  const holdings = useSelector((state) => selectHoldings(state, portfolioId));
  const { market, ...status } = useMarket(holdings);
  const valuation = useValued(portfolioId, market, status.loading);
  return { holdings, quotes: market.quotes, ...valuation, ...status };
}
