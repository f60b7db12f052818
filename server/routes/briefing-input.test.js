import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REQUEST, openTestServer, standInVoices } from '../testing/briefings.js';

const quoteWith = (changes) => ({ quotes: [{ ...REQUEST.quotes[0], ...changes }] });
const manyEmpty = Array(349_000).fill({});

test('a bad request gets a 400 that names the cause', async (t) => {
  const { post } = await openTestServer(t);
  for (const [changes, cause] of [
    [{ quotes: [] }, /at least one quote/],
    [{ quotes: Array(101).fill(REQUEST.quotes[0]) }, /at most 100/],
    [{ quotes: manyEmpty }, /^quotes: .*at most/],
    [{ news: manyEmpty }, /^news: .*at most/],
    [{ fundamentals: manyEmpty }, /^fundamentals: .*at most/],
    [{ gains: { positions: manyEmpty } }, /^gains\.positions: .*at most/],
    [quoteWith({ price: 'cheap' }), /^quotes\.0\.price/],
    [{ cohostIds: ['nora', 'nora'] }, /two different cohosts/],
    [{ cohostIds: ['nora', 'zed'] }, /unknown cohost "zed"/],
    [{ cohostIds: [{ toString: 1 }, 'nora'] }, /^cohostIds/],
    [{ length: 'epic' }, /^length/],
    [{ timeZone: 'Mars/Olympus' }, /^timeZone/],
    [{ music: { themeTrackId: 'polka' } }, /unknown theme "polka"/],
    [{ music: { introVolume: 1.5 } }, /introVolume/],
    [{ gains: { total: { gain: '1e9' } } }, /^gains\.total\.gain/],
  ]) {
    const reply = await post(changes);
    assert.equal(reply.statusCode, 400, String(cause));
    assert.match(reply.json().error.message, cause);
  }
});

test('a far-off time or a huge price is refused or spoken, and is no crash', async (t) => {
  const { post } = await openTestServer(t, { voices: standInVoices({ free: 0 }) });
  for (const changes of [{ asOf: '0001-01-01T00:00:00Z' }, { price: 9.99e20 }]) {
    const { statusCode, body } = await post(quoteWith(changes));
    assert.ok([200, 400].includes(statusCode), body);
  }
});
