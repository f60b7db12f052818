import { wordCount } from '../../speech/index.js';
import { LENGTH_RULES } from '../planning/lengths.js';

const WORDS_A_SECOND = 2;
const ONE_QUESTION = 8;
const MOST_ADDED_WORDS = { numbers: 4, balanced: 16, chatty: 32 };

/**
 * How many words of its own a model may give a chapter: as many as the phrasebook's talk had, and
 * the chapter's share of the time that the show leaves unused. There is always room for a question.
 */
export function talkBudgetOf(draft, { chapters, length, seconds, talk }) {
  const replaced = draft
    .filter(({ role }) => role === 'talk')
    .reduce((sum, { text }) => sum + wordCount(text), 0);
  const unused = Math.max(0, LENGTH_RULES[length].seconds - seconds);
  const share = Math.floor((unused * WORDS_A_SECOND) / chapters.length);
  return Math.max(ONE_QUESTION, replaced + Math.min(share, MOST_ADDED_WORDS[talk]));
}
