import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { buildTestApp } from '../testing/app.js';
import { createCache } from './cache.js';
import { openMarket } from './index.js';
import { passThrough, shippedFeed, startUpstream, writeFeed } from './testing/feeds.js';

const asOf = '2025-02-25T12:00:00Z';
const now = () => Date.parse(asOf);
const symbolsIn = (url) => url.searchParams.get('s').split(',');
const rowsFor = (symbols) => ({
  body: symbols.map((symbol) => ({ symbol, price: '100', currency: 'EUR', asOf })),
});
const names = (quotes) => quotes.map(({ symbol, stale }) => (stale ? `${symbol} stale` : symbol));

async function liveMarket(t, settings = {}) {
  const feed = { answer: (url) => rowsFor(symbolsIn(url)), time: 0, warnings: [] };
  const { url, asked } = await startUpstream(t, (...request) => feed.answer(...request));
  const market = await openMarket({
    feed: writeFeed(t, {
      headers: { 'x-key': '${KEY}' },
      quotes: { url: '${FEED}/q?s={symbols}&key=${KEY}', types: ['stock'], batchSize: 4 },
      ...settings,
    }),
    env: { FEED: `${url}/`, KEY: 'se&cret' },
    clock: () => feed.time,
    log: { warn: (...line) => feed.warnings.push(JSON.stringify(line)) },
    now,
  });
  return Object.assign(feed, {
    asked,
    market,
    ask: async (...all) => names(await market.quotes(all)),
  });
}

test('symbols go in batches, once for many askers, and again only after 30 s', async (t) => {
  const feed = await liveMarket(t);
  const symbols = [...'ABCDEF'];
  const replies = await Promise.all([0, 1, 2, 3].map((from) => feed.ask(...symbols.slice(from))));
  assert.deepEqual([replies[0], replies[3]], [symbols, [...'DEF']]);
  assert.deepEqual(feed.asked.map((url) => symbolsIn(url).join('')).sort(), ['ABCD', 'EF']);
  feed.time = 29_999;
  await feed.ask('A', 'F');
  assert.equal(feed.asked.length, 2);
  feed.time = 30_000;
  await feed.ask('A', 'F');
  assert.equal(feed.asked.length, 3);
});

test('signs survive the URL, and rows are matched by symbol, not by place', async (t) => {
  const feed = await liveMarket(t);
  const signed = ['^GSPC', 'EURUSD=X', 'BRK-B', '7203.T', 'M&M.NS'];
  assert.deepEqual(await feed.ask(...signed), signed);
  assert.equal(feed.asked[0].searchParams.get('key'), 'se&cret');
  feed.answer = () => rowsFor(['B', 'M', 'A']);
  assert.deepEqual(await feed.ask('A', 'GONE', 'M&N.NS', 'B'), ['A', 'B']);
});

test('a symbol that makes the feed refuse its batch does not fail the others', async (t) => {
  const feed = await liveMarket(t);
  feed.answer = (url) =>
    symbolsIn(url).includes('BAD') ? { status: 400 } : rowsFor(symbolsIn(url));
  assert.deepEqual(await feed.ask('A', 'BAD', 'B', 'C'), ['A', 'B', 'C']);
});

test('a compressed reply is read, unless it is cut short or unpacks past the limit', async (t) => {
  const feed = await liveMarket(t);
  const askWith = (symbol, body) => {
    feed.answer = () => ({ headers: { 'content-encoding': 'gzip' }, body });
    return feed.ask(symbol);
  };
  const packed = (symbol) => gzipSync(JSON.stringify(rowsFor([symbol]).body));
  assert.deepEqual(await askWith('A', packed('A')), ['A']);
  await assert.rejects(askWith('B', packed('B').subarray(0, 30)), { status: 502 });
  await assert.rejects(askWith('C', gzipSync(Buffer.alloc(2 ** 24))), /over 10 MB/);
});

