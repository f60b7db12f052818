import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_MUSIC } from '../themes.js';
import { eveningShow, WEDNESDAY } from './testing/evening.js';
import { inventedInstruments } from './testing/invented-market.js';
import {
  COHOST_PAIRS,
  NOW,
  portfolioOf,
  quoteOf,
  requestOf,
  scriptOf,
} from './testing/requests.js';

const LENGTHS = { short: 120, standard: 300, long: 600 };

test('every pair of cohosts alternates, names each symbol and ends with the disclaimer', () => {
  COHOST_PAIRS.forEach((cohostIds, seed) => {
    const request = portfolioOf(1 + (seed % 12), { cohostIds }, seed);
    const { segments, text } = scriptOf(request, { seed });
    segments.forEach(({ speaker }, at) => assert.equal(speaker, cohostIds[at % 2]));
    for (const { symbol } of request.quotes) assert.ok(text.includes(`(${symbol})`), symbol);
    assert.match(segments.at(-1).text, /^[^.]* not investment advice\.$/);
    for (const { spoken } of segments) assert.match(spoken, /^[A-Za-z ,.:?!'-]+$/);
  });
});

test('a list of one tells its move straight after the greeting, and its price once', () => {
  const { segments, text } = scriptOf(requestOf([quoteOf('ACME', 'Acme', 9, 10)]));
  assert.match(segments[1].text, /Acme \(ACME\).* 10%.* today/);
  assert.deepEqual(text.match(/10%|\$9/g), ['10%', '$9']);
  assert.doesNotMatch(text.match(/[^.]*\$9[^.]*/)[0], /fall/);
});

for (const [length, target] of Object.entries(LENGTHS)) {
  test(`a ${length} briefing with enough to say comes within 15% under ${target} s`, async () => {
    for (let seed = 0; seed < 8; seed += 1) {
      const music = seed % 2 ? DEFAULT_MUSIC : { themeTrackId: 'none' };
      const instruments = inventedInstruments(18 + 4 * seed, { date: WEDNESDAY, seed });
      const { show } = await eveningShow(instruments, {
        length,
        music,
        cohostIds: COHOST_PAIRS[seed * 7],
      });
      assert.ok(
        show.seconds <= target && show.seconds > 0.85 * target,
        `${show.seconds} s with seed ${seed}`,
      );
    }
  });
}

test('one holding in a long briefing ends early, and nothing is repeated', () => {
  const { segments, show } = scriptOf(portfolioOf(1, { length: 'long' }));
  const sentences = segments.flatMap((segment) => segment.sentences.map(({ spoken }) => spoken));
  assert.ok(show.seconds < 150);
  assert.equal(new Set(sentences).size, sentences.length);
});

test('the same request, time and seed give the same script', () => {
  const request = portfolioOf(12);
  assert.deepEqual(scriptOf(request).segments, scriptOf(request).segments);
  assert.notEqual(scriptOf(request).text, scriptOf(request, { now: NOW, seed: 2 }).text);
});

test('the 25 biggest movers are covered, biggest first, then "and N more"', () => {
  for (const length of Object.keys(LENGTHS)) {
    const request = portfolioOf(32, { length });
    const size = ({ price, prevClose }) => Math.abs(price / prevClose - 1);
    const ranked = [...request.quotes].sort((a, b) => size(b) - size(a)).map((q) => q.symbol);
    const { show, text } = scriptOf(request);
    assert.equal(show.chapters[1].symbol, ranked[0]);
    assert.deepEqual(
      ranked.filter((symbol) => text.includes(`(${symbol})`)),
      ranked.slice(0, 25),
    );
    assert.match(text, /and 7 more/);
  }
});

test('even a short briefing has a price, a headline and a fundamental', () => {
  for (let seed = 0; seed < 10; seed += 1) {
    const { text } = scriptOf(portfolioOf(8, { length: 'short' }, seed), { seed });
    assert.match(text, /\$\d/);
    assert.match(text, /Example Wire.*opens a plant/);
    assert.match(text, /52.week|market cap|earnings/i);
  }
});

test('sentences are short enough to follow at the wheel', () => {
  for (let seed = 0; seed < 8; seed += 1) {
    const request = portfolioOf(20, { length: 'long', cohostIds: COHOST_PAIRS[seed * 7] }, seed);
    const { segments } = scriptOf({ ...request, news: [] }, { seed });
    for (const { spoken } of segments.flatMap(({ sentences }) => sentences)) {
      assert.ok(spoken.split(' ').length <= 28, spoken);
    }
  }
});
