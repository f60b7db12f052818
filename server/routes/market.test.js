import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DISPLAY_CURRENCIES } from '#core/money/currencies.js';
import { sampleRecords } from '../market/sample/index.js';
import { buildTestApp } from '../testing/app.js';

const now = () => Date.parse('2025-02-25T12:00:30Z');
const app = await buildTestApp({ now });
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
    assert.ok(week52Low < quote.price && quote.price < week52High, symbol);
  }
});

test('quotes come in the order asked, in pounds, without the unknown or malformed', async () => {
  const quotes = await get('/quotes', { symbols: 'TSCO.L, nope,<b>,btcusdt,M&M.NS,TSCO.L,' });
  assert.deepEqual(symbolsOf(quotes), ['TSCO.L', 'BTCUSDT', 'M&M.NS']);
  assert.ok(quotes[0].currency === 'GBP' && quotes[0].price < 10);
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

test('bad input gets a 400 that names the cause', async () => {
  for (const [url, message] of [
    ['/quotes', /give symbols/],
    [`/quotes?symbols=${'A,'.repeat(101)}`, /at most 100 symbols/],
    ['/quotes?symbols=A&type=bond', /^type/],
    ['/news?symbol=%3Cb%3E', /^symbol/],
    ['/search?type=stock', /give the text/],
    ['/rates?from=GBP&to=%24', /^to/],
  ]) {
    const reply = await app.inject(url);
    assert.equal(reply.statusCode, 400, url);
    assert.match(reply.json().error.message, message);
  }
});
