// Faults that users of portfolio trackers have reported, as far as they arise in a feed.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { valuePortfolio } from '#core/valuation/portfolio.js';
import { openMarket } from './index.js';
import { writeFeed } from './testing/feeds.js';

const asOf = '2025-02-25T12:00:00Z';
const now = () => Date.parse(asOf);

const records = (list) => ({
  instruments: list.map((at) => ({ symbol: 'A', type: 'stock', currency: 'USD', asOf, ...at })),
});
const marketOf = (t, ...list) => openMarket({ feed: writeFeed(t, records(list)), now });

async function positionIn(market, quantity, avgCost = '1') {
  const holdings = [{ symbol: 'A', type: 'stock', quantity, avgCost, quoteCurrency: 'GBP' }];
  const quotes = await market.quotes(['A']);
  return valuePortfolio({ holdings, quotes, currency: 'GBP', now: now() }).total;
}

test('pence are not pounds', async (t) => {
  const market = await marketOf(t, { price: 250, currency: 'GBp' });
  assert.equal((await positionIn(market, '200')).value, '500');
});

test('cents and agorot become rand and shekels', async (t) => {
  for (const [currency, major] of Object.entries({ ZAc: 'ZAR', ILA: 'ILS', GBX: 'GBP' })) {
    const [quote] = await (await marketOf(t, { price: 127.5, currency })).quotes(['A']);
    assert.deepEqual([quote.price, quote.currency], [1.275, major]);
  }
});

test('the range is in pence with the price, but the market cap is not', async (t) => {
  const figures = { price: 500, prevClose: 490, week52High: 520, week52Low: 0, marketCap: 9e9 };
  const market = await marketOf(t, { ...figures, currency: 'GBp' });
  const { value, gain, dayChange } = await positionIn(market, '10', '4');
  assert.deepEqual([value, gain, dayChange], ['50', '10', '1']);
  const { week52High, week52Low, marketCap } = await market.fundamentals('A');
  assert.deepEqual([week52High, week52Low, marketCap], [5.2, null, 9e9]);
});

test('a feed that changes its unit overnight gives the same value', async (t) => {
  const feed = writeFeed(t, records([{ price: 210, currency: 'GBp' }]));
  const market = await openMarket({ feed, now });
  assert.equal((await positionIn(market, '100')).value, '210');
  writeFileSync(feed, JSON.stringify(records([{ price: 2.1, currency: 'GBP', prevClose: 2 }])));
  const { value, dayChange } = await positionIn(market, '100');
  assert.deepEqual([value, dayChange], ['210', '10']);
});

test('a close or a range in another unit than the price is unknown', async (t) => {
  const market = await marketOf(t, { price: 4.5, prevClose: 448, week52Low: 400, week52High: 520 });
  const [{ prevClose, changePct }] = await market.quotes(['A']);
  const { week52High } = await market.fundamentals('A');
  assert.deepEqual([prevClose, changePct, week52High], [null, null, null]);
});

test('a zero price is no quote, and the change is worked out from the two prices', async (t) => {
  const dead = { symbol: 'DEAD', price: 0, prevClose: 18 };
  const market = await marketOf(t, dead, { price: 105, prevClose: 100, changePct: 0.05 });
  const quotes = await market.quotes(['DEAD', 'A']);
  assert.deepEqual(
    quotes.map((quote) => [quote.symbol, quote.changePct]),
    [['A', 5]],
  );
});

test('a records file that breaks leaves the last price, marked stale', async (t) => {
  const feed = writeFeed(t, records([{ price: 100, currency: 'EUR' }]));
  const market = await openMarket({ feed, now });
  assert.equal((await market.quotes(['A']))[0].stale, false);
  writeFileSync(feed, '{"instrum');
  const [{ price, stale }] = await market.quotes(['A']);
  assert.deepEqual([price, stale], [100, true]);
});

test('an instrument is its type and symbol together', async (t) => {
  const market = await marketOf(t, { price: 25 }, { price: 2800, type: 'crypto' });
  const prices = async (type) => (await market.quotes(['a'], type)).map(({ price }) => price);
  assert.deepEqual(
    [await prices('crypto'), await prices(), await prices('index')],
    [[2800], [25, 2800], []],
  );
});

