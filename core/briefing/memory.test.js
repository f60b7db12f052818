import assert from 'node:assert/strict';
import { test } from 'node:test';
import { memoryFor, readMemory, remember } from './memory.js';
import { edited } from './news/testing/edited.js';
import { closingAt, eveningOf, eveningShow, FRIDAY, INDEX, WEDNESDAY } from './testing/evening.js';
import { inventedInstruments, weekdaysUntil } from './testing/invented-market.js';
import { scriptOf } from './testing/requests.js';

const now = eveningOf(WEDNESDAY);
const today = Math.floor(now / 86_400_000);
const held = { ALFO: 1234, BIMO: 40, CEEN: 7, ELMI: 90, HATE: 12 };
const news = [
  edited({
    symbol: 'ALFO',
    headline: 'Alder Foods recalls its ovens',
    source: 'Example Wire',
    publishedAt: '2026-09-14T16:00:00Z',
  }),
];

async function listenOn(dates, options) {
  const shows = [];
  let memory;
  for (const date of dates) {
    const instruments = inventedInstruments(12, { date, lastDate: FRIDAY });
    shows.push(await eveningShow(instruments, { date, held, news, memory, ...options }));
    memory = remember(memory, shows.at(-1).segments, eveningOf(date));
  }
  return { shows, memory };
}

test("through a week, a story and a term are told once, and Friday's sentences are new", async () => {
  const { shows, memory } = await listenOn(weekdaysUntil(FRIDAY, 5), {
    cohostIds: ['priya', 'nora'],
  });
  const week = shows.map(({ text }) => text).join(' ');
  for (const once of ['recalls its ovens', 'price-to-earnings ratio'])
    assert.equal(week.split(once).length, 2, once);

  const sentences = shows.map(({ segments }) =>
    segments.flatMap((each) => each.sentences.map(({ spoken }) => spoken)),
  );
  const friday = sentences.pop().slice(1, -1);
  const repeats = friday.filter((each) => sentences.flat().includes(each));
  assert.ok(repeats.length < 0.05 * friday.length, repeats.join(' '));
  assert.doesNotMatch(JSON.stringify(memory), /\d\.\d|\$|1234/);
});

test('no line of talk comes again within two weeks, however chatty the show', async () => {
  const { shows } = await listenOn(weekdaysUntil(FRIDAY, 15), { talk: 'chatty' });
  const talkOf = ({ show }) =>
    show.chapters
      .flatMap((_, at) => show.draft(at) ?? [])
      .flatMap(({ role, text }) => (role === 'talk' ? text : []));
  const lines = shows.flatMap(talkOf);
  assert.equal(new Set(lines).size, lines.length);
  assert.ok(talkOf(shows.at(-1)).length >= 4);
});

test('after a gap the show says what was missed, and after a day it does not', async () => {
  const marketOn = (date, closes) => [0, INDEX].map((item) => closingAt(item, closes, { date }));
  const catchUpAfter = async (date, closes) => {
    const { segments } = await eveningShow(marketOn(date, closes), { date });
    const memory = remember(undefined, segments, eveningOf(date));
    return (await eveningShow(marketOn(WEDNESDAY, [110, 118, 121]), { memory })).textOf('catchUp');
  };
  assert.match(
    await catchUpAfter('2026-09-14', [110]),
    /Since you last listened, the S&P 500 is up 10%.*Monday.*Alder Foods/,
  );
  assert.equal(await catchUpAfter('2026-09-15', [110, 118]), '');
});

test('a damaged memory reads as empty, and never fails a briefing', async () => {
  const { request, text } = await eveningShow([closingAt(0, [102])]);
  const damaged = [
    '{',
    7,
    null,
    { version: 2, told: [] },
    { version: 1, told: [[{}, 1]] },
    { version: 1, told: Array(9e4).fill([]) },
  ];
  for (const memory of damaged) {
    assert.deepEqual(readMemory(memory), { version: 1, told: [] });
    assert.equal(scriptOf({ ...request, memory }, { now }).text, text);
  }
  const odd = {
    version: 1,
    told: [
      ['', today],
      ['ALFO|price|', 0],
      ['|constructor|', today],
      ['ALFO|story|', today],
    ],
  };
  assert.equal((await eveningShow([closingAt(0, [102])], { memory: odd })).text, text);
});

test('a memory stays within its bound, keeps terms longest, and drops what has expired', () => {
  const lines = Array.from({ length: 1400 }, (_, at) => [`|line|${at}`, today]);
  const before = {
    version: 1,
    told: [
      ['|term|pe', today - 200],
      ['|line|old', today - 15],
      ['|line|future', today + 400],
      ...lines,
    ],
  };
  const { told } = remember(before, [{ told: lines.map(([key]) => [`${key}b`, today]) }, {}], now);
  const keys = told.map(([key]) => key);
  assert.equal(keys.length, 1500);
  assert.deepEqual(
    ['|term|pe', '|line|old', '|line|future'].map((key) => keys.includes(key)),
    [true, false, false],
  );
});

test("a request carries nothing about another portfolio's symbols", () => {
  const told = [
    ['ALFO|price|', today],
    ['BIMO|price|', today],
    ['|term|pe', today],
  ];
  assert.deepEqual(memoryFor({ version: 1, told }, [{ symbol: 'ALFO' }], now).told, [
    told[0],
    told[2],
  ]);
});
