// Replays replies recorded from real feeds through the descriptions in feeds/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { checkFeed } from '../server/cli/check-feed.js';
import { openMarket } from '../server/market/index.js';
import { passThrough, shippedFeed, startUpstream } from '../server/market/testing/feeds.js';
import { marketFile, needsRecordings } from './testing/market.js';
import { startServer } from './testing/server.js';

const bytesOf = (file) => readFileSync(marketFile(`replies/${file}`));
const jsonOf = (file) => JSON.parse(bytesOf(file));

/** A request's path and subject. The recordings were made with other options than ours. */
function subjectOf(request) {
  const { pathname, searchParams } = new URL(request, 'http://127.0.0.1');
  return `${decodeURIComponent(pathname)} ${searchParams.get('q') ?? searchParams.get('symbols')}`;
}

/** Serves the recordings whose file names match, unless `faults` has a reply for the URL's path. */
async function replay(t, feed, files, time) {
  const recordings = jsonOf('manifest.json').filter(
    ({ file, request }) => request && files.test(file),
  );
  const state = { faults: {}, time: 0 };
  const { url, asked } = await startUpstream(t, (at) => {
    const fault = state.faults[at.pathname.split('/').at(-1)];
    const found = recordings.find(({ request }) => subjectOf(request) === subjectOf(at));
    return (
      fault ??
      (found ? { status: found.status ?? 200, body: bytesOf(found.file) } : { status: 404 })
    );
  });
  const env = {
    CHART_FEED_URL: url,
    QUOTE_FEED_URL: url,
    TICKER_FEED_URL: `${url}/api/v1`,
    RATES_FEED_URL: `${url}/stats/eurofxref/eurofxref-daily.xml`,
  };
  const options = { feed: shippedFeed(feed), env, now: () => Date.parse(time) };
  const market = await openMarket({ ...options, editor: passThrough, clock: () => state.time });
  return Object.assign(state, { market, asked, options });
}

const figures = (quotes) =>
  quotes.map(
    (at) => `${at.symbol} ${at.price} ${at.prevClose} ${at.currency}${at.stale ? ' stale' : ''}`,
  );

const MARCH_2022 = /chart\/2022-03|SI-404|BEKE-400/;

test(
  'chart format: quotes agree with the records made from the same replies',
  needsRecordings,
  async (t) => {
    const { market } = await replay(t, 'chart-search', MARCH_2022, '2022-03-09T02:05:20Z');
    const { instruments } = JSON.parse(readFileSync(marketFile('wide.json')));
    const expected = instruments.filter(({ asOf }) => asOf.startsWith('2022-03-08'));
    assert.ok(expected.length > 20);
    const quotes = await market.quotes(['SI', 'BEKE', ...expected.map(({ symbol }) => symbol)]);
    assert.deepEqual(figures(quotes), figures(expected));
    assert.ok(quotes.every(({ marketOpen }) => marketOpen === false));
  },
);

test(
  "chart format: an open index moves from yesterday's close, not the chart's",
  needsRecordings,
  async (t) => {
    const { market } = await replay(t, 'chart-search', MARCH_2022, '2022-03-23T13:55:47Z');
    const [quote] = await market.quotes(['^GSPC'], 'index');
    assert.deepEqual([quote.prevClose, quote.changePct, quote.marketOpen], [4511.61, -0.7, true]);
    assert.deepEqual(await market.quotes(['^GSPC'], 'stock'), []);
  },
);

