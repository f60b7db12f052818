import { useQuery } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { instrumentKey } from '#core/instruments.js';
import { lookUpSymbols } from '../api/market';
import { correctHolding } from '../services/library/edits';
import { attempt } from '../utils/attempt';

const RETRY_MS = 5 * 60_000;

/**
 * A symbol that was added as typed has a guessed type. If it has never had a price, and the feed
 * knows it under exactly one other type, it takes that one.
 */
export function useTypeCorrection(holdings, { quotes, offline }, loading) {
  const dispatch = useDispatch();
  const priced = new Set(quotes.map(instrumentKey));
  const unpriced = holdings.filter((it) => !it.quoteCurrency && !priced.has(instrumentKey(it)));

  async function correct() {
    const found = await lookUpSymbols([...new Set(unpriced.map(({ symbol }) => symbol))]);
    for (const holding of unpriced) {
      const [match, another] = found.filter(({ symbol }) => symbol === holding.symbol);
      if (!match || another || match.type === holding.type) continue;
      // The currency stays unset, so that a cost in pence is still asked about.
      attempt(() => dispatch(correctHolding(holding.id, { ...match, currency: null })));
    }
    return null;
  }

  useQuery({
    queryKey: ['poll', 'types', unpriced.map(({ id }) => id)],
    queryFn: correct,
    enabled: unpriced.length > 0 && !loading && !offline,
    refetchInterval: RETRY_MS,
    gcTime: 0,
  });
}
