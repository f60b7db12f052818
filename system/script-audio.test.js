import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { portfolioOf, scriptOf } from '#core/briefing/testing/requests.js';
import { COHOSTS } from '#core/cohosts.js';
import { DEFAULT_MUSIC } from '#core/themes.js';
import { SAMPLE_RATE } from '../server/audio/format.js';
import { START_SECONDS } from '../server/audio/playlist.js';
import { linesOf } from '../server/briefings/voicing/lines.js';
import { firstWordFor } from '../server/briefings/voicing/pace.js';
import { voiceScript } from '../server/briefings/voicing/voice-script.js';
import { openVoices } from '../server/voices/index.js';

let voices;
before(async () => {
  voices = await openVoices();
});
after(() => voices?.close());

test('with the default theme, any cohost’s greeting starts the stream, and is over by 6.5 s', async () => {
  const misfits = [];
  for (const { id } of COHOSTS) {
    const cohostIds = [id, id === 'nora' ? 'theo' : 'nora'];
    const { show, segments } = scriptOf(portfolioOf(3, { cohostIds }));
    const [greeting] = linesOf(segments, { ...show, segmentsBefore: 0 });
    const samples = await voices.speak(greeting);
    const firstWord = firstWordFor(DEFAULT_MUSIC, [{ ...greeting, samples }]);
    const seconds = (firstWord + samples.length) / SAMPLE_RATE + greeting.nextPause;
    if (seconds < START_SECONDS || seconds > 6.5) misfits.push(`${seconds} s: ${greeting.spoken}`);
  }
  assert.deepEqual(misfits, []);
});

test('a short briefing of 25 symbols, in the two slowest voices, lasts two minutes within 15%', async (t) => {
  const request = portfolioOf(25, { length: 'short', cohostIds: ['george', 'marcus'] });
  const { show, segments } = scriptOf(request);
  const plan = { title: 'Mine', cohosts: show.cohosts, music: DEFAULT_MUSIC, mood: show.mood };
  const { durationMs } = await voiceScript({ chapters: [segments], plan, voices, onLine() {} });
  t.diagnostic(`planned ${show.seconds.toFixed(1)} s, recorded ${durationMs / 1000} s`);
  assert.ok(Math.abs(durationMs / 120_000 - 1) < 0.15, `${durationMs} ms`);
});
