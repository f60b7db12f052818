import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLIP_KILOBITS, clipsSchema, FRAME } from '#core/music/clips.js';
import { seededRandom } from '#core/random.js';
import { musicSchema } from '#core/themes.js';
import { cueMusic } from './cues.js';
import { scaled, toSamples } from './format.js';
import { loudnessOf } from './loudness.js';
import { openMp3Encoder } from './mp3.js';
import { babble } from './testing/shows.js';
import { createTimeline } from './timeline.js';

/** The first eight seconds of a show whose first word comes after them. */
async function opening(music, intro) {
  const timeline = createTimeline();
  const clips = intro && clipsSchema.parse({ intro, sting: intro, outro: intro });
  await cueMusic({ timeline, music: musicSchema.parse(music), clips, firstWord: toSamples(8.5) });
  return timeline.render(0, toSamples(8));
}

async function jingle(peak) {
  const encoder = await openMp3Encoder(CLIP_KILOBITS);
  const samples = scaled(babble(2, { peak }), 1 / 32768);
  return Buffer.concat([encoder.encode(samples), encoder.finish()]).toString('base64');
}

const OWN = { themeTrackId: 'own', musicVolume: 1 };

test('own music without its clips plays as the default theme', async () => {
  assert.deepEqual(await opening({ themeTrackId: 'own' }), await opening({}));
});

test('a clip plays at the level of the themes however it came, and a short one repeats', async () => {
  const theme = loudnessOf(await opening({ musicVolume: 1 }));
  for (const peak of [0.05, 1]) {
    const loudness = loudnessOf((await opening(OWN, await jingle(peak))).subarray(toSamples(4)));
    assert.ok(Math.abs(loudness - theme) < 1, `${loudness} LUFS`);
  }
});

test('noise in the form of a clip stays under full scale, and out of the log', async (t) => {
  const { mock } = t.mock.method(console, 'error', () => {});
  const random = seededRandom('noise');
  const clean = await jingle(0.5);
  for (const share of [0.02, 1]) {
    const noisy = clean.replace(/./g, (character, at) =>
      at % FRAME.characters < 6 || random() > share
        ? character
        : clean[Math.floor(random() * 9000)],
    );
    assert.ok((await opening(OWN, noisy)).every((sample) => Math.abs(sample) < 1));
  }
  assert.equal(mock.callCount(), 0);
});
