import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kindOf } from './kinds.js';
import { baseCurrencyOf } from './pairs.js';
import { changeOf, isStale, isTooOld, rangePosition, recentNews } from './quotes.js';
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

test('a quote dated ahead is stale, beyond what a wrong clock explains', () => {
  const future = { asOf: '2099-01-01T00:00:00Z', marketOpen: false };
  assert.deepEqual([isStale(future, { now }), isTooOld(future, now)], [true, true]);
  assert.equal(isStale({ asOf: ago(-10) }, { now }), false);
});

test('news is from the last 48 hours, in the order given', () => {
  const items = [4, 1, 48, 49, -24].map((hours) => ({ hours, publishedAt: ago(hours * 60) }));
  assert.deepEqual(recentNews(items, now), items.slice(0, 3));
});

test('only a ratio near 100, in a currency with a minor unit, is a unit error', () => {
  const pct = (type, currency, price, prevClose) =>
    changeOf({ type, currency, price, prevClose })?.pct;
  assert.equal(pct('crypto', 'USD', 0.04, 1), '-96');
  assert.equal(pct('crypto', 'USD', 0.01, 1), '-99');
  assert.equal(pct('stock', 'USD', 0.04, 1), '-96');
  assert.equal(pct('stock', 'JPY', 5, 500), '-99');
  assert.equal(pct('stock', 'GBP', 4.5, 448), undefined);
  assert.equal(pct('stock', 'KWD', 0.9, 905), undefined);
  assert.equal(pct('crypto', 'USD', 105, 0.000001), undefined);
});

test('funds are told from companies, and yields from indexes', () => {
  const kind = (type, symbol, displayName, given) =>
    kindOf({ type, symbol, displayName, kind: given });
  assert.equal(kind('stock', 'QQQ', 'Invesco QQQ Trust'), 'fund');
  assert.equal(kind('stock', 'FXAIX', 'Fidelity 500 Index', 'fund'), 'fund');
  assert.equal(kind('stock', 'NTRS', 'Northern Trust Corporation'), 'company');
  assert.equal(kind('index', '^TNX'), 'yield');
  assert.equal(kind('index', '^GSPC', 'S&P 500'), 'index');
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

test('a quote in pence, or with an absurd price or date, is not accepted', () => {
  const quote = { symbol: 'A', type: 'stock', price: '1.5', currency: 'GBP', asOf: ago(0) };
  const accepts = (change) => quoteSchema.safeParse({ ...quote, ...change }).success;
  assert.equal(accepts({}), true);
  for (const change of [
    ...['GBp', 'GBX'].map((currency) => ({ currency })),
    ...[0, 'x', 9.99e20].map((price) => ({ price })),
    ...['0001-01-01T00:00:00Z', '9999-12-31T23:59:59-12:00'].map((asOf) => ({ asOf })),
  ]) {
    assert.equal(accepts(change), false);
  }
});
