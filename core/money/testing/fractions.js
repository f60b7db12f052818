// Fractions of whole numbers, `[top, bottom]`, which cannot round.

const divisor = (a, b) => (b === 0n ? a : divisor(b, a % b));
const whole = (a) => (a < 0n ? -a : a);

function reduced(top, bottom) {
  const common = divisor(whole(top), whole(bottom)) * (bottom < 0n ? -1n : 1n);
  return [top / common, bottom / common];
}

export function exact(text) {
  if (!/^-?\d+(\.\d+)?$/.test(text)) throw new Error(`${text} is not a plain decimal`);
  const [units, fraction = ''] = String(text).split('.');
  return reduced(BigInt(units + fraction), 10n ** BigInt(fraction.length));
}

export const [NONE, ONE] = [exact(0), exact(1)];
export const plus = ([a, b], [c, d]) => reduced(a * d + c * b, b * d);
export const minus = (x, [c, d]) => plus(x, [-c, d]);
export const times = ([a, b], [c, d]) => reduced(a * c, b * d);
export const over = (x, [c, d]) => times(x, [d, c]);
export const size = ([a, b]) => [whole(a), b];
export const sign = ([a]) => Number(a > 0n) - Number(a < 0n);
export const total = (values) => values.reduce(plus, NONE);
export const percent = (part, all) => times(over(part, all), exact(100));

export function assertWithin(text, expected, slack) {
  if (sign(minus(slack, size(minus(exact(text), expected)))) >= 0) return;
  throw new Error(`${text} is not ${expected.join('/')}`);
}

export const assertEqual = (text, expected) => assertWithin(text, expected, NONE);
