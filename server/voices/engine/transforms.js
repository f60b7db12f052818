/**
 * Fast convolution. A tile of `size` samples goes through `forward` to become `planes` values, each
 * is multiplied by its weight, and `inverse` turns the products into `step` outputs. That takes
 * planes / step multiplications an output, in place of one for each tap.
 *
 * `forward` and `inverse` do all their arithmetic through `mix([factor, value], …)`, a weighted
 * sum in which null is zero, so the same code can be traced into a kernel. `weights` is the
 * planes × taps matrix that transforms a filter.
 */

const range = (length, make) => Array.from({ length }, (_, index) => make(index));

function complexArithmetic(mix) {
  return {
    add: (a, sign, b) => [mix([1, a[0]], [sign, b[0]]), mix([1, a[1]], [sign, b[1]])],
    conjugate: ([re, im]) => [re, mix([-1, im])],
    rotate([re, im], turns) {
      const [cos, sin] = [Math.cos(2 * Math.PI * turns), Math.sin(2 * Math.PI * turns)];
      return [mix([cos, re], [-sin, im]), mix([sin, re], [cos, im])];
    },
  };
}

/** Bins 0 to n/2 of the spectrum of n real samples. */
function spectrumOf(samples, math) {
  const n = samples.length;
  if (n === 1) return [[samples[0], null]];
  const [even, odd] = [0, 1].map((phase) =>
    spectrumOf(
      samples.filter((_, i) => i % 2 === phase),
      math,
    ),
  );
  const bins = [];
  for (let k = 0; k <= n / 4; k++) {
    const turned = math.rotate(odd[k], -k / n);
    bins[n / 2 - k] = math.conjugate(math.add(even[k], -1, turned));
    bins[k] = math.add(even[k], 1, turned);
  }
  return bins;
}

/** The reverse of `spectrumOf`, times n. */
function samplesOf(bins, n, math) {
  if (n === 1) return [bins[0][0]];
  const [even, odd] = [[], []];
  for (let k = 0; k <= n / 4; k++) {
    const mirror = math.conjugate(bins[n / 2 - k]);
    even[k] = math.add(bins[k], 1, mirror);
    odd[k] = math.rotate(math.add(bins[k], -1, mirror), k / n);
  }
  const halves = [even, odd].map((half) => samplesOf(half, n / 2, math));
  return range(n, (i) => halves[i % 2][i >> 1]);
}

/** By a real Fourier transform whose size is a power of two, with three products a complex bin. */
export function fourier(size, taps) {
  const half = size / 2;
  const step = size - taps + 1;
  const weightRow = (bin, ofCos, ofSin) =>
    range(taps, (tap) => {
      const angle = (2 * Math.PI * bin * tap) / size;
      return (ofCos * Math.cos(angle) + ofSin * Math.sin(angle)) / size;
    });
  const complexBins = range(half - 1, (i) => i + 1);
  return {
    size,
    step,
    planes: 3 * half - 1,
    weights: [
      weightRow(0, 1, 0),
      weightRow(half, 1, 0),
      ...complexBins.flatMap((k) => [weightRow(k, 1, 0), weightRow(k, -1, 1), weightRow(k, 1, 1)]),
    ],
    forward(samples, mix) {
      const bins = spectrumOf(samples, complexArithmetic(mix));
      const triples = bins.slice(1, half).flatMap(([re, im]) => [mix([1, re], [1, im]), re, im]);
      return [bins[0][0], bins[half][0], ...triples];
    },
    inverse([first, last, ...triples], mix) {
      const middle = complexBins.map((k) => {
        const [both, re, im] = triples.slice(3 * k - 3, 3 * k);
        return [mix([1, both], [-1, im]), mix([1, both], [1, re])];
      });
      const bins = [[first, null], ...middle, [last, null]];
      return samplesOf(bins, size, complexArithmetic(mix)).slice(0, step);
    },
  };
}

// More points would save more multiplications, but lose too much precision.
const POINTS = [0, 1, -1, 2, -2, 0.5, -0.5];

/** The coefficients, lowest power first, of the monic polynomial with these roots. */
const polynomialWith = (roots) =>
  roots.reduce((poly, root) => [0, ...poly].map((c, i) => c - root * (poly[i] ?? 0)), [1]);

/** By Winograd's minimal filtering, at `POINTS` and at infinity: the best way for three taps. */
export function winograd(taps) {
  const size = POINTS.length + 1;
  const step = size - taps + 1;
  const without = (point) => POINTS.filter((other) => other !== point);
  const lastOf = (length) => range(length, (i) => Number(i === length - 1));
  const inputRows = [...POINTS.map(without), POINTS].map(polynomialWith);
  const outputRows = range(step, (i) => [...POINTS.map((point) => point ** i), lastOf(step)[i]]);
  const weightRow = (point) => {
    const divisor = without(point).reduce((product, other) => product * (point - other), 1);
    return range(taps, (tap) => point ** tap / divisor);
  };
  const times = (rows) => (values, mix) =>
    rows.map((row) => mix(...row.map((factor, i) => [factor, values[i]])));
  return {
    size,
    step,
    planes: size,
    weights: [...POINTS.map(weightRow), lastOf(taps)],
    forward: times(inputRows),
    inverse: times(outputRows),
  };
}
