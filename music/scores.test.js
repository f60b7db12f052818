import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import {
  isInApp,
  PARTS,
  READINGS,
  recordingName,
  remixOf,
  themeById,
  THEMES,
  variantsOf,
} from '#core/built-in-themes.js';
import { CLIP_SECONDS } from '#core/music/clips.js';
import { toSamples } from '../server/audio/format.js';
import { loadRecording, RECORDINGS, writtenLength } from '../server/audio/recordings.js';
import { chordAt } from './accompany.js';
import { arrange } from './arrange.js';
import { readChords, readTune } from './notation.js';
import { SCORES } from './scores/index.js';

const isChordTone = (pitch, { root, intervals }) =>
  [0, ...intervals].some((interval) => (root + interval) % 12 === pitch % 12);
const peakOf = (samples) => Math.max(...samples.map(Math.abs));

test('a bar that does not add up, or an unknown chord, is refused by name', () => {
  assert.throws(() => readTune('C4:2 D4 | E4:3', 4), /bar 2 .* does not last 4 beats/);
  assert.throws(() => readChords('C | Fwhat', 4), /"Fwhat"/);
});

test('no two themes share a melody, a rhythm, a progression or a band', () => {
  assert.deepEqual(
    Object.keys(SCORES),
    THEMES.map(({ id }) => id),
  );
  const traits = [
    ({ tune }) => tune.slice(0, 8).map(({ pitch }) => pitch - tune[0].pitch),
    ({ tune }) => tune.slice(0, 8).map(({ beat }) => beat),
    ({ chords }) => chords.map(({ root }) => (root - chords[0].root + 12) % 12),
    ({ tracks }) => tracks.map(({ player }) => player.program),
  ];
  const intros = Object.values(SCORES).map((score) =>
    arrange(score, { reading: 'bright', part: 'intro' }),
  );
  for (const trait of traits) {
    assert.equal(new Set(intros.map((intro) => String(trait(intro)))).size, THEMES.length);
  }
});

test('every remix has a recording of its own, and all of them weigh under 25 MB', () => {
  const files = THEMES.flatMap((theme) =>
    variantsOf(theme).map((variant) => ({
      bytes: readFileSync(new URL(`${recordingName(theme.id, variant)}.mp3`, RECORDINGS)),
      copies: isInApp(variant) ? 2 : 1,
    })),
  );
  const hashes = files.map(({ bytes }) => createHash('sha1').update(bytes).digest('hex'));
  assert.equal(new Set(hashes).size, files.length);
  assert.ok(files.reduce((sum, { bytes, copies }) => sum + copies * bytes.length, 0) < 25e6);
});

for (const [id, score] of Object.entries(SCORES)) {
  for (const reading of READINGS) {
    describe(`${id}, ${reading}`, () => {
      const theme = themeById(id);
      const variantOf = (part) => ({ reading, part, ...remixOf({}, theme) });
      const parts = Object.fromEntries(
        PARTS.map((part) => [part, arrange(score, variantOf(part))]),
      );

      test("the tune's long notes belong to their chords", () => {
        for (const [part, { tune, chords }] of Object.entries(parts)) {
          for (const { pitch, beat } of tune.filter(({ length }) => length >= 0.75)) {
            assert.ok(isChordTone(pitch, chordAt(chords, beat)), `${part}, beat ${beat}`);
          }
        }
      });

      test('the outro comes home to a major or minor tonic, with time to ring', () => {
        const { chords, tune, lastChordSeconds } = parts.outro;
        const home = chords.at(-1);
        assert.equal(home.root, parts.intro.chords.at(-1).root);
        assert.notEqual(chords.at(-2).root, home.root);
        assert.equal(home.intervals[0], reading === 'bright' ? 4 : 3);
        assert.ok(tune.some(({ beat, pitch }) => beat === home.beat && pitch % 12 === home.root));
        assert.ok(CLIP_SECONDS.outro - lastChordSeconds > 1.6);
      });

      test('after the full intro, the first word comes while its last chord rings', () => {
        const { lastChordSeconds, seconds } = parts.intro;
        assert.ok(theme.introSeconds > lastChordSeconds + 0.4 && theme.introSeconds < seconds);
      });

      test('the recordings are as long as the score, and start and end without a click', async () => {
        for (const part of PARTS) {
          const written = await writtenLength(id, variantOf(part));
          assert.equal(written, toSamples(parts[part].seconds), 'run npm run render:themes');
          if (part === 'bed') continue;
          const samples = await loadRecording(id, variantOf(part));
          assert.ok(Math.abs(samples[0]) < 0.02, `${part} starts at ${samples[0]}`);
          assert.ok(peakOf(samples.subarray(-100)) < 0.001, `${part} is cut off`);
        }
      });

      test('the bed loops without a seam', async () => {
        const bed = await loadRecording(id, variantOf('bed'));
        const bendAt = (i) => bed.at(i - 1) - 2 * bed.at(i) + bed.at(i + 1);
        const bends = (from, count) => Array.from({ length: count }, (_, i) => bendAt(from + i));
        const nearby = [...bends(-240, 238), ...bends(2, 238)];
        assert.ok(peakOf(bends(-1, 2)) <= peakOf(nearby));
      });
    });
  }
}
