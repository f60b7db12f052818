import { any, HOST, LINK, NAMING_WORDS, QUESTION_WORD, run, TELLING, whole } from './parts.js';

const ASKED_ABOUT = any(`
  add affect amount attach be belong bring call care catch come count do fare feel find fit
  follow get give go happen have help include involve land make matter move need perform publish
  put rank reach register relate seem sit sound stand take tackle touch track travel understand
  want weigh work write`);
// "Where did it close?" asks for a price, but "Has it closed?" hints at an event.
const ASKED_WHERE = `(?<=(?:where|how(?! ASKING)|what) .*)${any('close end finish leave open settle')}`;

const QUESTION = whole(
  `(?:(?:${LINK} )?${QUESTION_WORD}|be|do|have|ASKING|compare|want|care)` +
    run(
      NAMING_WORDS,
      QUESTION_WORD,
      TELLING,
      ASKED_ABOUT,
      ASKED_WHERE,
      'ASKING|i|we|than|yours|ours',
    ),
);
const VERBLESS = whole(
  `(?:${NAMING_WORDS}|ASKING|mean)${run(NAMING_WORDS, 'ASKING|what|listen|drive')}`,
);

export const isQuestion = (clause) => QUESTION.test(clause) || VERBLESS.test(clause);

const INDIRECT = new RegExp(
  `^(.*?\\b(?:(?:tell|show|remind) ${HOST}|(?:us|me|to|i) (?:see|hear|know|check)|wonder|ask|explain|about|at|through|here be|TOPIC (?:be|of)|i be QUALITY|(?:^|on |get |turn )(?:to|for))) (${QUESTION_WORD}\\b.*)`,
);

/** "Tell me how it did" as "tell me": the rest is asked, and not stated. */
export function withoutIndirectQuestion(clause) {
  const [, stated, asked] = clause.match(INDIRECT) ?? [];
  return asked && QUESTION.test(asked) ? stated.replace(/TOPIC be$/, 'TOPIC') : clause;
}
