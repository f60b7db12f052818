import Big from 'big.js';

/** Quotients keep this many significant digits: all that a rate sent as a JSON number holds. */
export const PRECISION = 15;
const PERCENT_PLACES = 8;

// A private constructor, so that these settings reach no other user of big.js.
const Decimal = Big();
Decimal.NE = -1e6;
Decimal.PE = 1e6;

export const decimal = (value) => new Decimal(value);

export const ZERO = decimal(0);

export const isPositive = (value) => value != null && Number(value) > 0;

export const sum = (values) => values.reduce((total, value) => total.plus(value), ZERO);

/** A plain decimal string, never in exponent form and never "-0". Null stays null. */
export const asText = (value) => (value == null ? null : decimal(value).toFixed());

export function divide(dividend, divisor, digits = PRECISION) {
  const [top, bottom] = [decimal(dividend), decimal(divisor)];
  Decimal.DP = Math.max(0, digits + 1 - top.e + bottom.e);
  Decimal.RM = Big.roundDown;
  return top.div(bottom).prec(digits, Big.roundHalfUp);
}

/** Cut off, not rounded, so that rounding it again for show gives what the exact ratio would. */
export function percentOf(part, whole) {
  Decimal.DP = PERCENT_PLACES;
  Decimal.RM = Big.roundDown;
  return decimal(part).times(100).div(whole);
}

export const roundTo = (value, places) => decimal(value).round(places, Big.roundHalfUp);

export const roundToPrecision = (value) => value.prec(PRECISION, Big.roundHalfUp);

export const cutTo = (value, places) => decimal(value).round(places, Big.roundDown);
