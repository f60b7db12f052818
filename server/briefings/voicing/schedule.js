import pLimit from 'p-limit';
import { estimateSeconds } from '#core/speech/index.js';
import { gapsFor } from '#core/themes.js';
import { joined, toSamples } from '../../audio/format.js';
import { START_SECONDS } from '../../audio/playlist.js';
import { splitIntoClauses } from '../../voices/model/split-text.js';
import { linesOf } from './lines.js';
import { FASTEST_PLAYBACK } from './pace.js';

/** Seconds that one process needs for a second of speech, while it shares the cores. */
const VOICING_COST = 0.7;

/** Enough to keep the voices busy. Lines that are already voiced would only wait in memory. */
const LINES_AHEAD = 16;

/** The clauses' samples in a row, each followed by its pause. */
async function sentenceOf(clauses) {
  const withPauses = clauses.flatMap(({ samples, pauseSeconds }) => [
    samples,
    new Int16Array(toSamples(pauseSeconds)),
  ]);
  return joined(await Promise.all(withPauses), Int16Array);
}

/**
 * Asks for lines as they are written, and yields each chapter's with `voiced`, a promise of their
 * samples, and `release`, to be called once that is mixed.
 * A line too long for one process to finish before it is due goes to
 * several, a clause each. That depends only on its place in the script, so a second attempt
 * sounds like the first.
 */
export async function* requestLines({ chapters, plan: { music, cohosts }, voices, signal }) {
  const gaps = gapsFor(music);
  const startedAt = Date.now();
  let segmentsBefore = 0;
  let showSeconds = gaps.start;
  const ahead = pLimit(LINES_AHEAD);

  function request({ voice, spoken, personal, greeting, startsChapter, pause }) {
    const secondsOf = (words) => estimateSeconds(words, { pace: 1, voice });
    showSeconds += startsChapter ? gaps.chapter : pause;
    if (!greeting) showSeconds = Math.max(showSeconds, START_SECONDS);
    const dueSeconds = greeting ? 0 : showSeconds / FASTEST_PLAYBACK;
    showSeconds += secondsOf(spoken);
    const costOf = (words) => secondsOf(words) * VOICING_COST;
    const longest = greeting ? Infinity : (spoken.length * dueSeconds) / costOf(spoken);
    const speak = ({ text, pauseSeconds }) => {
      const startBy = startedAt + 1000 * (dueSeconds - costOf(text));
      const samples = voices.speak({ voice, spoken: text, personal, startBy, signal });
      return { samples, pauseSeconds };
    };
    // Resolves, once there is room, to the function that gives the room up again.
    const place = new Promise((resolve) => ahead(() => new Promise(resolve)));
    const voiced = place.then(() => sentenceOf(splitIntoClauses(spoken, longest).map(speak)));
    // Its failure is met when it is due, or never, if an earlier line fails.
    voiced.catch(() => {});
    return { voiced, release: () => place.then((giveUp) => giveUp()) };
  }

  for await (const segments of chapters) {
    const lines = linesOf(segments, { cohosts, segmentsBefore });
    segmentsBefore += segments.length;
    yield { segments, lines: lines.map((line) => ({ ...line, ...request(line) })) };
  }
}
