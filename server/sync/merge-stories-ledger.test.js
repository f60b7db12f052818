import assert from 'node:assert/strict';
import { test } from 'node:test';
import { balance, buy, dividend, sell, split } from '#core/ledger/testing/entries.js';
import { addEntry, addReportedEntry, deleteEntry, editEntry } from '#core/library/entries.js';
import { importHoldings } from '#core/library/imports.js';
import { listNotices } from '#core/library/notices.js';
import { settleNotice } from '#core/library/settle.js';
import { undoEdit, undoTokenOf } from '#core/library/undo.js';
import { cycleEach, DAY } from './testing/devices.js';
import { linkedPair } from './testing/linked-pair.js';

const TODAY = '2025-03-03';
const apple = (device) => device.row('Tech', 'AAPL');
const enter = (device, entry, edit = addEntry) => device.edit(edit, apple(device).id, entry);

/** Both hold 10 AAPL at 100. `agreed()` syncs, and gives the position and notices that both see. */
async function holders(t) {
  const { a, b, clock } = await linkedPair(t);
  a.set('Tech', 'AAPL', { quantity: '10', avgCost: '100' });
  await cycleEach(a, b);
  async function agreed() {
    await cycleEach(a, b, a, b);
    assert.deepEqual(a.library, b.library);
    const kinds = listNotices(a.library).map(({ kind }) => kind);
    return [`${apple(a).quantity} at ${apple(a).avgCost}`, ...kinds];
  }
  return { a, b, clock, agreed };
}

test('10 held; offline, A buys 5 and B buys 20: 35', async (t) => {
  const { a, b, agreed } = await holders(t);
  enter(a, buy(TODAY, '5', '80'));
  enter(b, buy(TODAY, '20', '140'));
  assert.deepEqual(await agreed(), ['35 at 120']);
});

test('a balance supersedes what its device had seen, even by way of one since removed', async (t) => {
  const { a, b, clock, agreed } = await holders(t);
  enter(b, buy(TODAY, '5', '100'));
  enter(a, buy(TODAY, '1', '100'));
  clock.now += DAY;
  a.set('Tech', 'AAPL', { quantity: '19' });
  const { id } = apple(a).entries.at(-1);
  a.set('Tech', 'AAPL', { quantity: '20' });
  a.edit(deleteEntry, id);
  assert.deepEqual(await agreed(), ['25 at 100']);
});

test('A removes a holding and undoes that; B later buys more: the purchase stays', async (t) => {
  const { a, b, agreed } = await holders(t);
  const token = undoTokenOf(a.library, a.remove('Tech', 'AAPL'));
  await a.cycle();
  a.edit(undoEdit, token);
  enter(b, buy(TODAY, '5', '100'));
  assert.deepEqual(await agreed(), ['15 at 100']);
});

for (const days of [0, 45]) {
  test(`A removes a holding while B, away ${days} days, buys: it returns with its entries`, async (t) => {
    const { a, b, clock, agreed } = await holders(t);
    enter(a, buy(TODAY, '1', '100'));
    await agreed();
    a.remove('Tech', 'AAPL');
    enter(b, buy(TODAY, '5', '100'));
    clock.now += days * DAY;
    assert.deepEqual(await agreed(), ['16 at 100', 'returned']);
    a.edit(settleNotice, listNotices(a.library)[0].id, 'kept');
    assert.deepEqual(await agreed(), ['16 at 100']);
  });
}

test("A's form is open while B's quantity arrives; A changes only the cost: both", async (t) => {
  const { a, b, agreed } = await holders(t);
  const shown = apple(a);
  b.set('Tech', 'AAPL', { quantity: '12', avgCost: '100' });
  await agreed();
  a.set('Tech', 'AAPL', { quantity: '10', avgCost: '95', shown });
  assert.deepEqual(await agreed(), ['12 at 95']);
});

