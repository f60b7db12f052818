import { cached } from '../ledger/cache.js';
import { DAY_MS, daysBefore } from '../market/history.js';
import { TOO_OLD_MS } from '../market/quotes.js';
import { ZERO, roundToDigits } from '../money/decimal.js';
import { USABLE_DAYS, valueOn, withLatest } from './closes.js';
import { findRate } from './rates.js';

export const convert = (amount, rate) =>
  !amount || amount.isZero() ? amount : roundToDigits(amount.times(rate));

const dailyRates = cached(withLatest);

/**
 * Gives, for a currency other than the display currency, `{rate, asOf, old, daily}`: the latest
 * rate, and each day's as `[date, rate]`. Null if there is none, as a rate is never assumed.
 */
export const exchangesOf = cached((rates, rateHistory, target, now, today) => {
  const usable = rates.filter(({ asOf }) => now - Date.parse(asOf) <= USABLE_DAYS.rate * DAY_MS);
  const found = new Map();

  function find(currency) {
    const { rate, time } = findRate(usable, currency, target) ?? {};
    if (!rate) return null;
    const past = rateHistory.find((it) => it?.from === currency && it.to === target);
    return {
      rate,
      asOf: new Date(time).toISOString(),
      old: now - time > TOO_OLD_MS,
      daily: dailyRates(past?.closes ?? [], rate, time, today),
    };
  }

  return (currency) => {
    if (!found.has(currency)) found.set(currency, find(currency));
    return found.get(currency);
  };
});

/**
 * Gains and income convert at the latest rate. This is the rest: what the rate's move has added to
 * each sum since the day it went in or came out. Null if no sum has a date, or a day has no rate.
 */
export const currencyGainOf = cached(({ steps }, { rate, daily }) => {
  let [gain, before] = [null, ZERO];
  for (const { entry, putIn } of steps) {
    if (!putIn) return null;
    const added = putIn.minus(before);
    if (added.isZero()) continue;
    const then = valueOn(daily, entry.date, USABLE_DAYS.rate);
    if (!then) return null;
    gain = added.times(rate.minus(then)).plus(gain ?? ZERO);
    before = putIn;
  }
  return gain && roundToDigits(gain);
});

/** What the rate has added to the value at the previous close, which the day's change leaves out. */
export function dayCurrencyChangeOf({ value, dayChange }, quote, { rate, daily }) {
  const then = daily.length > 1 && valueOn(daily, daysBefore(Date.parse(quote.asOf), 1));
  return then ? convert(value.minus(dayChange), rate.minus(then)) : null;
}
