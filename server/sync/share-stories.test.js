import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listShares } from '#core/library/shares.js';
import { cycleEach, DAY } from './testing/devices.js';
import { linkedPair } from './testing/linked-pair.js';

const shareTech = (device) => device.share(device.idOf('Tech'));

test('Share is tapped twice, and again on a linked device, online or not: one code', async (t) => {
  const { a, b, shares } = await linkedPair(t);
  const [first, second] = await Promise.all([shareTech(a), shareTech(a)]);
  a.set('Tech', 'AAPL', { quantity: '5' });
  await cycleEach(a, b);
  a.online = false;
  for (const again of [second, await shareTech(a), await shareTech(b)]) {
    assert.deepEqual(again, first);
  }
  assert.equal((await shares()).length, 1);
});

test('a changed portfolio or a code near its end gives a new code, and the old one still opens', async (t) => {
  const { a, clock, send } = await linkedPair(t);
  const symbolsOf = async ({ code }) =>
    (await send({ path: `/share/${code}` })).body.items.map(({ symbol }) => symbol).sort();
  const first = await shareTech(a);
  a.add('Tech', 'AMD');
  const second = await shareTech(a);
  assert.deepEqual(await symbolsOf(first), ['AAPL', 'MSFT']);
  assert.deepEqual(await symbolsOf(second), ['AAPL', 'AMD', 'MSFT']);
  clock.now += 25 * DAY;
  assert.notEqual((await shareTech(a)).code, second.code);
});

test('a linked device withdraws a share while offline: it goes at the next connection', async (t) => {
  const { a, b, clock, shares } = await linkedPair(t);
  const share = await shareTech(a);
  await cycleEach(a, b);
  b.online = false;
  await b.withdraw(listShares(b.library, clock.now)[0]).then(b.cycle);
  assert.match(b.state.deleteFailure, /cannot be reached/);
  b.online = true;
  await cycleEach(b, a);
  assert.deepEqual([await shares(), listShares(a.library, clock.now)], [[], []]);
  assert.notEqual((await shareTech(a)).code, share.code);
});

test('a code that the server no longer has is not handed out again', async (t) => {
  const { a, b, clock, shares } = await linkedPair(t);
  await shareTech(b).then(b.cycle);
  await a.forget().then(a.cycle);
  const share = await shareTech(b);
  assert.equal((await shares())[0].code, share.code);
  assert.deepEqual(listShares(b.library, clock.now), [share]);
});
