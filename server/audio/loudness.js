import { SAMPLE_RATE, toSamples } from './format.js';

const STEP = toSamples(0.1);
const STEPS_IN_BLOCK = 4;
const ABSOLUTE_GATE = 10 ** ((-70 + 0.691) / 10);
const RELATIVE_GATE = 0.1;

// The two K-weighting filters of ITU-R BS.1770, worked out for our sample rate.
function biquad(hertz, q, numerator) {
  const k = Math.tan((Math.PI * hertz) / SAMPLE_RATE);
  const a0 = 1 + k / q + k * k;
  return [...numerator(k, k / q, a0), (2 * (k * k - 1)) / a0, (1 - k / q + k * k) / a0];
}
const HIGH = 10 ** (3.999843853973347 / 20);
const MID = HIGH ** 0.4996667741545416;
const SHELF = biquad(1681.974450955533, 0.7071752369554196, (k, kq, a0) =>
  [HIGH + MID * kq + k * k, 2 * (k * k - HIGH), HIGH - MID * kq + k * k].map((b) => b / a0),
);
const HIGH_PASS = biquad(38.13547087602444, 0.5003270373238773, () => [1, -2, 1]);

/** K-weighted energy of each 100 ms step. */
function stepEnergies(samples) {
  const [b0, b1, b2, a1, a2] = SHELF;
  const [, , , c1, c2] = HIGH_PASS;
  const energies = [];
  let [s1, s2, t1, t2] = [0, 0, 0, 0];
  for (let from = 0; from < samples.length; from += STEP) {
    const to = Math.min(from + STEP, samples.length);
    let energy = 0;
    for (let i = from; i < to; i++) {
      const x = samples[i];
      const y = b0 * x + s1;
      s1 = b1 * x - a1 * y + s2;
      s2 = b2 * x - a2 * y;
      const z = y + t1;
      t1 = -2 * y - c1 * z + t2;
      t2 = y - c2 * z;
      energy += z * z;
    }
    energies.push(energy);
  }
  return energies;
}

const sum = (values) => values.reduce((total, value) => total + value, 0);
const mean = (values) => sum(values) / values.length;

/** Gated loudness in LUFS; -Infinity for silence. A clip under 400 ms counts as one block. */
export function loudnessOf(samples) {
  const steps = stepEnergies(samples);
  const blockSamples = Math.min(STEPS_IN_BLOCK * STEP, samples.length);
  const blocks = Array.from(
    { length: Math.max(1, steps.length - STEPS_IN_BLOCK + 1) },
    (_, i) => sum(steps.slice(i, i + STEPS_IN_BLOCK)) / blockSamples,
  ).filter((power) => power > ABSOLUTE_GATE);
  if (blocks.length === 0) return -Infinity;
  const gate = mean(blocks) * RELATIVE_GATE;
  return -0.691 + 10 * Math.log10(mean(blocks.filter((power) => power > gate)));
}
