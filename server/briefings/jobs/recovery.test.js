import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  hasGreeted,
  hum,
  isOver,
  openTestServer,
  silentWriter,
  standInVoices,
} from '../../testing/briefings.js';
import { LIFETIME_MS, PATIENCE_MS } from '../store/timing.js';

const changeAll = (app, values) => app.db.updateTable('briefings').set(values).execute();

test('another worker finishes an interrupted briefing and changes nothing that was heard', async (t) => {
  const { store, worker, addWorker, start, statusWhen } = await openTestServer(t, {
    voices: standInVoices({ free: 2 }),
  });
  const id = await start();
  const { audio: before } = await store.waitFor(id, hasGreeted);
  const firstPiece = await store.readPiece(id, 0);
  await worker.close();

  addWorker(standInVoices({ extraSamples: 700 }));
  assert.ok((await statusWhen(id, isOver)).audioUrl);
  const { audio: after } = await store.read(id);
  assert.deepEqual(after.lines.slice(0, before.lines.length), before.lines);
  assert.deepEqual(after.pieces.slice(0, before.pieces.length), before.pieces);
  assert.deepEqual(await store.readPiece(id, 0), firstPiece);
});

test('a lapsed lease has the job tried again, and its holder can save nothing more', async (t) => {
  const voices = standInVoices({ free: 0 });
  const { app, briefings, store, start, statusWhen } = await openTestServer(t, { voices });
  const id = await start();
  const { audio } = await store.waitFor(id, hasGreeted);
  await changeAll(app, { owner: 'dead', lease_until: 0 });
  await briefings.sweep();

  const late = [{ name: '999.ts', bytes: Buffer.of(1) }];
  assert.equal(await store.saveAudio(id, 'dead', audio, late), false);
  assert.equal(await store.readPiece(id, 999), undefined);
  voices.resume();
  assert.ok((await statusWhen(id, isOver)).audioUrl);
});

test('a job whose voices break is tried three times, and then fails its briefing', async (t) => {
  const attempts = new Set();
  const speak = async ({ signal }) => {
    attempts.add(signal);
    throw new Error('broken');
  };
  const { start, statusWhen } = await openTestServer(t, { voices: { ...standInVoices(), speak } });
  assert.match((await statusWhen(await start(), isOver)).error, /voices stopped/);
  assert.equal(attempts.size, 3);
});

test('voices that stand still fail the briefing', async (t) => {
  const { worker, addWorker, start, statusWhen } = await openTestServer(t);
  await worker.close();
  addWorker(standInVoices({ free: 0 }), { patienceMs: 300 });
  const { status, error } = await statusWhen(await start(), isOver);
  assert.deepEqual([status, error], ['failed', 'The voices stopped making progress.']);
});

test('a script that is not finished in time fails the briefing', async (t) => {
  const { post } = await openTestServer(t, { writer: silentWriter(), patienceMs: 50 });
  const reply = await post();
  assert.equal(reply.statusCode, 502);
  assert.match(reply.json().error.message, /did not finish/);
});

const ago = (ms) => Date.now() - ms;

for (const [name, values, outcome] of [
  ['whose writer is gone', { created_at: ago(2 * PATIENCE_MS) }, 502],
  ['that no worker takes', { attended_at: ago(2 * PATIENCE_MS) }, 502],
  ['over an hour old', { created_at: ago(LIFETIME_MS) }, 404],
]) {
  test(`the sweep ends a briefing ${name}`, async (t) => {
    const { app, briefings, worker, start } = await openTestServer(t, { writer: silentWriter() });
    await worker.close();
    const id = await start();
    await changeAll(app, values);
    await briefings.sweep();
    assert.equal((await app.inject(`/briefing/${id}/stream.m3u8`)).statusCode, outcome);
    assert.deepEqual(await app.db.selectFrom('briefing_files').select('name').execute(), []);
  });
}

test('a slow sentence does not fail the briefing while later ones are being voiced', async (t) => {
  const patienceMs = 1000;
  let asked = 0;
  const speak = () => {
    // The first sentence takes twice the patience, while the others finish one by one.
    const place = asked++;
    return sleep(place === 0 ? 2 * patienceMs : Math.min(place * 400, 2 * patienceMs), hum(6000));
  };
  const { worker, addWorker, start, statusWhen } = await openTestServer(t);
  await worker.close();
  addWorker({ ...standInVoices(), speak }, { patienceMs });
  assert.equal((await statusWhen(await start(), isOver)).error, null);
});
