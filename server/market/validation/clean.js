import { z } from 'zod';
import { IMPLAUSIBLE_RATIO, changeOf } from '#core/market/quotes.js';
import {
  HEADLINE_LENGTH,
  NAME_LENGTH,
  SUMMARY_LENGTH,
  isinSchema,
  linkSchema,
  quoteSchema,
} from '#core/market/schemas.js';
import { majorCurrency } from '#core/money/currencies.js';
import { roundTo } from '#core/money/decimal.js';
import {
  code,
  labelOrUnknown,
  line,
  major,
  markOneWay,
  positive,
  positiveOrUnknown,
  record,
  symbol,
  time,
  type,
  unit,
} from './fields.js';
import { history, rateHistory } from './history.js';

const label = labelOrUnknown(NAME_LENGTH);
const optional = (schema) => schema.optional().catch(undefined);

/** The quote with `prevClose` and the change from it, or with neither if that close is unusable. */
export function withPrevClose(quote, prevClose) {
  const change = changeOf({ ...quote, prevClose });
  const changePct = change && roundTo(change.pct, 2).toNumber();
  return { ...quote, prevClose: change && prevClose, changePct };
}

const quote = record({
  symbol,
  type,
  kind: optional(quoteSchema.shape.kind),
  displayName: label,
  price: positive,
  prevClose: positiveOrUnknown,
  currency: unit,
  asOf: time,
  marketOpen: z.boolean().nullable().catch(null),
})
  .transform((given) => {
    const { symbol, displayName, price, prevClose, currency } = given;
    const converted = {
      ...given,
      displayName: displayName ?? symbol,
      price: major(price, currency),
      currency: majorCurrency(currency),
    };
    return withPrevClose(converted, major(prevClose, currency));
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

const shortened = (text) =>
  text.length > SUMMARY_LENGTH
    ? `${text.slice(0, SUMMARY_LENGTH - 1).replace(/ \S*$/, '')}…`
    : text;

const news = record({
  symbol,
  type: type.optional(),
  headline: line.pipe(z.string().max(HEADLINE_LENGTH, 'is too long for a headline')),
  source: line.transform((text) => text.slice(0, NAME_LENGTH)),
  publishedAt: time,
  summary: optional(line.transform(shortened)),
  url: optional(linkSchema),
});

const search = record({
  type,
  symbol,
  displayName: label,
  exchange: label,
  isin: optional(isinSchema),
}).transform((given) => ({
  ...given,
  displayName: given.displayName ?? given.symbol,
}));

const rates = record({ from: code, to: code, rate: positive, asOf: time }).transform(markOneWay);

const CLEANERS = { quotes: quote, history, fundamentals, news, search, rates, rateHistory };

export const KINDS = Object.keys(CLEANERS);

// A feed that is held in memory gives the same objects to every request.
const results = new Map(KINDS.map((kind) => [kind, new WeakMap()]));

function resultFor(kind, raw) {
  const result = results.get(kind).get(raw) ?? CLEANERS[kind].safeParse(raw);
  if (raw instanceof Object) results.get(kind).set(raw, result);
  return result;
}

/**
 * The one gate that every feed's records pass: checked, and in major units. A bad record is left
 * out and named in `problems`; it never costs the others.
 */
export function cleanRecords(kind, given) {
  const records = [];
  const problems = [];
  given.forEach((raw, index) => {
    const { success, data, error } = resultFor(kind, raw);
    if (success) return records.push(data);
    for (const { path, message } of error.issues) {
      problems.push({ index, symbol: raw?.symbol, field: path[0] ?? 'the record', message });
    }
  });
  return { records, problems };
}
