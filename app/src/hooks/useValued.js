import { useMemo } from 'react';
import { localDate } from '#core/ledger/dates.js';
import { historyNeeded } from '#core/valuation/periods.js';
import { valuePortfolio } from '#core/valuation/portfolio.js';
import { dayLabelOf } from '../utils/dayLabel';
import { useMarketSince } from './useMarketSince';

const AWAITED = new Set(['no-price', 'no-rate']);

/**
 * Holdings valued in a `market`, by the call that a briefing makes. A row is `pending` while its
 * price, its rate or word of any split is on its way: until then its figures could be wrong.
 */
export function useValued(holdings, market, loading) {
  const { now } = market;
  const from = useMemo(() => historyNeeded(holdings, now), [holdings, now]);
  const { input, awaited } = useMarketSince(from, holdings, market);
  const valuation = useMemo(() => valuePortfolio(input), [input]);

  return useMemo(() => {
    const today = localDate(now);
    const mayHaveSplit = ({ entries }) => entries.some(({ date }) => date < today);
    const rows = valuation.rows.map((row, index) => ({
      ...row,
      history: input.history[index],
      dayLabel: dayLabelOf([row], now),
      pending:
        (loading && AWAITED.has(row.leftOut?.code)) ||
        (awaited[index] && mayHaveSplit(row.holding)),
    }));
    const { total } = valuation;
    const counted = total.value === null ? rows : rows.filter(({ shown }) => shown);
    return {
      from,
      rows,
      total: { ...total, dayLabel: dayLabelOf(counted, now) },
      pending: rows.some((row) => row.pending),
    };
  }, [valuation, input, awaited, loading, from, now]);
}
