import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { valuePortfolio } from '#core/valuation/portfolio.js';
import { selectHoldings } from '../store/librarySlice';
import { dayLabelOf } from '../utils/dayLabel';

const AWAITED = new Set(['no-price', 'no-rate']);

/**
 * One portfolio valued in a `market`. It is `pending` while a price or a rate that it needs is
 * still on its way: until then its total would be a wrong figure.
 */
export function useValued(portfolioId, market, loading) {
  const holdings = useSelector((state) => selectHoldings(state, portfolioId));
  return useMemo(() => {
    const { rows, total } = valuePortfolio({ holdings, ...market });
    const counted = total.value === null ? rows : rows.filter(({ shown }) => shown);
    return {
      rows: rows.map((row) => ({ ...row, dayLabel: dayLabelOf([row], market.now) })),
      total: { ...total, dayLabel: dayLabelOf(counted, market.now) },
      pending: loading && total.leftOut.some(({ code }) => AWAITED.has(code)),
    };
  }, [holdings, market, loading]);
}
