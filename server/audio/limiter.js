import { fromDecibels, SAMPLE_RATE } from './format.js';

const CEILING = fromDecibels(-1.7);

const BLOCK = 64;
const RECOVERY = 1 - Math.exp(-BLOCK / (0.05 * SAMPLE_RATE));

/**
 * The most gain that keeps the block at `from` under the ceiling once it has been through MP3.
 * Both the wave between samples and the codec's overshoot grow with treble, so a block counts as
 * its peak plus its treble's peak. That costs less than oversampling, and tames a harsh "s" too.
 */
function allowedGain(samples, from) {
  let peak = 0;
  let bend = 0;
  for (let i = from; i < from + BLOCK; i++) {
    const size = Math.abs(samples[i]);
    const curve = Math.abs(samples[i - 1] - 2 * samples[i] + samples[i + 1]);
    if (size > peak) peak = size;
    if (curve > bend) bend = curve;
  }
  return Math.min(1, CEILING / (peak + bend / 4));
}

/** Samples that a limiter may keep back until it has seen what follows them. */
const LOOKAHEAD = 2 * BLOCK + 1;

/**
 * A true-peak limiter for a stream: each call takes the next samples and returns those that are
 * settled. Gain moves in straight lines between block edges, and reaches what a block needs
 * before that block starts. The result does not depend on how the stream is cut up.
 */
export function createLimiter() {
  let held = new Float32Array(1);
  let gain = null;
  return (samples) => {
    const input = new Float32Array(held.length + samples.length);
    input.set(held);
    input.set(samples, held.length);
    const blocks = Math.max(0, Math.floor((input.length - 2) / BLOCK) - 1);
    const output = input.subarray(1, 1 + blocks * BLOCK);
    held = input.slice(output.length);
    let allowed = blocks ? allowedGain(input, 1) : 1;
    for (let from = 0; from < output.length; from += BLOCK) {
      const allowedNext = allowedGain(input, 1 + from + BLOCK);
      gain ??= allowed;
      const recovered = gain > 0.9999 ? 1 : gain + (1 - gain) * RECOVERY;
      const target = Math.min(allowed, allowedNext, recovered);
      const start = gain;
      const slope = (target - start) / BLOCK;
      if (start < 1 || target < 1) {
        for (let i = 0; i < BLOCK; i++) output[from + i] *= start + slope * i;
      }
      gain = target;
      allowed = allowedNext;
    }
    return output;
  };
}

/** Limits a whole clip. */
export function limited(samples) {
  const padded = new Float32Array(samples.length + LOOKAHEAD);
  padded.set(samples);
  return createLimiter()(padded).subarray(0, samples.length);
}
