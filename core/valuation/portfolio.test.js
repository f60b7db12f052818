import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gainsSchema } from './gains-schema.js';
import { gainsToSpeak } from './gains.js';
import { allocationOf, valuePortfolio } from './portfolio.js';
import { findRate } from './rates.js';

const asOf = '2025-02-25T12:00:00Z';
const now = Date.parse(asOf);
const rate = (from, to, value, time = asOf) => ({ from, to, rate: value, asOf: time });

// symbol, type, currency, price, previous close, quantity, average cost, anything else
const TABLE = [
  ['US', 'stock', 'USD', 125, 100, '8', '62.5'],
  ['UK', 'stock', 'GBP', 4, 5, '100', '5'],
  ['EU', 'stock', 'EUR', 10, 9, '72', '10', { asOf: '2025-02-14T12:00:00Z' }],
  ['COIN', 'crypto', 'USDT', 300, 200, '7', '100'],
  ['NOCOST', 'stock', 'EUR', 10, 10, '5', null],
  ['MOVED', 'stock', 'EUR', 10, 11, '5', '8', { quoteCurrency: 'CHF' }],
  ['^IDX', 'index', 'EUR', 5000, 4900, '2', '4000'],
  ['WATCH', 'stock', 'EUR', 10, 9, null, null],
];

function value(scale = 1) {
  const rows = TABLE.map(([symbol, type, currency, price, prevClose, held, avgCost, more]) => ({
    ...{ symbol, type, currency, price, prevClose, asOf, avgCost, quoteCurrency: currency },
    quantity: held && String(held * scale),
    ...more,
  }));
  const rates = [rate('EUR', 'USD', 1.25), rate('GBP', 'USD', 1.5)];
  return valuePortfolio({ holdings: rows, quotes: rows, rates, currency: 'EUR', now });
}

const reasons = (list) => list.map(({ symbol, code }) => `${symbol} ${code}`);

test('the total converts by inverse and cross rates, and names what it leaves out', () => {
  const { total } = value();
  assert.deepEqual([total.value, total.cost, total.gain], ['2000', '1720', '280']);
  assert.deepEqual(reasons(total.leftOut), [
    'COIN no-rate',
    'NOCOST no-cost',
    'MOVED currency-changed',
    '^IDX index',
  ]);
  assert.deepEqual([total.best.symbol, total.worst.symbol], ['COIN', 'UK']);
});

test("an old price counts in the value but not in the day, nor in the day's base", () => {
  const { total } = value();
  assert.deepEqual([total.dayChange, total.dayBase, total.dayPct], ['40', '1240', '3.22580645']);
  assert.deepEqual(reasons(total.dayLeftOut), ['EU old-price']);
  assert.deepEqual([total.rose, total.fell, total.stale], [4, 2, true]);
});

test('a cost in another currency than the price gives a value but no gain', () => {
  const { own, gainPct } = value().rows[5];
  assert.deepEqual([own.value, own.cost, own.gain, gainPct], ['50', null, null, null]);
});

test('half a position, an index and a followed item show only their price', () => {
  const { rows } = value();
  for (const row of [rows[4], rows[6], rows[7]]) assert.equal(row.own, null);
  assert.equal(rows[7].leftOut, null);
});

test('a quote of another type with the same symbol is not used', () => {
  const holdings = [{ symbol: 'ETH', type: 'stock', quantity: '1', avgCost: '20' }];
  const quotes = [{ symbol: 'ETH', type: 'crypto', price: 3000, currency: 'USD', asOf }];
  assert.equal(valuePortfolio({ holdings, quotes, currency: 'USD', now }).total.value, null);
});

test('the allocation is heaviest first, with the rest in one slice', () => {
  const slices = (most) => allocationOf(value(), most).map((at) => `${at.symbol} ${at.weight}`);
  assert.deepEqual(slices(3), ['US 40', 'EU 36', 'UK 24']);
  assert.deepEqual(slices(2), ['US 40', 'null 60']);
});

test('gains are spoken in the display currency, with what drove the day', () => {
  const gains = gainsToSpeak(value(), 'amounts');
  assert.deepEqual(gains.positions[1], {
    ...{ symbol: 'UK', type: 'stock', value: '480', gain: '-120', dayChange: '-120' },
    ...{ gainPct: '-20', dayRank: 2, realised: '0', income: '0' },
  });
  assert.deepEqual(gains.positions[3], {
    symbol: 'COIN',
    type: 'crypto',
    gainPct: '200',
    dayRank: null,
  });
  const { driver, drag } = gains.total;
  assert.deepEqual([driver.symbol, driver.share, drag.symbol], ['US', 'all', 'UK']);
  assert.deepEqual([gains.currency, gains.converted, gains.total.gain], ['EUR', true, '280']);
  assert.deepEqual(gainsSchema.parse(gains), gains);
});

test('as percentages, a portfolio a thousand times the size sends exactly the same', () => {
  const gains = gainsToSpeak(value(), 'percentages');
  assert.deepEqual([gains.total.dayPct, gains.total.gainPct], ['3.2', '16.3']);
  assert.doesNotMatch(JSON.stringify(gains), /\.\d\d/);
  assert.deepEqual(gainsToSpeak(value(1000), 'percentages'), gains);
  assert.doesNotMatch(JSON.stringify(gains), /"(value|gain|dayChange|realised|income|currency)"/);
});

test('no gains are sent when they are off, not yet allowed, or there are none', () => {
  for (const mode of ['off', null, undefined]) assert.equal(gainsToSpeak(value(), mode), undefined);
  const empty = valuePortfolio({ holdings: [], quotes: [], currency: 'EUR', now });
  assert.equal(gainsToSpeak(empty, 'amounts'), undefined);
});

test('a direct rate beats a cross rate, unless it is days older', () => {
  const cross = [rate('EUR', 'USD', 1.25), rate('GBP', 'USD', 1.5)];
  const found = (time) => findRate([...cross, rate('GBP', 'EUR', 1.19, time)], 'GBP', 'EUR').rate;
  assert.equal(String(found('2025-02-24T15:00:00Z')), '1.19');
  assert.equal(String(found('2018-06-11T15:00:00Z')), '1.2');
  assert.equal(findRate([rate('GBP', 'EUR', 0)], 'EUR', 'GBP'), null);
});
