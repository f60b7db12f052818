import assert from 'node:assert/strict';
import test from 'node:test';
import { toSamples, trimSilence } from './waveform.js';

const tone = (seconds, level) =>
  Array.from({ length: seconds * 24_000 }, (_, i) => level * Math.cos(i));

// To within one frame of 10 ms.
const assertLasts = ({ length }, ms) =>
  assert.ok(Math.abs(length / 24 - ms) <= 10, `${length / 24} ms`);

test('silence and trailing hiss go, a soft first sound stays, and the ends are faded', () => {
  const parts = [tone(0.5, 0), tone(0.1, 0.005), tone(1, 0.5), tone(0.5, 0.002), tone(0.2, 0)];
  const speech = trimSilence(Float32Array.from(parts.flat()));
  assertLasts(speech, 20 + 100 + 1000 + 40);
  assert.deepEqual([speech[0], speech.at(-1)].map(Math.abs), [0, 0]);
});

test('a trailing rumble goes, though it is louder than a soft last sound', () => {
  const rumble = Array.from({ length: 12_000 }, (_, i) => 0.03 * Math.sin(i / 150));
  const speech = trimSilence(Float32Array.from([tone(1, 0.5), tone(0.1, 0.01), rumble].flat()));
  assertLasts(speech, 1000 + 100 + 40);
});

test('a pause within a line is kept', () => {
  const wave = Float32Array.from([tone(0.5, 0.5), tone(0.5, 0), tone(0.5, 0.5)].flat());
  assert.equal(trimSilence(wave).length, wave.length);
});

test('silence alone leaves nothing', () => {
  assert.equal(trimSilence(new Float32Array(24_000)).length, 0);
});

test('a line past full scale is turned down as a whole, and others keep their level', () => {
  assert.deepEqual(toSamples([[2], [-1]]), Int16Array.of(32112, -16056));
  assert.deepEqual(toSamples([[0.25]]), Int16Array.of(8192));
});

test('a broken waveform is an error, not silence', () => {
  const wave = Float32Array.from([...tone(1, 0.5), NaN]);
  assert.throws(() => trimSilence(wave), /invalid waveform/);
});
