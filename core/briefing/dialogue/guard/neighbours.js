import { anyOf } from '../../../untrusted-text.js';
import { areSubjectsOf } from './subjects.js';

const PERIOD = /yesterday|(?:last )?(?:week|month|year)/g;
const OWN_MONEY = anyOf(
  "position|stake|pocket|wallet|(?:your|listener's) (?:own |)(?:money|holding)|(?:cost|make|leave) you",
);
const NEWS = anyOf('news|headlines?(?! number| figure)');
const POINTS_BACK = anyOf(
  'now that|(?:did|does|has|take|of|on|with) (?:that|this|it)|(?:that|this|which) (?:brings|takes|leads)',
);
const ASKS_FOR_A_REASON = anyOf('happen(?:ed|ing)|going on|explain|background|(?:the|that) move');

/**
 * A sentence that is harmless alone can still mislabel the fact after it, or make a story the
 * reason for a move. Gives that fault, or null.
 */
export function faultBetween(before, sentence, after) {
  // A remark may be about the fact before it. A question is about its answer.
  const neighbours = before && sentence.endsWith('.') ? [before, after] : [after];
  const hasPeriod = (period) => neighbours.some(({ text }) => text.toLowerCase().includes(period));
  const fits =
    (sentence.toLowerCase().match(PERIOD) ?? []).every(hasPeriod) &&
    areSubjectsOf(sentence.toLowerCase(), neighbours) &&
    (!OWN_MONEY.test(sentence) || neighbours.some(({ personal }) => personal)) &&
    (!NEWS.test(sentence) || neighbours.some(({ role }) => role === 'story'));
  if (!fits) return 'about something other than the next fact';

  const linked =
    after.role === 'story'
      ? ASKS_FOR_A_REASON.test(sentence)
      : before?.role === 'story' && POINTS_BACK.test(sentence);
  return linked ? 'an implied cause' : null;
}

const REPLY = anyOf(
  "that's why",
  'not?|nothing|almost|nearly|correct|makes sense|sounds (?:good|great|fair)|good (?:call|idea|plan)',
  '(?:works for|fine by|suits|enough for) me|(?:me|mine) too|same here|so (?:am|do|did) i|now (?:i|we) (?:know|see|understand)',
);

/** Said to a cohost, "Not at all" or "Sounds good" is a reply. Straight after a fact, it judges that. */
export const repliesToAFact = (before, talk) =>
  Boolean(before) && before.role !== 'talk' && !talk.text.endsWith('?') && REPLY.test(talk.text);
