// Faults that users of portfolio trackers have reported. Those that arise in a feed are in
// server/market/cases.test.js.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { balance, split } from '../ledger/testing/entries.js';
import { changeOf, isStale } from '../market/quotes.js';
import {
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  toneOf,
} from '../money/format.js';
import { parseAmount } from '../money/parse.js';
import { majorUnitCost, minorUnitHint } from './minor-units.js';
import { valuePortfolio } from './portfolio.js';

const asOf = '2025-02-25T12:00:00Z';
const now = Date.parse(asOf);
const us = { locale: 'en-US' };
const quoteOf = (fields) => ({ symbol: 'A', type: 'stock', currency: 'USD', asOf, ...fields });

function valueOne(position, fields, { currency, ...options } = {}) {
  const quote = quoteOf(fields);
  const { rows, total } = valuePortfolio({
    holdings: [{ symbol: 'A', type: quote.type, avgCost: '1', ...position }],
    quotes: [quote],
    currency: currency ?? quote.currency,
    now,
    ...options,
  });
  return { ...rows[0], total };
}

test('10 at a cost of 100 and a price of 120 is $1,200.00, up $200.00 (+20.0%)', () => {
  const { own, gainPct } = valueOne({ quantity: '10', avgCost: '100' }, { price: 120 });
  assert.deepEqual([own.value, own.gain, gainPct], ['1200', '200', '20']);
  assert.equal(formatMoney(own.value, 'USD', us), '$1,200.00');
  assert.equal(formatMoney(own.gain, 'USD', { ...us, signed: true }), '+$200.00');
  assert.equal(formatPercent(gainPct, { ...us, digits: 1 }), '+20.0%');
});

test('a cost typed in pence is questioned', () => {
  const quote = quoteOf({ price: 33, currency: 'GBP' });
  assert.equal(minorUnitHint('3000', quote, us), 'Did you mean £30.00?');
  assert.equal(majorUnitCost('3000', quote), '30');
  assert.equal(minorUnitHint('30', quote, us), null);
  assert.equal(minorUnitHint('3000', quoteOf({ price: 33 }), us), null);
});

test('units mixed in one quote leave the change unknown, never −99%', () => {
  assert.equal(changeOf({ price: 4.5, prevClose: 448 }), null);
  assert.equal(changeOf({ price: 450, prevClose: 4.48 }), null);
  assert.equal(changeOf({ price: 30, prevClose: 10 }).pct, '200');
});

test('a rate given the other way round is inverted', () => {
  const rates = [{ from: 'GBP', to: 'USD', rate: 1.25, asOf }];
  const { total } = valueOne({ quantity: '1' }, { price: 100 }, { currency: 'GBP', rates });
  assert.deepEqual([total.value, total.converted], ['80', true]);
});

test('yen convert at the rate, whichever way it is sent', () => {
  for (const rate of [
    { from: 'USD', to: 'JPY', rate: 150, asOf },
    { from: 'JPY', to: 'USD', rate: 1 / 150, asOf },
  ]) {
    const options = { currency: 'USD', rates: [rate] };
    const { total } = valueOne({ quantity: '100' }, { price: 1500, currency: 'JPY' }, options);
    assert.equal(total.value, '1000');
  }
});

test('with no rate a holding keeps its own currency, and the total says it is left out', () => {
  const row = valueOne({ quantity: '100' }, { price: 1500, currency: 'JPY' }, { currency: 'USD' });
  assert.equal(formatMoney(row.own.value, row.own.currency, us), '¥150,000');
  assert.deepEqual([row.shown, row.weight, row.total.value], [null, null, null]);
  assert.deepEqual(row.total.leftOut, [
    { symbol: 'A', type: 'stock', code: 'no-rate', message: 'No JPY to USD exchange rate' },
  ]);
});

test('when a quote fails the price is the cached one, stale, or none: never the cost or 0', () => {
  const position = { quantity: '1', avgCost: '70' };
  const cached = valueOne(position, { price: 100, currency: 'EUR' }, { offline: true });
  assert.deepEqual([cached.own.value, cached.stale, cached.total.stale], ['100', true, true]);
  const none = valueOne(position, {}, { quotes: [] });
  assert.deepEqual([none.own, none.total.value, none.leftOut.code], [null, null, 'no-price']);
});

