import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { valuePortfolio } from '#core/money/portfolio.js';
import { selectHoldings } from '../store/librarySlice';
import { useMarket } from './useMarket';

/** One portfolio's holdings, valued at the latest prices. */
export function useValuation(portfolioId) {
  const holdings = useSelector((state) => selectHoldings(state, portfolioId));
  const { market, ...status } = useMarket(holdings);
  const valuation = useMemo(() => valuePortfolio({ holdings, ...market }), [holdings, market]);
  return { holdings, quotes: market.quotes, ...valuation, ...status };
}
