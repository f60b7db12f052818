import assert from 'node:assert/strict';
import { test } from 'node:test';
import { minutesAgo, quoteOf, requestOf, scriptOf, wordingsOf } from '../testing/requests.js';

const alder = (more) => quoteOf('ALFO', 'Alder Foods', 102, 100, more);
const birch = (more) => quoteOf('BIMO', 'Birch Motors', 48.5, 50, more);
const fridayClose = { asOf: '2025-03-07T21:00:00Z', marketOpen: false };

function always(request, { has, lacks, ...options }) {
  for (const text of wordingsOf(request, options)) {
    if (has) assert.match(text, has);
    if (lacks) assert.doesNotMatch(text, lacks);
  }
}

test('a move comes from the two prices, with its direction', () => {
  always(requestOf([alder({ changePct: 0.02 })]), {
    has: /(?=.*\b2%)(?=.*\$102)(?=.*today)/,
    lacks: /\b(fell|lost|loss|lower|dropped|slipped)\b/,
  });
});

test("Friday's move is Friday's on Saturday, in New York and in Sydney", () => {
  for (const timeZone of ['America/New_York', 'Australia/Sydney']) {
    always(requestOf([alder(fridayClose)], { timeZone }), {
      now: Date.parse('2025-03-08T08:00:00Z'),
      has: /on Friday/,
      lacks: /today|as of/,
    });
  }
});

test('"today" follows the listener\'s own midnight', () => {
  const now = Date.parse('2025-03-08T02:00:00Z');
  always(requestOf([alder(fridayClose)]), { now, has: /today/, lacks: /on Friday/ });
  always(requestOf([alder(fridayClose)], { timeZone: 'Europe/Paris' }), { now, lacks: /today/ });
});

test('"as of" is said once for a group of stale prices', () => {
  const late = { asOf: minutesAgo(52) };
  const quotes = [alder(late), birch(late), quoteOf('CEEN', 'Cedar Energy', 11, 10)];
  for (const text of wordingsOf(requestOf(quotes))) {
    assert.match(text, /Birch Motors and Alder Foods are as of 10:08 AM/);
    assert.equal(text.split('as of').length, 2);
  }
});

test('one late price gets its time in a few words, and not in the opening', () => {
  const quotes = [
    alder(),
    birch({ asOf: minutesAgo(16) }),
    quoteOf('CEEN', 'Cedar Energy', 11, 10),
  ];
  const said = scriptOf(requestOf(quotes)).segments.filter(({ text }) => text.includes('as of'));
  assert.equal(said.length, 1);
  assert.match(said[0].text, /3%( lower)? as of 10:44 AM/);
});

test('an unknown change is said to be unknown, and is not ranked', () => {
  for (const prevClose of [null, 0, 0.000001, 10200]) {
    const request = requestOf([alder({ prevClose }), birch()]);
    assert.equal(scriptOf(request).show.chapters.find(({ symbol }) => symbol).symbol, 'BIMO');
    always(request, {
      has: /don't have its change|only a price/,
      lacks: /(?<!\b3)%/,
    });
  }
});

test('a zero price and a missing quote are said to have no price', () => {
  const unpriced = [{ symbol: 'GONE', type: 'stock', displayName: 'Gone Mining' }];
  always(requestOf([birch(), alder({ price: 0 })], { unpriced }), {
    has: /(price|quote)[^.]* Gone Mining \(GONE\) and Alder Foods \(ALFO\)/,
    lacks: /100%|\$0/,
  });
});

test('a price over five days old is given with its date, and without a move', () => {
  always(requestOf([birch(), alder({ asOf: '2025-02-20T21:00:00Z' })]), {
    has: /\$102.*as of February 20, 2025/,
    lacks: /\b2%/,
  });
});

test('missing or senseless fundamentals are left out', () => {
  const nothing = { marketCap: null, peRatio: null, week52High: null, week52Low: null };
  const senseless = { marketCap: 0, peRatio: -4, week52High: 10400, week52Low: 9000 };
  for (const figures of [nothing, senseless]) {
    always(requestOf([alder()], { fundamentals: [{ symbol: 'ALFO', ...figures }] }), {
      lacks: /null|undefined|NaN|52|market cap|earnings|\{/,
    });
  }
});

test('a price near its 52-week high is noticed, and one in mid-range is not', () => {
  const ranged = (week52High) =>
    requestOf([alder()], { fundamentals: [{ symbol: 'ALFO', week52Low: 60, week52High }] });
  always(ranged(104), {
    has: /1\.9% (of|from) its 52-week high/,
  });
  always(ranged(150), { lacks: /52-week high/ });
});

test('a followed index stands for the market, but never a volatility index', () => {
  const openingWith = (symbol, name) =>
    scriptOf(requestOf([alder(), quoteOf(symbol, name, 5050, 5000, { type: 'index' })]))
      .segments.filter(({ chapter }) => chapter.kind === 'opening')
      .map(({ text }) => text)
      .join(' ');
  assert.match(openingWith('^GSPC', 'S&P 500'), /S&P 500.* 1%/);
  assert.doesNotMatch(openingWith('^VIX', 'CBOE Volatility Index'), /VIX|Volatility/);
});

test('two listings of one company can be told apart by ear', () => {
  const quotes = [alder(), quoteOf('ALFB', 'Alder Foods', 99, 100)];
  const spoken = scriptOf(requestOf(quotes)).segments.map((segment) => segment.spoken);
  assert.equal(new Set(spoken.join(' ').match(/Alder Foods ticker( [\w-]+){4}/g)).size, 2);
});

test('25 prices that are all flat, unknown, old or missing are still all named', () => {
  const kinds = [
    { price: 100 },
    { prevClose: null },
    { asOf: '2024-01-05T21:00:00Z' },
    { price: 0 },
  ];
  for (const kind of kinds) {
    const quotes = Array.from({ length: 25 }, (_, at) =>
      alder({
        symbol: `Q${at}X`,
        displayName: `The Very Long Named Global Equity Income Fund Number ${at}`,
        ...kind,
      }),
    );
    const { text } = scriptOf(requestOf(quotes, { length: 'long' }));
    assert.deepEqual(
      quotes.filter(({ symbol }) => !text.includes(symbol)),
      [],
    );
  }
});
