import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cohostById } from '../cohosts.js';
import { estimateSeconds } from '../speech/index.js';
import { DEFAULT_MUSIC, gapsFor } from '../themes.js';
import { fixedLines } from './wording/fixed-lines.js';
import {
  COHOST_PAIRS,
  NOW,
  patternsIn,
  portfolioOf,
  quoteOf,
  requestOf,
  scriptOf,
  thriceOver,
} from './testing/requests.js';

const LENGTHS = { short: 120, standard: 300, long: 600 };
const namesIn = ({ quotes }) => quotes.flatMap(({ symbol, displayName }) => [symbol, displayName]);

function secondsOf(segments, music = DEFAULT_MUSIC) {
  const gaps = gapsFor(music);
  return segments.reduce((sum, { speaker, sentences, chapter }, at) => {
    const before = at === 0 ? 'start' : chapter === segments[at - 1].chapter ? 'turn' : 'chapter';
    const cohost = cohostById(speaker);
    const speech = sentences.map(({ spoken }) => estimateSeconds(spoken, cohost));
    return sum + gaps[before] + speech.reduce((a, b) => a + b + gaps.sentence);
  }, gaps.end);
}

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

test('a list of one names it straight after the opening, with its direction if it has one', () => {
  const firstAfterOpening = (price, prevClose, seed) =>
    scriptOf(requestOf([quoteOf('ACME', 'Acme', price, prevClose)]), { seed }).segments.find(
      ({ chapter }) => chapter.index === 1,
    ).text;
  for (let seed = 0; seed < 6; seed += 1) {
    assert.match(firstAfterOpening(11, 10, seed), /^That\D* \(ACME\), \D*(higher|rose) today\.$/);
    assert.match(firstAfterOpening(9, 10, seed), /^That\D* \(ACME\), \D*(lower|fell) today\.$/);
    assert.match(firstAfterOpening(10, null, seed), /^That\D* \(ACME\)\.$/);
  }
});

for (const [length, target] of Object.entries(LENGTHS)) {
  test(`a ${length} briefing lands within 15% of ${target} s, with or without a theme`, () => {
    for (let seed = 0; seed < 8; seed += 1) {
      const music = seed % 2 ? DEFAULT_MUSIC : { ...DEFAULT_MUSIC, themeTrackId: 'none' };
      const cohostIds = COHOST_PAIRS[seed * 7];
      const request = portfolioOf(18 + 4 * seed, { length, music, cohostIds }, seed);
      const seconds = secondsOf(scriptOf(request, { seed }).segments, music);
      assert.ok(Math.abs(seconds / target - 1) < 0.15, `${seconds} s with seed ${seed}`);
    }
  });

  test(`no sentence pattern comes three times in a ${length} briefing`, () => {
    for (let seed = 0; seed < 8; seed += 1) {
      const request = portfolioOf(25, { length, cohostIds: COHOST_PAIRS[seed * 7] }, seed);
      if (seed % 2) request.fundamentals = [];
      const { text } = scriptOf(request, { seed });
      assert.deepEqual(thriceOver(patternsIn(text, namesIn(request))), []);
    }
  });
}

test('one holding in a long briefing ends early, and nothing is repeated', () => {
  const { segments } = scriptOf(portfolioOf(1, { length: 'long' }));
  const sentences = segments.flatMap((segment) => segment.sentences.map(({ spoken }) => spoken));
  assert.ok(secondsOf(segments) < 150);
  assert.equal(new Set(sentences).size, sentences.length);
});

test('two days do not sound alike, even when the prices are the same', () => {
  const request = portfolioOf(10);
  for (let seed = 0; seed < 10; seed += 1) {
    const [first, second] = [0, 1].map((days) => {
      const now = NOW + days * 86_400_000;
      const quotes = request.quotes.map((quote) => ({
        ...quote,
        asOf: new Date(now).toISOString(),
      }));
      const { text } = scriptOf({ ...request, quotes }, { now, seed: seed + 100 * days });
      return patternsIn(text, namesIn(request));
    });
    const shared = second.filter((pattern) => first.includes(pattern));
    assert.ok(shared.length / second.length < 1 / 3, `${shared.length} of ${second.length}`);
  }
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
    const featured = show.chapters.flatMap(({ symbol }) => symbol ?? []);
    assert.deepEqual(featured, ranked.slice(0, featured.length));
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

test('a show opens with three lines that were voiced ahead', () => {
  const fixed = fixedLines();
  COHOST_PAIRS.forEach((cohostIds, seed) => {
    const request = portfolioOf(4, { cohostIds, length: 'short' });
    request.quotes[0].sample = seed % 2 === 0;
    const opening = scriptOf(request, { seed }).segments.slice(0, 3);
    const found = opening.map(({ speaker, sentences: [{ spoken }] }) =>
      fixed.find((line) => line.cohostId === speaker && line.spoken === spoken),
    );
    assert.deepEqual(
      found.map((line) => line?.greeting),
      [true, true, false],
    );
    assert.equal(/sample prices/.test(opening[1].text), seed % 2 === 0);
  });
});

test('sentences are short enough to follow at the wheel', () => {
  for (let seed = 0; seed < 8; seed += 1) {
    const request = portfolioOf(20, { length: 'long', cohostIds: COHOST_PAIRS[seed * 7] }, seed);
    const { segments } = scriptOf({ ...request, news: [] }, { seed });
    for (const { spoken } of segments.flatMap(({ sentences }) => sentences)) {
      assert.ok(spoken.split(' ').length <= 22, spoken);
    }
  }
});

test('a term is explained once, the first time that it comes up', () => {
  for (let seed = 0; seed < 10; seed += 1) {
    const { segments } = scriptOf(portfolioOf(15, { length: 'long' }, seed), { seed });
    const at = (pattern) =>
      segments.flatMap(({ text }, index) => (pattern.test(text) ? index : []));
    const explained = at(/divided by|years of its current profit|profit behind it/);
    assert.equal(explained.length, 1);
    assert.ok(explained[0] - at(/earnings|earns/)[0] <= 2);
  }
});
