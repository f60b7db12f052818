import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { clipsSchema } from '#core/music/clips.js';
import { excerptFor } from '#core/music/cuts.js';
import { song, wavOf } from '../music/testing/songs.js';
import { buildTestApp } from '../testing/app.js';

const app = await buildTestApp();
after(() => app.close());

const post = (url, payload, headers) => app.inject({ method: 'POST', url, payload, headers });
const upload = (bytes, type = 'audio/wav') => post('/music', bytes, { 'content-type': type });

test('a file is read once, whatever its label, and clips are then cut from small excerpts', async () => {
  const track = (await upload(wavOf(song({ seconds: 14 })), 'application/json')).json();
  const excerpt = excerptFor(track, 'intro', 1);
  const { clip } = (await post('/music/clip', excerpt)).json();
  assert.ok(clipsSchema.shape.intro.safeParse(clip).success);

  for (const [audio, message] of [
    [excerpt.audio.slice(4), /^audio: expected base64 of a 32 kHz mono MP3/],
    [track.audio.slice(0, 330 * 384), /^audio: expected at most 11 seconds/],
  ]) {
    assert.match((await post('/music/clip', { ...excerpt, audio })).json().error.message, message);
  }
});

test('a file that cannot be used is refused with the cause', async () => {
  for (const [bytes, status, message] of [
    [Buffer.alloc(0), 400, /is empty/],
    [Buffer.from('Symbol,Quantity\nAAPL,10\n'), 400, /not MP3, M4A, WAV, FLAC, Ogg or Opus/],
    [wavOf(new Float32Array(96_000)), 400, /is silent/],
    [wavOf(song({ seconds: 1 })), 400, /under 2 seconds/],
    [Buffer.alloc(50 * 2 ** 20 + 1), 413, /limit of 50 MB/],
  ]) {
    const reply = await upload(bytes);
    assert.equal(reply.statusCode, status);
    assert.match(reply.json().error.message, message);
  }
});
