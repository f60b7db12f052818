// What check-feed says of each kind of data: `[verdict, text]`.
import { isTooOld, ratioOf } from '#core/market/quotes.js';
import { routesBetween } from '#core/market/rate-routes.js';
import { roundToDigits } from '#core/money/decimal.js';
import { formatPercent, formatPrice } from '#core/money/format.js';
import { findRate } from '#core/valuation/rates.js';
import { joinParts } from '../market/history.js';
import { joinFundamentals } from '../market/index.js';

export function describeQuote([quote], now) {
  if (!quote) return ['FAIL', 'the reply has no quote with this symbol and type'];
  const { displayName, type, price, changePct, currency, asOf, marketOpen } = quote;
  const doubts = [
    changePct === null && 'prevClose is missing, zero or in another unit',
    marketOpen === null && 'marketOpen is missing or is not true or false',
    isTooOld(quote, now) && 'asOf is over five days ago',
  ].filter(Boolean);
  const figures = `${formatPrice(price, quote)} ${formatPercent(changePct)}`;
  const summary = `${displayName} (${type}, ${currency}) ${figures} at ${asOf}`;
  return [doubts.length > 0 ? 'warn' : 'ok', [summary, ...doubts].join('; ')];
}

export function describeFundamentals(records) {
  const figures = Object.entries(joinFundamentals(records));
  const given = figures.map(([field, figure]) => `${field} ${figure ?? 'missing'}`);
  return [figures.some(([, figure]) => figure) ? 'ok' : 'warn', given.join(', ')];
}

export function describeNews(items) {
  if (items.length === 0) return ['warn', 'no headline is tagged with this symbol'];
  return ['ok', `${items.length} found, such as "${items[0].headline}" (${items[0].source})`];
}

export const describeSearch = (results, symbol) =>
  results.some((result) => result.symbol.toUpperCase() === symbol)
    ? ['ok', `${results.length} found`]
    : ['warn', 'searching for the symbol does not find it'];

export function describeHistory(parts, { price }) {
  const { closes = [], splits, dividends } = parts.length > 0 ? joinParts(parts) : {};
  if (closes.length === 0) return ['warn', 'closes has no usable [date, price]'];
  const [date, close] = closes.at(-1);
  if (ratioOf(close, price) > 2) return ['warn', `the last close, ${close}, is far from the price`];
  return [
    'ok',
    `closes ${closes.length} to ${date}, splits ${splits.length}, dividends ${dividends.length}`,
  ];
}

export function describeRate(rates, from, to) {
  const rate = findRate(rates, from, to)?.rate;
  if (!rate) return ['warn', `nothing converts ${from} to ${to}`];
  return ['ok', `1 ${from} = ${roundToDigits(rate, 6)} ${to}`];
}

export function describeRateHistory(histories, from, to) {
  const filled = histories.filter(({ closes }) => closes.length > 0);
  return routesBetween(filled, from, to).length > 0
    ? ['ok', `daily rates from ${from} to ${to}`]
    : ['warn', `no daily rates from ${from} to ${to}`];
}
