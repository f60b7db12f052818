const SIZE = 512;
const BINS = 128;
const COSINES = Float64Array.from({ length: SIZE }, (_, i) => Math.cos((2 * Math.PI * i) / SIZE));

function magnitudeAt(frame, bin) {
  let [re, im] = [0, 0];
  for (let i = 0; i < SIZE; i++) {
    const windowed = frame[i] * (1 - COSINES[i]);
    re += windowed * COSINES[(bin * i) % SIZE];
    im += windowed * COSINES[(bin * i + SIZE / 4) % SIZE];
  }
  return Math.hypot(re, im);
}

function spectrogramOf(samples) {
  const spectra = [];
  for (let start = 0; start + SIZE <= samples.length; start += SIZE / 4) {
    const frame = samples.subarray(start);
    spectra.push(Array.from({ length: BINS }, (_, bin) => magnitudeAt(frame, bin)));
  }
  return spectra;
}

const squaredDistance = (a, b) => a.reduce((sum, value, i) => sum + (value - (b[i] ?? 0)) ** 2, 0);

/** How far the difference of two spectrograms lies below the first, in decibels, once aligned in time. */
export function likenessDb(expected, actual) {
  const [first, second] = [expected, actual].map(spectrogramOf);
  let costs = [0, ...second.map(() => Infinity)];
  let energy = 0;
  for (const spectrum of first) {
    const next = [Infinity];
    for (const [i, other] of second.entries()) {
      next.push(squaredDistance(spectrum, other) + Math.min(costs[i], costs[i + 1], next[i]));
    }
    costs = next;
    energy += squaredDistance(spectrum, []);
  }
  return 10 * Math.log10(energy / costs.at(-1));
}
