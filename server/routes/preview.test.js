import assert from 'node:assert/strict';
import { test } from 'node:test';
import { VOICES } from '#core/cohosts.js';
import { FILE_RATE } from '../audio/format.js';
import { decodeMp3 } from '../audio/mp3.js';
import { openTestServer, standInVoices } from '../testing/briefings.js';

const voice = { id: VOICES[0].id, speed: 1.1, blend: { id: VOICES[1].id, weight: 0.3 } };

async function openPreviews(t) {
  const voices = standInVoices();
  const { app } = await openTestServer(t, { voices });
  const preview = (...texts) => {
    const body = { lines: texts.map((text) => ({ voice, text })) };
    return app.inject({ method: 'POST', url: '/preview', body });
  };
  return { voices, preview };
}

test('a preview is an MP3 of its lines, spelled out, and is never cached', async (t) => {
  const { voices, preview } = await openPreviews(t);
  const { headers, rawPayload } = await preview('Up 5% today.', 'Good.');
  assert.deepEqual([headers['content-type'], headers['cache-control']], ['audio/mpeg', 'no-store']);
  assert.deepEqual(
    voices.asked.map((line) => [line.spoken, line.voice, line.personal]),
    ['Up five percent today.', 'Good.'].map((spoken) => [spoken, voice, true]),
  );
  const seconds = (await decodeMp3(rawPayload)).length / FILE_RATE;
  assert.ok(seconds > 1.5 && seconds < 2.2, `${seconds} s for five words and two pauses`);
});

test('what is too long or cannot be read is refused before the voices', async (t) => {
  const { voices, preview } = await openPreviews(t);
  for (const [texts, reason] of [
    [[], /expected a line/],
    [Array(5).fill('Hello.'), /at most 4/],
    [['word '.repeat(49)], /at most 240/],
    [Array(4).fill('It is $777,777,777.'), /at most 240/],
    [['こんにちは'], /cannot read/],
    [['...'], /cannot read/],
  ]) {
    const reply = await preview(...texts);
    assert.equal(reply.statusCode, 400);
    assert.match(reply.json().error.message, reason);
  }
  assert.deepEqual(voices.asked, []);
});
