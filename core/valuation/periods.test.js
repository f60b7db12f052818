import assert from 'node:assert/strict';
import { test } from 'node:test';
import { balance, buy, sell, split } from '../ledger/testing/entries.js';
import { historyNeeded, periodStarts } from './periods.js';
import { valuePortfolio } from './portfolio.js';
import { priceSeries, valueSeries } from './series.js';
import {
  ACME,
  CLOSES,
  SPLIT,
  TODAY,
  historyWith,
  marketOf,
  now,
  quote,
  value,
} from './testing/one-holding.js';

test('periods start on the same day earlier, and history is needed from the oldest entry', () => {
  const starts = { week: '2025-03-24', month: '2025-02-28', ytd: '2024-12-31', year: '2024-03-31' };
  assert.deepEqual(periodStarts(now), starts);
  assert.equal(historyNeeded([{}], now), starts.year);
  assert.equal(historyNeeded([{ entries: [buy('2020-05-05', '1', '1')] }], now), '2020-05-04');
});

test('an opening balance is held throughout, and a later change of quantity is no gain', () => {
  const week = (...entries) => value(entries).total.periods.week;
  const held = { gain: '200', pct: '20', assumed: true };
  assert.deepEqual(week(balance(TODAY, '10', '1')), held);
  assert.deepEqual(week(balance(TODAY, '1000', '1'), balance(TODAY, '10')), held);
  assert.deepEqual(week(balance('2025-01-06', '10', '1'), balance('2025-03-26', '110')), {
    gain: '1700',
    pct: '20',
    assumed: false,
  });
  assert.equal(week(balance(TODAY, '10', '1'), buy('2025-03-10', '5', '90')).gain, '300');
});

test('a chart marks trades and compares an index, and starts where the closes do', () => {
  const market = marketOf(
    [buy('2025-01-06', '1', '700'), split('2025-03-10', '10', '1'), sell('2025-03-26', '5', '105')],
    { history: [SPLIT] },
  );
  const index = { quote: { ...quote, price: 101 }, history: SPLIT };
  const week = valueSeries(market, { range: 'week', index });
  assert.deepEqual(
    week.points.map((point) => point.value),
    [1000, 525, 550, 600],
  );
  assert.deepEqual([week.period.gain, week.period.pct, week.indexPct], ['125', '20', '1']);
  assert.deepEqual(
    week.trades.map(({ kind }) => kind),
    ['sell'],
  );

  const year = valueSeries(market, { range: 'year' });
  assert.deepEqual([year.from, year.period.pct, year.missing.length], ['2025-02-28', null, 1]);
  assert.equal(valueSeries(market, { range: 'all' }).period.pct, '50');
  assert.deepEqual(valueSeries({ ...market, holdings: [] }, { range: 'all' }).points, []);

  const holding = {
    ...ACME,
    entries: [buy('2025-03-03', '1', '850'), split('2025-03-10', '10', '1')],
  };
  const price = (range) => priceSeries({ holding, quote, history: SPLIT, now }, { range });
  const { change, pct, trades } = price('month');
  assert.deepEqual([change, pct, trades[0].chartPrice], ['40', '50', 85]);
  assert.deepEqual([price('year').pct, price('year').points.length], [null, 6]);
  assert.deepEqual(priceSeries({ holding, now }, { range: 'all', index }).points, []);
});

test('closes that stop weeks short give no period, and a long-sold position needs none', () => {
  const held = [balance(TODAY, '10', '1')];
  const short = { history: [historyWith({ closes: CLOSES.slice(0, 2) })] };
  assert.equal(value(held, short).total.periods.week, null);

  const market = marketOf(held);
  const entries = [buy('2020-01-06', '1', '5'), sell('2020-02-03', '1', '6')];
  market.holdings.push({ type: 'stock', symbol: 'GONE', quoteCurrency: 'USD', entries });
  assert.equal(valuePortfolio(market).total.periods.week.gain, '200');
});