test('both type another quantity: the later shows, with a notice that can choose the other', async (t) => {
  const { a, b, clock, agreed } = await holders(t);
  a.set('Tech', 'AAPL', { quantity: '11' });
  clock.now += 1000;
  b.set('Tech', 'AAPL', { quantity: '12', avgCost: '90' });
  assert.deepEqual(await agreed(), ['12 at 90', 'position']);
  a.edit(settleNotice, listNotices(a.library)[0].id, 'other');
  assert.deepEqual(await agreed(), ['11 at 90']);
});

test('both sell the same shares: both sales are kept, and the figure is withheld', async (t) => {
  const { a, b, agreed } = await holders(t);
  for (const device of [a, b]) enter(device, sell(TODAY, '8', '120'));
  assert.throws(() => enter(a, sell(TODAY, '3', '120')), /more than you hold/);
  assert.deepEqual(await agreed(), ['null at null']);
  a.edit(deleteEntry, apple(a).entries[2].id);
  assert.deepEqual(await agreed(), ['2 at 100']);
});

test('A corrects a trade that B removes: it stays, with a notice', async (t) => {
  const { a, b, clock, agreed } = await holders(t);
  enter(a, buy(TODAY, '5', '100'));
  await agreed();
  const { id } = apple(a).entries[1];
  a.edit(editEntry, id, { quantity: '6' });
  clock.now += 1000;
  b.edit(deleteEntry, id);
  assert.deepEqual(await agreed(), ['16 at 100', 'entry']);
});

test("both take the feed's split and dividend, and one types them too: each counts once", async (t) => {
  const { a, b, clock, agreed } = await holders(t);
  clock.now += 9 * DAY;
  for (const device of [a, b]) {
    enter(device, split('2025-03-05', '2', '1'), addReportedEntry);
    enter(device, { ...dividend('2025-03-06', '4'), until: '2025-05-01' }, addReportedEntry);
  }
  const paid = () => apple(a).entries.flatMap(({ amount }) => amount ?? []);
  assert.deepEqual([await agreed(), paid()], [['20 at 50'], ['4']]);
  enter(b, split('2025-03-07', '2', '1'));
  enter(b, dividend('2025-03-11', '3.4'));
  assert.deepEqual([await agreed(), paid()], [['20 at 50'], ['3.4']]);
});

test('both import one file: no trade counts twice, and one undo or removal spares the other', async (t) => {
  const entries = [balance('2025-01-02', '1', '10'), buy(TODAY, '2', '10'), buy(TODAY, '2', '10')];
  const file = [{ type: 'stock', symbol: 'NVDA', entries }];
  const afterwards = [
    () => {},
    (a, token) => a.edit(undoEdit, token),
    (a) => a.remove('Tech', 'NVDA'),
  ];
  for (const then of afterwards) {
    const { a, b, clock, agreed } = await holders(t);
    b.edit(importHoldings, b.idOf('Tech'), file);
    clock.now += 1000;
    then(a, undoTokenOf(a.library, a.edit(importHoldings, a.idOf('Tech'), file)));
    assert.deepEqual(await agreed(), ['10 at 100']);
    assert.equal(a.row('Tech', 'NVDA').quantity, '5');
    a.edit(editEntry, a.row('Tech', 'NVDA').entries[1].id, { quantity: '3' });
    assert.equal(a.row('Tech', 'NVDA').quantity, '6');
  }
});

test('A types a position while B imports the history behind it: it is not doubled', async (t) => {
  const { a, b, agreed } = await holders(t);
  a.add('Tech', 'NVDA', { quantity: '15', avgCost: '100' });
  const entries = [buy('2025-01-06', '20', '100'), sell('2025-02-03', '5', '150')];
  b.edit(importHoldings, b.idOf('Tech'), [{ type: 'stock', symbol: 'NVDA', entries }]);
  await agreed();
  assert.equal(a.row('Tech', 'NVDA').quantity, '15');
});
