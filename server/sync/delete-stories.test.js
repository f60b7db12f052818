import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { readVersioned } from '#core/library/formats.js';
import { PROBLEMS } from '#core/sync/problems.js';
import { partsOf } from '#core/sync/server-items.js';
import { INITIAL_SYNC_STATE, SYNC_STATE_FORMAT } from '#core/sync/state.js';
import { cycleEach, DAY, refusing } from './testing/devices.js';
import { linkedPair } from './testing/linked-pair.js';

test('A deletes all data: the blob is gone, and B is paused, keeps its copy and does not recreate it', async (t) => {
  const { a, b, blobs } = await linkedPair(t);
  await a.forget();
  await a.cycle();
  assert.equal(a.vaultText, null);
  b.add('Tech', 'AMD');
  await cycleEach(b, b);
  assert.deepEqual(await blobs(), []);
  assert.equal(PROBLEMS[b.state.problem].label, 'Paused');
  assert.deepEqual(b.sees(), { Tech: ['AAPL', 'AMD', 'MSFT'] });

  const oldCode = await b.syncCode();
  await b.turnOff();
  await b.turnOn();
  assert.equal(b.state.problem, null);
  assert.notEqual(await b.syncCode(), oldCode);
  await a.link(await b.syncCode());
  assert.deepEqual(a.sees(), b.sees());
});

test("a blob deleted between B's fetch and its upload is not recreated", async (t) => {
  const { a, b, blobs } = await linkedPair(t);
  b.add('Tech', 'AMD');
  b.intercept = async ({ method }, deliver) => {
    if (method === 'PUT') await a.forget().then(a.cycle);
    return deliver();
  };
  await b.cycle();
  assert.equal(b.state.problem, 'gone');
  assert.deepEqual(await blobs(), []);
});

test('A deletes all data while offline: the secret goes now, the blob at the next connection', async (t) => {
  const { a, blobs } = await linkedPair(t);
  a.online = false;
  await a.forget();
  await a.cycle();
  assert.equal(a.vaultText, null);
  assert.deepEqual(a.state.pendingDeletes.map(Object.keys), [['path', 'token']]);

  a.online = true;
  await a.cycle();
  assert.deepEqual(await blobs(), []);
  assert.deepEqual(a.state, INITIAL_SYNC_STATE);
});

for (const [what, reply, cause] of [
  ['is down', { status: 502, body: '<h1>Bad Gateway</h1>' }, /could not answer/],
  ['is behind a sign-in page', { status: 404, body: '<h1>Sign in</h1>' }, /could not answer/],
  ['has no such route', refusing(404, 'not_found', 'No such route.'), /No such route/],
  ['has no database', refusing(503, 'database', 'The database failed.'), /database failed/],
]) {
  test(`all data is deleted while the server ${what}: what is left is known, and tried again`, async (t) => {
    const { a, blobs, shares } = await linkedPair(t);
    await a.share(a.idOf('Tech'));
    a.intercept = async () => reply;
    await a.forget([{ path: `/briefing/${randomUUID()}` }]).then(a.cycle);
    const kinds = a.state.pendingDeletes.map((item) => partsOf(item).kind);
    assert.deepEqual(kinds, ['briefing', 'share', 'sync']);
    assert.match(a.state.deleteFailure, cause);
    Object.assign(a, { intercept: null, requests: [] });
    await a.cycle();
    assert.deepEqual(a.requests, Array(3).fill('DELETE 204'));
    assert.deepEqual([await blobs(), await shares(), a.state], [[], [], INITIAL_SYNC_STATE]);
  });
}

test('a share made on a linked device is withdrawn, even one made since the last cycle', async (t) => {
  const { a, b, shares } = await linkedPair(t);
  await b.share(b.idOf('Tech')).then(b.cycle);
  assert.equal((await shares()).length, 1);
  await a.forget().then(a.cycle);
  assert.deepEqual(await shares(), []);
});

test('a share that a linked device made under version 1 is withdrawn', async (t) => {
  const { a, b, shares, clock } = await linkedPair(t);
  const { library } = b;
  const { code, token } = await b.share(b.idOf('Tech'));
  const claims = [{ path: `/share/${code}`, token, until: clock.now + DAY }];
  const stored = JSON.stringify({ version: 1, data: { enabled: true, claims } });
  Object.assign(b, { library, state: readVersioned(SYNC_STATE_FORMAT, stored) });
  await b.cycle();
  await a.forget().then(a.cycle);
  assert.deepEqual(await shares(), []);
});

test('a share that is still being made is waited for, and withdrawn', async (t) => {
  const { a, shares } = await linkedPair(t);
  a.intercept = ({ method }, deliver) => setTimeout(method === 'POST' ? 50 : 0).then(deliver);
  await Promise.all([a.share(a.idOf('Tech')), a.forget().then(a.cycle)]);
  assert.deepEqual(await shares(), []);
});

test('a phone restored without its secure storage can still delete its blob', async (t) => {
  const { a, blobs } = await linkedPair(t);
  a.vaultText = null;
  await a.forget().then(a.cycle);
  assert.deepEqual(await blobs(), []);
});

test('deleting all data also deletes the blob that a device had before it was linked', async (t) => {
  const { a, newDevice, blobs } = await linkedPair(t);
  const c = newDevice();
  await c.turnOn();
  await c.turnOff();
  await c.link(await a.syncCode());
  assert.equal((await blobs()).length, 2);
  await c.forget().then(c.cycle);
  assert.deepEqual(await blobs(), []);
});

test('a cycle in flight when all data is deleted brings nothing back', async (t) => {
  const { a, b } = await linkedPair(t);
  b.add('Tech', 'AMD');
  await b.cycle();
  let forgotten;
  a.intercept = (_request, deliver) => deliver().finally(() => void (forgotten ??= a.forget()));
  await a.cycle();
  await forgotten;
  assert.deepEqual(a.sees(), { Tech: ['AAPL', 'MSFT'] });
  assert.deepEqual([a.state.enabled, a.state.problem], [false, null]);
});
