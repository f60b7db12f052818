import { INSTRUMENT_TYPES } from '#core/instruments.js';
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
function pairsIn(instruments) {
  return instruments
    .filter((at) => at?.type === 'forex' || at?.type === 'crypto')
    .flatMap((instrument) => {
      const [quote] = cleanRecords('quotes', [instrument]).records;
      const from = quote && baseCurrencyOf(quote);
      if (!from || (quote.type === 'crypto' && isIsoCurrency(from))) return [];
      return { from, to: quote.currency, rate: quote.price, asOf: quote.asOf, instrument };
    });
}

/** Only the pairs that link the currencies asked for: each has years of closes to check. */
function pairsLinking(instruments, currencies) {
  const pairs = pairsIn(instruments);
  const sides = pairs.flatMap(({ from, to }) => [from, to]);
  const leadsOn = (code) =>
    currencies.includes(code) || sides.indexOf(code) !== sides.lastIndexOf(code);
  return pairs.filter(({ from, to }) => leadsOn(from) && leadsOn(to));
}

function matching(instruments, query) {
  const named = cleanRecords('search', instruments).records;
  return named.filter((instrument) => distanceTo(query, instrument) < Infinity);
}

/** The endpoints of a feed held whole in memory. `read()` gives `{instruments, news}`. */
export function recordsEndpoints(read, historyOf = (instrument) => instrument) {
  const endpoint = (pick, batchSize = Infinity) => [
    {
      types: INSTRUMENT_TYPES,
      batchSize,
      freshMs: 0,
      load: async (keys, from) => pick(await read(), keys, from),
    },
  ];
  const instrumentsOf = ({ instruments }, keys) => withSymbols(instruments, keys);
  return {
    quotes: endpoint(instrumentsOf),
    history: endpoint((records, keys, from) =>
      instrumentsOf(records, keys).map((instrument) => historyOf(instrument, from)),
    ),
    fundamentals: endpoint(instrumentsOf),
    news: endpoint(({ news }, keys) => withSymbols(news, keys)),
    search: endpoint(({ instruments }, [query]) => matching(instruments, query), 1),
    rates: endpoint(({ instruments }) => pairsIn(instruments)),
    rateHistory: endpoint(({ instruments }, currencies, from) =>
      pairsLinking(instruments, currencies).map((pair) => ({
        ...pair,
        closes: historyOf(pair.instrument, from).closes,
      })),
    ),
  };
}
