import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DISPLAY_CURRENCIES } from '#core/money/currencies.js';
import { fakeEditor } from '../editor/testing/fake.js';
import { openMarket } from '../market/index.js';
import { sampleRecords } from '../market/sample/index.js';
import { buildTestApp } from '../testing/app.js';

const now = () => Date.parse('2025-02-25T12:00:30Z');
const market = await openMarket({ feed: 'sample', editor: fakeEditor(), now });
const app = await buildTestApp({ now, market });
after(() => app.close());

const get = async (url, query) => (await app.inject({ url, query })).json();
const symbolsOf = (list) => list.map(({ symbol }) => symbol);

test('every sample instrument is found, and has a fresh sample quote inside its range', async () => {
  for (const { type, symbol } of sampleRecords(now()).instruments) {
    const [found] = await get('/search', { type, q: symbol });
    const [quote] = await get('/quotes', { type, symbols: symbol });
    const { week52Low, week52High } = await get('/fundamentals', { type, symbol });
    assert.deepEqual([found.symbol, quote.symbol], [symbol, symbol]);
    assert.deepEqual([quote.sample, quote.stale], [true, false]);
    assert.ok(week52Low <= quote.price && quote.price <= week52High, symbol);
  }
});

test('quotes come in the order asked, in pounds, without the unknown or malformed', async () => {
  const quotes = await get('/quotes', { symbols: 'TSCO.L, nope,<b>,btcusdt,M&M.NS,TSCO.L,' });
  assert.deepEqual(symbolsOf(quotes), ['TSCO.L', 'BTCUSDT', 'M&M.NS']);
  assert.ok(quotes[0].currency === 'GBP' && quotes[0].price < 10);
});

test('each symbol may have its own type', async () => {
  const query = { symbols: '<b>,AAPL,BTCUSDT,F', type: 'index,stock,crypto,index' };
  for (const url of ['/quotes', '/history', '/news']) {
    assert.deepEqual(symbolsOf(await get(url, query)), ['AAPL', 'BTCUSDT']);
  }
});

test('search finds names, whatever the case, accents and punctuation', async () => {
  const first = async (type, q) => (await get('/search', { type, q }))[0]?.symbol;
  assert.equal(await first('stock', 'NESTLE'), 'NESN.SW');
  assert.equal(await first('stock', 'brk.b'), 'BRK-B');
  assert.equal(await first('stock', 'v'), 'V');
  assert.equal(await first('forex', 'eur/usd'), 'EURUSD=X');
  assert.equal(await first('index', 's&p'), '^GSPC');
  assert.equal(await first('crypto', 'apple'), undefined);
});

test('sample headlines say where they are from', async () => {
  const [item] = await get('/news', { symbol: 'AAPL' });
  assert.deepEqual([item.symbol, item.source], ['AAPL', 'Sample Wire']);
  assert.deepEqual(await get('/news', { symbol: 'NOPE' }), []);
});

test('every display currency has a sample rate from every other, and from USDT', async () => {
  const codes = DISPLAY_CURRENCIES.map(({ code }) => code);
  for (const to of codes) {
    const rates = await get('/rates', { from: [...codes, 'usdt', 'XYZ'].join(), to });
    const expected = [...codes.filter((code) => code !== to), 'USDT'];
    assert.deepEqual(
      rates.map(({ from }) => from),
      expected,
    );
  }
});

test("sample history ends in today's quote, and holds what earlier days quoted", async () => {
  const symbols = 'NVDA,TSCO.L,BTCUSDT,EURUSD=X,^GSPC';
  const quotes = await get('/quotes', { symbols });
  const histories = await get('/history', { symbols: `${symbols},NOPE`, from: '2020-02-25' });
  const lastYear = await openMarket({ feed: 'sample', now: () => Date.parse('2024-07-01T09:00Z') });
  const oldQuotes = await lastYear.quotes(symbols.split(','));
  assert.deepEqual(symbolsOf(histories), symbolsOf(quotes));
  histories.forEach(({ closes, currency }, at) => {
    const { price, prevClose } = quotes[at];
    assert.deepEqual([closes[0][0], currency], ['2020-02-25', quotes[at].currency]);
    assert.deepEqual(closes.slice(-2).flat(), ['2025-02-24', prevClose, '2025-02-25', price]);
    assert.equal(new Map(closes).get('2024-07-01'), oldQuotes[at].price);
  });
  assert.deepEqual(histories[0].splits, [['2024-06-10', 10, 1]]);
  assert.equal((await get('/history', { symbols: 'TSCO.L' }))[0].dividends.length, 4);
});

test("a rate's history ends in the latest rate", async () => {
  const latest = await get('/rates', { from: 'JPY,USDT', to: 'EUR' });
  const histories = await get('/rates/history', { currencies: 'JPY,USDT,XYZ,EUR', to: 'EUR' });
  assert.deepEqual(
    histories.map(({ from, closes }) => [from, closes.length, closes.at(-1)[1].toPrecision(10)]),
    latest.map(({ from, rate }) => [from, 367, rate.toPrecision(10)]),
  );
});

test('news and fundamentals come for many symbols as they do for each', async () => {
  for (const url of ['/news', '/fundamentals']) {
    const each = await Promise.all(['AAPL', 'F'].map((symbol) => get(url, { symbol })));
    assert.deepEqual(await get(url, { symbols: 'AAPL,F' }), each.flat());
    assert.deepEqual(symbolsOf(each.flat()), ['AAPL', 'F']);
  }
});

test('bad input gets a 400 that names the cause', async () => {
  for (const [url, message] of [
    ['/quotes', /give symbols/],
    [`/quotes?symbols=${'A,'.repeat(101)}`, /at most 100 symbols/],
    ['/quotes?symbols=A&type=bond', /^type/],
    ['/news?symbol=%3Cb%3E', /^symbol/],
    ['/quotes?symbols=A&type=stock,index', /one for each/],
    ['/news', /give one symbol/],
    ['/history?symbols=A&from=2025-02-30', /^from: expected a date/],
    ['/search?type=stock', /give the text/],
    ['/rates?from=GBP&to=%24', /^to/],
  ]) {
    const reply = await app.inject(url);
    assert.equal(reply.statusCode, 400, url);
    assert.match(reply.json().error.message, message);
  }
});
