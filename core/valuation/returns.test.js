// Holds the fold and the returns to a calculation in exact fractions that shares no code with them.
// It walks day by day in the shares and prices of the time, where they restate both for splits.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  NONE,
  ONE,
  assertEqual,
  assertWithin,
  exact,
  minus,
  over,
  plus,
  sign,
  times,
  total,
} from '../money/testing/fractions.js';
import { valuePortfolio } from './portfolio.js';
import { valueSeries } from './series.js';

const DAYS = 32;
const STARTS = { month: 0, week: DAYS - 8 };
const asOf = '2025-04-01T12:00:00Z';
const dateOn = (day) => new Date(Date.UTC(2025, 2, 1 + day)).toISOString().slice(0, 10);
const asNumber = ([top, bottom]) => Number(top) / Number(bottom);
const SLACK = exact('0.000001');

const cents = (min, max) => fc.integer({ min, max }).map((count) => String(count / 100));
const eachDay = (value) => fc.array(value, { minLength: DAYS, maxLength: DAYS });
const event = fc.record({
  kind: fc.constantFrom('buy', 'buy', 'sell', 'sell', 'dividend', 'fee', 'balance'),
  quantity: fc.integer({ min: 1, max: 40 }).map(String),
  price: cents(9000, 11000),
  fee: cents(1, 300),
});
const story = fc.record({
  currency: fc.constantFrom('EUR', 'USD'),
  costMethod: fc.constantFrom('average', 'fifo'),
  closes: eachDay(cents(9000, 11000)),
  events: eachDay(fc.oneof(fc.constant([]), fc.array(event, { maxLength: 2 }))),
  splitDay: fc.nat(2 * DAYS),
  ratio: fc.constantFrom([2, 1], [10, 1], [1, 4], [5, 2]),
});

const quantityOf = (lots) => total(lots.map(([quantity]) => quantity));
const costOf = (lots) => total(lots.map(([quantity, each]) => times(quantity, each)));

function afterSelling(lots, sold, costMethod) {
  const held = quantityOf(lots);
  if (costMethod === 'average') return [[minus(held, sold), over(costOf(lots), held)]];
  return lots.map(([quantity, each], index) => {
    const beyond = minus(quantityOf(lots.slice(0, index + 1)), sold);
    if (sign(beyond) <= 0) return [NONE, each];
    return [sign(minus(beyond, quantity)) < 0 ? beyond : quantity, each];
  });
}

/** Applies one event if it can happen, and gives `[entry, flow, amount]`. */
function happen(account, { kind, quantity, price, fee }, close, costMethod) {
  const [held, count] = [quantityOf(account.lots), exact(quantity)];
  if (kind === 'buy') {
    const paid = plus(times(count, exact(price)), exact(fee));
    account.lots.push([count, over(paid, count)]);
    return [{ quantity, price, fee }, 'putIn', paid];
  }
  if (sign(held) === 0) return [];
  if (kind === 'sell') {
    const sold = sign(minus(count, held)) > 0 ? held : count;
    const proceeds = minus(times(sold, exact(price)), exact(fee));
    const before = costOf(account.lots);
    account.lots = afterSelling(account.lots, sold, costMethod);
    account.realised = plus(account.realised, minus(proceeds, minus(before, costOf(account.lots))));
    return [{ quantity: String(asNumber(sold)), price, fee }, 'takenOut', proceeds];
  }
  if (kind === 'balance') {
    const way = sign(minus(count, held));
    Object.assign(account, { lots: [[count, exact(price)]], balanced: true });
    const moved = times(times(minus(count, held), close), exact(way));
    return [{ quantity, avgCost: price }, way > 0 ? 'putIn' : 'takenOut', moved];
  }
  const amount = exact(kind === 'fee' ? `-${fee}` : fee);
  account.income = plus(account.income, amount);
  return [{ amount: fee }, 'income', amount];
}

