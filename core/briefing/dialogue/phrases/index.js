import { POLITE_FORMS, QUESTIONS } from './asking.js';
import { oneOf } from './parts.js';
import { REACTIONS, SMALL_WORDS } from './comments.js';
import { PHRASAL_VERBS } from './phrasal-verbs.js';
import { REPLIES } from './replies.js';
import { STOCK_REMARKS } from './stock-remarks.js';
import { PRESENTING } from './telling.js';

// Each holds phrases under the plain words that they amount to. Earlier ones are tried first.
const TABLES = [
  REPLIES,
  STOCK_REMARKS,
  POLITE_FORMS,
  PRESENTING,
  PHRASAL_VERBS,
  QUESTIONS,
  REACTIONS,
  SMALL_WORDS,
];

/**
 * Everyday phrases whose words would be refused alone ("sum it up", "good question", "one more
 * thing"), as `[pattern, plain words]`.
 */
export const SET_PHRASES = TABLES.flatMap(Object.entries).map(([plain, list]) => [
  new RegExp(`\\b${oneOf(list)}\\b`, 'g'),
  plain,
]);
