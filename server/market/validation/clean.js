import { z } from 'zod';
import { INSTRUMENT_TYPES, currencySchema, symbolSchema } from '#core/instruments.js';
import { IMPLAUSIBLE_RATIO, changeOf } from '#core/market/quotes.js';
import { HEADLINE_LENGTH, NAME_LENGTH, quoteSchema } from '#core/market/schemas.js';
import { inMajorUnits, isIsoCurrency, majorCurrency } from '#core/money/currencies.js';
import { roundTo } from '#core/money/decimal.js';
import {
  expecting,
  labelOrUnknown,
  line,
  positive,
  positiveOrUnknown,
  time,
  unit,
} from './fields.js';

const symbol = z.string(expecting('text')).pipe(symbolSchema);
const type = z.enum(INSTRUMENT_TYPES, expecting(`one of ${INSTRUMENT_TYPES.join(', ')}`));
const label = labelOrUnknown(NAME_LENGTH);
const code = z.string(expecting('a currency code')).pipe(currencySchema);
const record = (shape) => z.object(shape, expecting('an object'));

const major = (amount, currency) => amount && inMajorUnits(amount, currency).toNumber();

const quote = record({
  symbol,
  type,
  displayName: label,
  price: positive,
  prevClose: positiveOrUnknown,
  currency: unit,
  asOf: time,
  marketOpen: z.boolean().nullable().catch(null),
})
  .transform((given) => {
    const price = major(given.price, given.currency);
    const prevClose = major(given.prevClose, given.currency);
    const change = changeOf({ price, prevClose });
    return {
      ...given,
      displayName: given.displayName ?? given.symbol,
      price,
      prevClose: change && prevClose,
      changePct: change && roundTo(change.pct, 2).toNumber(),
      currency: majorCurrency(given.currency),
    };
  })
  .pipe(quoteSchema);

/** A range far from the price is in another unit. Without a currency its unit is unknown. */
function isSoundRange({ price, currency, week52High: high, week52Low: low }) {
  if (!currency || (high && low && low > high)) return false;
  if (!price) return true;
  return !(high && price > high * IMPLAUSIBLE_RATIO) && !(low > price * IMPLAUSIBLE_RATIO);
}

// Where prices are in pence, the market cap is still in pounds.
const fundamentals = record({
  symbol,
  type: type.optional(),
  currency: unit.nullish(),
  price: positiveOrUnknown,
  marketCap: positiveOrUnknown,
  peRatio: positiveOrUnknown,
  week52High: positiveOrUnknown,
  week52Low: positiveOrUnknown,
}).transform((given) => {
  const { price: _price, currency, ...figures } = given;
  const bound = (amount) => (isSoundRange(given) ? major(amount, currency) : null);
  return { ...figures, week52High: bound(given.week52High), week52Low: bound(given.week52Low) };
});

const news = record({
  symbol,
  type: type.optional(),
  headline: line.pipe(z.string().max(HEADLINE_LENGTH, 'is too long for a headline')),
  source: line.transform((text) => text.slice(0, NAME_LENGTH)),
  publishedAt: time,
});

const search = record({ type, symbol, displayName: label, exchange: label }).transform((given) => ({
  ...given,
  displayName: given.displayName ?? given.symbol,
}));

// A coin's price converts that coin only: USDT is never valued by way of two Bitcoin prices.
const rates = record({ from: code, to: code, rate: positive, asOf: time }).transform((given) => ({
  ...given,
  oneWay: !isIsoCurrency(given.from),
}));

const CLEANERS = { quotes: quote, fundamentals, news, search, rates };

export const KINDS = Object.keys(CLEANERS);

/**
 * The one gate that every feed's records pass: checked, and in major units. A bad record is left
 * out and named in `problems`; it never costs the others.
 */
export function cleanRecords(kind, given) {
  const records = [];
  const problems = [];
  given.forEach((raw, index) => {
    const { success, data, error } = CLEANERS[kind].safeParse(raw);
    if (success) return records.push(data);
    for (const { path, message } of error.issues) {
      problems.push({ index, symbol: raw?.symbol, field: path[0] ?? 'the record', message });
    }
  });
  return { records, problems };
}
