import background from './facts/background.js';
import caveats from './facts/caveats.js';
import milestones from './facts/milestones.js';
import moves from './facts/moves.js';
import positions from './facts/positions.js';
import result from './facts/result.js';
import stories from './facts/stories.js';
import totals from './facts/totals.js';
import handOffs from './hand-offs.js';
import bubbly from './manners/bubbly.js';
import courteous from './manners/courteous.js';
import dry from './manners/dry.js';
import precise from './manners/precise.js';
import sporting from './manners/sporting.js';
import theatrical from './manners/theatrical.js';
import veteran from './manners/veteran.js';
import warm from './manners/warm.js';
import questions from './questions.js';

/*
 * A page of the phrasebook maps a heading to lines. The heading is a kind of line, then the traits
 * that make them true: 'move.react up big|huge !neutral' is for reactions to a rise that is big or
 * huge, in anything but a currency. A line also needs the topic to have all of its {slots}.
 * A topic's kind holds its fact; `.ask` leads up to it, `.react` follows it, and `.open` starts a
 * kind of chapter.
 */
const FACTS = [result, moves, milestones, stories, background, positions, totals, caveats];
const MANNERS = { warm, veteran, bubbly, sporting, precise, dry, theatrical, courteous };

const conditionOf = (word) => ({
  wanted: !word.startsWith('!'),
  traits: word.replace('!', '').split('|'),
});

function linesOn(page, manner) {
  return Object.entries(page).flatMap(([heading, templates]) => {
    const [kind, ...conditions] = heading.split(' ');
    return [templates].flat().map((template) => ({
      kind,
      manner,
      template,
      conditions: conditions.map(conditionOf),
      slots: [...template.matchAll(/\{(\w+)\}/g)].map(([, slot]) => slot),
    }));
  });
}

export const ALL_LINES = [
  ...[...FACTS, questions, handOffs].flatMap((page) => linesOn(page)),
  ...Object.entries(MANNERS).flatMap(([manner, page]) => linesOn(page, manner)),
];

const linesByKind = new Map(ALL_LINES.map(({ kind }) => [kind, []]));
for (const line of ALL_LINES) linesByKind.get(line.kind).push(line);

/** The lines of a kind that are true of a topic: everyone's, and those of `manner`. */
export const linesFor = (kind, { traits, slots }, manner) =>
  (linesByKind.get(kind) ?? []).filter(
    (line) =>
      (!line.manner || line.manner === manner) &&
      line.conditions.every((each) => each.traits.some((one) => traits.has(one)) === each.wanted) &&
      line.slots.every((slot) => slots[slot]),
  );
