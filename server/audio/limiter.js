import { fromDecibels, SAMPLE_RATE } from './format.js';

/** MP3 coding overshoots, so the ceiling sits well under the -1 dB that the decoded file keeps. */
export const CEILING = fromDecibels(-2);

const BLOCK = 64;
const RECOVERY = 1 - Math.exp(-BLOCK / (0.05 * SAMPLE_RATE));

// Windowed-sinc taps that find the wave at three points between two samples.
const REACH = 12;
const BETWEEN = [0.25, 0.5, 0.75].map((offset) =>
  Float64Array.from({ length: 2 * REACH }, (_, tap) => {
    const angle = Math.PI * (tap - REACH + 1 - offset);
    return (Math.sin(angle) / angle) * (0.5 + 0.5 * Math.cos(angle / REACH));
  }),
);

/** The most gain that keeps the block at `from` under the ceiling, between samples too. */
function allowedGain(samples, from) {
  let peak = CEILING;
  for (let i = from; i < from + BLOCK; i++) {
    const size = Math.max(Math.abs(samples[i]), Math.abs(samples[i + 1]));
    if (size < CEILING / 2) continue;
    if (size > peak) peak = size;
    for (const taps of BETWEEN) {
      let value = 0;
      for (let tap = 0; tap < taps.length; tap++) value += taps[tap] * samples[i - REACH + 1 + tap];
      peak = Math.max(peak, Math.abs(value));
    }
  }
  return CEILING / peak;
}

/** Samples that a limiter may keep back until it has seen what follows them. */
export const LOOKAHEAD = 2 * BLOCK + REACH;

/**
 * A true-peak limiter for a stream: each call takes the next samples and returns those that are
 * settled. Gain moves in straight lines between block edges, and reaches what a block needs
 * before that block starts. The result does not depend on how the stream is cut up.
 */
export function createLimiter() {
  let held = new Float32Array(REACH);
  let gain = null;
  return (samples) => {
    const input = new Float32Array(held.length + samples.length);
    input.set(held);
    input.set(samples, held.length);
    const blocks = Math.max(0, Math.floor((input.length - 2 * REACH) / BLOCK) - 1);
    const output = input.slice(REACH, REACH + blocks * BLOCK);
    let allowed = blocks ? allowedGain(input, REACH) : 1;
    for (let from = 0; from < output.length; from += BLOCK) {
      const allowedNext = allowedGain(input, REACH + from + BLOCK);
      gain ??= allowed;
      const recovered = gain > 0.9999 ? 1 : gain + (1 - gain) * RECOVERY;
      const target = Math.min(allowed, allowedNext, recovered);
      const [start, slope] = [gain, (target - gain) / BLOCK];
      if (start < 1 || target < 1) {
        for (let i = 0; i < BLOCK; i++) output[from + i] *= start + slope * i;
      }
      [gain, allowed] = [target, allowedNext];
    }
    held = input.slice(output.length);
    return output;
  };
}

/** Limits a whole clip. */
export function limited(samples) {
  const padded = new Float32Array(samples.length + LOOKAHEAD);
  padded.set(samples);
  return createLimiter()(padded).subarray(0, samples.length);
}
