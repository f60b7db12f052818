import assert from 'node:assert/strict';
import test from 'node:test';
import id3 from 'node-id3';
import { holdsEnoughToStart } from '../../audio/playlist.js';
import { babble } from '../../audio/testing/shows.js';
import { greetingOf, personal, PLAN, segmentOf } from './testing/scripts.js';
import { voiceScript } from './voice-script.js';

const CHAPTERS = [
  [segmentOf(0, [greetingOf('Hello.')]), segmentOf(0, [personal('You are up.')])],
  [segmentOf(1, ['Acme rose.'])],
];
const lengthsOf = (pieces) => pieces.map(({ seconds }) => seconds);

/** What is saved by the time `isEnough` holds, while only the greeting has been voiced. */
async function savedWhileWaiting(greetingSeconds, isEnough) {
  const control = new AbortController();
  const speak = ({ spoken, signal }) =>
    spoken === 'Hello.'
      ? babble(greetingSeconds)
      : new Promise((_, reject) => signal.addEventListener('abort', reject));
  let saved;
  function onLine({ lines, pieces }) {
    saved = { lines: [...lines], pieces: lengthsOf(pieces) };
    if (isEnough(saved)) control.abort();
  }
  const options = { chapters: CHAPTERS, plan: PLAN, voices: { speak }, onLine };
  await assert.rejects(voiceScript({ ...options, signal: control.signal }), { name: 'AbortError' });
  return saved;
}

const voiced = (seconds, more) =>
  voiceScript({
    chapters: CHAPTERS,
    plan: PLAN,
    voices: { speak: () => babble(seconds) },
    onLine() {},
    ...more,
  });

for (const seconds of [1.5, 2.3, 3.2]) {
  test(`a greeting of ${seconds} s starts the stream, and the result follows by 6.3 s`, async () => {
    const { pieces } = await savedWhileWaiting(seconds, () => true);
    assert.ok(holdsEnoughToStart(pieces), String(pieces));
    assert.ok((await voiced(seconds)).lines[1].startMs < 6300);
  });
}

test('a second attempt keeps the pieces and the longer pause that the first published', async () => {
  const earlier = await savedWhileWaiting(2, ({ pieces }) => pieces.at(-1) < 0.2);
  const { lines, pieces } = await voiced(2.1, { earlier });
  assert.deepEqual(lines[0], earlier.lines[0]);
  assert.deepEqual(lengthsOf(pieces).slice(0, earlier.pieces.length), earlier.pieces);
  assert.ok(lines[1].startMs >= 1000 * earlier.pieces.reduce((sum, each) => sum + each));
});

test('a wait that the listener would not hear lengthens no pause', async () => {
  let endWait;
  const late = new Promise((resolve) => (endWait = () => resolve(babble(3))));
  const waited = await voiced(3, {
    voices: { speak: ({ spoken }) => (spoken === 'Acme rose.' ? late : babble(3)) },
    onLine: ({ pieces }) => pieces.at(-1).seconds < 0.2 && endWait(),
  });
  assert.deepEqual(waited.lines, (await voiced(3)).lines);
});

test('the MP3 carries its title, cohosts, artwork and chapters', async () => {
  const { mp3, lines, durationMs } = await voiced(1);
  const { title, artist, image, chapter } = id3.read(mp3);
  assert.deepEqual([title, artist, image.mime], [PLAN.title, 'Nora and Zoë', 'image/jpeg']);
  assert.deepEqual(
    chapter.map((each) => [each.tags.title, each.startTimeMs, each.endTimeMs]),
    [
      ['Chapter 0', 0, lines[2].startMs],
      ['Chapter 1', lines[2].startMs, durationMs],
    ],
  );
});
