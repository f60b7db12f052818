import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { daysBefore } from '#core/market/history.js';
import { openMarket } from '../market/index.js';
import { valueHoldingsFile } from './holdings.js';
import { jsonReport } from './report.js';

const now = () => Date.parse('2025-03-31T12:00:00Z');
const folder = mkdtempSync(join(tmpdir(), 'holdings-'));
after(() => rmSync(folder, { recursive: true }));

function fileOf(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

const listing = (symbol, price, more) => ({
  ...{ type: 'stock', symbol, displayName: symbol, currency: 'USD', price, prevClose: price },
  asOf: new Date(now()).toISOString(),
  closes: Array.from({ length: 400 }, (_, day) => [daysBefore(now(), 400 - day), price]),
  ...more,
});
const instruments = [
  listing('ACME', 200),
  listing('BOLT', 50, { splits: [['2025-02-10', 10, 1]] }),
  listing('EURUSD=X', 1.25, { type: 'forex', price: 1, prevClose: 1 }),
];
const feed = fileOf('feed.json', JSON.stringify({ instruments, news: [] }));

async function report(t, rows, options) {
  const { mock } = t.mock.method(console, 'error', () => {});
  const file = fileOf('trades.csv', `date,action,symbol,quantity,price,fee,amount\n${rows}`);
  const market = await openMarket({ feed, now });
  const { valuation } = await valueHoldingsFile(file, market, { currency: 'USD', now, ...options });
  mock.restore();
  return { ...jsonReport(valuation), warnings: mock.calls.map((call) => call.arguments[0]) };
}

test('a history gives its position, realised gain, income and periods, by either method', async (t) => {
  const rows = `2025-01-06,buy,ACME,10,100,2,\n2025-02-03,buy,ACME,10,140,,
2025-03-03,sell,ACME,5,150,1,\n2025-03-20,dividend,ACME,,,,7.50`;
  const { positions, total, warnings } = await report(t, rows);
  const [{ quantity, avgCost, realised, income }] = positions;
  assert.deepEqual([quantity, avgCost, realised, income], ['15', '120.1', '148.5', '7.5']);
  assert.deepEqual([total.gain, total.periods.ytd.gain, warnings], ['1198.5', '1354.5', []]);
  const fifo = await report(t, rows, { costMethod: 'fifo' });
  assert.deepEqual([fifo.total.gain, fifo.total.realised], ['1099', '248']);
});

test('what the currency has added since a purchase is a figure of its own', async (t) => {
  const { total } = await report(t, '2025-01-06,buy,ACME,10,100', { currency: 'EUR' });
  assert.deepEqual([total.gain, total.currencyGain], ['1000', '200']);
});

test('a split that the feed reports is applied to earlier trades, and named', async (t) => {
  const rows = '2025-01-06,buy,BOLT,2,400\n2025-03-03,sell,BOLT,5,50';
  const { positions, warnings } = await report(t, rows);
  assert.deepEqual([positions[0].quantity, positions[0].avgCost], ['15', '40']);
  assert.deepEqual(warnings, [
    'BOLT: applied the 10-for-1 split of 2025-02-10 to the trades before it.',
  ]);
});

test('a doubt is named with its line and fix, as text, and the total owns up to it', async (t) => {
  const rows = '2025-01-06,buy,ACME,1,100\n2025-03-03,\u001b[2JOdd,BOLT,5,50';
  const { total, warnings } = await report(t, rows);
  assert.deepEqual([total.value, total.leftOut], ['200', ['BOLT']]);
  assert.deepEqual(warnings, [
    'line 3: A row with "\\u001b[2JOdd" is neither a purchase nor a sale. BOLT is left out. ' +
      'Make its action buy, sell or dividend, or remove it.',
  ]);
});

test('a doubt about the whole file refuses it', async (t) => {
  await assert.rejects(report(t, '01/02/2025,buy,ACME,1,100'), {
    message:
      'Line 2: The date "01/02/2025" could be 1 February 2025 or 2 January 2025. ' +
      'Write dates as 2025-01-31.',
  });
});
