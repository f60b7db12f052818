// Exact decimals on BigInt. Libraries that work on arrays of digits take several frames to value a
// full library of portfolios.

/** Quotients keep this many significant digits: all that a rate sent as a JSON number holds. */
export const PRECISION = 15;
const PERCENT_PLACES = 8;
const WRITTEN = /^(-?\d*)\.?(\d*)(?:e([+-]?\d{1,3}))?$/i;

const powers = [];
const tenTo = (power) => (powers[power] ??= BigInt(`1${'0'.repeat(power)}`));
const sizeOf = (units) => (units < 0n ? -units : units);

/** The number `units` ÷ 10^`places`. Operands may also be numbers or decimal strings. */
class Decimal {
  constructor(units, places) {
    this.units = places < 0 ? units * tenTo(-places) : units;
    this.places = Math.max(places, 0);
  }

  plus(operand) {
    const other = decimal(operand);
    if (other.isZero()) return this;
    const places = Math.max(this.places, other.places);
    return new Decimal(unitsAt(this, places) + unitsAt(other, places), places);
  }

  minus(operand) {
    const { units, places } = decimal(operand);
    return this.plus(new Decimal(-units, places));
  }

  times(operand) {
    const { units, places } = decimal(operand);
    return new Decimal(this.units * units, this.places + places);
  }

  abs() {
    return new Decimal(sizeOf(this.units), this.places);
  }

  /** -1, 0 or 1, as this is less than, equal to or more than the operand. */
  compare(operand) {
    return Math.sign(Number(this.minus(operand).units));
  }

  isZero() {
    return this.units === 0n;
  }

  /** The power of ten of the first digit: 2 for 120, and -2 for 0.05. */
  magnitude() {
    return this.units === 0n ? 0 : String(sizeOf(this.units)).length - 1 - this.places;
  }

  toNumber() {
    // Both are exact as floats, so the quotient rounds just as the written number would.
    const [units, scale] = [Number(this.units), Number(tenTo(this.places))];
    return Number.isSafeInteger(units) && scale <= 1e22 ? units / scale : Number(this.toString());
  }

  /** Never in exponent form, never "-0", and with no trailing zeros. */
  toString() {
    if (this.isZero()) return '0';
    const digits = String(sizeOf(this.units)).padStart(this.places + 1, '0');
    const point = digits.length - this.places;
    let end = digits.length;
    while (end > point && digits[end - 1] === '0') end -= 1;
    const fraction = end > point ? `.${digits.slice(point, end)}` : '';
    return (this.units < 0n ? '-' : '') + digits.slice(0, point) + fraction;
  }
}

const unitsAt = (value, places) =>
  places === value.places ? value.units : value.units * tenTo(places - value.places);

export function decimal(value) {
  if (value instanceof Decimal) return value;
  const [, whole, fraction, exponent = 0] = WRITTEN.exec(value) ?? [];
  if (!fraction && !/\d/.test(whole)) throw new TypeError('Not a decimal number');
  return new Decimal(BigInt(whole + fraction), fraction.length - exponent);
}

export const ZERO = decimal(0);

export const isPositive = (value) => value != null && Number(value) > 0;

export const sum = (values) => values.reduce((total, value) => total.plus(value), ZERO);

export const asText = (value) => (value == null ? null : decimal(value).toString());

function shorten(value, places, roundHalfUp) {
  const excess = value.places - places;
  if (excess <= 0) return value;
  const half = roundHalfUp ? (value.units < 0n ? -5n : 5n) * tenTo(excess - 1) : 0n;
  return new Decimal((value.units + half) / tenTo(excess), places);
}

/** Halves round away from zero. */
export const roundTo = (value, places) => shorten(decimal(value), places, true);

export const cutTo = (value, places) => shorten(decimal(value), places, false);

export const roundToDigits = (value, digits = PRECISION) =>
  roundTo(value, digits - 1 - decimal(value).magnitude());

/** The whole number in `top` ÷ `bottom` × 10^`places`. */
function quotient(top, bottom, places) {
  const shift = places + bottom.places - top.places;
  return shift < 0
    ? top.units / (bottom.units * tenTo(-shift))
    : (top.units * tenTo(shift)) / bottom.units;
}

export function divide(dividend, divisor, digits = PRECISION) {
  const [top, bottom] = [decimal(dividend), decimal(divisor)];
  const places = digits + 1 - top.magnitude() + bottom.magnitude();
  return roundToDigits(new Decimal(quotient(top, bottom, places), places), digits);
}

/** Cut off, not rounded, so that rounding it again for show gives what the exact ratio would. */
export const percentOf = (part, whole) =>
  new Decimal(quotient(decimal(part), decimal(whole), PERCENT_PLACES + 2), PERCENT_PLACES);
