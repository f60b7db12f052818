import { addDays, daysBetween, earliest } from '../ledger/dates.js';
import { closeOn, dateOf } from '../market/history.js';

/** How long a value stands for the days after it. No holiday shuts an exchange for longer. */
export const USABLE_DAYS = { close: 12, rate: 30 };

/** Daily `[date, value]` pairs that end with the latest value, which stands for its day and later. */
export function withLatest(closes, value, time, today) {
  const date = earliest([dateOf(time), today]);
  return [...closes.filter(([day]) => day < date), [date, value]];
}

/** An instrument's closes in `currency`, ending with its quote. */
export function pricesOf({ quote, history, currency }, today) {
  const closes = history && history.currency === currency ? history.closes : [];
  if (!quote || quote.currency !== currency) return closes;
  return withLatest(closes, quote.price, Date.parse(quote.asOf), today);
}

/** The value in force on `date`, of pairs from `withLatest`. Undefined if there is none. */
export function valueOn(pairs, date, usableDays = USABLE_DAYS.close) {
  const pair = closeOn(pairs, date);
  const usable = pair && (pair === pairs.at(-1) || daysBetween(pair[0], date) <= usableDays);
  return usable ? pair[1] : undefined;
}

/** `valueOn` for each of a run of consecutive dates, in one pass. */
export function valuesOn(pairs, dates, usableDays = USABLE_DAYS.close) {
  let next = pairs.indexOf(closeOn(pairs, dates[0])) + 1;
  let age = next === 0 ? Infinity : daysBetween(pairs[next - 1][0], dates[0]) - 1;
  return dates.map((date) => {
    age += 1;
    for (; next < pairs.length && pairs[next][0] <= date; next += 1) age = 0;
    return age <= usableDays || next === pairs.length ? pairs[next - 1]?.[1] : undefined;
  });
}

let lastDates = [];

/** The same array while the range is the same, so that caches can compare it at a glance. */
export function datesFrom(from, to) {
  if (lastDates[0] !== from || lastDates.at(-1) !== to) {
    lastDates = Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => addDays(from, days));
  }
  return lastDates;
}
