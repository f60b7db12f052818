import { range } from './range.js';

/** The coefficients, lowest power first, of the monic polynomial with these roots. */
const polynomialWith = (roots) =>
  roots.reduce((poly, root) => [0, ...poly].map((c, i) => c - root * (poly[i] ?? 0)), [1]);

/** By Winograd's minimal filtering, at zero, at ± each of `magnitudes` and at infinity. */
export function winograd(magnitudes, taps) {
  const points = [0, ...magnitudes.flatMap((magnitude) => [magnitude, -magnitude])];
  const size = points.length + 1;
  const step = size - taps + 1;
  const without = (point) => points.filter((other) => other !== point);
  const lastOf = (length) => range(length, (i) => Number(i === length - 1));
  const inputRows = [...points.map(without), points].map(polynomialWith);
  const outputRows = range(step, (i) => [...points.map((point) => point ** i), lastOf(step)[i]]);
  const weightRow = (point) => {
    const divisor = without(point).reduce((product, other) => product * (point - other), 1);
    return range(taps, (tap) => point ** tap / divisor);
  };
  // Summing in parts lets the compiler share them between a point and its negative.
  const times = (rows, values, mix, partOf) =>
    rows.map((row) => {
      const terms = row.map((factor, i) => [factor, values[i]]);
      return mix(...range(size, (part) => [1, mix(...terms.filter((_, i) => partOf(i) === part))]));
    });
  return {
    size,
    step,
    planes: size,
    weights: [...points.map(weightRow), lastOf(taps)],
    forward: (samples, { mix }) => times(inputRows, samples, mix, (i) => i % 2),
    inverse: (products, { mix }) => times(outputRows, products, mix, (i) => Math.ceil(i / 2)),
  };
}
