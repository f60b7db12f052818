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
  const recap = 'Stock Market Today, March 11: Acme jumps as earnings top estimates';
  assert.equal(kindBeside(3, recap, { hours: 1 }), 'reason');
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
  const read = (...others) =>
    stories([index('S&P 500', '^GSPC', 1), ...others], news)[0]?.quoted.text;
  const growthFund = quoteOf('Example Growth ETF', 0.4, { symbol: 'FUND' });
  assert.equal(read(growthFund), '“Nasdaq jumps 2% as chips rally”');
  assert.equal(read(index('Nasdaq Composite', '^IXIC', 2.9)), '“Nasdaq jumps … as chips rally”');
  assert.equal(read(index('Nasdaq Composite', '^IXIC', -2)), undefined);
});

test('a figure from earlier in the session is left out, and its reason is read', () => {
  const read = (changePct, headline) =>
    stories([quoteOf('Acme', changePct)], [itemOf(headline)])[0]?.quoted;
  assert.deepEqual(read(-4.4, 'Acme sinks 3.8% as 3.8 million cars are recalled'), {
    text: '“Acme sinks … as 3.8 million cars are recalled”',
    spoken: 'Acme sinks as three point eight million cars are recalled',
  });
  assert.equal(
    read(-4.4, 'Sales fall 3% as Acme stock drops 3% on a recall').text,
    '“Sales fall 3% as Acme stock drops … on a recall”',
  );
  for (const [changePct, headline] of [
    [4.4, 'Acme sinks 3.8% on a recall'],
    [-1.5, 'Acme sinks 3.8% on a recall'],
    [-4.4, 'Acme sinks 3.8% to $96 on a recall'],
    [-4.4, 'Acme shares lose 3.8% on a recall'],
    [-4.4, 'Acme is down 3.8% this week on a recall'],
    [-4.4, 'Acme is down 3.8% on the week'],
  ]) {
    assert.equal(read(changePct, headline), undefined, headline);
  }
});

test('a move gets one reason, and a move under 1% none', () => {
  const news = ['Acme rises on a large order', 'Acme climbs as strike ends'].map((at) =>
    itemOf(at),
  );
  const count = (changePct) => stories([quoteOf('Acme', changePct)], news).length;
  assert.deepEqual([count(3), count(0.5)], [1, 0]);
});

test('a story that is somewhat like one already heard airs only where it is needed', () => {
  const quotes = 'Acme Bolt Crux Dune Echo Flux'.split(' ').map((name) => quoteOf(name, 1));
  const airs = ({ symbol, displayName }) => {
    const about = (words) => itemOf(`${displayName} ${words}`, { symbol });
    const heard = about('opens second battery plant near Toledo').verdict.event;
    const others = quotes
      .filter((quote) => quote.symbol !== symbol)
      .map((quote) => itemOf(`${quote.displayName} names chief`, quote));
    const news = [...others, about('hires Toledo battery engineers, doubling staff')];
    return stories(quotes, news, [heard]).some((story) => story.symbol === symbol);
  };
  assert.deepEqual([airs(quotes[0]), airs(quotes[5])], [true, false]);
});

test('a doubtful story airs only for a top mover, or in a show that has too few', () => {
  const quotes = 'Acme Bolt Crux Dune Echo Flux'.split(' ').map((name) => quoteOf(name, 1));
  const airs = (doubted, withNews) => {
    const news = withNews.map(({ symbol, displayName }) => {
      const item = itemOf(`${displayName} opens a plant`, { symbol });
      return symbol === doubted ? { ...item, verdict: { ...item.verdict, score: 0.7 } } : item;
    });
    return stories(quotes, news).some(({ symbol }) => symbol === doubted);
  };
  const aired = [airs('CRUX', quotes), airs('FLUX', quotes), airs('FLUX', quotes.slice(1))];
  assert.deepEqual(aired, [true, false, true]);
});

test('unedited or old news, and a source that is a tip are left out', () => {
  const item = itemOf('Acme opens a plant');
  const news = [
    { ...item, verdict: undefined },
    { ...item, publishedAt: at(-46) },
    { ...item, symbol: 'OTHER' },
    { ...item, source: 'Sell everything now' },
  ];
  assert.deepEqual(stories([quoteOf('Acme', 1)], news), []);
});
