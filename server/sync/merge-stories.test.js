import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movePortfolio, renamePortfolio } from '#core/library/portfolios.js';
import { linkedPair } from './testing/linked-pair.js';
import { cycleEach, DAY } from './testing/devices.js';

function assertBothSee({ a, b }, expected) {
  assert.deepEqual(a.sees(), expected);
  assert.deepEqual(b.sees(), expected);
  assert.deepEqual([a.state.problem, b.state.problem], [null, null]);
}

test('A deletes a holding while B is offline: gone from B one cycle after B returns', async (t) => {
  const { a, b } = await linkedPair(t);
  b.online = false;
  a.remove('Tech', 'AAPL');
  await cycleEach(a, b);
  assert.equal(b.state.problem, 'offline');
  assert.deepEqual(b.sees(), { Tech: ['AAPL', 'MSFT'] });
  b.online = true;
  await b.cycle();
  assertBothSee({ a, b }, { Tech: ['MSFT'] });
});

test('A and B upload at the same moment: both edits survive', async (t) => {
  const { a, b } = await linkedPair(t);
  a.add('Tech', 'NVDA');
  b.add('Tech', 'AMD');
  a.intercept = async ({ method }, deliver) => {
    if (method === 'PUT') await b.cycle();
    return deliver();
  };
  await a.cycle();
  assert.deepEqual(a.requests.slice(-3), ['PUT 412', 'GET 200', 'PUT 200']);
  await b.cycle();
  assertBothSee({ a, b }, { Tech: ['AAPL', 'AMD', 'MSFT', 'NVDA'] });
});

test('an edit made while a cycle is in flight survives', async (t) => {
  const { a, b } = await linkedPair(t);
  b.add('Tech', 'AMD');
  await b.cycle();
  a.intercept = async ({ method }, deliver) => {
    const reply = await deliver();
    a.add('Tech', `DURING ${method}`);
    return reply;
  };
  await a.cycle();
  a.intercept = null;
  await cycleEach(a, b);
  assertBothSee({ a, b }, { Tech: ['AAPL', 'AMD', 'DURING GET', 'DURING PUT', 'MSFT'] });
});

test("A's clock is a year ahead: B's later edit and delete win, and sync goes on", async (t) => {
  const { a, b } = await linkedPair(t);
  a.skew = 365 * DAY;
  a.set('Tech', 'AAPL', { quantity: '1' });
  a.set('Tech', 'MSFT', { quantity: '1' });
  a.prefer({ length: 'long' });
  await cycleEach(a, b);
  b.set('Tech', 'AAPL', { quantity: '2' });
  b.remove('Tech', 'MSFT');
  b.prefer({ length: 'short' });
  await cycleEach(b, a);
  assert.equal(a.row('Tech', 'AAPL').quantity, '2');
  assert.equal(a.preferences().length, 'short');
  a.add('Tech', 'NVDA');
  await cycleEach(a, b);
  assertBothSee({ a, b }, { Tech: ['AAPL', 'NVDA'] });
});

test('B returns after 45 days: what A deleted stays deleted, and what B added arrives', async (t) => {
  const { a, b, clock } = await linkedPair(t);
  const { id } = a.row('Tech', 'AAPL');
  a.remove('Tech', 'AAPL');
  b.add('Tech', 'AMD');
  clock.now += 45 * DAY;
  await a.cycle();
  assert.deepEqual(Object.keys(a.library.holdings[id]), ['id', 'updatedAt', 'deleted']);
  await cycleEach(b, a);
  assertBothSee({ a, b }, { Tech: ['AMD', 'MSFT'] });
});

test('A and B each add the same symbol: one row, never a doubled value', async (t) => {
  const { a, b, clock } = await linkedPair(t);
  a.add('Tech', 'NVDA', { quantity: '10', avgCost: '100' });
  clock.now += 1000;
  b.add('Tech', 'NVDA', { quantity: '12', avgCost: '100' });
  await cycleEach(a, b, a);
  assertBothSee({ a, b }, { Tech: ['AAPL', 'MSFT', 'NVDA'] });
  assert.deepEqual(a.row('Tech', 'NVDA'), b.row('Tech', 'NVDA'));
  assert.equal(a.row('Tech', 'NVDA').quantity, '12');
  assert.equal(a.row('Tech', 'NVDA').conflict.other.quantity, '10');
  a.remove('Tech', 'NVDA');
  await cycleEach(a, b);
  assertBothSee({ a, b }, { Tech: ['AAPL', 'MSFT'] });
});

test('A deletes a portfolio with holdings: it is gone from both, and stays gone', async (t) => {
  const { a, b, clock } = await linkedPair(t);
  b.create('Other');
  await cycleEach(b, a);
  a.removePortfolio('Tech');
  clock.now += 1000;
  b.set('Tech', 'AAPL', { quantity: '5' });
  b.edit(movePortfolio, b.idOf('Tech'), 1);
  b.edit(renamePortfolio, b.idOf('Tech'), 'Renamed');
  await cycleEach(a, b, a);
  assertBothSee({ a, b }, { Other: [] });
  clock.now += 400 * DAY;
  await cycleEach(b, a, b);
  assertBothSee({ a, b }, { Other: [] });
});

for (const days of [0, 45]) {
  test(`A deletes a portfolio while B, away ${days} days, adds to it: it comes back with B's holding`, async (t) => {
    const { a, b, clock } = await linkedPair(t);
    a.removePortfolio('Tech');
    b.add('Tech', 'AMD');
    clock.now += days * DAY;
    await cycleEach(a, b, a);
    assertBothSee({ a, b }, { Tech: ['AMD'] });
    a.edit(renamePortfolio, a.idOf('Tech'), 'Chips');
    clock.now += 45 * DAY;
    await cycleEach(a, b);
    assertBothSee({ a, b }, { Chips: ['AMD'] });
    b.removePortfolio('Chips');
    await cycleEach(b, a);
    assertBothSee({ a, b }, {});
  });
}

test('a merge gives 55 holdings: all are kept, and only new additions are refused', async (t) => {
  const { a, b } = await linkedPair(t);
  for (let i = 0; i < 48; i += 1) a.add('Tech', `A${i}`);
  for (let i = 0; i < 5; i += 1) b.add('Tech', `B${i}`);
  await cycleEach(a, b, a);
  for (const device of [a, b]) {
    assert.equal(device.rows('Tech').length, 55);
    assert.throws(() => device.add('Tech', 'MORE'), /at most 50/);
  }
  a.set('Tech', 'B4', { quantity: '3' });
  a.remove('Tech', 'A0');
  await cycleEach(a, b);
  assert.equal(b.rows('Tech').length, 54);
  assert.equal(b.row('Tech', 'B4').quantity, '3');
});

test('with nothing new, a cycle neither fetches nor uploads the blob', async (t) => {
  const { a, b } = await linkedPair(t);
  await cycleEach(a, b);
  const { library } = a;
  a.requests = [];
  await a.cycle();
  assert.deepEqual(a.requests, ['GET 304']);
  assert.equal(a.library, library);
});
