import Big from 'big.js';
import { toCardinal, toOrdinal } from 'n2words/en-US';

export const ordinalWords = (digits) => toOrdinal(String(Number(digits)));

export const digitWords = (digits) => [...digits].map((digit) => toCardinal(digit)).join(' ');

/** The exact value of a decimal, without its trailing zeros: "one point zero eight five". */
export function numberWords(value) {
  const number = new Big(value);
  const [whole, fraction] = number.abs().toFixed().split('.');
  const words = fraction ? `${toCardinal(whole)} point ${digitWords(fraction)}` : toCardinal(whole);
  return number.lt(0) ? `minus ${words}` : words;
}

/** The second half of a year or a time: "oh eight", "twenty-five". */
export const pairWords = (pair) =>
  pair.startsWith('0') ? `oh ${toCardinal(pair[1])}` : toCardinal(pair);

export function yearWords(year) {
  if (/^\d00\d$/.test(year)) return toCardinal(year);
  const century = toCardinal(year.slice(0, 2));
  return `${century} ${year.endsWith('00') ? 'hundred' : pairWords(year.slice(2))}`;
}

/** A decimal for the transcript, grouped in thousands and padded to `minDecimals`. */
export function numberText(value, minDecimals = 0) {
  const number = new Big(value);
  const [whole, fraction = ''] = number.abs().toFixed().split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  const decimals = fraction.padEnd(minDecimals, '0');
  return `${number.lt(0) ? '-' : ''}${grouped}${decimals ? `.${decimals}` : ''}`;
}

export function sayNumber(value, { decimals = 0 } = {}) {
  const rounded = new Big(value).round(decimals);
  return { text: numberText(rounded), spoken: numberWords(rounded) };
}

/** The size of a percentage, without its sign. A real move never rounds to zero. */
export function sayPercent(pct) {
  const size = new Big(pct).abs();
  const rounded = size.lt('0.1') ? size.prec(1) : size.round(size.lt(100) ? 1 : 0);
  return { text: `${numberText(rounded)}%`, spoken: `${numberWords(rounded)} percent` };
}
