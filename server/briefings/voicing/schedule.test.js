import assert from 'node:assert/strict';
import test from 'node:test';
import { DEFAULT_MUSIC } from '#core/themes.js';
import { toSamples } from '../../audio/format.js';
import { requestLines } from './schedule.js';

const NO_MUSIC = { ...DEFAULT_MUSIC, themeTrackId: 'none' };
const GREETING = "Hi, I'm Nora, and this is your Portfolio Podcast, so come on in and sit down.";
const CLAUSES = [
  'You are up one thousand six hundred sixty-seven dollars,',
  'or one point two percent, in the latest trading.',
];
const LONG = CLAUSES.join(' ');

const chapterOf = (index, sentences) => [
  {
    speaker: 'nora',
    chapter: { index, kind: index === 0 ? 'opening' : 'day' },
    sentences: sentences.map((spoken) => ({ spoken, personal: index > 0 })),
  },
];

/** What the voices are asked for after the greetings. Each gives its own length, 100 times. */
async function schedule(sentences, music = NO_MUSIC) {
  const asked = [];
  const lines = [];
  const speak = async (line) => (asked.push(line), new Int16Array(100).fill(line.spoken.length));
  const chapters = [chapterOf(0, [GREETING, GREETING]), chapterOf(1, sentences)];
  await requestLines(
    { chapters, music, voices: { speak } },
    { write: (line) => lines.push(line), end() {} },
  );
  assert.deepEqual(spokenIn(asked.slice(0, 2)), [GREETING, GREETING]);
  return { asked: asked.slice(2), lines: lines.slice(2) };
}

const spokenIn = (asked) => asked.map(({ spoken }) => spoken);

test('a long sentence is voiced by clauses when it is due early, and whole later on', async () => {
  const { asked, lines } = await schedule([LONG, LONG]);
  assert.deepEqual(spokenIn(asked), [...CLAUSES, LONG]);
  assert.ok(asked.every(({ personal }) => personal));
  assert.equal(lines.length, 2);
  assert.deepEqual(
    [...(await lines[0].voiced)],
    [
      ...Array(100).fill(CLAUSES[0].length),
      ...Array(toSamples(0.16)).fill(0),
      ...Array(100).fill(CLAUSES[1].length),
    ],
  );
});

test("a theme's intro leaves time to voice the same sentence whole", async () => {
  assert.deepEqual(spokenIn((await schedule([LONG], DEFAULT_MUSIC)).asked), [LONG]);
});

test('a sentence with no pause in it is never cut', async () => {
  const unbroken = LONG.replaceAll(',', '');
  assert.deepEqual(spokenIn((await schedule([unbroken])).asked), [unbroken]);
});

test('a long sentence starts before a very short one that comes just ahead of it', async () => {
  const { asked } = await schedule([LONG, LONG, 'So?', LONG, LONG]);
  const [short, long, later] = asked.slice(-3).map(({ startBy }) => startBy);
  assert.ok(long < short && long < later);
});
