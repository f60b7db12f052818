import assert from 'node:assert/strict';
import { test } from 'node:test';
import { baseCurrencyOf } from './pairs.js';
import { isStale, rangePosition, recentNews } from './quotes.js';
import { quoteSchema } from './schemas.js';

const now = Date.parse('2025-02-25T12:00:00Z');
const ago = (minutes) => new Date(now - minutes * 60_000).toISOString();

test('a quote is stale after 15 minutes while open, after five days while closed, or offline', () => {
  const stale = (minutes, marketOpen, offline) =>
    isStale({ asOf: ago(minutes), marketOpen }, { now, offline });
  assert.deepEqual([stale(15, true), stale(16, true), stale(16, undefined)], [false, true, true]);
  assert.deepEqual([stale(7200, false), stale(7201, false)], [false, true]);
  assert.equal(stale(0, true, true), true);
});

test('news is the newest three of each symbol from 48 hours, without repeats', () => {
  const item = (symbol, headline, hours) => ({ symbol, headline, publishedAt: ago(hours * 60) });
  const items = [
    ...[item('A', 'fourth', 4), item('A', 'first', 1), item('A', 'FIRST ', 1.5)],
    ...[item('A', 'second', 2), item('A', 'third', 3)],
    ...[item('B', 'last', 48), item('B', 'old', 49), item('B', 'tomorrow', -24)],
  ];
  const headlines = recentNews(items, now).map(({ headline }) => headline);
  assert.deepEqual(headlines, ['first', 'second', 'third', 'last']);
});

test('a price has a place in its range only when the range is usable', () => {
  assert.deepEqual([rangePosition(15, 10, 30), rangePosition(9, 10, 30)], [0.25, 0]);
  assert.deepEqual([rangePosition(15, 0, 30), rangePosition(5, 5, 5)], [null, null]);
});

test('a pair names what it prices', () => {
  const base = (type, symbol, currency) => baseCurrencyOf({ type, symbol, currency });
  assert.equal(base('forex', 'EURUSD=X', 'USD'), 'EUR');
  assert.equal(base('forex', 'JPY=X', 'JPY'), 'USD');
  assert.equal(base('forex', 'EUR/GBP', 'GBP'), 'EUR');
  assert.equal(base('crypto', 'BTCUSDT', 'USDT'), 'BTC');
  assert.equal(base('forex', 'EURUSD=X', 'EUR'), null);
});

test('a quote in pence, or with no price, is not accepted as a quote', () => {
  const quote = { symbol: 'A', type: 'stock', price: '1.5', currency: 'GBP', asOf: ago(0) };
  const accepts = (change) => quoteSchema.safeParse({ ...quote, ...change }).success;
  assert.equal(accepts({}), true);
  for (const change of [{ currency: 'GBp' }, { currency: 'GBX' }, { price: 0 }, { price: 'x' }]) {
    assert.equal(accepts(change), false);
  }
});
