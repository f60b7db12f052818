import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Papa from 'papaparse';
import { importHoldings } from '../library/imports.js';
import { createPortfolio } from '../library/portfolios.js';
import { EMPTY_LIBRARY } from '../library/schema.js';
import { undoEdit, undoTokenOf } from '../library/undo.js';
import { listHoldings } from '../library/views.js';
import { previewImport } from './preview.js';
import { importText, NOW, summaryOf } from './testing/importing.js';
import { writeHoldingsFile } from './write.js';

const context = { now: NOW, newId: randomUUID };
const EMPTY = createPortfolio(EMPTY_LIBRARY, { id: 'p', name: 'Mine' }, context);
const holdingsIn = (library) => listHoldings(library, 'p');
const summaries = (library) => holdingsIn(library).map((holding) => summaryOf(holding));

async function load(library, text) {
  const { items, asked } = await importText(text, { held: holdingsIn(library), locale: 'de-DE' });
  assert.deepEqual(asked, []);
  return importHoldings(library, 'p', items, context);
}

const fileOf = (...rows) => ['date,action,symbol,quantity,price,amount', ...rows].join('\n');
const JANUARY = ['2025-01-06,buy,ACME,10,100', '2025-01-06,buy,ACME,10,100'];
const FEBRUARY = ['2025-02-03,sell,ACME,15,120', '2025-02-20,dividend,ACME,,,3'];

test('the same file twice, or next month’s, counts no trade twice', async () => {
  const january = await load(EMPTY, fileOf(...JANUARY));
  assert.equal(await load(january, fileOf(...JANUARY)), january);
  for (const rows of [FEBRUARY, [...JANUARY, ...FEBRUARY]]) {
    const library = await load(january, fileOf(...rows));
    assert.deepEqual(summaries(library), ['ACME 5 at 100, realised 300, income 3']);
  }
  const { items } = await importText(fileOf(...JANUARY, ...FEBRUARY));
  const [{ before, after, added }] = previewImport(january, 'p', items, context);
  assert.deepEqual([before.quantity, after.quantity, added.length], ['20', '5', 2]);
});

test('a file with no costs keeps those that are there, and can be undone', async () => {
  const before = await load(EMPTY, 'symbol,quantity,avgCost\nACME,10,100\nBOLT,1,40');
  const after = await load(before, 'symbol,quantity\nACME,12\nBOLT,\nCOST,1');
  assert.deepEqual(summaries(after), ['ACME 12 at 100', 'BOLT 1 at 40', 'COST 1 at null']);
  const undone = undoEdit(after, undoTokenOf(before, after), context);
  assert.deepEqual(summaries(undone), summaries(before));
});

test('an export with no entries imports, even what has no position or no price', async () => {
  const text =
    'symbol,type,name,quantity,avgCost,currency\nCOST,stock,COST,,,\nGONE,stock,Gone,2,5,EUR';
  assert.deepEqual(summaries(await load(EMPTY, text)), ['COST null at null', 'GONE 2 at 5']);
});

test('an export imports back whole, and none of its cells is a formula', async () => {
  const entries = [
    { kind: 'balance', date: '2025-03-01', quantity: '1.234', avgCost: '0.0000001' },
    { kind: 'buy', date: '2025-01-06', quantity: '10', price: '300', fee: '2' },
    { kind: 'buy', date: '2025-03-02', quantity: '1', price: '0' },
    { kind: 'buy', date: '2025-03-02', quantity: '1', price: null },
    { kind: 'split', date: '2025-04-01', newShares: '3', oldShares: '2' },
    { kind: 'split', date: '2025-05-01', newShares: '2', oldShares: '1', counted: true },
    { kind: 'dividend', date: '2025-05-02', amount: '0', until: '2025-07-01' },
    { kind: 'dividend', date: '2025-08-02', amount: '7.5' },
    { kind: 'fee', date: '2025-08-03', amount: '1' },
    { kind: 'sell', date: '2025-08-04', quantity: '99', price: '0', fee: '1' },
    { kind: 'balance', date: '2025-09-01', quantity: '4', avgCost: null },
    { kind: 'balance', date: '2025-09-02', avgCost: '9' },
    { kind: 'balance', date: '2025-09-03', quantity: null },
  ];
  const names = ['=SUM(A1) +1', '@home', '-1+1', 'a;=1+1', 'Nestlé, "SA"', 'Total', 'Cash'];
  const items = ['TSCO.L', 'LINK', 'M&M.NS', '=A1', '7203.T', 'TOTAL', 'CASH'].map(
    (symbol, at) => ({
      ...{ symbol, type: 'stock', displayName: names[at], costMethod: 'fifo' },
      ...{ quoteCurrency: ['GBP', 'USD'][at] ?? 'EUR', sayAs: at === 0 ? 'Tess co' : undefined },
      entries: entries.slice(0, at === 1 ? 0 : entries.length - at),
    }),
  );
  const original = importHoldings(EMPTY, 'p', items, context);
  const text = writeHoldingsFile(holdingsIn(original));
  for (const cell of Papa.parse(text).data.flat()) assert.doesNotMatch(cell, /^[=+\-@]/);

  const written = (library) =>
    writeHoldingsFile(holdingsIn(library).map((holding) => ({ ...holding, displayName: '' })));
  const copy = await load(EMPTY, text);
  assert.equal(written(copy), written(original));
  const [{ sayAs, costMethod, entries: read }] = holdingsIn(copy);
  assert.deepEqual([sayAs, costMethod], ['Tess co', 'fifo']);
  assert.deepEqual(
    read.map(({ id, holdingId, order, inLaterBalance, ...entry }) => entry),
    entries,
  );
  assert.equal(await load(original, text), original);
});
