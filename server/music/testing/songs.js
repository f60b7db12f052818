import { seededRandom } from '#core/random.js';
import { SAMPLE_RATE, toSamples } from '../../audio/format.js';

const SCALE = [0, 3, 5, 7, 10, 12, 15];

/**
 * A kick drum and a plucked tune that never repeats, with its first beat at `start`. It is quiet
 * until the beat numbered `chorus`.
 */
export function song({ seconds, bpm = 100, start = 0.3, chorus = 0, rate = SAMPLE_RATE }) {
  const random = seededRandom('song');
  const hertz = Array.from(
    { length: Math.ceil((seconds * bpm) / 30) },
    () => 330 * 2 ** (SCALE[Math.floor(random() * SCALE.length)] / 12),
  );
  return Float32Array.from({ length: seconds * rate }, (_, i) => {
    const beat = ((i / rate - start) * bpm) / 60;
    if (beat < 0) return 0;
    const [sinceBeat, sinceNote] = [beat % 1, beat % 0.5].map((beats) => (beats * 60) / bpm);
    const kick = Math.exp(-18 * sinceBeat) * Math.sin(2 * Math.PI * 70 * sinceBeat);
    const pitch = hertz[Math.floor(2 * beat)];
    const note = Math.exp(-9 * sinceNote) * Math.sin(2 * Math.PI * pitch * sinceNote);
    return (beat < chorus ? 0.15 : 0.5) * (kick + 0.7 * note);
  });
}

/** A mono WAV file of 32-bit floats. */
export function wavOf(samples, rate = SAMPLE_RATE) {
  const numbers = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const [floatMono, fourBytesEach] = [3 + (1 << 16), 4 + (32 << 16)];
  return Buffer.concat([
    Buffer.from('RIFF'),
    numbers(36 + samples.byteLength),
    Buffer.from('WAVEfmt '),
    numbers(16, floatMono, rate, 4 * rate, fourBytesEach),
    Buffer.from('data'),
    numbers(samples.byteLength),
    Buffer.from(samples.buffer),
  ]);
}

/** How alike `wanted` is to `samples` from `at` on, whatever their levels: 1 for the same sound. */
export function likeness(wanted, samples, at = 0) {
  let [both, own, other] = [0, 0, 0];
  for (let i = 0; i < wanted.length; i++) {
    const sample = samples[at + i] ?? 0;
    both += wanted[i] * sample;
    own += wanted[i] * wanted[i];
    other += sample * sample;
  }
  return both / Math.sqrt(own * other) || 0;
}

/** The likeness of the start of `wanted` to `samples`, at its best within 0.1 s of `seconds`. */
export function bestLikeness(wanted, samples, seconds) {
  const [start, reach] = [wanted.subarray(0, toSamples(0.7)), toSamples(0.1)];
  const from = Math.max(0, toSamples(seconds) - reach);
  return Math.max(
    ...Array.from({ length: 2 * reach }, (_, i) => likeness(start, samples, from + i)),
  );
}
