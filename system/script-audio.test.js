import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { fixedLines } from '#core/briefing/wording/fixed-lines.js';
import { portfolioOf, scriptOf } from '#core/briefing/testing/requests.js';
import { cohostById } from '#core/cohosts.js';
import { DEFAULT_MUSIC, gapsFor, NO_THEME } from '#core/themes.js';
import { voiceScript } from '../server/briefings/voicing/voice-script.js';
import { defaultModelsDir } from '../server/models/folder.js';
import { openVoices } from '../server/voices/index.js';

const SAMPLE_RATE = 24_000;

let voices;
before(async () => {
  voices = await openVoices({ modelsDir: process.env.MODELS_DIR ?? defaultModelsDir() });
});
after(() => voices?.close());

test('any two greetings last at least 7 s, and with no theme the first fact starts within 9 s', async () => {
  const greetings = fixedLines()
    .filter(({ greeting }) => greeting)
    .map(({ cohostId, spoken }) => ({ voice: cohostById(cohostId).voice, spoken }));
  await voices.keep(greetings);
  const { start, turn } = gapsFor({ ...DEFAULT_MUSIC, themeTrackId: NO_THEME });
  const longest = (9 - start - 2 * turn) / 2;
  const misfits = [];
  for (const line of greetings) {
    const seconds = (await voices.speak({ ...line, startBy: 0 })).length / SAMPLE_RATE;
    if (seconds < 7 / 2 || seconds > longest) misfits.push(`${seconds} s: ${line.spoken}`);
  }
  assert.deepEqual(misfits, []);
});

test('a short briefing of 25 symbols, in the two slowest voices, lasts two minutes within 15%', async (t) => {
  const request = portfolioOf(25, { length: 'short', cohostIds: ['george', 'marcus'] });
  const { show, segments } = scriptOf(request);
  const plan = { music: DEFAULT_MUSIC, mood: show.mood };
  const { durationMs } = await voiceScript({ chapters: [segments], plan, voices, onLine() {} });
  t.diagnostic(`planned ${show.seconds.toFixed(1)} s, recorded ${durationMs / 1000} s`);
  assert.ok(Math.abs(durationMs / 120_000 - 1) < 0.15, `${durationMs} ms`);
});
