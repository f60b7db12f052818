import { SAMPLE_RATE } from './kokoro.js';

const FRAME = SAMPLE_RATE / 100;
const LEAD_IN = 2 * FRAME;
const TAIL = 4 * FRAME;
// Against the loudest frame. The first is low enough to keep a soft "f" or "th".
const ONSET_DB = -45;
const ENDING_DB = -40;
const SILENT_POWER = 1e-8;
const CEILING = 0.98;

// Some voices trail off into a rumble, which must not be taken for speech.
const RUMBLE_HZ = 150;

function highPassed(wave) {
  const pull = (2 * Math.PI * RUMBLE_HZ) / SAMPLE_RATE;
  const high = wave.slice();
  for (let i = 0, low = 0; i < wave.length; i++) high[i] -= low += pull * (wave[i] - low);
  return high;
}

function framePowers(wave) {
  const powers = new Float64Array(Math.ceil(wave.length / FRAME));
  for (let i = 0; i < wave.length; i++) powers[Math.floor(i / FRAME)] += wave[i] ** 2 / FRAME;
  return powers;
}

/** Cuts the silence and hiss around speech, and fades both ends so that neither clicks. */
export function trimSilence(wave) {
  const powers = framePowers(highPassed(highPassed(wave)));
  const loudest = Math.max(...powers);
  if (!Number.isFinite(loudest)) throw new Error('The voice model gave an invalid waveform.');
  if (loudest < SILENT_POWER) return new Float32Array(0);
  const above = (decibels) => (power) => power > loudest * 10 ** (decibels / 10);
  const start = Math.max(0, powers.findIndex(above(ONSET_DB)) * FRAME - LEAD_IN);
  const speech = wave.slice(start, (powers.findLastIndex(above(ENDING_DB)) + 1) * FRAME + TAIL);
  const last = speech.length - 1;
  for (let i = 0; i <= last; i++) speech[i] *= Math.min(1, i / FRAME, (last - i) / TAIL);
  return speech;
}

/** Joins waves as 16-bit samples. The model can exceed full scale: such a line is turned down. */
export function toSamples(waves) {
  let peak = CEILING;
  for (const wave of waves) for (const value of wave) peak = Math.max(peak, Math.abs(value));
  const gain = (32767 * CEILING) / peak;
  const samples = new Int16Array(waves.reduce((length, wave) => length + wave.length, 0));
  let at = 0;
  for (const wave of waves) for (const value of wave) samples[at++] = Math.round(value * gain);
  return samples;
}
