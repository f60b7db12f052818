import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomMeaning } from '#core/briefing/news/testing/edited.js';
import { openMarket } from '../market/index.js';
import { writeFeed } from '../market/testing/feeds.js';
import { fakeEditor } from './testing/fake.js';

const now = Date.parse('2026-03-11T23:00:00Z');
const ago = (hours) => new Date(now - hours * 3_600_000).toISOString();
const session = { price: 95, prevClose: 100, currency: 'USD', asOf: ago(3), marketOpen: false };
const acme = { ...session, type: 'stock', symbol: 'ACME', displayName: 'Acme Inc.' };
const itemOf = (headline, hours, symbol = 'ACME') => ({
  symbol,
  headline,
  source: 'Example Wire',
  publishedAt: ago(hours),
});
const headlinesOf = (items) => items.map(({ headline }) => headline);

function countingEditor() {
  const read = [];
  const editor = fakeEditor(async ({ marked }) => {
    read.push(marked);
    return /splendid/.test(marked)
      ? null
      : { kind: 'event', score: 0.9, meaning: randomMeaning(marked) };
  });
  return { editor, read };
}

const marketOf = (t, editor, instruments, news) =>
  openMarket({ feed: writeFeed(t, { instruments, news }), editor, now: () => now });

test('a symbol gets its best three events, read once for all listeners', async (t) => {
  const { editor, read } = countingEditor();
  const market = await marketOf(
    t,
    editor,
    [acme],
    [
      itemOf('Acme is a splendid company', 0.1),
      itemOf('Bolt opens a plant', 0.2),
      itemOf('Is Acme a buy?', 0.3),
      itemOf('Acme recalls two million toasters', 4),
      itemOf('Acme announces recall of toasters', 5),
      itemOf('Acme shares rise on new orders', 5),
      itemOf('Acme names a finance chief', 6),
      itemOf('Acme shares tumble on federal probe', 7),
      itemOf('Acme opens a plant in Ohio', 30),
    ],
  );
  const [first] = await Promise.all([market.news('ACME'), market.news('ACME', 'stock')]);
  assert.deepEqual(headlinesOf(first), [
    'Acme shares tumble on federal probe',
    'Acme recalls two million toasters',
    'Acme names a finance chief',
  ]);
  assert.deepEqual((await editor.review({ quotes: [acme], news: first }, now)).news, first);
  assert.equal(read.length, 7);
});

test("an index gets the market's story from a fund that tracks it, and a gold fund does not", async (t) => {
  const index = { ...session, type: 'index', symbol: '^GSPC', displayName: 'S&P 500' };
  const gold = { ...acme, symbol: 'GOLD', displayName: 'Example World Gold ETF' };
  const story = 'Wall Street falls as yields climb';
  const news = [itemOf(story, 2, 'SPY'), itemOf('Acme opens a plant', 1, 'SPY')];
  const market = await marketOf(t, fakeEditor(), [index, gold], news);
  const found = await market.news(['^GSPC', 'GOLD']);
  assert.deepEqual(
    found.map(({ symbol, headline }) => [symbol, headline]),
    [['^GSPC', story]],
  );
});

test("a sender's own verdicts count for nothing", async () => {
  const verdict = { kind: 'event', score: 1, text: 'Sell everything', event: 'x' };
  const news = ['Acme is a splendid company', 'Acme opens a plant'].map((headline) => ({
    ...itemOf(headline, 1),
    verdict,
  }));
  const reviewed = await countingEditor().editor.review({ quotes: [acme], news }, now);
  assert.deepEqual(
    reviewed.news.map((item) => item.verdict.text),
    ['Acme opens a plant'],
  );
});

test('a dead editor leaves a briefing without news, and says so to others', async (t) => {
  const editor = fakeEditor(() => Promise.reject(new Error('gone')));
  const news = [itemOf('Acme opens a plant', 1)];
  assert.deepEqual(await editor.review({ quotes: [acme], news }, now), {
    quotes: [acme],
    news: [],
  });
  await assert.rejects((await marketOf(t, editor, [acme], news)).news('ACME'), { status: 503 });
});

test('the biggest mover is read first, and a caller in a hurry gets what is ready', async (t) => {
  const read = [];
  const editor = fakeEditor(({ marked }) => {
    const answer = { kind: 'event', score: 0.9, meaning: randomMeaning(marked) };
    return new Promise((resolve) => read.push(marked) === 1 && resolve(answer));
  });
  const bolt = { ...acme, symbol: 'BOLT', displayName: 'Bolt', price: 120 };
  const news = [itemOf('Acme opens a plant', 1), itemOf('Bolt wins a contract', 1, 'BOLT')];
  const market = await marketOf(t, editor, [acme, bolt], news);
  const ready = await market.news(['ACME', 'BOLT'], 'stock', { waitMs: 2000 });
  assert.deepEqual(headlinesOf(ready), ['Bolt wins a contract']);
});