const FAULTS = {
  'answered 500': () => ({ status: 500 }),
  'answered 302': () => ({ status: 302, headers: { location: '/elsewhere' } }),
  'sent an empty reply': () => ({}),
  'sent a reply that is not valid JSON': () => ({ body: '<html>NEW is unknown' }),
  'sent a reply of over 10 MB': () => ({ body: Buffer.alloc(10 * 2 ** 20 + 1, ' ') }),
  'did not answer in 2 s': () => new Promise(() => {}),
};

for (const [reason, answer] of Object.entries(FAULTS)) {
  test(`when the feed ${reason}, known quotes come back stale until it recovers`, async (t) => {
    const feed = await liveMarket(t, reason.includes('2 s') ? { timeoutSeconds: 2 } : {});
    const working = feed.answer;
    await feed.ask('OLD');
    Object.assign(feed, { answer, time: 60_000 });
    const [known] = await Promise.all([
      feed.ask('OLD', 'NEW'),
      assert.rejects(feed.ask('NEW'), { status: 502, message: `The market feed ${reason}.` }),
    ]);
    assert.deepEqual(known, ['OLD stale']);
    assert.equal(feed.warnings.length, 1);
    assert.doesNotMatch(feed.warnings[0], /OLD|NEW|cret|127/);
    feed.answer = working;
    assert.deepEqual(await feed.ask('OLD', 'NEW'), ['OLD', 'NEW']);
  });
}

test('after a 429 nothing is sent until Retry-After, or for a pause that doubles', async (t) => {
  const feed = await liveMarket(t);
  const refusedFor = async (retryAfterSeconds, requests) => {
    await assert.rejects(feed.ask('A'), { status: 503, retryAfterSeconds });
    assert.equal(feed.asked.length, requests);
  };
  feed.answer = () => ({ status: 429, body: 'Too Many Requests' });
  await refusedFor(5, 1);
  feed.time = 4000;
  await refusedFor(1, 1);
  feed.time = 5000;
  await refusedFor(10, 2);
  feed.time = 15_000;
  feed.answer = () => ({ status: 429, headers: { 'retry-after': '120' } });
  await refusedFor(120, 3);
  feed.time = 135_000;
  feed.answer = (_url, { headers }) => rowsFor(headers['x-key'] === 'se&cret' ? ['A'] : []);
  assert.deepEqual(await feed.ask('A'), ['A']);
});

test('fundamentals outlast a short failure, and are unknown after a long one', async (t) => {
  const feed = await liveMarket(t, { fundamentals: { url: '${FEED}/f/{symbol}' } });
  const ratioAt = async (hours, reply) => {
    Object.assign(feed, { time: hours * 3_600_000, answer: () => reply });
    return (await feed.market.fundamentals('A')).peRatio;
  };
  assert.equal(await ratioAt(0, { body: { peRatio: 20 } }), 20);
  assert.equal(await ratioAt(2, { status: 500 }), 20);
  assert.equal(await ratioAt(20, { status: 404 }), 20);
  assert.equal(await ratioAt(40, { status: 404 }), null);
  assert.equal(await ratioAt(720, { status: 500 }), null);
});

test('search finds a symbol that the feed lists only longer ones for', async (t) => {
  const feed = await liveMarket(t, { search: { url: '${FEED}/find?q={query}', types: ['stock'] } });
  feed.answer = (url) => rowsFor(url.pathname === '/find' ? ['FDX', 'FOX'] : symbolsIn(url));
  assert.deepEqual(names(await feed.market.search('stock', 'f')), ['F', 'FDX', 'FOX']);
});

