import { TELLING } from './parts.js';
import { isQuestion, withoutIndirectQuestion } from './questions.js';
import { isHarmlessStatement } from './statements.js';

// A clause also starts at "I" and at a relative "that": "the part that caught my eye".
const INNER_CLAUSE = new RegExp(
  ` (?=(?:i|we) |(?<!thank |tell |give |let )you (?:${TELLING}|have|be|MODAL|want)\\b)|(?<=TOPIC|NEWS) (?=that [a-z])`,
);
// "Let's pause and look" is "let's pause" and "let's look".
const SHARED_SUBJECT = new RegExp(
  `(?<=\\b(?:let us|let me|i|we) [^,]* and )(?=${TELLING}\\b)`,
  'g',
);
const OPENING_WORD = /^(?:then|or|(?:first|next)(?= (?:let|tell|give|what|how))) /;

const isHarmless = (clause, asked) =>
  (asked && isQuestion(clause)) ||
  withoutIndirectQuestion(clause).split(INNER_CLAUSE).every(isHarmlessStatement);

/** Whether every clause of an outline is of a kind that cannot state a fact. */
export const claimsNothing = (outline, { asked }) =>
  outline
    .replace(SHARED_SUBJECT, 'we ')
    .split(/,|\b(?:and|but|so|(?<=it )when|(?<=it |me )like(?= i be))\b/)
    .map((clause) => clause.trim().replace(OPENING_WORD, ''))
    .filter(Boolean)
    .every((clause) => isHarmless(clause, asked));
