import { anyOf } from '../../../untrusted-text.js';

const PERIOD = /yesterday|(?:last )?(?:week|month|year)/g;
const POINTS_BACK = anyOf(
  '(?:did|does|has|take|of|with) (?:that|this|it)|(?:that|this|which) (?:brings|takes|leads)',
);
const ASKS_FOR_A_REASON = anyOf('happen(?:ed|ing)|going on|explain|background|move');

/**
 * A sentence that is harmless alone can still mislabel the fact after it, or make a story the
 * reason for a move. Gives that fault, or null.
 */
export function faultBetween(before, sentence, after) {
  const periods = sentence.toLowerCase().match(PERIOD) ?? [];
  if (periods.some((period) => !after.text.toLowerCase().includes(period))) {
    return 'another period than the fact has';
  }
  const linked =
    after.role === 'story'
      ? ASKS_FOR_A_REASON.test(sentence)
      : before?.role === 'story' && POINTS_BACK.test(sentence);
  return linked ? 'an implied cause' : null;
}
