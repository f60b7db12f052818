import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unrecordedDividends } from '../ledger/dividends.js';
import { applyPendingSplits } from '../ledger/splits.js';
import { balance, buy, dividend, sell, split } from '../ledger/testing/entries.js';
import { SPLIT, TODAY, asOf, value } from './testing/one-holding.js';

const inEuros = (time, closes = {}) => {
  const rates = [{ from: 'USD', to: 'EUR', rate: 0.9, asOf: time, closes: Object.entries(closes) }];
  return { currency: 'EUR', rates, rateHistory: rates };
};

test("a sale's profit shows as realised, and a sold-out position keeps it without a price", () => {
  const entries = [balance('2025-01-06', '150', '100'), sell('2025-01-07', '50', '130')];
  assert.deepEqual(
    [value(entries).total.realised, value(entries).total.overallGain],
    ['1500', '3500'],
  );
  const { quantity, soldOut, total } = value([...entries, sell('2025-01-08', '100', '90')], {
    quotes: [],
  });
  assert.deepEqual([quantity, soldOut, total.realised, total.leftOut], ['0', true, '500', []]);
});

test('free shares have a gain but no percentage', () => {
  const { own, gainPct, total } = value([buy('2025-01-06', '2', '0')]);
  assert.deepEqual([own.gain, gainPct, total.gainPct], ['240', null, null]);
});

test('entries that cannot all be true are pointed out, and no figure is given', () => {
  const { own, impossible, gains } = value([
    buy('2025-01-06', '2', '1'),
    sell('2025-01-07', '3', '1'),
  ]);
  assert.deepEqual([own, impossible.length, gains.total.leftOutReason], [null, 1, 'impossible']);
});

test('a split that no entry records withholds every figure until it is answered', () => {
  const held = [balance('2025-01-06', '2', '500')];
  const withFeed = (entries) => value(entries, { history: [SPLIT] });
  const { own, pendingSplits, total, gains } = withFeed(held);
  assert.deepEqual([own, total.value, total.periods.month], [null, null, null]);
  assert.equal(gains.total.leftOutReason, 'pending-split');
  assert.deepEqual(pendingSplits, [split('2025-03-10', '10', '1')]);

  const applied = withFeed(applyPendingSplits(held, SPLIT, TODAY).entries);
  assert.deepEqual([applied.own.gain, applied.total.periods.month.gain], ['1400', '800']);
  const counted = withFeed([...held, { ...pendingSplits[0], counted: true }]);
  assert.deepEqual([counted.quantity, counted.total.periods.month.gain], ['2', '80']);
  const retyped = withFeed([...held, balance('2025-03-26', '20', '50')]);
  assert.deepEqual(retyped.total.periods.month, applied.total.periods.month);
  assert.equal(withFeed([buy('2025-03-10', '1', '90')]).leftOut, null);
});

test("the feed's dividends are offered for the shares held then, until one is recorded", () => {
  const dividends = Object.entries({ '2024-12-02': 0.1, '2025-03-03': 0.125 });
  const held = [balance('2025-01-06', '2', '500'), split('2025-03-10', '10', '1')];
  const offered = (entries) =>
    unrecordedDividends({ entries }, { ...SPLIT, dividends }, TODAY).map(({ amount }) => amount);
  assert.deepEqual(offered(held), ['2.5']);
  assert.deepEqual(offered([...held, dividend('2025-03-20', '2.13')]), []);
});

test('a rate is marked after five days, and is no rate after thirty', () => {
  const at = (time) => value([balance(TODAY, '1', '100')], inEuros(time)).gains;
  assert.deepEqual(at('2025-03-27T12:00:00Z').oldRates, []);
  const old = '2025-03-02T12:00:00.000Z';
  assert.deepEqual(
    [at(old).total.value, at(old).oldRates],
    ['108', [{ currency: 'USD', asOf: old }]],
  );
  for (const time of ['2025-01-30T12:00:00Z', '2021-03-31T12:00:00Z']) {
    assert.deepEqual([at(time).total.value, at(time).total.leftOutReason], [null, 'no-rate']);
  }
});

test("the currency's part reconciles the day with yesterday's value, and the gain with what was paid", () => {
  const euros = inEuros(asOf, { '2025-03-10': 0.8, '2025-03-28': 1 });
  const { total } = value([buy('2025-03-10', '10', '90')], euros);
  assert.deepEqual([total.value, total.dayChange, total.dayCurrencyChange], ['1080', '90', '-110']);
  assert.deepEqual([total.gain, total.currencyGain, total.overallGain], ['270', '90', '360']);
  for (const entry of [balance('2025-03-10', '10', '90'), buy('2024-01-10', '10', '90')]) {
    assert.equal(value([entry], euros).total.currencyGain, null);
  }
});
