import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { marketIndexesFor } from '#core/briefing/market-index.js';
import { earliest } from '#core/ledger/dates.js';
import { daysBefore } from '#core/market/history.js';
import { selectDevice, setDevice } from '../store/deviceSlice';
import { useHistory } from './useHistory';
import { useQuotes } from './useQuotes';

const FIVE_YEARS = 1827;

/** Coins have no market of their own, so they are set beside shares. */
function indexesFor(quotes) {
  const ofShares = marketIndexesFor(quotes);
  const hasCoins = quotes.some(({ type }) => type === 'crypto');
  return ofShares.length === 0 && hasCoins ? marketIndexesFor([{ type: 'stock' }]) : ofShares;
}

/**
 * What a chart of `quotes` shows: the chosen `range`, the date `from` which it needs history when
 * the valuation needs it from `valuedFrom`, and the `index` to compare with, if the feed has one.
 */
export function useChartChoices(quotes, valuedFrom, now) {
  const dispatch = useDispatch();
  const range = useSelector((state) => selectDevice(state).chartRange);
  const from = range === 'all' ? earliest([valuedFrom, daysBefore(now, FIVE_YEARS)]) : valuedFrom;
  const [quote] = useQuotes(useMemo(() => indexesFor(quotes), [quotes])).quotes;
  const [history] = useHistory(quote ? [quote] : [], from).data;
  const index = useMemo(() => history && { quote, history }, [quote, history]);
  return { range, from, index, onRange: (chartRange) => dispatch(setDevice({ chartRange })) };
}
