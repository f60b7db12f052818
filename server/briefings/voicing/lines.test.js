import assert from 'node:assert/strict';
import test from 'node:test';
import { linesOf } from './lines.js';
import { personal, PLAN, segmentOf } from './testing/scripts.js';

const lines = (segments, segmentsBefore = 0) => linesOf(segments, { ...PLAN, segmentsBefore });

test('personal sentences are voiced together, and never with a public one', () => {
  const sentences = ['Acme rose.', 'It is at a high.', personal('You gained.'), personal('A lot.')];
  assert.deepEqual(
    lines([segmentOf(0, sentences)]).map((line) => [line.spoken, line.personal]),
    [
      ['Acme rose.', false],
      ['It is at a high.', false],
      ['You gained. A lot.', true],
    ],
  );
});

test('an answer comes sooner than a remark, and a new subject later, and no two pauses match', () => {
  const pausesAfter = (follows) =>
    lines(Array.from({ length: 20 }, (_, i) => segmentOf(0, [`Line ${i}.`], { follows }))).map(
      ({ pause }) => pause,
    );
  const [answers, remarks, subjects] = ['question', 'remark', 'subject'].map(pausesAfter);
  assert.ok(Math.max(...answers) < Math.min(...remarks));
  assert.ok(Math.max(...remarks) < Math.min(...subjects));
  assert.equal(new Set(remarks).size, 20);
});

test('bad news is a little slower than the speaker’s own pace', () => {
  const [usual, bad] = lines(
    [false, true].map((slower) => segmentOf(0, ['Acme moved.'], { speaker: 'own', slower })),
  );
  assert.equal(usual.voice.speed, 1.2);
  assert.ok(bad.voice.speed < 1.2 && bad.voice.speed > 1.1);
});

test('only a later chapter’s first line starts a chapter', () => {
  const starts = (before) =>
    lines([segmentOf(1, ['One.', 'Two.']), segmentOf(1, ['Three.'])], before).map(
      ({ startsChapter }) => startsChapter,
    );
  assert.deepEqual(starts(0), [false, false, false]);
  assert.deepEqual(starts(4), [true, false, false]);
});
