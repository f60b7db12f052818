import { SAMPLE_RATE } from '../server/audio/format.js';

const REACH = 48;

/** Halves the sample rate, keeping what lies under `hertz`. */
export function halveRate(samples, hertz) {
  const width = hertz / SAMPLE_RATE;
  const taps = Float64Array.from({ length: 2 * REACH + 1 }, (_, i) => {
    const angle = Math.PI * (i - REACH);
    const sinc = angle === 0 ? width : Math.sin(angle * width) / angle;
    return sinc * (0.5 + 0.5 * Math.cos(angle / REACH));
  });
  const padded = new Float32Array(samples.length + 2 * REACH);
  padded.set(samples, REACH);
  const halved = new Float32Array(samples.length / 2);
  for (let i = 0; i < halved.length; i++) {
    let sum = 0;
    for (let tap = 0; tap < taps.length; tap++) sum += taps[tap] * padded[2 * i + tap];
    halved[i] = sum;
  }
  return halved;
}

/** Rumble and offset use up headroom, and no phone or car plays them. */
export function withoutRumble(samples) {
  const keep = Math.exp((-2 * Math.PI * 45) / SAMPLE_RATE);
  let [input, output] = [0, 0];
  return samples.map((sample) => {
    [input, output] = [sample, keep * (output + sample - input)];
    return output;
  });
}
