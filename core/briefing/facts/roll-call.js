import { moveFacts, sequenceTrait } from './moves.js';
import { listOf, plain, topic, wordCount } from './phrases.js';
import { going } from './subjects.js';

/** How much the roll call says of a subject: its name and direction, its change, or its price too. */
export const DETAIL = { name: 0, change: 1, price: 2 };

const MOST_NAMES = 5;
const NAME_WORDS = 12;

function roomFor(subject, detail) {
  if (detail === DETAIL.price && subject.price) return 1;
  return detail === DETAIL.change && subject.pct ? 2 : MOST_NAMES;
}

/** Subjects that can share a sentence: one day, and no more names than an ear can hold. */
function chunksOf(subjects, detailOf) {
  const chunks = [];
  for (const subject of subjects) {
    const open = chunks.findLast(([first]) => !first.pct || first.when.text === subject.when.text);
    const names = [...(open ?? []), subject].map(({ name }) => name.spoken).join(' ');
    const fits = open && open.length < roomFor(open[0], detailOf(open[0]));
    if (fits && wordCount(names) <= NAME_WORDS) open.push(subject);
    else chunks.push([subject]);
  }
  return chunks;
}

function chunkTopic(chunk, previous, detail) {
  const [first, ...others] = chunk;
  const { traits, slots, term } = moveFacts(first);
  const priced = chunk.length === 1 && first.price && (detail === DETAIL.price || !first.pct);
  const paired = others.length === 1 && first.pct && detail === DETAIL.change;
  const shape = paired ? 'pair' : others.length ? 'list' : 'single';
  return topic('roll', {
    // A lone subject with its price is worded as a chapter's opening move is.
    ...(priced && { facts: 'move', term }),
    traits: [
      ...traits,
      shape,
      sequenceTrait(first, previous),
      others.every(({ pct }) => pct?.text !== first.pct?.text) && 'trailing',
    ],
    slots: {
      ...slots,
      when: previous?.when?.text === first.when?.text ? plain('') : first.when,
      names: listOf(chunk.map(({ name }) => name)),
      others: others.length ? listOf(others.map(({ name }) => name)) : null,
      otherPct: others[0]?.pct,
    },
  });
}

/** The subjects that go in `ways`, a sentence for each few of them, in that order. */
export function rollTopics(subjects, ways, detailOf) {
  const chunks = ways.flatMap((way) => chunksOf(going(subjects, way), detailOf));
  return chunks.map((chunk, at) => chunkTopic(chunk, chunks[at - 1]?.[0], detailOf(chunk[0])));
}
