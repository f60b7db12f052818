import {
  chapterIndexAt,
  clockText,
  nextStartMs,
  previousStartMs,
  segmentIndexAt,
  timelineOf,
} from './timeline';

const turn = (index, startMs, endMs) => ({
  chapter: { index },
  spoken: 'x'.repeat(50),
  startMs,
  endMs,
});
const growing = [
  turn(0, 4000, 8500),
  turn(0, 9000, 14_000),
  turn(1, null, null),
  turn(2, null, null),
];

test.each([
  [0, -1],
  [3970, 0],
  [8700, 0],
  [9000, 1],
  [14_500, 2],
])('at %i ms the turn being spoken is %i', (ms, index) => {
  expect(segmentIndexAt(growing, ms)).toBe(index);
});

test('"next" goes to the next turn, and nowhere until that is voiced', () => {
  expect([0, 5000, 10_000].map((ms) => nextStartMs(growing, ms))).toEqual([4000, 9000, null]);
});

test('"back" restarts a turn, or leaves one that has only just begun', () => {
  const from = [1000, 4500, 9500, 13_000, 14_500, 18_000];
  expect(from.map((ms) => previousStartMs(growing, ms))).toEqual([0, 0, 4000, 9000, 9000, 14_000]);
});

test('chapters that are not yet voiced are laid out at the pace so far, and cannot be reached', () => {
  const { totalMs, reachMs, chapters } = timelineOf(growing, null);
  expect({ totalMs, reachMs }).toEqual({ totalMs: 24_000, reachMs: 9000 });
  expect(chapters).toEqual([
    { index: 0, startMs: 0, endMs: 14_000, voiced: true },
    { index: 1, startMs: 14_000, endMs: 19_000, voiced: false },
    { index: 2, startMs: 19_000, endMs: 24_000, voiced: false },
  ]);
  expect([0, 15_000].map((ms) => chapterIndexAt(chapters, ms))).toEqual([0, 1]);
});

test('a script that is still being written does not look nearly over', () => {
  expect(timelineOf(growing, null, false).totalMs).toBe(114_000);
});

test('a whole briefing runs to the end of its music', () => {
  expect(timelineOf(growing.slice(0, 2), 21_000)).toMatchObject({
    totalMs: 21_000,
    reachMs: 21_000,
  });
});

test('times read as minutes and seconds', () => {
  expect([-5, 9999, 83_000, 600_000].map(clockText)).toEqual(['0:00', '0:09', '1:23', '10:00']);
});