function live({ currency, costMethod, closes, events, splitDay, ratio }, rates) {
  const account = { lots: [], realised: NONE, income: NONE, entries: [] };
  const factor = ratio.map(BigInt);
  account.days = events.map((todays, day) => {
    const date = dateOn(day);
    if (day === splitDay) {
      account.lots = account.lots.map(([count, each]) => [
        times(count, factor),
        over(each, factor),
      ]);
      const [newShares, oldShares] = ratio.map(String);
      if (sign(quantityOf(account.lots)))
        account.entries.push({ kind: 'split', date, newShares, oldShares });
    }
    const close = times(exact(closes[day]), day < splitDay && splitDay < DAYS ? factor : ONE);
    const rate = currency === 'EUR' ? ONE : exact(rates[day]);
    const worth = () => times(times(quantityOf(account.lots), close), rate);
    const figures = { carried: worth(), putIn: NONE, takenOut: NONE, income: NONE };
    for (const each of todays) {
      const [entry, flow, amount] = happen(account, each, close, costMethod);
      if (!entry) continue;
      account.entries.push({ kind: each.kind, date, ...entry });
      figures[flow] = plus(figures[flow], times(amount, rate));
    }
    return { ...figures, value: worth() };
  });
  return account;
}

function periodFrom(start, accounts) {
  const on = (day, field) => total(accounts.map(({ days }) => days[day]?.[field] ?? NONE));
  let [gain, growth] = [NONE, ONE];
  for (let day = start + 1; day < DAYS; day += 1) {
    const [before, putIn] = [on(day - 1, 'value'), on(day, 'putIn')];
    const after = total(['value', 'takenOut', 'income'].map((field) => on(day, field)));
    const overnight = sign(before) ? plus(on(day, 'carried'), on(day, 'income')) : NONE;
    gain = plus(gain, minus(after, plus(before, putIn)));
    if (sign(before)) growth = times(growth, over(overnight, before));
    if (sign(plus(overnight, putIn))) growth = times(growth, over(after, plus(overnight, putIn)));
  }
  return { gain, pct: times(minus(growth, ONE), exact(100)) };
}

function marketOf(stories, accounts, rates) {
  const dated = (values) => values.map((value, day) => [dateOn(day), Number(value)]);
  const items = stories.map(({ currency, costMethod, closes, splitDay, ratio }, index) => ({
    ...{ type: 'stock', symbol: `S${index}`, currency, costMethod, asOf, price: closes.at(-1) },
    entries: accounts[index].entries,
    closes: dated(closes),
    splits: splitDay < DAYS ? [[dateOn(splitDay), ...ratio]] : [],
  }));
  const pair = [{ from: 'USD', to: 'EUR', rate: rates.at(-1), asOf, closes: dated(rates) }];
  const sources = {
    holdings: items,
    quotes: items,
    history: items,
    rates: pair,
    rateHistory: pair,
  };
  return { ...sources, currency: 'EUR', now: Date.parse(asOf) };
}

test('positions, periods and the sum of all gains agree with exact fractions', () => {
  const met = { periods: 0, sums: 0 };
  const stories = fc.array(story, { minLength: 1, maxLength: 3 });
  const property = fc.property(stories, eachDay(cents(80, 120)), (told, rates) => {
    const accounts = told.map((each) => live(each, rates));
    fc.pre(accounts.every(({ entries }) => entries.length > 0));
    const market = marketOf(told, accounts, rates);
    const { rows, total: sums } = valuePortfolio(market);

    accounts.forEach((account, index) => {
      const { quantity, own, overallGain } = rows[index];
      assertEqual(quantity, quantityOf(account.lots));
      assertEqual(own.income, account.income);
      assertWithin(own.cost, costOf(account.lots), exact('0.000000000001'));
      assertWithin(own.realised, account.realised, exact('0.000000000001'));
      if (account.balanced) return;
      assertWithin(overallGain, periodFrom(-1, [account]).gain, SLACK);
      met.sums += 1;
    });
    for (const [range, start] of Object.entries(STARTS)) {
      const [period, expected] = [sums.periods[range], periodFrom(start, accounts)];
      assertWithin(period?.gain ?? '0', expected.gain, SLACK);
      assertWithin(period?.pct ?? '0', expected.pct, SLACK);
      assert.deepEqual(valueSeries(market, { range }).period, period);
      if (period) met.periods += 1;
    }
  });
  fc.assert(property, { seed: 14, numRuns: 150 });
  assert.ok(met.periods > 200 && met.sums > 40, JSON.stringify(met));
});
