import { LIMITS } from '../limits.js';
import { currencyDigits, isIsoCurrency } from '../money/currencies.js';
import { asText, decimal, isPositive, percentOf } from '../money/decimal.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const FRESH_MS = 15 * MINUTE;
const CLOCK_SKEW_MS = HOUR;
export const TOO_OLD_MS = 5 * 24 * HOUR;

/** A cost or a range this many times the price is in another unit. */
export const IMPLAUSIBLE_RATIO = 20;

const PLACEHOLDER_RATIO = 10_000;

export const hasPrice = (quote) => isPositive(quote?.price);

/** How many times larger the larger of two prices is. */
export const ratioOf = (price, other) => Math.max(price / other, other / price);

/** Coins do lose 99% in a day, but none is quoted in pence or cents. */
export function mixesUnits({ type, currency = 'USD' }, price, other) {
  const minorUnits = type !== 'crypto' && isIsoCurrency(currency) && 10 ** currencyDigits(currency);
  return minorUnits > 1 && ratioOf(ratioOf(price, other), minorUnits) < 2;
}

const hasPrevClose = (quote) =>
  isPositive(quote.prevClose) &&
  ratioOf(quote.price, quote.prevClose) < PLACEHOLDER_RATIO &&
  !mixesUnits(quote, quote.price, quote.prevClose);

/** The day's move, from the two prices: feeds disagree on the scale of their own percentages. */
export function changeOf(quote) {
  if (!hasPrice(quote) || !hasPrevClose(quote)) return null;
  const prevClose = decimal(quote.prevClose);
  const amount = decimal(quote.price).minus(prevClose);
  return { amount: asText(amount), pct: asText(percentOf(amount, prevClose)) };
}

const ageOf = (quote, now) => now - Date.parse(quote.asOf);

/** Its move is not anybody's "day": it is dated days ago, or days ahead. */
export const isTooOld = (quote, now) => Math.abs(ageOf(quote, now)) > TOO_OLD_MS;

/** A market counts as open unless the quote says that it is closed. */
export function isStale(quote, { now, offline = false }) {
  if (offline || quote.stale || ageOf(quote, now) < -CLOCK_SKEW_MS) return true;
  return ageOf(quote, now) > (quote.marketOpen === false ? TOO_OLD_MS : FRESH_MS);
}

/** The headlines of the last two days, in the order given. */
export const recentNews = (items, now) =>
  items.filter(({ publishedAt }) => {
    const age = now - Date.parse(publishedAt);
    return age >= -CLOCK_SKEW_MS && age <= LIMITS.newsHours * HOUR;
  });

/** Where a price stands between a low and a high, from 0 to 1. Null without a usable range. */
export function rangePosition(price, low, high) {
  if (![price, low, high].every(isPositive) || Number(high) <= Number(low)) return null;
  return Math.min(1, Math.max(0, (price - low) / (high - low)));
}