test('rates come from pairs; two Bitcoin prices do not make USDT a dollar', async (t) => {
  const market = await marketOf(
    t,
    { type: 'forex', symbol: 'JPY=X', currency: 'JPY', price: 160 },
    { type: 'forex', symbol: 'EURUSD=X', price: 1.25 },
    { type: 'crypto', symbol: 'BTC-USD', price: 90000 },
    { type: 'crypto', symbol: 'BTCUSDT', currency: 'USDT', price: 9000 },
    { type: 'crypto', symbol: 'MNT-USD', price: 0.8 },
  );
  const rates = await market.rates(['JPY', 'BTC', 'USDT', 'MNT', 'GBP', 'EUR'], 'EUR');
  assert.deepEqual(rates, [
    { from: 'JPY', to: 'EUR', rate: 0.005, asOf },
    { from: 'BTC', to: 'EUR', rate: 72000, asOf },
  ]);
});

test('a record that would not make a valid reply is dropped alone', async (t) => {
  const odd = [{ price: 1e-20, currency: 'GBp' }, { price: 1, asOf: 'soon' }, { price: [] }];
  const market = await marketOf(t, ...odd, { symbol: 'B', price: 1 });
  assert.deepEqual((await market.quotes(['A', 'B'])).length, 1);
});

test('a price of 40,000 digits is dropped, and a quote dated 2099 is stale', async (t) => {
  const huge = { price: `${'1'.repeat(40_000)}x` };
  const market = await marketOf(t, huge, { symbol: 'B', price: 1, asOf: '2099-01-01T00:00:00Z' });
  const quotes = await market.quotes(['A', 'B']);
  assert.deepEqual(
    quotes.map(({ symbol, stale }) => [symbol, stale]),
    [['B', true]],
  );
});

test('history settles a previous close that is missing or far from the price', async (t) => {
  const changeWith = async (quote, ...lastTwo) => {
    const closes = lastTwo.map((close, at) => [`2025-02-2${4 + at}`, close]);
    return (await (await marketOf(t, { ...quote, closes })).quotes(['A']))[0].changePct;
  };
  const crash = { type: 'crypto', price: 0.04, prevClose: 1 };
  assert.deepEqual([await changeWith(crash), await changeWith(crash, 1, 0.04)], [-96, -96]);
  assert.equal(await changeWith({ price: 51, prevClose: 1250 }, 50, 51), 2);
  assert.equal(await changeWith({ price: 51 }, 50, 51), 2);
  assert.equal(await changeWith({ price: 51 }, 49, 50), null);
  assert.equal(await changeWith({ price: 51 }, 51, 51), null);
});

test('history is in pounds and in order, without gaps, unit errors or what is to come', async (t) => {
  const closes = Object.entries({ 25: 250, 14: 230, 13: 229, 18: null, 19: 2.4, 20: '242', 30: 1 });
  const market = await marketOf(t, {
    price: 250,
    currency: 'GBp',
    closes: closes.map(([day, close]) => [`2025-02-${day}`, close]),
    splits: [
      ['2025-01-02', 3, 1],
      ['2025-02-20', 2, 1],
      ['2025-03-03', 5, 1],
    ],
    dividends: [['2025-02-20', 4.5], 'none'],
  });
  const [history] = await market.history(['a'], { from: '2025-02-16' });
  assert.deepEqual(history, {
    symbol: 'A',
    type: 'stock',
    currency: 'GBP',
    closes: [
      ['2025-02-14', 2.3],
      ['2025-02-20', 2.42],
      ['2025-02-25', 2.5],
    ],
    splits: [['2025-02-20', 2, 1]],
    dividends: [['2025-02-20', 0.045]],
  });
});

test("daily rates cross through the dollar, over one side's holiday but not its long gap", async (t) => {
  const pair = (symbol, currency, byDay) => ({
    type: 'forex',
    symbol,
    currency,
    price: 1,
    closes: Object.entries(byDay).map(([day, rate]) => [`2025-02-${day}`, rate]),
  });
  const market = await marketOf(
    t,
    pair('JPY=X', 'JPY', { 10: 160 }),
    pair('EURUSD=X', 'USD', { 10: 1.25, 11: 1, 24: 1.1 }),
  );
  const [{ closes }] = await market.rateHistory(['JPY'], 'EUR');
  assert.deepEqual(closes.flat(), ['2025-02-10', 0.005, '2025-02-11', 0.00625]);
});

test('an ISIN finds its instrument', async (t) => {
  const market = await marketOf(t, { price: 1, isin: 'US0000000002' }, { symbol: 'B', isin: '?' });
  const found = await market.search('stock', 'us0000000002');
  assert.deepEqual(
    found.map(({ symbol, isin }) => [symbol, isin]),
    [['A', 'US0000000002']],
  );
});
