import { ZERO, percentOf, sum } from '../money/decimal.js';
import { currencyGainOf, dayCurrencyChangeOf } from './conversion.js';

/** A sum with a part missing would be a wrong figure. */
const sumOfAll = (amounts) => (amounts.length > 0 && amounts.every(Boolean) ? sum(amounts) : null);

const add = (valued, field) => sumOfAll(valued.map(({ shown }) => shown[field]));

export const percentOrNull = (part, whole) => (whole.isZero() ? null : percentOf(part, whole));

const hasDatedMoney = ({ steps }) => steps.some(({ putIn }) => !putIn?.isZero());

/** What exchange rates have added to these holdings, and every kind of gain together. */
export function overallOf(counted) {
  const converted = counted.filter(({ exchange }) => exchange);
  const parts = converted
    .filter(({ position }) => hasDatedMoney(position))
    .map(({ position, exchange }) => currencyGainOf(position, exchange));
  const currencyGain = converted.length === 0 ? ZERO : sumOfAll(parts);
  const others = ['gain', 'realised', 'income'].map((field) => add(counted, field));
  return { currencyGain, overallGain: sumOfAll([...others, currencyGain ?? ZERO]) };
}

function dayOf(moving) {
  if (moving.length === 0) return {};
  const dayChange = add(moving, 'dayChange');
  const dayBase = add(moving, 'value').minus(dayChange);
  const dayCurrencyChange = sumOfAll(
    moving
      .filter(({ exchange }) => exchange)
      .map(({ own, quote, exchange }) => dayCurrencyChangeOf(own, quote, exchange)),
  );
  return {
    dayChange,
    dayBase,
    dayPct: percentOrNull(dayChange, dayBase),
    dayCurrencyChange,
    dayCurrencyPct: dayCurrencyChange && percentOrNull(dayCurrencyChange, dayBase),
  };
}

/** The sums over the holdings that count, as decimals in the display currency. */
export function totalsOf(counted) {
  if (counted.length === 0) return {};
  const [cost, gain] = [add(counted, 'cost'), add(counted, 'gain')];
  return {
    value: add(counted, 'value'),
    cost,
    gain,
    gainPct: percentOrNull(gain, cost),
    realised: add(counted, 'realised'),
    income: add(counted, 'income'),
    ...overallOf(counted),
    ...dayOf(counted.filter(({ shown }) => shown.dayChange)),
  };
}
