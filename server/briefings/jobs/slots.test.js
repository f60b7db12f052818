import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  REQUEST,
  isOver,
  openTestServer,
  silentWriter,
  standInVoices,
} from '../../testing/briefings.js';
import { until } from '../../testing/until.js';

const from = (number) => ({ remoteAddress: `192.0.2.${number}` });

/** How many briefings still wait on the voices. */
const beingVoiced = ({ asked }) =>
  new Set(asked.map(({ signal }) => signal).filter(({ aborted }) => !aborted)).size;

test('an address with every slot gives one up to another, and loses no briefing', async (t) => {
  const voices = standInVoices({ free: 0 });
  const { store, post, start, statusWhen } = await openTestServer(t, { voices });
  const ids = [await start(), await start(), await start({}, from(1))];
  const phases = await Promise.all(ids.map(async (id) => (await store.read(id)).phase));
  assert.deepEqual(phases, ['working', 'paused', 'working']);
  for (const caller of [{}, from(1), from(2)]) {
    assert.equal((await post({}, caller)).json().error.code, 'voicing_queue_full');
  }

  voices.resume();
  for (const id of ids) assert.ok((await statusWhen(id, isOver)).audioUrl);
});

test('callers that hang up before the answer stop the model and the voices', async (t) => {
  const [voices, writer] = [standInVoices({ free: 0 }), silentWriter()];
  const { app } = await openTestServer(t, { voices, writer });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const control = new AbortController();
  const call = () =>
    fetch(`${url}/briefing`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...REQUEST, length: 'long' }),
      signal: control.signal,
    });
  const calls = Promise.allSettled([call(), call()]);
  await until(() => beingVoiced(voices) === 2, 20);
  control.abort();
  await calls;

  await until(() => beingVoiced(voices) === 0 && writer.stopped === 2, 20);
  assert.deepEqual(await app.db.selectFrom('briefings').select('id').execute(), []);
  app.server.closeAllConnections();
});

test('voicing stops when nobody asks about a briefing, and goes on when somebody does', async (t) => {
  const voices = standInVoices({ free: 0 });
  const { app, briefings, start, statusWhen } = await openTestServer(t, { voices });
  const [abandoned, followed] = [await start(), await start()];
  await until(() => beingVoiced(voices) === 2, 20);
  await app.db.updateTable('briefings').set({ wanted_until: 0 }).execute();
  await app.inject(`/briefing/${followed}/stream.m3u8`);
  await briefings.sweep();
  await until(() => beingVoiced(voices) === 1, 20);

  assert.equal((await app.inject(`/briefing/${abandoned}`)).json().error, null);
  voices.resume();
  assert.ok((await statusWhen(abandoned, isOver)).audioUrl);
});
