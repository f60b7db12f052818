import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { balance, buy, sell } from '../ledger/testing/entries.js';
import { addEntry, deleteEntry, editEntry } from './entries.js';
import { addHolding, correctHolding, deleteHolding, setPosition } from './holdings.js';
import { importHoldings } from './imports.js';
import { listNotices } from './notices.js';
import { createPortfolio, deletePortfolio, setCostMethod } from './portfolios.js';
import { EMPTY_LIBRARY } from './schema.js';
import { undoEdit, undoTokenOf } from './undo.js';
import { listEveryHolding } from './views.js';

const context = { now: Date.parse('2025-03-31T12:00:00Z'), newId: randomUUID };
const EMPTY = createPortfolio(EMPTY_LIBRARY, { id: 'p', name: 'Tech' }, context);
const acme = (more) => ({ type: 'stock', symbol: 'ACME', ...more });
const load = (library, more) => importHoldings(library, 'p', [acme(more)], context);
const first = (library) => listEveryHolding(library)[0];
const seen = (library) => listEveryHolding(library).map((it) => `${it.quantity} at ${it.avgCost}`);
const TYPED = addHolding(EMPTY, 'p', acme({ quantity: '20', avgCost: '100' }), context);
const JANUARY = [buy('2025-01-06', '10', '100'), buy('2025-01-06', '10', '100')];

test("the same file twice, or next month's, counts no trade twice", () => {
  const once = load(EMPTY, { entries: JANUARY });
  assert.equal(load(once, { entries: JANUARY }), once);
  const corrected = editEntry(once, first(once).entries[0].id, { quantity: '11' }, context);
  const next = load(corrected, { entries: [...JANUARY, sell('2025-02-03', '5', '150')] });
  assert.deepEqual(seen(next), ['16 at 100']);
});

test('a trade that was typed, or that a typed position includes, is not counted again', () => {
  const followed = load(EMPTY);
  const typed = addEntry(followed, first(followed).id, JANUARY[0], context);
  assert.deepEqual(seen(load(typed, { entries: JANUARY })), ['20 at 100']);
  const entries = [balance('2025-01-02', '7', '90'), JANUARY[0], buy('2025-03-31', '3', '100')];
  assert.deepEqual(
    [seen(load(TYPED, { entries })), listNotices(load(TYPED, { entries }))],
    [['20 at 100'], []],
  );
});

test('a file with no costs keeps the earlier cost', () => {
  assert.deepEqual(seen(load(TYPED, { quantity: '25', avgCost: null })), ['25 at 100']);
  const entries = [balance('2025-03-31', '25')];
  assert.deepEqual(seen(load(TYPED, { entries })), ['25 at 100']);
});

test("a holding's entries import back whole, even one that counts on top of a later balance", () => {
  const library = addEntry(TYPED, first(TYPED).id, JANUARY[0], context);
  const { entries } = first(library);
  assert.deepEqual(seen(load(EMPTY, { entries })), ['30 at 100']);
  assert.equal(load(library, { entries }), library);
});

test('a file in another currency than the holding is refused', () => {
  const dollars = load(EMPTY, { quoteCurrency: 'USD' });
  assert.throws(() => load(dollars, { quoteCurrency: 'EUR', entries: JANUARY }), /kept in USD/);
});

test('every edit can be undone', () => {
  const trades = [JANUARY[0], buy('2025-01-07', '10', '200'), sell('2025-02-03', '10', '150')];
  const library = load(EMPTY, { entries: trades });
  const { id, entries } = first(library);
  for (const [edit, ...details] of [
    [importHoldings, 'p', [acme({ quantity: '1' }), acme({ symbol: 'NEW', entries: JANUARY })]],
    [addEntry, id, JANUARY[0]],
    [editEntry, entries[0].id, { price: '0' }],
    [deleteEntry, entries[2].id],
    [setPosition, id, { quantity: null, avgCost: null }],
    [setCostMethod, 'p', 'fifo'],
    [deleteHolding, id],
    [deletePortfolio, 'p'],
  ]) {
    const edited = edit(library, ...details, context);
    assert.notDeepEqual(seen(edited), ['10 at 150']);
    assert.deepEqual(seen(undoEdit(edited, undoTokenOf(library, edited), context)), ['10 at 150']);
  }
});

test('two removals can both be undone, but not once their portfolio or all data is deleted', () => {
  const both = load(TYPED, { symbol: 'NEW', entries: JANUARY });
  const one = deleteHolding(both, first(both).id, context);
  const none = deleteHolding(one, first(one).id, context);
  const tokens = [undoTokenOf(both, one), undoTokenOf(one, none)];
  const undo = (library, token) => undoEdit(library, token, context);
  assert.deepEqual(seen(tokens.reduce(undo, none)), seen(both));
  assert.throws(() => undo(deletePortfolio(none, 'p', context), tokens[0]), /has been deleted/);
  assert.throws(() => undo(EMPTY_LIBRARY, tokens[0]), /no longer be undone/);
});

test('a guessed type makes no second row, and is put right once it is known', () => {
  const coin = { type: 'crypto', symbol: 'BTCUSDT', displayName: 'Bitcoin', currency: 'USDT' };
  const guess = { type: 'stock', symbol: 'BTCUSDT', quantity: '2', unlisted: true };
  assert.throws(() => addHolding(load(EMPTY, coin), 'p', guess, context), /Already in/);
  const guessed = addHolding(EMPTY, 'p', guess, context);
  const { type, quantity, quoteCurrency } = first(
    correctHolding(guessed, first(guessed).id, coin, context),
  );
  assert.deepEqual([type, quantity, quoteCurrency], ['crypto', '2', 'USDT']);
});
