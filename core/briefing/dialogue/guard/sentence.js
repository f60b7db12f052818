import { claimsNothing } from './clauses.js';
import { IMPLYING_WORDS } from './implications.js';
import { IMPLYING_OUTLINES } from './implying-outlines.js';
import { outlineOf, plainWordsOf } from './outline.js';
import { areSubjectsOf, withoutLeadIn } from './subjects.js';

export const MOST_SENTENCE_WORDS = 24;

const PLAIN_SENTENCE = /^[\p{Script=Latin} ,;:'-]+[.?!:]$/u;
const LARGE_MOVE = /(?<![\d.])(?:[3-9]|\d{2,})(?:\.\d+)?%/;
const STORY_ECHO =
  /^(?:, )*(?:an? |in )?EVENT(?: (?:in|to|with|from|of) (?:an? |the )?EVENT)?(?: , (?:you say|PERSON))?$/;

const withNamesAs = (text, names, word) =>
  names.filter(Boolean).reduce((sofar, name) => sofar.replaceAll(name, word), text);

/**
 * Why a sentence of a model's own may not be said, or null if it may. `facts` are the chapter's
 * fact and story lines, `name` is its subject, and `next` is the fact that follows in the turn.
 */
export function faultOf(sentence, { facts, name, next }) {
  const stories = facts.filter(({ role }) => role === 'story');
  const sources = stories.map(({ source }) => source);
  const text = withNamesAs(
    withNamesAs(sentence, sources, 'the source'),
    [name?.replace(/^the /, '')],
    'stock',
  );
  if (!PLAIN_SENTENCE.test(text)) return 'a figure or a sign';
  if (text.split(' ').length > MOST_SENTENCE_WORDS) return 'too long';

  const words = plainWordsOf(text);
  const classes = outlineOf(next ? withoutLeadIn(words, next) : words, facts);
  const outline = classes.replace(/EMPHASIS (?=an? )/g, '').replaceAll('EMPHASIS', 'QUALITY');
  const asked = text.endsWith('?');
  const isStriking = stories.length > 0 || facts.some((fact) => LARGE_MOVE.test(fact.text));
  if (outline.includes('UNKNOWN')) return 'a word outside the vocabulary';
  if (classes.includes('EMPHASIS') && !isStriking) return 'a reaction too strong for the move';
  if (outline.includes('NEWS') && stories.length === 0) return 'news that the chapter lacks';
  if (!areSubjectsOf(text.toLowerCase(), facts)) return 'a fact that the chapter lacks';
  if (asked && STORY_ECHO.test(outline)) return null;
  if (IMPLYING_WORDS.test(words) || IMPLYING_OUTLINES.test(outline)) return 'an implied claim';
  return claimsNothing(outline, { asked }) ? null : 'a claim of its own';
}
