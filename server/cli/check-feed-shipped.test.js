// The descriptions that no recordings cover, on invented replies in their providers' shapes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkFeed } from './check-feed.js';
import { openMarket } from '../market/index.js';
import { passThrough, shippedFeed, startUpstream } from '../market/testing/feeds.js';

const now = () => Date.parse('2025-07-09T23:00:00Z');
const seconds = (time) => Date.parse(time) / 1000;
const timestamp = seconds('2025-07-09T20:00:01Z');

async function open(t, name, answer) {
  const { url } = await startUpstream(t, answer);
  const env = {
    KEYED_FEED_URL: url,
    KEYED_FEED_KEY: 'key',
    CHART_FEED_URL: url,
    NEWS_FEED_URL: `${url}/rss?s=`,
  };
  const options = { feed: shippedFeed(name), env, now };
  return { options, market: await openMarket({ ...options, editor: passThrough }) };
}

const listing = { symbol: 'ACME', name: 'Acme Inc.', exchange: 'NYSE' };
const KEYED = {
  '/quote ACME': [
    {
      ...listing,
      price: 51,
      previousClose: 50,
      yearHigh: 60,
      yearLow: 40,
      marketCap: 9e9,
      timestamp,
    },
  ],
  '/quote ACME.L': [{ symbol: 'ACME.L', exchange: 'LSE', price: 4000, timestamp }],
  '/quote USDEUR': [
    {
      symbol: 'USDEUR',
      exchange: 'FOREX',
      price: 0.8,
      previousClose: 0.8,
      timestamp: now() / 1000,
    },
  ],
  '/quote BTCUSD': [
    { symbol: 'BTCUSD', exchange: 'CRYPTO', price: 9, previousClose: 10, timestamp },
  ],
  '/historical-price-eod/light ACME': [
    { date: '2025-07-09', price: 51 },
    { date: '2025-07-08', price: 50 },
  ],
  '/historical-price-eod/light USDEUR': [{ date: '2025-07-09', price: 0.8 }],
  '/splits ACME': [{ date: '2025-06-02', numerator: 4, denominator: 1 }],
  '/dividends ACME': ['2025-08-11', '2025-05-12'].map((date) => ({
    date,
    dividend: 1,
    adjDividend: 0.25,
  })),
  '/ratios-ttm ACME': [{ symbol: 'ACME', priceToEarningsRatioTTM: 21.5 }],
  '/news/stock ACME': [
    { publishedDate: '2025-07-09 16:05:00', publisher: 'Wire', title: 'Acme opens a plant' },
  ],
  '/search-symbol ACME': [listing, { symbol: 'ACME.L', name: 'Acme Inc.', exchange: 'LSE' }],
  '/search-isin US0000000002': [{ symbol: 'ACME', name: 'Acme Inc.', isin: 'US0000000002' }],
};

function keyedApi({ pathname, searchParams }) {
  const [subject] = searchParams.values();
  return searchParams.get('apikey') === 'key'
    ? { body: KEYED[`${pathname} ${subject}`] ?? [] }
    : { status: 401 };
}

test('keyed API: every kind of data passes check-feed', async (t) => {
  const { options } = await open(t, 'keyed-api', keyedApi);
  const lines = [];
  await checkFeed(options.feed, ['ACME'], { ...options, print: (line) => lines.push(line) });
  assert.deepEqual(
    lines.filter((line) => !line.startsWith('  ok')),
    ['ACME'],
  );
  assert.match(lines.join(), /marketCap 9000000000, peRatio 21.5, week52High 60.*1 USD = 0.8 EUR/);
});

test("keyed API: no currency is guessed, and times are New York's", async (t) => {
  const { market } = await open(t, 'keyed-api', keyedApi);
  const quotes = await market.quotes(['ACME', 'ACME.L', 'USDEUR', 'BTCUSD', 'NOPE']);
  assert.deepEqual(
    quotes.map((at) => `${at.type} ${at.currency} ${at.changePct} ${at.marketOpen}`),
    ['stock USD 2 false', 'forex EUR 0 true', 'crypto USD -10 true'],
  );
  const [{ closes, splits, dividends }, ...others] = await market.history([
    'ACME',
    'ACME.L',
    'NOPE',
  ]);
  assert.deepEqual(others, []);
  assert.equal(
    [closes, splits, dividends].join(' '),
    '2025-07-08,50,2025-07-09,51 2025-06-02,4,1 2025-05-12,0.25',
  );
  assert.equal((await market.news('ACME'))[0].publishedAt, '2025-07-09T20:05:00Z');
  assert.equal((await market.search('stock', 'US0000000002'))[0].symbol, 'ACME');
});

const point = (asOfDate, raw) => ({ asOfDate, currencyCode: 'USD', reportedValue: { raw } });

function chartFormat({ pathname }) {
  if (pathname === '/rss') {
    return {
      body: `<rss><channel><title>Example! Finance: ACME.L News</title><item><title>Acme opens a plant</title>
        <pubDate>Wed, 09 Jul 2025 10:00:00 +0000</pubDate></item></channel></rss>`,
    };
  }
  if (pathname.includes('timeseries')) {
    const trailingMarketCap = [null, point('2025-07-07', 8e9), point('2025-07-08', 9e9)];
    const trailingPeRatio = [point(pathname.endsWith('.L') ? '2025-07-08' : '2025-01-31', 30)];
    return { body: { timeseries: { result: [{ trailingMarketCap }, { trailingPeRatio }] } } };
  }
  const fund = {
    meta: {
      symbol: 'FUND',
      instrumentType: 'MUTUALFUND',
      currency: 'USD',
      regularMarketPrice: 20.2,
      regularMarketTime: timestamp,
    },
    timestamp: ['2025-07-08T13:30Z', '2025-07-09T13:30Z'].map(seconds),
    indicators: { quote: [{ close: [20, Math.fround(20.2)] }] },
  };
  return pathname.endsWith('/FUND') ? { body: { chart: { result: [fund] } } } : { status: 404 };
}

test("chart format: a mutual fund's day, recent valuations, and news outside the US", async (t) => {
  const { market } = await open(t, 'chart-complete', (url, { headers }) =>
    headers['user-agent'].startsWith('Mozilla/5.0 (compatible; ')
      ? chartFormat(url)
      : { status: 429 },
  );
  const [{ kind, changePct }] = await market.quotes(['FUND']);
  assert.deepEqual([kind, changePct], ['fund', 1]);
  const figures = await market.allFundamentals(['ACME', 'ACME.L'], 'stock');
  assert.deepEqual(
    figures.flatMap((at) => [at.marketCap, at.peRatio]),
    [9e9, null, null, 30],
  );
  const news = await market.news(['ACME', 'ACME.L'], 'stock');
  assert.deepEqual(
    news.map((at) => [at.symbol, at.source]),
    [['ACME.L', 'Example Finance']],
  );
});
