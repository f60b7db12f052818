import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sweepBriefings } from './sweep.js';
import {
  OPENING_LINES,
  hasLines,
  hum,
  isOver,
  openTestServer,
  standInVoices,
} from '../../testing/briefings.js';
import { LIFETIME_MS, PATIENCE_MS } from '../timing.js';

const neverEnds = {
  async *write(show, { signal }) {
    yield show.perform(0);
    if (!signal.aborted) await once(signal, 'abort');
    throw signal.reason;
  },
};

test('another runner finishes an interrupted briefing and changes nothing that was heard', async (t) => {
  const { app, queue, addRunner, start, statusWhen } = await openTestServer(t, {
    voices: standInVoices({ free: OPENING_LINES }),
  });
  const { store } = app.briefings;
  const id = await start();
  const { recording: before } = await store.waitFor(id, hasLines(OPENING_LINES));
  await queue.close();

  const successor = addRunner(standInVoices({ extraSamples: 700 }));
  await sweepBriefings({ ...app.briefings, queue: successor });
  assert.ok((await statusWhen(id, isOver)).audioUrl);
  const { recording: after } = await store.read(id);
  assert.deepEqual(after.lines.slice(0, OPENING_LINES), before.lines);
  assert.deepEqual(after.pieces.slice(0, before.pieces.length), before.pieces);
  const files = await app.db.selectFrom('briefing_files').select('name').execute();
  assert.equal(files.length, after.pieces.length + 1);
});

test('a runner that has lost its lease can save nothing more', async (t) => {
  const { app, start } = await openTestServer(t, { voices: standInVoices({ free: 2 }) });
  const { store } = app.briefings;
  const id = await start();
  const { recording } = await store.waitFor(id, hasLines(2));
  const late = [{ name: 'audio.mp3', bytes: Buffer.of(1) }];
  assert.equal(await store.saveRecording(id, 'former', recording, late), false);
  assert.equal(await store.readFile(id, 'audio.mp3'), undefined);
});

test('voices that stand still fail the briefing', async (t) => {
  const options = { voices: standInVoices({ free: 0 }), patienceMs: 300 };
  const { start, statusWhen } = await openTestServer(t, options);
  const { status, error } = await statusWhen(await start(), isOver);
  assert.deepEqual([status, error], ['failed', 'The voices stopped making progress.']);
});

test('a script that is not finished in time fails the briefing', async (t) => {
  const { post } = await openTestServer(t, { writer: neverEnds, patienceMs: 50 });
  const reply = await post();
  assert.equal(reply.statusCode, 502);
  assert.match(reply.json().error.message, /did not finish/);
});

for (const [name, row, writer, outcome] of [
  ['whose writer is gone', () => ({ created_at: Date.now() - 2 * PATIENCE_MS }), neverEnds, 502],
  ['that no worker takes', () => ({ attended_at: 0, lease_until: 0, owner: null }), undefined, 502],
  ['that keeps killing workers', () => ({ attempts: 3, lease_until: 0 }), undefined, 502],
  ['over an hour old', () => ({ created_at: Date.now() - LIFETIME_MS - 1 }), undefined, 404],
]) {
  test(`the sweep ends a briefing ${name}`, async (t) => {
    const voices = standInVoices({ free: 1 });
    const { app, queue, start } = await openTestServer(t, { voices, writer });
    const id = await start();
    await app.briefings.store.waitFor(id, ({ recording }) => recording.lines.length === 1);
    await app.db.updateTable('briefings').set(row()).execute();
    await sweepBriefings({ ...app.briefings, queue });
    assert.equal((await app.inject(`/briefing/${id}/stream.m3u8`)).statusCode, outcome);
  });
}

test('a slow sentence does not fail the briefing while later ones are being voiced', async (t) => {
  const patienceMs = 1000;
  let asked = 0;
  const speak = () => {
    // The first sentence takes twice the patience, while the others finish one by one.
    const turn = asked++;
    return sleep(turn === 0 ? 2 * patienceMs : Math.min(turn * 200, 2 * patienceMs), hum(6000));
  };
  const voices = { processes: 1, speak };
  const { start, statusWhen } = await openTestServer(t, { voices, patienceMs });
  assert.equal((await statusWhen(await start(), isOver)).error, null);
});
