import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fromDecibels, SAMPLE_RATE, scaled, toSamples } from './format.js';
import { levelled } from './level.js';
import { createLimiter, limited } from './limiter.js';
import { loudnessOf } from './loudness.js';
import { babble } from './testing/shows.js';

const tone = (hertz, seconds, peak, phase = 0) =>
  Float32Array.from(
    { length: toSamples(seconds) },
    (_, i) => peak * Math.sin((2 * Math.PI * hertz * i) / SAMPLE_RATE + phase),
  );
const peakOf = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

test('a full-scale 997 Hz tone reads -3.01 LUFS, as BS.1770 defines it', () => {
  assert.ok(Math.abs(loudnessOf(tone(997, 2, 1)) + 3.01) < 0.1);
});

test('silence is gated out of a reading', () => {
  const paused = new Float32Array(toSamples(12));
  paused.set(tone(997, 6, 1));
  assert.ok(Math.abs(loudnessOf(paused) + 3.01) < 0.2);
  assert.equal(loudnessOf(new Float32Array(1000)), -Infinity);
});

test('quiet and loud, long and short sentences come out equally loud', async () => {
  for (const [seconds, peak, hertz] of [
    [3, 0.05, 110],
    [3, 1, 220],
    [0.3, 0.4, 160],
  ]) {
    const result = await levelled(scaled(babble(seconds, { peak, hertz }), 1 / 32768), -16);
    assert.ok(Math.abs(loudnessOf(result) + 16) < 0.3, `${loudnessOf(result)} LUFS`);
  }
});

test('faint hiss is not raised to the level of speech', async () => {
  assert.ok(loudnessOf(await levelled(tone(5000, 1, 0.0005), -16)) < -30);
});

test('the limiter leaves quiet sound exactly as it is', () => {
  const quiet = tone(440, 0.2, 0.5);
  assert.deepEqual(limited(quiet), quiet);
});

test('the limiter holds the wave under -1 dB between samples too', () => {
  // These tones are sampled only on either side of their crests.
  for (const [hertz, phase] of [
    [6000, Math.PI / 4],
    [8000, 0],
    [4000, 0],
  ]) {
    const input = tone(hertz, 0.2, 2, phase);
    const crest = (2 * peakOf(limited(input))) / peakOf(input);
    assert.ok(crest < fromDecibels(-1), `${crest} at ${hertz} Hz`);
  }
});

test('the limiter gives the same result however a stream is cut', () => {
  const loud = scaled(babble(0.25), 6 / 32768);
  const whole = createLimiter()(loud);
  assert.ok(peakOf(whole) < fromDecibels(-1));
  fc.assert(
    fc.property(fc.array(fc.nat(loud.length)), (cuts) => {
      const edges = [0, ...cuts.sort((a, b) => a - b), loud.length];
      const limit = createLimiter();
      const parts = edges.slice(1).flatMap((to, i) => [...limit(loud.subarray(edges[i], to))]);
      assert.deepEqual(Float32Array.from(parts), whole);
    }),
    { seed: 6, numRuns: 30 },
  );
});
