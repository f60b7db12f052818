import { instrumentKey } from '../instruments.js';
import { localDate } from '../ledger/dates.js';
import { hasPrice } from '../market/quotes.js';
import { convert, exchangesOf } from './conversion.js';
import { valuePosition } from './position.js';

export const mapAmounts = ({ value, cost, gain, dayChange, realised, income }, change) => ({
  value: change(value),
  cost: change(cost),
  gain: change(gain),
  dayChange: change(dayChange),
  realised: change(realised),
  income: change(income),
});

const byInstrument = (items) => new Map(items.map((item) => [instrumentKey(item), item]));

/**
 * Each holding as `valuePosition` gives it. One that counts in the total also has `shown`: its
 * amounts in the display currency, by way of `exchange` if its own is another.
 */
export function valueHoldings(market) {
  const {
    holdings,
    quotes,
    rates = [],
    history = [],
    rateHistory = [],
    currency: target,
    now,
  } = market;
  const today = localDate(now);
  const quoteOf = byInstrument(quotes.filter(hasPrice));
  const historyOf = byInstrument(history.filter(Boolean));
  const exchangeFor = exchangesOf(rates, rateHistory, target, now, today);

  function inTarget({ own, currency, leftOut }) {
    if (!own || leftOut) return {};
    if (currency === target) return { shown: own };
    const exchange = exchangeFor(currency);
    if (exchange) return { exchange, shown: mapAmounts(own, (it) => convert(it, exchange.rate)) };
    return { leftOut: { code: 'no-rate', message: `No ${currency} to ${target} exchange rate` } };
  }

  return holdings.map((holding) => {
    const key = instrumentKey(holding);
    const quote = quoteOf.get(key) ?? null;
    const valued = valuePosition(holding, { quote, history: historyOf.get(key), now, today });
    return Object.assign(valued, inTarget(valued));
  });
}
