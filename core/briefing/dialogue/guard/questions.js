import { isAboutTheHosts } from './hosts.js';
import { any, HOST, LINK, NAMING_WORDS, QUESTION_WORD, run, TELLING, whole } from './parts.js';

const ASKED_ABOUT = any(`
  add affect amount attach be belong bring call care catch come count do fare feel find fit
  follow forget get give go happen have help hit include involve land like make matter move need
  pay perform publish put rank reach register relate represent run seem sit skip sound stand
  tackle take touch track trade travel understand want weigh work write`);
// "Where did it close?" asks for a price, but "Has it closed?" hints at an event.
const ASKED_WHERE = `(?<=(?:where|how(?! ASKING)|what) .*|anything )${any('close end finish leave open settle')}`;

const QUESTION = whole(
  `(?:(?:${LINK} )?${QUESTION_WORD}|be|do|have|ASKING|any|anything|compare|want|care|get|QUALITY to)` +
    run(
      NAMING_WORDS,
      QUESTION_WORD,
      TELLING,
      ASKED_ABOUT,
      ASKED_WHERE,
      'ASKING|THING|back|i|we|than|mine|yours|ours',
    ),
);
const VERBLESS = whole(
  `(?:${NAMING_WORDS}|ASKING|mean|measure)${run(NAMING_WORDS, 'ASKING|THING|what|listen|drive', `(?:i|we|you)(?: MODAL| have| (?:have|do) not| (?:want|need|MODAL like) to)? (?:add|forget|${TELLING})`)}`,
);

const INVERTED = new RegExp(
  `^(?:${QUESTION_WORD}(?: else| TOPIC)? )?(MODAL|do|be|have) (i|we|you)\\b`,
);

/** A question to a cohost is as harmless as its answer: "shall we start" as "we shall start". */
export const isQuestion = (clause) =>
  QUESTION.test(clause) ||
  VERBLESS.test(clause.replace(/^what else MODAL (i|we|you)/, 'anything $1')) ||
  isAboutTheHosts(clause.replace(/^(?=(?:want|like|need|QUALITY) )/, 'you ')) ||
  isAboutTheHosts(
    clause.replace(/(?<=MODAL )(?:the |our |a )?PERSON/, 'we').replace(INVERTED, '$2 $1'),
  );

const INDIRECT = new RegExp(
  `^(.*?\\b(?:(?:tell|show|remind) ${HOST}|(?:us|me|to|i) (?:see|hear|know|check)|wonder|ask|explain|(?:start|begin) with|about|at|through|here be|TOPIC (?:be|of)|i be QUALITY|(?:^|on |get |turn )(?:to|for))) (${QUESTION_WORD}\\b.*)`,
);

/** "Tell me how it did" as "tell me": the rest is asked, and not stated. */
export function withoutIndirectQuestion(clause) {
  const [, stated, asked] = clause.match(INDIRECT) ?? [];
  return asked && QUESTION.test(asked) ? stated.replace(/TOPIC be$/, 'TOPIC') : clause;
}