test("unknown symbols on a slow feed hold up nobody else's quotes", async (t) => {
  const quotes = { url: '${FEED}/q?s={symbol}', types: ['stock'] };
  const feed = await liveMarket(t, { quotes, requestsAtOnce: 30, timeoutSeconds: 60 });
  const app = await buildTestApp({ now, market: feed.market });
  t.after(() => app.close());
  const ask = (symbols, remoteAddress) =>
    app.inject({ url: '/quotes', query: { symbols }, remoteAddress });

  const slowFeed = new EventEmitter();
  const unknown = once(slowFeed, 'answer').then(() => ({ status: 404 }));
  feed.answer = (url) => {
    slowFeed.emit('asked');
    return url.search.includes('NOPE') ? unknown : rowsFor(symbolsIn(url));
  };
  const floods = Promise.all(
    [...'WXYZ'].map((call) =>
      ask(Array.from({ length: 100 }, (_, at) => `NOPE${call}${at}`).join(), '10.0.0.1'),
    ),
  );
  await once(slowFeed, 'asked');
  assert.deepEqual(names((await ask('A', '10.0.0.2')).json()), ['A']);
  assert.deepEqual(names((await ask('B', '10.0.0.1')).json()), ['B']);
  slowFeed.emit('answer');
  await floods;
});

test('the cache forgets its least used key when it is full', async () => {
  const loaded = [];
  const load = async (keys) => new Map(keys.map((key) => [key, [loaded.push(key)]]));
  const get = createCache({ load, batchSize: 1, freshMs: 1, clock: () => 0, mostKeys: 2 });
  for (const key of 'ABACAB') await get(key);
  assert.deepEqual(loaded, [...'ABCB']);
});

test('RSS and Atom headlines are read as plain text, with their source', async (t) => {
  const bodies = {
    RSS: `<rss><channel><title>Wire</title><item><title>AT&amp;T&#8217;s &lt;b&gt;new&lt;/b&gt;
      plan</title><pubDate>Tue, 25 Feb 2025 06:00:00 EST</pubDate></item>
      <item><title>Undated</title></item></channel></rss>`,
    ATOM: `<feed><title type="text">Filings</title><entry><title><![CDATA[2024]]></title>
      <updated>2025-02-25T10:00:00+01:00</updated></entry></feed>`,
  };
  const { url } = await startUpstream(t, (at) => ({ body: bodies[at.searchParams.get('s')] }));
  const env = { NEWS_FEED_URL: `${url}/?s=` };
  const market = await openMarket({ feed: shippedFeed('rss-news'), editor: passThrough, env, now });
  const read = async (symbol) =>
    (await market.news(symbol)).map((at) => [at.symbol, at.headline, at.source, at.publishedAt]);
  assert.deepEqual(await read('RSS'), [['RSS', 'AT&T’s new plan', 'Wire', '2025-02-25T11:00:00Z']]);
  assert.deepEqual(await read('ATOM'), [['ATOM', '2024', 'Filings', '2025-02-25T09:00:00Z']]);
});

test('a description that cannot work is refused at the start, naming its fault', async (t) => {
  const url = 'http://127.0.0.1/{symbol}';
  for (const [description, message] of [
    [{}, /neither "instruments" nor any endpoint/],
    [{ qoutes: {} }, /qoutes/],
    [{ quotes: {} }, /quotes\[0\].url: is missing/],
    [{ quotes: { url, map: 'a.{' } }, /map: is not valid JSONata/],
    [{ quotes: { url, only: '(' } }, /only: is not a regular expression/],
    [{ quotes: { url: '${FEED}/q' } }, /needs the environment variable FEED/],
    [{ quotes: { url: 'http://{symbol}/q' } }, /an http or https address/],
    [{ quotes: { url, batchSize: 2 } }, /needs \{symbols\}/],
    [{ search: { url } }, /takes only \{query\}/],
    [{ include: ['feed.json'] }, /includes itself/],
    [{ include: ['gone.json'] }, /gone.json does not exist/],
    [{ instruments: {} }, /"instruments" to be a list/],
  ]) {
    await assert.rejects(openMarket({ feed: writeFeed(t, description), now }), { message });
  }
});
