import { range } from './range.js';

// A Fourier transform is done in two passes, which meet at transforms of this size.
const PASS_SIZE = 8;

function complexArithmetic({ mix, setAside }) {
  return {
    betweenPasses: (bins, n) => (n === PASS_SIZE ? bins.map((bin) => bin.map(setAside)) : bins),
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
  return math.betweenPasses(bins, n);
}

/** The reverse of `spectrumOf`, times n. */
function samplesOf(spectrum, n, math) {
  if (n === 1) return [spectrum[0][0]];
  // The first and last bins of real samples are real.
  const withRealEnds = spectrum.map(([re, im], k) => [re, k % (n / 2) === 0 ? null : im]);
  const bins = math.betweenPasses(withRealEnds, n);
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
    forward(samples, arithmetic) {
      const { mix } = arithmetic;
      const bins = spectrumOf(samples, complexArithmetic(arithmetic));
      const triples = bins.slice(1, half).flatMap(([re, im]) => [mix([1, re], [1, im]), re, im]);
      return [bins[0][0], bins[half][0], ...triples];
    },
    inverse([first, last, ...triples], arithmetic) {
      const { mix } = arithmetic;
      const middle = complexBins.map((k) => {
        const [both, re, im] = triples.slice(3 * k - 3, 3 * k);
        return [mix([1, both], [-1, im]), mix([1, both], [1, re])];
      });
      const bins = [[first, null], ...middle, [last, null]];
      return samplesOf(bins, size, complexArithmetic(arithmetic)).slice(0, step);
    },
  };
}
