import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { INSTRUMENT_TYPES } from '../instruments.js';
import { edited } from './news/testing/edited.js';
import { briefingRequestSchema, LENGTHS } from './request.js';
import { COHOST_PAIRS, minutesAgo, scriptOf } from './testing/requests.js';

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const from = (...values) => fc.constantFrom(...values);

const symbol = from(
  'A',
  'UP',
  '^GSPC',
  'EURUSD=X',
  'JPY=X',
  'BTCUSDT',
  'M&M.NS',
  '7203.T',
  '^',
  '_',
);
const words = fc.oneof(
  from('Alder Foods', '3M', 'Yum! Brands', '$& {name}', '株式会社', 'Nestlé S.A.', '401(k)', '.'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 15 }).filter((text) => text.trim()),
);
const figure = from(null, 0, 1.5e-14, 0.0045, 1, 99.99, 100, 100.004, 104, '250.5', 5837, 3.2e12);
const amount = maybe(from('0', '-0.001', '0.004', '12.5', '-1200', '99.999', '4000000000'));
const gain = { value: amount, gain: amount, gainPct: amount, dayChange: amount };
const period = maybe(fc.record({ gain: amount, pct: amount }));
const deeperGains = {
  realised: amount,
  income: amount,
  currencyGain: amount,
  dayCurrencyChange: amount,
  dayCurrencyPct: amount,
  periods: fc.record({ week: period, ytd: period }),
};
const close = from(1e-20, 0.5, 100, 131.7, 9e20);
const date = from('1970-01-01', '2024-04-09', '2025-03-07', '9999-12-31');
const dated = maybe(fc.tuple(date, close));
const symbols = maybe(fc.array(symbol, { maxLength: 4 }));

const quote = fc.record({
  symbol,
  type: from(...INSTRUMENT_TYPES),
  displayName: maybe(words),
  price: figure,
  prevClose: figure,
  currency: from('USD', 'JPY', 'USDT', 'BTC', 'XYZ9'),
  asOf: from(-3000, 1, 40, 1500, 9000, 900_000).map(minutesAgo),
  marketOpen: maybe(fc.boolean()),
  stale: maybe(fc.boolean()),
});

const request = fc.record({
  quotes: fc.array(quote, { minLength: 1, maxLength: 6 }),
  unpriced: fc.array(fc.record({ symbol, displayName: maybe(words) }), { maxLength: 2 }),
  news: fc.array(
    fc
      .record({
        symbol,
        headline: words.map((text) => `Alder opens ${text}`),
        source: words,
        publishedAt: fc.constant(minutesAgo(30)),
      })
      .map((item) => edited(item)),
  ),
  history: fc.array(
    fc.record({
      symbol,
      starts: fc.record({ week: maybe(close), ytd: maybe(close) }),
      heard: dated,
      peak: dated,
      trough: dated,
      usualPct: maybe(from(0, 1e-9, 2)),
      dividend: maybe(close),
      dividendsYear: maybe(close),
      split: maybe(fc.tuple(close, close)),
      daily: maybe(
        fc.record({
          from: date,
          streak: from(0, 4, 400),
          ended: from(0, 3),
          lastBigger: maybe(date),
          lastBeyond: maybe(date),
        }),
      ),
    }),
  ),
  market: maybe(quote),
  pronunciations: fc.array(fc.record({ symbol, sayAs: words }), { maxLength: 2 }),
  fundamentals: fc.array(
    fc.record({
      symbol,
      marketCap: figure,
      peRatio: figure,
      week52High: figure,
      week52Low: figure,
    }),
  ),
  gains: maybe(
    fc.record({
      currency: maybe(from('EUR', 'JPY')),
      total: maybe(
        fc.record({
          ...gain,
          ...deeperGains,
          dayPct: amount,
          leftOut: symbols,
          dayLeftOut: symbols,
        }),
      ),
      positions: maybe(fc.array(fc.record({ symbol, ...gain, realised: amount, income: amount }))),
    }),
  ),
  title: maybe(words),
  cohostIds: from(...COHOST_PAIRS),
  length: from(...LENGTHS),
});

test('any valid request gives a whole script that a voice can say', () => {
  const property = fc.property(request, (input) => {
    const parsed = briefingRequestSchema.safeParse(input);
    fc.pre(parsed.success);
    const { segments, text } = scriptOf(parsed.data);
    for (const each of input.quotes) assert.ok(text.includes(each.symbol), each.symbol);
    assert.doesNotMatch(text, /\b(null|undefined|NaN|Infinity)\b|\de[+-]\d/);
    assert.match(text, /not investment advice\.$/);
    segments.forEach(({ speaker, sentences }, at) => {
      assert.equal(speaker, input.cohostIds[at % 2]);
      for (const { spoken } of sentences) assert.match(spoken, /^\p{L}[\p{L} ,.:?!'-]+$/u);
    });
  });
  fc.assert(property, { seed: 5, numRuns: 150 });
});
