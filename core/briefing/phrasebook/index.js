import bella from './cohosts/bella.js';
import emma from './cohosts/emma.js';
import felix from './cohosts/felix.js';
import george from './cohosts/george.js';
import marcus from './cohosts/marcus.js';
import nora from './cohosts/nora.js';
import priya from './cohosts/priya.js';
import theo from './cohosts/theo.js';
import comparisons from './common/comparisons.js';
import day from './common/day.js';
import fundamentals from './common/fundamentals.js';
import gains from './common/gains.js';
import moves from './common/moves.js';
import news from './common/news.js';
import rollCall from './common/roll-call.js';
import terms from './common/terms.js';

/*
 * A page of the phrasebook maps a heading to lines. The heading is a kind of line, then the
 * conditions under which they are true: 'move.react up big|huge !forex' is for reactions to a rise
 * that is big or huge, in anything but a currency. A line is also held back when the topic lacks
 * one of its {slots}. {fact} stands for one of the kind's '.fact' clauses.
 */
const COMMON = [day, gains, moves, fundamentals, news, rollCall, comparisons, terms];
const OWN = { nora, marcus, bella, theo, priya, emma, felix, george };

const conditionOf = (word) => ({
  wanted: !word.startsWith('!'),
  traits: word.replace('!', '').split('|'),
});

function linesOn(page, by) {
  return Object.entries(page).flatMap(([heading, templates]) => {
    const [kind, ...conditions] = heading.split(' ');
    return [templates].flat().map((template) => ({
      id: `${by ?? 'common'} ${kind} ${template}`,
      kind,
      by,
      template,
      conditions: conditions.map(conditionOf),
      slots: [...template.matchAll(/\{(\w+)\}/g)].map(([, slot]) => slot),
      // Facts can be told again in the same words. A flourish or a question is good only once.
      once: kind !== 'verb' && !kind.endsWith('.fact'),
    }));
  });
}

export const ALL_LINES = [
  ...COMMON.flatMap((page) => linesOn(page, null)),
  ...Object.entries(OWN).flatMap(([by, page]) => linesOn(page, by)),
];

const shelves = new Map();
for (const line of ALL_LINES) {
  const shelf = `${line.by} ${line.kind}`;
  const neighbours = shelves.get(shelf) ?? [];
  shelves.set(shelf, [...neighbours, { ...line, place: neighbours.length }]);
}

export const ownLines = (kind, cohostId) => shelves.get(`${cohostId} ${kind}`) ?? [];

/** The lines of a kind that a cohost may say of something with these traits. */
export const linesFor = (kind, cohost, traits) =>
  [...ownLines(kind, cohost.id), ...ownLines(kind, null)].filter(({ conditions }) =>
    conditions.every((each) => each.traits.some((trait) => traits.has(trait)) === each.wanted),
  );

export const sentencesOf = (template) => template.split(/(?<=[.?!]) /);
