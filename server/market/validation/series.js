import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { mixesUnits } from '#core/market/quotes.js';
import { LARGEST, SMALLEST } from '#core/market/schemas.js';
import { asNumber, asTime, expecting } from './fields.js';

// A reply holds thousands of closes, so they are checked here and not by a schema each.

const DATE = /^\d{4}-\d\d-\d\d$/;

const formats = new Map();

function formatIn(timeZone) {
  // Sweden writes dates as ISO does.
  if (!formats.has(timeZone)) formats.set(timeZone, new Intl.DateTimeFormat('sv', { timeZone }));
  return formats.get(timeZone);
}

function isTimeZone(name) {
  try {
    return Boolean(formatIn(name));
  } catch {
    return false;
  }
}

const aZone = expecting('a time zone such as Europe/London');
export const timeZone = z.string(aZone).refine(isTimeZone, aZone).default('UTC');

/** Formatting is slow, and an exchange's symbols all have the same times. */
const dates = new LRUCache({
  max: 10_000,
  memoMethod: (_key, _old, { context: [time, zone] }) => formatIn(zone).format(time),
});

function asDate(given, zone) {
  if (typeof given === 'string' && DATE.test(given)) return z.regexes.date.test(given) && given;
  const time = asTime(given);
  return time && dates.memo(`${time} ${zone}`, { context: [time, zone] });
}

/** Some feeds keep 32-bit floats, and so write 119.03 as 119.02999877929688. */
function withoutFloatNoise(value) {
  if (Math.fround(value) !== value || Number.isInteger(value)) return value;
  for (const digits of [7, 8]) {
    const short = Number(value.toPrecision(digits));
    if (Math.fround(short) === value) return short;
  }
  return value;
}

function asAmount(given) {
  const value = asNumber(given);
  const isAmount = typeof value === 'number' && value >= SMALLEST && value < LARGEST;
  return isAmount ? withoutFloatNoise(value) : null;
}

/** `[date, …amounts]` entries, oldest first and one a date. Feeds leave gaps, which are dropped. */
export function cleanSeries(given, zone, amounts = 1) {
  const byDate = new Map();
  for (const entry of given ?? []) {
    if (!Array.isArray(entry) || entry.length <= amounts) continue;
    const cleaned = [asDate(entry[0], zone), ...entry.slice(1, amounts + 1).map(asAmount)];
    if (cleaned.every(Boolean)) byDate.set(cleaned[0], cleaned);
  }
  return [...byDate.values()].sort(([a], [b]) => (a < b ? -1 : 1));
}

/** Without the days on which the feed gave pounds for pence, or pence for pounds. */
export function withoutUnitErrors(closes, instrument) {
  const kept = [];
  for (const entry of closes.toReversed()) {
    if (kept.length === 0 || !mixesUnits(instrument, entry[1], kept.at(-1)[1])) kept.push(entry);
  }
  return kept.reverse();
}
