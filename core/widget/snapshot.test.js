import assert from 'node:assert/strict';
import { test } from 'node:test';
import { widgetSnapshot } from './snapshot.js';

const now = Date.parse('2025-03-03T15:00:00Z');
const holding = (symbol) => ({ type: 'stock', symbol, quantity: '777', avgCost: '555' });
const quote = (symbol, price, more) => ({
  ...{ type: 'stock', symbol, price, prevClose: 100, currency: 'USD' },
  ...{ asOf: '2025-03-03T14:58:00Z', marketOpen: true, ...more },
});
const snapshotOf = (symbols, quotes, portfolio = { id: 'p1', name: 'Tech' }) =>
  widgetSnapshot({
    ...{ portfolio, quotes, holdings: [...symbols].map(holding) },
    ...{ scheme: 'app', now, locale: 'en-GB', timeZone: 'America/New_York' },
  });

test('rows are in list order, matched by type and symbol, and hold no amount held', () => {
  const quotes = [
    quote('C', 100),
    quote('B', 97.5),
    quote('A', 120),
    quote('D', 5, { type: 'crypto' }),
  ];
  const snapshot = snapshotOf('ABCDEFG', quotes);
  assert.deepEqual(snapshot.medium.rows.slice(0, 4).map(Object.values), [
    ['A', 'US$120.00', '+20.00%', 'gain'],
    ['B', 'US$97.50', '−2.50%', 'loss'],
    ['C', 'US$100.00', '0.00%', 'flat'],
    ['D', '—', '—', 'flat'],
  ]);
  assert.deepEqual([snapshot.small.rows.length, snapshot.medium.rows.length], [3, 6]);
  assert.equal(snapshot.url, 'app://portfolio/p1');
  assert.doesNotMatch(JSON.stringify(snapshot), /777|555|93,?240/);
});

test("an old quote lends the widget its time, and its move is not shown as the day's", () => {
  const old = quote('D', 110, { asOf: '2025-02-20T21:00:00Z' });
  const { small, medium } = snapshotOf('ABCD', [quote('A', 120), old]);
  assert.match(small.caption, /^As of 3 Mar, 0?9:58$/);
  assert.equal(medium.caption, 'As of 20 Feb, 16:00');
  assert.equal(medium.rows[3].change, '—');
});

test('invented prices say so, and an empty widget says what to do', () => {
  assert.match(snapshotOf('A', [quote('A', 1, { sample: true })]).small.caption, /^Sample prices/);
  assert.equal(snapshotOf('A', []).small.caption, 'No prices yet');
  assert.match(snapshotOf('', []).small.caption, /^Add an item/);
  assert.match(snapshotOf('', [], null).medium.caption, /^Create a portfolio/);
});
