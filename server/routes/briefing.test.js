import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal } from '#core/refusal.js';
import { canStream } from '../briefings/status.js';
import {
  REQUEST,
  hasGreeted,
  isOver,
  openTestServer,
  standInVoices,
} from '../testing/briefings.js';
import { buildTestApp } from '../testing/app.js';

test('a plain POST answers with the whole script, before the voicing is done', async (t) => {
  const { post } = await openTestServer(t, { voices: standInVoices({ free: 0 }) });
  const reply = await post();
  assert.equal(reply.statusCode, 200);
  assert.equal(reply.headers['cache-control'], 'no-store');
  const { id, segments } = reply.json();
  assert.match(id, /^[0-9a-f]{32}$/);
  segments.forEach((segment, index) => {
    assert.deepEqual(Object.keys(segment), ['speaker', 'text']);
    assert.equal(segment.speaker, REQUEST.cohostIds[index % 2]);
  });
  assert.match(segments.at(-1).text, /advice/);
});

test('the stream is offered while voicing goes on, and the MP3 when it is whole', async (t) => {
  const voices = standInVoices({ free: 0, extraSamples: 48_000 });
  const { app, start, statusWhen } = await openTestServer(t, { voices });
  const id = await start();

  const early = await statusWhen(id, (briefing) => canStream(briefing) && briefing.scriptDone);
  assert.equal(early.status, 'ready');
  assert.equal(early.audioUrl, null);
  assert.equal(early.segments.at(-1).startMs, null);
  assert.ok(early.progress > 0 && early.progress < 1);
  assert.doesNotMatch((await app.inject(early.streamUrl)).body, /ENDLIST/);
  assert.equal((await app.inject(`/briefing/${id}/audio.mp3`)).statusCode, 404);

  const later = app.inject(`/briefing/${id}?after=${early.version}`);
  const countPieces = ({ body }) => body.match(/^\d+\.ts$/gm).length;
  const known = countPieces(await app.inject(early.streamUrl));
  const grown = app.inject(`${early.streamUrl}?after=${known}`).then(countPieces);
  await app.inject('/health');
  voices.resume();
  assert.ok((await grown) > known);
  assert.ok((await later).json().version > early.version);

  const whole = await statusWhen(id, isOver);
  assert.equal(whole.progress, 1);
  const times = whole.segments.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  assert.deepEqual(
    times,
    times.toSorted((a, b) => a - b),
  );
  assert.ok(times.at(-1) < whole.durationMs);
  const playlist = (await app.inject(whole.streamUrl)).body;
  assert.match(playlist, /ENDLIST/);
  for (const piece of playlist.match(/^\d+\.ts$/gm)) {
    assert.equal((await app.inject(`/briefing/${id}/${piece}`)).rawPayload[0], 0x47);
  }
});

test('the MP3 honours Range', async (t) => {
  const voices = standInVoices({ extraSamples: 48_000 });
  const { app, start, statusWhen } = await openTestServer(t, { voices });
  const { audioUrl: url } = await statusWhen(await start(), isOver);
  const whole = (await app.inject(url)).rawPayload;
  const ask = (range) => app.inject({ url, headers: { range } });

  const middle = await ask('bytes=100-199');
  assert.equal(middle.statusCode, 206);
  assert.equal(middle.headers['content-range'], `bytes 100-199/${whole.length}`);
  assert.deepEqual(middle.rawPayload, whole.subarray(100, 200));
  assert.deepEqual((await ask('bytes=-50')).rawPayload, whole.subarray(-50));
  assert.deepEqual((await ask('bytes=262000-262299')).rawPayload, whole.subarray(262_000, 262_300));
  assert.deepEqual((await ask('bytes=0-')).rawPayload, whole);
  assert.equal((await ask(`bytes=${whole.length}-`)).statusCode, 416);
});

test('DELETE stops the voicing and leaves nothing behind', async (t) => {
  const voices = standInVoices({ free: 0 });
  const { app, start, statusWhen } = await openTestServer(t, { voices });
  const id = await start();
  await statusWhen(id, hasGreeted);

  const { signal } = voices.asked[0];
  const stopped = new Promise((resolve) => signal.addEventListener('abort', resolve));
  assert.equal((await app.inject({ method: 'DELETE', url: `/briefing/${id}` })).statusCode, 204);
  await stopped;
  assert.equal((await app.inject(`/briefing/${id}`)).statusCode, 404);
  assert.deepEqual(await app.db.selectFrom('briefing_files').selectAll().execute(), []);
});

test("a writer's failure is a 502 with its reason", async (t) => {
  const writer = {
    async *write(show) {
      yield show.perform(0);
      throw new Refusal('bad_script', 'The model gave invalid JSON twice.', { status: 502 });
    },
  };
  const reply = await (await openTestServer(t, { writer })).post();
  assert.equal(reply.statusCode, 502);
  assert.match(reply.json().error.message, /invalid JSON twice/);
});

test('a full voicing queue answers 429, and takes work again once it has room', async (t) => {
  const voices = standInVoices({ free: 0 });
  const { post, statusWhen } = await openTestServer(t, { voices });
  const replies = await Promise.all(Array.from({ length: 6 }, () => post()));
  const accepted = replies.filter(({ statusCode }) => statusCode === 200);
  const refused = replies.filter(({ statusCode }) => statusCode === 429);
  assert.deepEqual([accepted.length, refused.length], [2, 4]);
  assert.ok(Number(refused[0].headers['retry-after']) > 0);

  voices.resume();
  for (const reply of accepted) assert.ok((await statusWhen(reply.json().id, isOver)).audioUrl);
  assert.equal((await post()).statusCode, 200);
});

test('until the voices are loaded, health and briefings answer 503', async (t) => {
  const app = await buildTestApp();
  t.after(() => app.close());
  assert.equal((await app.inject('/health')).statusCode, 503);
  const reply = await app.inject({ method: 'POST', url: '/briefing', body: REQUEST });
  assert.equal(reply.json().error.code, 'starting');
});

test('health is 503 while no voice process is alive', async (t) => {
  const { app } = await openTestServer(t, { voices: { ...standInVoices(), pids: () => [] } });
  assert.equal((await app.inject('/health')).json().error.code, 'no_voices');
});
