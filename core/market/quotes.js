import { LIMITS } from '../limits.js';
import { asText, decimal, isPositive, percentOf } from '../money/decimal.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const FRESH_MS = 15 * MINUTE;
const CLOCK_SKEW_MS = HOUR;
export const TOO_OLD_MS = 5 * 24 * HOUR;

/** Two prices this many times apart are in different units, or one is a placeholder. */
export const IMPLAUSIBLE_RATIO = 20;

export const hasPrice = (quote) => isPositive(quote?.price);

function arePlausible(price, other) {
  const ratio = Number(price) / Number(other);
  return ratio < IMPLAUSIBLE_RATIO && ratio > 1 / IMPLAUSIBLE_RATIO;
}

/** The day's move, from the two prices: feeds disagree on the scale of their own percentages. */
export function changeOf(quote) {
  if (!hasPrice(quote) || !arePlausible(quote.price, quote.prevClose)) return null;
  const prevClose = decimal(quote.prevClose);
  const amount = decimal(quote.price).minus(prevClose);
  return { amount: asText(amount), pct: asText(percentOf(amount, prevClose)) };
}

const ageOf = (quote, now) => now - Date.parse(quote.asOf);

/** Its move is no longer anybody's "day". */
export const isTooOld = (quote, now) => ageOf(quote, now) > TOO_OLD_MS;

/** A market counts as open unless the quote says that it is closed. */
export function isStale(quote, { now, offline = false }) {
  if (offline || quote.stale) return true;
  return ageOf(quote, now) > (quote.marketOpen === false ? TOO_OLD_MS : FRESH_MS);
}

/** The newest few headlines of each symbol from the last two days, without repeats. */
export function recentNews(items, now) {
  const told = new Map();
  return items
    .map((item) => ({ item, age: now - Date.parse(item.publishedAt) }))
    .filter(({ age }) => age >= -CLOCK_SKEW_MS && age <= LIMITS.newsHours * HOUR)
    .sort((a, b) => a.age - b.age)
    .map(({ item }) => item)
    .filter(({ symbol, type, headline }) => {
      const key = `${type}:${symbol}`;
      const headlines = told.get(key) ?? new Set();
      const count = headlines.size;
      if (count === LIMITS.headlinesPerSymbol) return false;
      told.set(key, headlines.add(headline.trim().toLowerCase()));
      return headlines.size > count;
    });
}

/** Where a price stands between a low and a high, from 0 to 1. Null without a usable range. */
export function rangePosition(price, low, high) {
  if (![price, low, high].every(isPositive) || Number(high) <= Number(low)) return null;
  return Math.min(1, Math.max(0, (price - low) / (high - low)));
}
