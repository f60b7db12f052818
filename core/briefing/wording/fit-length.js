import { wordShow } from './lines.js';
import { secondsOf } from './segments.js';
import { rundownOf } from '../planning/rundown.js';

/**
 * Words the show with as many of the wanted topics as fit its length. When they run out first, the
 * show ends early. Gives its chapters, each with its `lines`, and its estimated seconds.
 */
export function* fitToLength(material, { featured, wanted }, setting) {
  const target = setting.rules.seconds;
  function* worded(count) {
    yield;
    const rundown = rundownOf(material, { featured, wanted: wanted.slice(0, count) }, setting);
    const chapters = yield* wordShow(rundown, setting);
    return { count, chapters, seconds: secondsOf(chapters, setting) };
  }
  let over = yield* worded(wanted.length);
  if (over.seconds <= target) return over;
  let under = yield* worded(0);
  while (over.count - under.count > 1 && under.seconds < 0.97 * target) {
    const share = (target - under.seconds) / (over.seconds - under.seconds);
    const guess = Math.floor(under.count + share * (over.count - under.count));
    const next = yield* worded(Math.max(guess, under.count + 1));
    if (next.seconds <= target) under = next;
    else over = next;
  }
  return under;
}
