import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startUpstream, writeFeed } from '../market/testing/feeds.js';
import { checkFeed } from './check-feed.js';

const asOf = '2025-02-25T12:00:00Z';
const good = { type: 'stock', price: 250, prevClose: 200, currency: 'GBp', asOf, marketOpen: true };

async function check(t, reply) {
  const { url } = await startUpstream(t, () => reply);
  const file = writeFeed(t, { quotes: { url: `${url}/{symbol}` } });
  const lines = [];
  const options = { now: () => Date.parse(asOf), print: (line) => lines.push(line) };
  return { code: await checkFeed(file, ['a.l'], options), quote: lines[1] };
}

test('a working feed passes, and shows the quote as it was understood', async (t) => {
  const { code, quote } = await check(t, { body: good });
  assert.equal(code, 0);
  assert.match(quote, /ok +quotes +A\.L \(stock, GBP\) £2[.,]50 \+25/);
});

test('each missing or wrong field is named', async (t) => {
  const body = { ...good, price: 'n/a', currency: undefined, asOf: '2025-02-25 12:00' };
  const { code, quote } = await check(t, { body });
  assert.equal(code, 1);
  assert.match(quote, /price should be a number above zero, not "n\/a"; currency is missing/);
  assert.match(quote, /asOf should be an epoch time, or a date and time with its zone/);
});

test('a missing previous close is a warning, and a refusal is a failure', async (t) => {
  const doubtful = await check(t, { body: { ...good, prevClose: 0 } });
  assert.deepEqual([doubtful.code, /warn.*prevClose is missing/.test(doubtful.quote)], [0, true]);
  const refused = await check(t, { status: 401 });
  assert.deepEqual([refused.code, /FAIL.*answered 401/.test(refused.quote)], [1, true]);
});
