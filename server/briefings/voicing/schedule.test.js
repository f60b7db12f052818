import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import test from 'node:test';
import { toSamples } from '../../audio/format.js';
import { requestLines } from './schedule.js';
import { greetingOf, personal, PLAN, segmentOf } from './testing/scripts.js';

const GREETING = "It's Friday, I'm Nora, and this is your show.";
const CLAUSES = [
  'You are up one thousand six hundred sixty-seven dollars,',
  'or one point two percent, in the latest trading.',
];
const LONG = CLAUSES.join(' ');

const spokenIn = (asked) => asked.map(({ spoken }) => spoken);

/** What the voices are asked for after the greeting. Each gives its own length, 100 times. */
async function schedule(sentences) {
  const asked = [];
  const speak = async (line) => (asked.push(line), new Int16Array(100).fill(line.spoken.length));
  const segments = [greetingOf(GREETING), ...sentences.map(personal)].map((sentence) =>
    segmentOf(0, [sentence]),
  );
  const requested = requestLines({ chapters: [segments], plan: PLAN, voices: { speak } });
  const [{ lines }] = await Readable.from(requested).toArray();
  assert.equal(asked[0].spoken, GREETING);
  return { asked: asked.slice(1), lines: lines.slice(1) };
}

test('a long sentence is voiced by clauses when it is due early, and whole later on', async () => {
  const { asked, lines } = await schedule([LONG, LONG]);
  assert.deepEqual(spokenIn(asked), [...CLAUSES, LONG]);
  assert.ok(asked.every((line) => line.personal));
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

test('a sentence with no pause in it is never cut', async () => {
  const unbroken = LONG.replaceAll(',', '');
  assert.deepEqual(spokenIn((await schedule([unbroken])).asked), [unbroken]);
});

test('a long sentence starts before a very short one that comes just ahead of it', async () => {
  const { asked } = await schedule([LONG, LONG, 'So?', LONG, LONG]);
  const [short, long, later] = asked.slice(-3).map(({ startBy }) => startBy);
  assert.ok(long < short && long < later);
});

test('16 lines are asked for ahead of the mixer, and one more for each that it takes', async () => {
  let asked = 0;
  const speak = async () => new Int16Array((asked += 1));
  const chapters = [Array(40).fill(segmentOf(0, ['Acme rose.']))];
  const requested = requestLines({ chapters, plan: PLAN, voices: { speak } });
  const [{ lines }] = await Readable.from(requested).toArray();
  assert.equal(asked, 16);
  lines[0].release();
  await lines[16].voiced;
  assert.equal(asked, 17);
});