test(
  'chart format: slow, empty, malformed and 429 replies cost only their own symbol',
  needsRecordings,
  async (t) => {
    const feed = await replay(t, 'chart-search', MARCH_2022, '2022-03-09T02:05:20Z');
    const symbols = ['M', 'T', 'UP', 'KSS', 'EBAY'];
    await feed.market.quotes(symbols);
    feed.time += 60_000;
    feed.faults = {
      M: new Promise(() => {}),
      T: { body: '' },
      UP: { body: bytesOf('yahoo-chart/2022-03/UP-1d-1h.json').subarray(0, 300) },
      KSS: { body: { chart: { result: [] } } },
      CPB: { body: '<html>' },
    };
    assert.deepEqual(figures(await feed.market.quotes([...symbols, 'CPB'])), [
      'M 23.16 21.42 USD stale',
      'T 23 23.57 USD stale',
      'UP 3.39 3.32 USD stale',
      'KSS 53.35 51.15 USD stale',
      'EBAY 53.31 54.85 USD',
    ]);

    feed.time += 60_000;
    feed.faults = {
      M: { status: 429, headers: { 'retry-after': '60' }, body: 'Too Many Requests' },
    };
    await feed.market.quotes(['M']);
    const requests = feed.asked.length;
    assert.ok((await feed.market.quotes(symbols)).every(({ stale }) => stale));
    assert.equal(feed.asked.length, requests);

    Object.assign(feed, { faults: {}, time: feed.time + 60_000 });
    const stale = (await feed.market.quotes(symbols)).map((quote) => quote.stale);
    assert.deepEqual(stale, [false, false, false, false, false]);
  },
);

test('chart format: pence, ranges, rates, search and tagged news', needsRecordings, async (t) => {
  const files = /chart\/2025-02-20|INR_X|search\/2025-02-25/;
  const { market } = await replay(t, 'chart-search', files, '2025-02-25T11:12:39Z');
  assert.deepEqual(figures(await market.quotes(['OCDO.L', 'GC=F'])), ['OCDO.L 3.053 null GBP']);
  const { week52Low, week52High } = await market.fundamentals('OCDO.L', 'stock');
  assert.deepEqual([week52Low, week52High], [2.7, 5.41346]);

  const rates = await market.rates(['USD', 'BTC', 'CHF'], 'INR');
  assert.deepEqual(
    rates.map(({ rate }) => rate),
    [83.89, 8154793.3813],
  );

  const [amazon] = await market.search('stock', 'AMZN');
  assert.deepEqual(Object.values(amazon), ['stock', 'AMZN', 'Amazon.com, Inc.', 'NASDAQ']);
  assert.equal((await market.search('forex', 'EUR')).length, 5);
  assert.deepEqual(
    (await market.news('AMZN', 'stock')).slice(0, 3).map(({ source }) => source),
    ['MT Newswires', 'Zacks', 'Motley Fool'],
  );
  assert.ok(jsonOf('yahoo-search/2025-02-25/AZT.OL.json').news.length > 0);
  assert.deepEqual(await market.news('AZT.OL', 'stock'), []);
});

test(
  'chart format: closes on their own days, with splits and dividends',
  needsRecordings,
  async (t) => {
    const files = /AAPL-2020-08-31|OCDO.L-2020|INR_X/;
    const { market } = await replay(t, 'chart-search', files, '2020-11-08T00:00:00Z');
    const [apple, ocado] = await market.history(['AAPL', 'OCDO.L']);
    assert.deepEqual([apple.closes.length, apple.closes.at(-1)], [49, ['2020-11-06', 118.69]]);
    assert.deepEqual([...apple.splits, ...apple.dividends].flat(), [
      '2020-08-31',
      4,
      1,
      '2020-11-06',
      0.205,
    ]);
    assert.deepEqual([ocado.currency, ocado.closes], ['GBP', [['2020-01-02', 12.595]]]);

    // Its bars start at 23:00 UTC on the day before, and one is empty.
    const [{ closes }] = await market.rateHistory(['USD'], 'INR', { from: '2017-01-01' });
    assert.deepEqual(closes.at(-1), ['2017-07-13', 64.365]);
  },
);

