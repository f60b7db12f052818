import { timelineOf } from '../ledger/timeline.js';
import { asText, roundTo, sum } from '../money/decimal.js';

const GAIN_PLACES = 10;
const PERCENT_PLACES = 8;

function addUp(holdings, field, length) {
  const total = new Float64Array(length);
  for (const { [field]: amounts } of holdings) {
    for (let day = 0; day < length; day += 1) total[day] += amounts[day];
  }
  return total;
}

/**
 * A day has two parts: what was held overnight grows to the close, and then the day's trades gain
 * or lose against the close. So a large purchase neither dilutes nor inflates the day's return.
 */
function growthOf({ before, carried, value, putIn, takenOut, income }) {
  const after = value + takenOut + income;
  if (before === 0) return putIn === 0 ? 1 : after / putIn;
  const grown = carried + income;
  return grown <= 0 ? 0 : (grown / before) * (after / (grown + putIn));
}

export const asPercent = (growth) =>
  Number.isFinite(growth) ? asText(roundTo(100 * (growth - 1), PERCENT_PLACES)) : null;

/**
 * The `counted` holdings together on each of `dates`: their `value` and each day's `growth` as
 * floats, and `since(index)`, the period from that day's close: `{gain, pct, assumed}` or null.
 * `figuresOf` is `dailyFigures`, with or without a cache.
 */
export function returnsOf(counted, dates, figuresOf) {
  const holdings = counted.map(({ position, history, quote, currency, exchange }) =>
    figuresOf(timelineOf(position, history), { history, quote, currency, exchange }, dates),
  );
  const [value, carried, putIn, takenOut, income] = [
    'value',
    'carried',
    'putIn',
    'takenOut',
    'income',
  ].map((field) => addUp(holdings, field, dates.length));
  const growth = value.map((_, day) =>
    day === 0
      ? 1
      : growthOf({
          before: value[day - 1],
          carried: carried[day],
          value: value[day],
          putIn: putIn[day],
          takenOut: takenOut[day],
          income: income[day],
        }),
  );

  function since(start) {
    const gains = holdings.map(({ gainSince }) => gainSince(start));
    if (!gains.every(Boolean)) return null;
    const gain = roundTo(sum(gains), GAIN_PLACES);
    const invested = dates.some((_, day) => day > start && value[day - 1] + putIn[day] !== 0);
    if (!invested && gain.isZero()) return null;
    return {
      gain: asText(gain),
      pct: invested ? asPercent(growth.slice(start + 1).reduce((all, day) => all * day, 1)) : null,
      assumed: holdings.some(({ assumedUntil }) => assumedUntil > dates[start]),
    };
  }

  const unknownOn = (day) => counted.filter((_, index) => Number.isNaN(holdings[index].value[day]));

  return { value, growth, since, unknownOn };
}
