import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseOrRefuse } from '../validate.js';
import { briefingRequestSchema, requestFor } from './request.js';
import { closingAt, eveningOf, INDEX, WEDNESDAY } from './testing/evening.js';
import { sourceOf } from './testing/invented-market.js';
import { quoteOf, requestOf, scriptOf } from './testing/requests.js';

const now = eveningOf(WEDNESDAY);
const alder = (more) => quoteOf('ALFO', 'Alder Foods', 102, 100, more);
const parse = (more) => parseOrRefuse(briefingRequestSchema, requestOf([alder()], more));

test('every list is counted before its items are looked at', () => {
  const untouchable = new Proxy({}, { get: () => assert.fail('an item was read') });
  for (const field of 'quotes news fundamentals unpriced history ownCohosts pronunciations cohostIds'.split(
    ' ',
  )) {
    assert.throws(
      () => parse({ [field]: Array(349_000).fill(untouchable) }),
      /at most|two cohosts/,
    );
  }
});

test('cohosts that are unknown, alike or not ids at all are refused by name', () => {
  assert.throws(
    () => parse({ cohostIds: ['nora', 'zed'] }),
    /unknown cohost "zed"; choose from nora/,
  );
  assert.throws(() => parse({ cohostIds: ['nora', 'nora'] }), /two different/);
  assert.throws(
    () => parse({ cohostIds: [{ toString: 1 }, 'nora'] }),
    /cohostIds\.0: a cohost is named/,
  );
  assert.throws(() => parse({ talk: { toString: 1 } }), /unknown talk level; choose from numbers/);
});

test('a quote with an absurd date or price is refused, or gives a whole briefing', () => {
  const absurd = [
    { asOf: '0001-01-01T00:00:00Z' },
    { asOf: '9999-12-31T23:59:59Z' },
    { price: 9.99e20 },
    { price: 9.99e20, prevClose: 9e20 },
  ];
  for (const more of absurd) {
    for (const type of ['stock', 'forex', 'index']) {
      const { data } = briefingRequestSchema.safeParse(
        requestOf([alder({ ...more, type, symbol: 'EURUSD' })]),
      );
      if (data) assert.match(scriptOf(data).text, /EURUSD.*not investment advice\.$/);
    }
  }
});

test("the market is the index of the list's own currency, or else the S&P 500", async () => {
  const london = { ...INDEX, symbol: '^FTSE', displayName: 'FTSE 100', currency: 'GBP' };
  const quotes = [closingAt(0, [102], { currency: 'GBP' })];
  const marketAmong = async (...indexes) => {
    const source = sourceOf([...quotes, ...indexes.map((index) => closingAt(index, [101]))]);
    const { market, history } = await requestFor({ items: quotes, quotes, source, now });
    assert.deepEqual(
      history.map(({ symbol }) => symbol),
      ['ALFO', market.symbol],
    );
    return market.symbol;
  };
  assert.equal(await marketAmong(INDEX, london), '^FTSE');
  assert.equal(await marketAmong(INDEX), '^GSPC');
});

test('a source that fails, or gives a broken history, still gives a request', async () => {
  const quotes = [alder()];
  const fail = () => Promise.reject(new Error('offline'));
  for (const history of [fail, undefined, () => [{ ...alder(), closes: null }]]) {
    const source = { news: fail, fundamentals: fail, quotes: fail, history };
    const request = await requestFor({
      items: quotes,
      quotes,
      source,
      now,
      cohostIds: ['nora', 'emma'],
      length: 'short',
    });
    assert.deepEqual(briefingRequestSchema.parse(request).history, []);
  }
});
