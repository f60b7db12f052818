import { seededRandom } from './random.js';

/** Silence before a sentence, by what it follows: an answer comes quickly, a new subject does not. */
export const PAUSE_SECONDS = Object.freeze({
  question: 0.16,
  sentence: 0.22,
  remark: 0.32,
  subject: 0.62,
});

/** The speed of bad news, against the voice's own. */
export const SLOWER = 0.94;

export const MOST_VARIATION = 0.15;

/** Equal pauses sound mechanical, so each varies a little, always alike for the same words. */
export const pauseBefore = (spoken, follows) =>
  PAUSE_SECONDS[follows] * (1 + MOST_VARIATION * (2 * seededRandom(spoken)() - 1));
