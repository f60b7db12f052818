import { rundownOf } from './rundown.js';
import { createScriptBuilder } from '../wording/script-builder.js';

export const TARGET_SECONDS = { short: 120, standard: 300, long: 600 };

/** Naming one more symbol is worth running this far over; nothing else is. */
const NAMING_ALLOWANCE = 1.08;
const CLOSE_ENOUGH = 0.025;
/** A first guess at what one more item adds. */
const SECONDS_AN_ITEM = 3.5;

/** Performs a rundown with the code's own wording, to learn when each chapter would start. */
function rehearse(chapters, setting) {
  const builder = createScriptBuilder(setting);
  const starts = chapters.map((chapter) => {
    const start = builder.seconds();
    builder.perform(builder.draft(chapter).exchanges);
    return start;
  });
  return { chapters, starts, seconds: builder.seconds() };
}

/** Narrows two rehearsals, one under `target` and one over, by interpolating between them. */
function narrow(under, over, target, tryCount) {
  const miss = ({ seconds }) => Math.abs(seconds / target - 1);
  while (over.count - under.count > 1 && Math.min(miss(under), miss(over)) > CLOSE_ENOUGH) {
    const share = (target - under.seconds) / (over.seconds - under.seconds);
    const guess = Math.round(under.count + share * (over.count - under.count));
    const next = tryCount(Math.min(Math.max(guess, under.count + 1), over.count - 1));
    if (next.seconds <= target) under = next;
    else over = next;
  }
  return miss(over) < miss(under) ? over : under;
}

/**
 * Grants as many items as fill the chosen length. When they run out first, the show ends early.
 * Gives the chapters, and the second at which each is due to start.
 */
export function fitToLength(material, { items, naming }, setting) {
  const target = TARGET_SECONDS[setting.request.length];
  const tryCount = (count) => ({
    count,
    ...rehearse(rundownOf(material, items.slice(0, count), setting), setting),
  });
  const named = tryCount(naming);
  const ceiling = target * NAMING_ALLOWANCE;
  if (named.seconds > ceiling) {
    const bare = tryCount(0);
    return bare.seconds > ceiling ? bare : narrow(bare, named, ceiling, tryCount);
  }
  if (named.seconds > target) return named;
  let under = named;
  while (under.count < items.length) {
    const step = Math.ceil((target - under.seconds) / SECONDS_AN_ITEM) + 1;
    const next = tryCount(Math.min(items.length, under.count + step));
    if (next.seconds > target) return narrow(under, next, target, tryCount);
    under = next;
    if (under.seconds > target * (1 - CLOSE_ENOUGH)) break;
  }
  return under;
}
