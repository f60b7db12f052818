import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeSyncCode } from '#core/sync/code.js';
import { PROBLEMS } from '#core/sync/problems.js';
import { linkedPair } from './testing/linked-pair.js';
import { cycleEach } from './testing/devices.js';

const TECH = { Tech: ['AAPL', 'MSFT'] };
const everythingOn = ({ library, state, vaultText }) => ({ library, state, vaultText });

test("B, with its own portfolios, enters A's code: both sets are on both devices", async (t) => {
  const { a, newDevice, clock } = await linkedPair(t);
  a.prefer({ currency: 'EUR' });
  await a.cycle();
  clock.now += 1000;
  const b = newDevice();
  b.create('Banks', 'JPM');
  b.prefer({ currency: 'USD', length: 'long' });
  await b.link((await a.syncCode()).toLowerCase().replaceAll(' ', '-'));
  await a.cycle();
  for (const device of [a, b]) {
    assert.deepEqual(device.sees(), { ...TECH, Banks: ['JPM'] });
    assert.equal(device.preferences().currency, 'EUR');
    assert.equal(device.preferences().length, 'long');
  }
  assert.notEqual((await a.identity.read()).id, (await b.identity.read()).id);
});

test('B enters a mistyped code, or goes offline while linking: a clear message, and B is unchanged', async (t) => {
  const { a, newDevice } = await linkedPair(t);
  const b = newDevice();
  b.create('Banks', 'JPM');
  await b.turnOn();
  const before = everythingOn(b);
  const code = await a.syncCode();
  const mistyped = code.slice(0, -1) + (code.endsWith('A') ? 'C' : 'A');
  await assert.rejects(b.link(mistyped), /has a mistake in it/);
  await assert.rejects(b.link(code.slice(5)), /has 56 characters, and this one has 52/);
  await assert.rejects(b.link(writeSyncCode(await b.identity.newSecret())), /Nothing is synced/);
  b.online = false;
  await assert.rejects(b.link(code), /cannot be reached/);
  assert.deepEqual(everythingOn(b), before);
});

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
  a.intercept = async () => ({ status: 404, body: '<h1>Sign in to the Wi-Fi</h1>' });
  await a.cycle();
  assert.equal((await blobs()).length, 1);
  a.intercept = null;
  await a.cycle();
  assert.deepEqual(await blobs(), []);
  assert.deepEqual(a.state.pendingDeletes, []);
});

test('deleting all data also deletes the blob that a device had before it was linked', async (t) => {
  const { a, newDevice, blobs } = await linkedPair(t);
  const c = newDevice();
  await c.turnOn();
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
  assert.deepEqual(a.sees(), TECH);
  assert.deepEqual([a.state.enabled, a.state.problem], [false, null]);
});

test('turning sync on fails cleanly offline, and recovers when only the answer was lost', async (t) => {
  const { newDevice, blobs } = await linkedPair(t);
  const c = newDevice();
  c.create('Banks', 'JPM');
  c.intercept = (_request, deliver) => deliver().then(() => Promise.reject(new Error('timeout')));
  await assert.rejects(c.turnOn(), /cannot be reached/);
  assert.equal(c.state.enabled, false);
  c.intercept = null;
  await c.turnOn();
  assert.deepEqual([c.state.enabled, c.state.problem], [true, null]);
  assert.equal((await blobs()).length, 2);
});

test('with sync off, a device sends nothing', async (t) => {
  const { a } = await linkedPair(t);
  await a.turnOff();
  a.requests = [];
  a.add('Tech', 'AMD');
  await a.cycle();
  assert.deepEqual(a.requests, []);
});

test('secure storage cannot be read for a moment: no new identity is made', async (t) => {
  const { a, b, blobs } = await linkedPair(t);
  const { vaultText } = a;
  a.vaultLocked = true;
  a.add('Tech', 'AMD');
  await a.cycle();
  assert.equal(a.state.problem, 'vault');
  for (const attempt of [a.identity.ensure, a.turnOn, a.startAgain]) {
    await assert.rejects(attempt(), /secure storage/);
  }
  a.vaultLocked = false;
  await cycleEach(a, b);
  assert.equal(a.vaultText, vaultText);
  assert.equal((await blobs()).length, 1);
  assert.deepEqual(b.sees(), { Tech: ['AAPL', 'AMD', 'MSFT'] });
});

test('a backup restored without its secure storage pauses, and can be linked again', async (t) => {
  const { a, b } = await linkedPair(t);
  b.vaultText = null;
  await b.cycle();
  assert.equal(b.state.problem, 'keyless');
  await b.link(await a.syncCode());
  assert.equal(b.state.problem, null);
});
