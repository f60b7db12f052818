/** Everything is mono at the voices' own rate, so nothing is resampled. */
export const SAMPLE_RATE = 24_000;

/** Samples in one MP3 frame at this rate. */
export const FRAME_SAMPLES = 576;

/** Decoded audio comes this many samples later than it went into the encoder. */
export const CODEC_DELAY = 1105;

export const toSamples = (seconds) => Math.round(seconds * SAMPLE_RATE);

export const fromDecibels = (decibels) => 10 ** (decibels / 20);

export function scaled(samples, gain) {
  const result = new Float32Array(samples.length);
  for (let i = 0; i < samples.length; i++) result[i] = samples[i] * gain;
  return result;
}
