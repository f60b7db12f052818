import { daysBetween } from '../ledger/dates.js';
import { costOf, incomeOf, proceedsOf } from '../ledger/entries.js';
import { ZERO } from '../money/decimal.js';
import { USABLE_DAYS, pricesOf, valuesOn } from './closes.js';
import { convert } from './conversion.js';

/** `[which, amount]`: the money that a change moved. Shares with no price move at the `close`. */
function flowOf({ entry, added }, close) {
  if (entry.kind === 'sell') return ['takenOut', proceedsOf(entry)];
  if (entry.kind === 'buy' && entry.price != null) return ['putIn', costOf(entry)];
  if (entry.kind === 'dividend' || entry.kind === 'fee') return ['income', incomeOf(entry)];
  if (entry.kind === 'split' || added.isZero()) return ['putIn', ZERO];
  return [added.compare(0) > 0 ? 'putIn' : 'takenOut', close && added.abs().times(close)];
}

const asFloat = (amount) => amount?.toNumber() ?? NaN;

/**
 * One holding on each of `dates`, which run up to today, in the display currency.
 *
 * The arrays are floats, NaN where unknown, and are only for drawing and for ratios: `value` at
 * the close, `carried` (the shares of the day before, at this close), `putIn`, `takenOut` and
 * `income`. `gainSince(index)` is an exact decimal, or null. `assumedUntil` is the date of the
 * opening balance.
 */
export function dailyFigures(timeline, { exchange, ...priced }, dates) {
  const last = dates.length - 1;
  const closes = valuesOn(pricesOf(priced, dates[last]), dates);
  const rates = exchange && valuesOn(exchange.daily, dates, USABLE_DAYS.rate);
  const inDisplay = (amount, day) =>
    !rates || amount?.isZero() ? amount : rates[day] && convert(amount, rates[day]);

  const [value, carried, putIn, takenOut, income] = Array.from(
    { length: 5 },
    () => new Float64Array(dates.length),
  );
  const flows = { putIn, takenOut, income };
  const quantities = [timeline.opening?.quantity ?? ZERO];
  const returned = [];
  for (const change of timeline.changes) {
    const { date } = change.entry;
    const day = date <= dates[0] ? 0 : Math.min(last, daysBetween(dates[0], date));
    quantities[day] = change.quantity;
    if (day === 0) continue;
    const [which, own] = flowOf(change, closes[day]);
    const amount = inDisplay(own, day);
    flows[which][day] += asFloat(amount);
    returned.push({ day, amount: amount && (which === 'putIn' ? ZERO.minus(amount) : amount) });
  }

  let shares = 0;
  for (let day = 0; day <= last; day += 1) {
    const each = closes[day] * (rates ? rates[day] : 1);
    carried[day] = shares === 0 ? 0 : shares * each;
    if (quantities[day]) shares = quantities[day].toNumber();
    else quantities[day] = quantities[day - 1];
    // A sale dated before the balance that covers it leaves the days between unknown.
    if (shares < 0) shares = NaN;
    value[day] = shares === 0 ? 0 : shares * each;
  }

  const valueOn = (day) =>
    value[day] === 0 ? ZERO : inDisplay(quantities[day].times(closes[day]), day);

  function exactGain(start) {
    if (Number.isNaN(value[start] + value[last])) return null;
    return returned
      .filter(({ day }) => day > start)
      .reduce(
        (gain, { amount }) => (gain && amount ? gain.plus(amount) : null),
        valueOn(last).minus(valueOn(start)),
      );
  }

  const gains = {};
  const gainSince = (start) => (gains[start] ??= exactGain(start));
  return { value, carried, ...flows, gainSince, assumedUntil: timeline.opening?.date ?? '' };
}
