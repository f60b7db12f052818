import { INSTRUMENT_TYPES } from '#core/instruments.js';
import { baseCurrencyOf } from '#core/market/pairs.js';
import { isIsoCurrency } from '#core/money/currencies.js';
import { letOthersIn } from '../concurrency/turns.js';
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
export function recordsEndpoints(
  read,
  { historyOf = (instrument) => instrument, freshMs = 0 } = {},
) {
  const endpoint = (pick, settings) => [
    {
      types: INSTRUMENT_TYPES,
      batchSize: Infinity,
      freshMs,
      load: async (keys, from) => pick(await read(), keys, from),
      ...settings,
    },
  ];
  const instrumentsOf = ({ instruments }, keys) => withSymbols(instruments, keys);

  // Years of closes take a while to invent, so other requests are let in between symbols.
  const historiesOf = (records, keys, from) =>
    letOthersIn().then(() => instrumentsOf(records, keys).map((at) => historyOf(at, from)));
  const rateHistoriesOf = ({ instruments }, currencies, from) =>
    Promise.all(
      pairsLinking(instruments, currencies).map((pair) =>
        letOthersIn().then(() => ({ ...pair, closes: historyOf(pair.instrument, from).closes })),
      ),
    );

  return {
    quotes: endpoint(instrumentsOf),
    history: endpoint(historiesOf, { batchSize: 1 }),
    fundamentals: endpoint(instrumentsOf),
    news: endpoint(({ news }, keys) => withSymbols(news, keys)),
    search: endpoint(({ instruments }, [query]) => matching(instruments, query), 1),
    rates: endpoint(({ instruments }) => pairsIn(instruments)),
    rateHistory: endpoint(rateHistoriesOf),
  };
}