test(
  "ticker format: one request prices every pair, in the exchange's own currencies",
  needsRecordings,
  async (t) => {
    const { market, asked } = await replay(t, 'ticker-24h', /binance/, '2019-08-22T03:38:27Z');
    assert.deepEqual(figures(await market.quotes(['BTCUSDT', 'BCCUSDT', 'HOTBTC', 'NOPE'])), [
      'BTCUSDT 9912.33 10360.04 USDT',
      'HOTBTC 7e-8 8e-8 BTC',
    ]);
    const pairs = jsonOf('binance/exchangeInfo.json').symbols;
    const quotes = await market.quotes(pairs.map(({ symbol }) => symbol));
    assert.ok(quotes.length > 400);
    for (const { symbol, currency } of quotes) {
      assert.equal(currency, pairs.find((pair) => pair.symbol === symbol).quoteAsset, symbol);
    }
    assert.equal((await market.search('crypto', 'btc'))[0].symbol, 'BTCUSDT');
    assert.equal((await market.rates(['BTC'], 'USDT'))[0].rate, 9912.33);
    assert.deepEqual(await market.rates(['USDT'], 'USD'), []);
    assert.equal(asked.length, 1);
  },
);

test(
  'batch format: a short reply, and a market cap in pounds beside pence',
  needsRecordings,
  async (t) => {
    const files = /quote\/2022-02-24|quote\/2025-02-17\/(OCDO|AFRAF)/;
    const { market } = await replay(t, 'quote-batch', files, '2025-02-17T10:54:00Z');
    const short = await market.quotes(['AAPL', 'NONEXIST']);
    assert.deepEqual([short.length, short[0].symbol], [1, 'AAPL']);
    assert.deepEqual(figures(await market.quotes(['AFRAF'])), ['AFRAF 8.46 null USD']);
    const { marketCap, week52Low } = await market.fundamentals('OCDO.L');
    assert.deepEqual([marketCap, week52Low], [2554603520, 2.7]);
  },
);

test('reference rates in XML cross through the euro', needsRecordings, async (t) => {
  const { market } = await replay(t, 'reference-rates', /ecb/, '2018-06-11T16:00:00Z');
  const [{ rate, asOf }] = await market.rates(['GBP'], 'USD');
  assert.deepEqual([rate.toFixed(9), asOf], [(1.179 / 0.8818).toFixed(9), '2018-06-11T15:00:00Z']);
});

test(
  'recorded RSS and Atom give dated headlines with a source and a link',
  needsRecordings,
  async (t) => {
    for (const [file, time, source] of [
      ['bloomberg-markets.xml', '2024-12-17T07:00:00Z', /^Bloomberg Markets$/],
      ['sec-edgar-latest.atom', '2026-01-12T16:28:51Z', /^Latest Filings/],
    ]) {
      const { url } = await startUpstream(t, () => ({ body: bytesOf(`rss/${file}`) }));
      const env = { NEWS_FEED_URL: `${url}/` };
      const now = () => Date.parse(time);
      const items = await (
        await openMarket({ feed: shippedFeed('rss-news'), editor: passThrough, env, now })
      ).news('A');
      assert.ok(items.length >= 3 && items.every((item) => item.url));
      for (const item of items) assert.match(item.source, source);
    }
  },
);

test(
  'two formats together pass check-feed and serve /quotes from the real server',
  needsRecordings,
  async (t) => {
    const time = '2022-03-09T02:05:20Z';
    const { options } = await replay(t, 'chart-and-ticker', /2022-03|binance|search\/2025/, time);
    const lines = [];
    const print = (line) => lines.push(line);
    assert.equal(await checkFeed(options.feed, ['NOPE'], { ...options, print }), 1);
    await checkFeed(options.feed, ['M'], { ...options, print });
    assert.match(lines.join('\n'), /ok +quotes +M \(stock, USD\) \$23.16 \+8.12%/);

    const server = await startServer({ ...options, now: time, waitForVoices: false });
    t.after(() => server.stop());
    const quotes = await (await fetch(`${server.url}/quotes?symbols=M,BTCUSDT,SI`)).json();
    assert.deepEqual(figures(quotes), ['M 23.16 21.42 USD', 'BTCUSDT 9912.33 10360.04 USDT stale']);
  },
);
