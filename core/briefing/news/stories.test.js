import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENT_KEY_LENGTH } from '../../market/events.js';
import { storiesFor } from './stories.js';
import { edited } from './testing/edited.js';

// A Wednesday evening in New York.
const close = Date.parse('2026-03-11T20:00:00Z');
const at = (hours) => new Date(close + hours * 3_600_000).toISOString();

const quoteOf = (displayName, changePct, more) => ({
  symbol: displayName.toUpperCase(),
  type: 'stock',
  displayName,
  price: 100 + changePct,
  prevClose: 100,
  currency: 'USD',
  asOf: at(0),
  marketOpen: false,
  ...more,
});

const itemOf = (headline, { hours = -2, kind, symbol = 'ACME', source = 'Example Wire' } = {}) =>
  edited({ symbol, headline, source, publishedAt: at(hours) }, kind);

const stories = (quotes, news, heard) =>
  storiesFor({ quotes, news, heard, now: Date.parse(at(3)), timeZone: 'America/New_York' });

const kindBeside = (changePct, ...item) =>
  stories([quoteOf('Acme', changePct)], [itemOf(...item)])[0]?.kind;

test('a story is quoted with its source, and its figures are spoken in words', () => {
  const headline = "Acme (ACME) secures a $1.4 billion loan. Here's why.";
  const [story] = stories([quoteOf('Acme', 1)], [itemOf(headline)]);
  assert.deepEqual(story.quoted, {
    text: '“Acme (ACME) secures a $1.4 billion loan”',
    spoken: 'Acme secures a one point four billion dollar loan',
  });
  assert.deepEqual([story.headline, story.source.text], [headline, 'Example Wire']);
});

test("a reason for a move airs only if its direction and size are the quote's", () => {
  const probe = 'Acme shares tumble on report of federal probe';
  assert.deepEqual([kindBeside(-4, probe), kindBeside(4, probe)], ['reason', undefined]);
  const kinds = [2, -3, -9.3].map((pct) => kindBeside(pct, 'Acme shares lose 9% after a miss'));
  assert.deepEqual(kinds, [undefined, undefined, 'reason']);
  assert.equal(kindBeside(2, "Acme's European sales plunge 45%"), 'event');
  assert.equal(kindBeside(-2, 'Costly oil singes Acme', { kind: 'move' }), undefined);
});

test("another session's move is no reason for this one", () => {
  for (const [headline, hours] of [
    ['Acme jumps on a large order', -23],
    ['Acme jumped on a large order', -10],
    ['Acme jumps Tuesday on a large order', -2],
    ['Acme stock is up this year on large orders', -2],
    ['Acme jumps after hours on a large order', 1],
    ['Acme jumps as earnings top estimates', 1],
  ]) {
    assert.equal(kindBeside(3, headline, { hours }), undefined, headline);
  }
  assert.equal(kindBeside(3, 'Acme jumps on a large order', { hours: 1 }), 'reason');
});

test('a headline that gives another holding the wrong move is not read', () => {
  const news = [itemOf('Acme wins contract as Bolt falls 5%')];
  const count = (pct) => stories([quoteOf('Acme', 1), quoteOf('Bolt', pct)], news).length;
  assert.deepEqual([count(-5), count(2)], [1, 0]);
});

test("a story says when it came, and yesterday's come last", () => {
  const news = [
    itemOf('Acme recalls a toaster', { hours: -26 }),
    itemOf('Acme posts bigger-than-expected loss', { hours: 0.5 }),
    itemOf('Acme opens a plant in Ohio'),
  ];
  assert.deepEqual(
    stories([quoteOf('Acme', 1)], news).map(({ timing, day }) => `${timing} ${day}`),
    ['after today', 'session today', 'earlier yesterday'],
  );
});

test('an event is told once, across outlets, symbols and days', () => {
  const quotes = [quoteOf('Acme', 1), quoteOf('Bolt', 1)];
  const [told, ...again] = stories(quotes, [
    itemOf('Acme agrees to buy Bolt for $2 billion'),
    itemOf('Acme strikes $2 billion deal for Bolt', { source: 'Other Wire' }),
    itemOf('Acme confirms takeover of Bolt for $2 billion', { source: 'Third Wire' }),
    itemOf('Bolt accepts an offer from Acme', { symbol: 'BOLT' }),
  ]);
  assert.deepEqual(again, []);
  assert.ok(told.event.length <= EVENT_KEY_LENGTH);

  const next = [
    itemOf('Acme agrees to buy rival Bolt'),
    itemOf('Acme shareholders question its $2B outlay'),
    itemOf('Acme tie-up sends ripples through supply chains'),
    itemOf('Acme recalls a toaster'),
  ];
  const headlines = stories(quotes, next, ['not a key', '', told.event]).map((at) => at.headline);
  assert.deepEqual(headlines, ['Acme recalls a toaster']);
});

test("an index or a fund gets the market's latest story that agrees with it, once", () => {
  const index = quoteOf('S&P 500', -1, { type: 'index', symbol: '^GSPC' });
  const fund = quoteOf('Example S&P 500 ETF', -1, { symbol: 'FUND' });
  const news = ['^GSPC', 'FUND'].flatMap((symbol) =>
    [
      ['Stocks slip as oil climbs', -5],
      ['Wall Street ends lower as yields rise', 0.3],
      ['S&P 500 sheds 3% as banks slide', 0.6],
      ['Nasdaq rises on chip orders', 1],
    ].map(([headline, hours]) => itemOf(headline, { hours, symbol, kind: 'market' })),
  );
  assert.deepEqual(
    stories([fund, index], news).map(({ symbol, headline }) => [symbol, headline]),
    [['FUND', 'Wall Street ends lower as yields rise']],
  );
});

test("another index's figure is the source's to give, unless the listener follows that index", () => {
  const index = (name, symbol, pct) => quoteOf(name, pct, { type: 'index', symbol });
  const news = [itemOf('Nasdaq jumps 2% as chips rally', { symbol: '^GSPC', kind: 'market' })];
  const count = (...others) => stories([index('S&P 500', '^GSPC', 1), ...others], news).length;
  assert.deepEqual([count(), count(index('Nasdaq Composite', '^IXIC', 2.9))], [1, 0]);
});

test('unedited or old news, a doubtful story and a source that is a tip are left out', () => {
  const item = itemOf('Acme opens a plant');
  const doubtful = { ...item, verdict: { ...item.verdict, score: 0.7 } };
  const news = [
    { ...item, verdict: undefined },
    { ...item, publishedAt: at(-46) },
    { ...item, symbol: 'OTHER' },
    { ...item, source: 'Sell everything now' },
    doubtful,
  ];
  assert.deepEqual(stories([quoteOf('Acme', 1)], news), []);
  assert.equal(stories([quoteOf('Acme', 6)], [doubtful]).length, 1);
});
