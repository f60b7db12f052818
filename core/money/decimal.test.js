import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { asText, cutTo, decimal, divide, roundTo, roundToDigits } from './decimal.js';
import * as fractions from './testing/fractions.js';

const { assertEqual, minus, over, plus, sign, size, times } = fractions;

const tenTo = (power) => (power < 0 ? [1n, 10n ** BigInt(-power)] : [10n ** BigInt(power), 1n]);

function shortened(value, places, half) {
  const [top, bottom] = plus(times(size(value), tenTo(places)), [half, 2n]);
  return over([BigInt(sign(value)) * (top / bottom), 1n], tenTo(places));
}

function magnitudeOf(value) {
  const [top, bottom] = size(value);
  const power = String(top).length - String(bottom).length;
  return top === 0n ? 0 : power - Number(sign(minus(size(value), tenTo(power))) < 0);
}

const toDigits = (value) => shortened(value, 14 - magnitudeOf(value), 1n);

test('every operation agrees with exact fractions, for numbers of any sign and size', () => {
  const power = fc.integer({ min: -25, max: 10 });
  const written = (most, as) =>
    fc
      .tuple(fc.bigInt(-most, most), power)
      .map(([units, shift]) => [as(`${units}e${shift}`), times([units, 1n], tenTo(shift))]);
  const number = fc.oneof(written(10n ** 18n, String), written(10n ** 14n, Number));
  const same = (ours, expected) => assertEqual(asText(ours), expected);

  const property = fc.property(
    number,
    number,
    fc.integer({ min: -3, max: 20 }),
    ([a, x], [b, y], places) => {
      for (const name of ['plus', 'minus', 'times'])
        same(decimal(a)[name](b), fractions[name](x, y));
      same(decimal(a).abs(), size(x));
      assert.deepEqual(
        [decimal(a).compare(b), decimal(a).magnitude()],
        [sign(minus(x, y)), magnitudeOf(x)],
      );
      same(roundTo(a, places), shortened(x, places, 1n));
      same(cutTo(a, places), shortened(x, places, 0n));
      same(roundToDigits(a), toDigits(x));
      if (sign(y) !== 0) same(divide(a, b), toDigits(over(x, y)));
    },
  );
  fc.assert(property, { seed: 20250225, numRuns: 300 });
});

test('what is not a number is refused', () => {
  for (const bad of ['', '-', '.', 'e5', '1,5', NaN, null, undefined]) {
    assert.throws(() => decimal(bad), TypeError);
  }
});
