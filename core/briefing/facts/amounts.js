import { roundTo } from '../../money/decimal.js';
import { sayMoney, sayPercent } from '../../speech/index.js';
import { join, plain, wayOf, waySlots } from './phrases.js';

/** For a detail of the day, where cents on ten or more would only clutter the sentence. */
export const withoutCents = (amount) => (Math.abs(amount) >= 10 ? roundTo(amount, 0) : amount);

/** The size of an amount of the listener's, or null if it is unknown or nothing. */
export const money = (amount, { currency }) =>
  amount != null && currency && wayOf(amount) !== 'flat'
    ? sayMoney(String(amount).replace('-', ''), currency)
    : null;

/**
 * A gain as the listener allowed it to be said. `{figure}` is the amount, or else the percentage;
 * `{aside}` is ", or 1.2%," when there are both; and `{size}` is the two together.
 */
export function gainFacts(amount, percent, gains) {
  const way = wayOf((gains.currency ? amount : null) ?? percent);
  if (!way) return null;
  if (way === 'flat') return { way, slots: {} };
  const [figure, second] = [
    money(amount, gains),
    wayOf(percent) === way && sayPercent(percent),
  ].filter(Boolean);
  const aside = second ? join([plain(', or '), second, plain(',')], '') : plain('');
  return { way, slots: { ...waySlots(way), figure, aside, size: join([figure, aside], '') } };
}

export const dayGainOf = (gains) =>
  gains?.total ? gainFacts(gains.total.dayChange, gains.total.dayPct, gains) : null;

export const totalGainOf = (gains) =>
  gains?.total ? gainFacts(gains.total.gain, gains.total.gainPct, gains) : null;

/** The subjects with a position that has not been sold out. */
export const heldIn = (subjects) =>
  subjects.filter(({ position }) => position && Number(position.value ?? 1) !== 0);
