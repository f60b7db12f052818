import { toCardinal, toOrdinal } from 'n2words/en-US';
import { decimal, roundTo } from '../../money/decimal.js';
import { roundPercent } from '../../money/format.js';

/** Whether a value's size, whatever its sign, is less than `limit`. */
export const isUnder = (value, limit) => decimal(value).abs().compare(limit) < 0;

export const ordinalWords = (digits) => toOrdinal(String(Number(digits)));

export const digitWords = (digits) => [...digits].map((digit) => toCardinal(digit)).join(' ');

/** The exact value of a decimal, without its trailing zeros: "one point zero eight five". */
export function numberWords(value) {
  const number = decimal(value);
  const [whole, fraction] = number.abs().toString().split('.');
  const words = fraction ? `${toCardinal(whole)} point ${digitWords(fraction)}` : toCardinal(whole);
  return number.compare(0) < 0 ? `minus ${words}` : words;
}

/** The second half of a year or a time: "oh eight", "twenty-five". */
export const pairWords = (pair) =>
  pair.startsWith('0') ? `oh ${toCardinal(pair[1])}` : toCardinal(pair);

/** "Eighty" as "eighties". */
export const pluralWords = (words) => `${words.replace(/y$/, 'ie')}s`;

export function yearWords(year) {
  if (/^\d00\d$/.test(year)) return toCardinal(year);
  const century = toCardinal(year.slice(0, 2));
  return `${century} ${year.endsWith('00') ? 'hundred' : pairWords(year.slice(2))}`;
}

/** A decimal for the transcript, grouped in thousands and padded to `minDecimals`. */
export function numberText(value, minDecimals = 0) {
  const number = decimal(value);
  const [whole, fraction = ''] = number.abs().toString().split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  const decimals = fraction.padEnd(minDecimals, '0');
  return `${number.compare(0) < 0 ? '-' : ''}${grouped}${decimals ? `.${decimals}` : ''}`;
}

export function sayNumber(value, { decimals = 0 } = {}) {
  const rounded = roundTo(value, decimals);
  return { text: numberText(rounded), spoken: numberWords(rounded) };
}

const asPercent = (value) => ({
  text: `${numberText(value)}%`,
  spoken: `${numberWords(value)} percent`,
});

/** The size of a percentage, without its sign. A real move never rounds to zero. */
export const sayPercent = (pct) => asPercent(roundPercent(pct).abs());

/** A bond yield, to the basis point and with its sign. */
export const sayYield = (level) => asPercent(roundTo(level, 2));

export const sayOrdinal = (count) => ({ text: ordinalWords(count), spoken: ordinalWords(count) });
