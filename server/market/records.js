import { INSTRUMENT_TYPES } from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';
import { baseCurrencyOf } from '#core/market/pairs.js';
import { isIsoCurrency } from '#core/money/currencies.js';
import { cleanRecords } from './validation/clean.js';
import { distanceTo } from './search.js';

const hasSymbol = (record) => typeof record?.symbol === 'string';

function withSymbols(records, keys) {
  const wanted = new Set(keys);
  return records.filter((at) => hasSymbol(at) && wanted.has(at.symbol.trim().toUpperCase()));
}

/** Forex pairs give rates, and so do coins, unless a coin's ticker is also a country's currency. */
function ratesIn(instruments) {
  const pairs = instruments.filter((at) => at?.type === 'forex' || at?.type === 'crypto');
  return cleanRecords('quotes', pairs).records.flatMap((quote) => {
    const from = baseCurrencyOf(quote);
    if (!from || (quote.type === 'crypto' && isIsoCurrency(from))) return [];
    return { from, to: quote.currency, rate: quote.price, asOf: quote.asOf };
  });
}

function matching(instruments, query) {
  const named = cleanRecords('search', instruments).records;
  return named.filter((instrument) => distanceTo(query, instrument) < Infinity);
}

/** The endpoints of a feed held whole in memory. `read()` gives `{instruments, news}`. */
export function recordsEndpoints(read) {
  const endpoint = (pick, batchSize = 1) => [
    {
      types: INSTRUMENT_TYPES,
      batchSize,
      freshMs: 0,
      load: async (keys) => pick(await read(), keys),
    },
  ];
  const instrumentsOf = ({ instruments }, keys) => withSymbols(instruments, keys);
  return {
    quotes: endpoint(instrumentsOf, LIMITS.symbolsPerCall),
    fundamentals: endpoint(instrumentsOf),
    news: endpoint(({ news }, keys) => withSymbols(news, keys)),
    search: endpoint(({ instruments }, [query]) => matching(instruments, query)),
    rates: endpoint(({ instruments }) => ratesIn(instruments)),
  };
}
