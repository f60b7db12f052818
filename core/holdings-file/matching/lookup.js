import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import { instrumentKey, SYMBOLS_OF_A_BRIEFING } from '../../instruments.js';

const SEARCHES_AT_ONCE = 4;
const MOST_RESULTS = 5;
const LONGEST_QUERY = 60;

/** Asks the market in as few calls as it can, and only a few at a time. */
export function createLookup(market) {
  const loadQuotes = async (symbols) => {
    const quotes = await market.quotes([...symbols]);
    return symbols.map((symbol) => quotes.filter((it) => it.symbol.toUpperCase() === symbol));
  };
  const loader = new DataLoader(loadQuotes, { maxBatchSize: SYMBOLS_OF_A_BRIEFING });
  const limit = pLimit(SEARCHES_AT_ONCE);

  return {
    async quotes(symbols, type) {
      const found = await Promise.all(symbols.map((symbol) => loader.load(symbol.toUpperCase())));
      const fitting = found.flat().filter((quote) => !type || quote.type === type);
      return [...new Map(fitting.map((quote) => [instrumentKey(quote), quote])).values()];
    },

    /** A feed need not be able to search, and then the listener is asked. */
    async search(type, text) {
      if (!text) return [];
      const query = text.slice(0, LONGEST_QUERY);
      const results = await limit(() => market.search(type, query)).catch(() => []);
      return results.slice(0, MOST_RESULTS);
    },
  };
}
