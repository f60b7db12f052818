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

test("D and E are linked, and E enters a new device's code: a warning first, and then D pauses", async (t) => {
  const { a: d, b: e, newDevice, blobs } = await linkedPair(t);
  const f = newDevice();
  f.create('Banks', 'JPM');
  await f.turnOn();
  const code = await f.syncCode();
  const before = everythingOn(e);
  await assert.rejects(e.link(code), { code: 'already_syncing' });
  assert.deepEqual(everythingOn(e), before);

  d.add('Tech', 'AMD');
  await d.cycle();
  await e.link(code, { leaveCurrent: true });
  await cycleEach(d, f);
  const all = { Tech: ['AAPL', 'AMD', 'MSFT'], Banks: ['JPM'] };
  assert.deepEqual(f.sees(), all);
  assert.equal(PROBLEMS[d.state.problem].label, 'Paused');
  await d.link(code);
  assert.deepEqual([d.sees(), e.sees(), d.state.problem], [all, all, null]);
  assert.equal((await blobs()).length, 1);
});

test('a device that links with its sync off leaves its earlier devices in step', async (t) => {
  const { a, b, newDevice } = await linkedPair(t);
  const c = newDevice();
  await c.turnOn();
  await b.turnOff();
  await b.link(await c.syncCode());
  await a.cycle();
  assert.equal(a.state.problem, null);
});

test('Cancel during a slow link: nothing is linked, and it can be tried again', async (t) => {
  const { a, newDevice, blobs } = await linkedPair(t);
  const c = newDevice();
  c.create('Banks', 'JPM');
  const before = [everythingOn(c), await blobs()];
  c.intercept = (_request, deliver) => deliver().finally(() => void c.cancel());
  await assert.rejects(c.link(await a.syncCode()), /stopped/);
  c.intercept = null;
  await c.cycle();
  assert.deepEqual([everythingOn(c), await blobs()], before);
  await c.link(await a.syncCode());
  assert.deepEqual(c.sees(), { ...TECH, Banks: ['JPM'] });
});

test('a device enters its own code: it is told so', async (t) => {
  const { a } = await linkedPair(t);
  await assert.rejects(a.link(await a.syncCode()), /already has this code/);
});

test('a phone is lost: a new code cuts it off, and keeps what it had uploaded', async (t) => {
  const { a, b: lost, newDevice, blobs } = await linkedPair(t);
  const oldCode = await a.syncCode();
  lost.add('Tech', 'AMD');
  await lost.cycle();
  await a.makeNewCode();
  a.create('Private', 'JPM');
  lost.removePortfolio('Tech');
  await cycleEach(a, lost, a);
  assert.deepEqual(a.sees(), { Tech: ['AAPL', 'AMD', 'MSFT'], Private: ['JPM'] });
  assert.deepEqual([lost.sees(), lost.state.problem], [{}, 'gone']);
  await assert.rejects(newDevice().link(oldCode), /Nothing is synced/);
  assert.equal((await blobs()).length, 1);
});

test('a new code changes nothing offline, and an old blob that outlives it is deleted later', async (t) => {
  const { a, blobs } = await linkedPair(t);
  const before = everythingOn(a);
  a.online = false;
  await assert.rejects(a.makeNewCode(), /cannot be reached/);
  assert.deepEqual(everythingOn(a), before);

  a.online = true;
  a.intercept = ({ method }, deliver) => (method === 'DELETE' ? { status: 502 } : deliver());
  await a.makeNewCode();
  assert.match(a.state.deleteFailure, /could not answer/);
  a.intercept = null;
  await a.cycle();
  assert.deepEqual([(await blobs()).length, a.state.deleteFailure], [1, null]);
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
  for (const attempt of [a.identity.ensure, a.turnOn, a.makeNewCode]) {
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
