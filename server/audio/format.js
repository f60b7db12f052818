/** The mix is mono, at the voices' own rate. */
export const SAMPLE_RATE = 24_000;

/**
 * The rate of every MP3 that a player gets. At 24 kHz, ffmpeg (and so Chrome) and LAME read some
 * frames differently, and a loud "s" comes back as a burst above full scale.
 */
export const FILE_RATE = 32_000;

export const FRAME_SECONDS = 1152 / FILE_RATE;

/** Decoded audio comes this many of the file's samples later than it went into the encoder. */
export const CODEC_DELAY = 1105;

export const toSamples = (seconds) => Math.round(seconds * SAMPLE_RATE);

export const fromDecibels = (decibels) => 10 ** (decibels / 20);

export function scaled(samples, gain) {
  const result = new Float32Array(samples.length);
  for (let i = 0; i < samples.length; i++) result[i] = samples[i] * gain;
  return result;
}

export function joined(chunks, Samples = Float32Array) {
  const whole = new Samples(chunks.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}