test('USDT is shown as itself, and is not dollars without a rate', () => {
  const quote = { type: 'crypto', price: 60000, currency: 'USDT' };
  const { own, total } = valueOne({ quantity: '0.5' }, quote, { currency: 'USD' });
  assert.equal(formatMoney(own.value, own.currency, us), '30,000.00 USDT');
  assert.deepEqual([total.value, total.leftOut[0].code], [null, 'no-rate']);
});

test("Friday's close on Saturday is not stale, and still gives the day's move", () => {
  const friday = { price: 102, prevClose: 100, asOf: '2025-02-21T21:00:00Z', marketOpen: false };
  const saturday = Date.parse('2025-02-22T12:00:00Z');
  assert.equal(isStale(friday, { now: saturday }), false);
  assert.equal(valueOne({ quantity: '1' }, friday, { now: saturday }).total.dayPct, '2');
});

test('without a usable previous close the change is unknown, and it neither rose nor fell', () => {
  for (const prevClose of [null, undefined, 0, 0.000001, -100]) {
    const { changePct, own, total } = valueOne({ quantity: '1' }, { price: 105, prevClose });
    assert.deepEqual([changePct, own.dayChange, total.dayChange], [null, null, null]);
    assert.deepEqual([total.rose, total.fell, total.dayLeftOut[0].code], [0, 0, 'no-change']);
  }
});

test('a zero price is no price, never −100%', () => {
  const row = valueOne({ quantity: '1' }, { price: 0, prevClose: 18 });
  assert.deepEqual([row.quote, row.changePct, row.own, row.gainPct], [null, null, null, null]);
});

test("the feed's own percentage is ignored", () => {
  const { changePct } = valueOne({}, { price: 105, prevClose: 100, changePct: 0.05 });
  assert.equal(formatPercent(changePct, us), '+5.00%');
});

test('a recorded split keeps the gain right', () => {
  const entries = [balance('2025-01-02', '2', '500'), split('2025-02-03', '10', '1')];
  const { quantity, avgCost, own } = valueOne({ entries }, { price: 60 });
  assert.deepEqual([quantity, avgCost, own.gain], ['20', '50', '200']);
});

test('a cost like pence, typed with no price in view, gives no gain until it is confirmed', () => {
  const entries = [balance('2025-02-24', '10', '3000')];
  const london = { price: 33, currency: 'GBP' };
  const { total } = valueOne({ entries, quoteCurrency: null }, london);
  assert.deepEqual([total.gain, total.leftOut[0].code], [null, 'no-cost']);
  assert.equal(valueOne({ entries, quoteCurrency: 'GBP' }, london).total.gain, '-29670');
});

test('tiny prices and quantities are not rounded away', () => {
  const value = (quantity, price) =>
    formatMoney(valueOne({ quantity }, { price }).own.value, 'USD', us);
  assert.equal(formatPrice(0.000025, { type: 'crypto', currency: 'USD' }, us), '$0.000025');
  assert.equal(value('4000000', 0.000025), '$100.00');
  assert.equal(value('10000', 0.006), '$60.00');
  assert.equal(formatQuantity('0.0015', us), '0.0015');
  assert.equal(value('0.0015', 60000), '$90.00');
});

test('a loss that rounds to nothing has no sign and no colour', () => {
  assert.equal(formatMoney('-0.001', 'USD', { ...us, signed: true }), '$0.00');
  assert.equal(formatPercent('-0.001', us), '0.00%');
  assert.equal(toneOf('-0.001', 2), 'flat');
});

test('typed and pasted amounts follow the phone', () => {
  assert.equal(parseAmount('0,5', 'de-DE'), '0.5');
  assert.equal(parseAmount('$2,500.75', 'en-US'), '2500.75');
  assert.equal(parseAmount('1,234', 'en-US'), '1234');
  assert.equal(parseAmount('1,234', 'de-DE'), '1.234');
});
