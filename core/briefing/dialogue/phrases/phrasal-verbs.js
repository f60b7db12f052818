import { regularFormsOf } from '../words/verbs.js';
import { END, START } from './parts.js';

/** Each particle, with the verbs that it makes into a way of telling. */
const PARTICLES = {
  up: 'bring brought call catch clear cue dig dug finish follow line look pull queue serve set size sum switch tee tidy total wrap',
  down: 'boil break jot narrow note pin run slow write wrote',
  out: 'call flesh laid lay map point round sort',
  off: 'cap finish kick lead rattle round start tick',
  ahead: 'go jump move press push',
  over: 'take',
  in: 'bring butt check chime fill slip sneak squeeze throw toss weigh zoom',
};

const OBJECT =
  '(?: (?:(?:this|that)(?: one)?|it|them|things|me|us|you|(?:the|my|that|this) (?!price|stock|market|share)[a-z]+)(?: all)?)?';
// "It broke down" and "things are looking up" give a direction, so a cohost must be the one who acts.
const BY_A_HOST =
  '(?<=(?:\\b(?:i|we|you|let us|let me)(?: (?:am|are|have|did|just|also|quickly|will|can|should|[a-z]+ to))*|\\bto|thanks? (?:you )?for|please) )';
const A_HOLDING = `(?:on stock|(?:[a-z]+ ){0,2}(?:more|some|money|shares?|position|stake|company)(?<!one more)${END})`;

export const PHRASAL_VERBS = {
  'tell us': Object.entries(PARTICLES)
    .map(([particle, list]) => {
      const verbs = list.split(' ');
      return `(?:${START}(?:${verbs.join('|')})|${BY_A_HOST}(?:${verbs.flatMap(regularFormsOf).join('|')}))${OBJECT} ${particle}(?! ${A_HOLDING})`;
    })
    .join(';'),
};
