import {
  ASKING_WORDS,
  ATTRIBUTES,
  EMPHASIS,
  FILLERS,
  GRAMMAR,
  MODALS,
  PARTICLES,
  QUALITIES,
} from './modifiers.js';
import { MARKET_NOUNS, NEWS_NOUNS, PEOPLE, PERIODS, TALK, THINGS, TOPICS } from './nouns.js';
import { withS } from './verbs.js';

export { VERBS } from './verbs.js';

const classed = (list, name) => list.split(/\s+/).map((word) => [word, name ?? word]);

/** Each noun, singular and plural, to its class. */
export const NOUNS = new Map(
  [
    ...classed(THINGS, 'THING'),
    ...classed(TALK, 'TOPIC'),
    ...classed(TOPICS, 'TOPIC'),
    ...classed(NEWS_NOUNS, 'NEWS'),
    ...classed(MARKET_NOUNS, 'MARKET'),
    ...classed(PEOPLE, 'PERSON'),
    ...classed(PERIODS, 'PERIOD'),
  ].flatMap(([noun, name]) => [noun, withS(noun)].map((form) => [form, name])),
);

/** Every other word to its class. A word of grammar stands for itself. */
export const OTHER_WORDS = new Map([
  ...classed(QUALITIES, 'QUALITY'),
  ...classed(ATTRIBUTES, 'ATTRIBUTE'),
  ...classed(FILLERS, 'FILLER'),
  ...classed(EMPHASIS, 'EMPHASIS'),
  ...classed(ASKING_WORDS, 'ASKING'),
  ...classed(MODALS, 'MODAL'),
  ...classed(PARTICLES, 'PARTICLE'),
  ...classed(GRAMMAR),
]);
