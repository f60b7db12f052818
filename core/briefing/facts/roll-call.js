import { wordCount } from '../../speech/index.js';
import { moveFacts, sequenceTrait } from './moves.js';
import { listOf, plain, topic } from './phrases.js';
import { going } from './subjects.js';

/**
 * How much the roll call says of a subject: only its name and direction; its change, as the head of
 * a list of smaller moves; its change; or its price too.
 */
export const DETAIL = { name: 0, heading: 1, change: 2, price: 3 };

const MOST_NAMES = 5;
/** Spoken words that a sentence's names may take, without and with a figure beside them. */
const NAME_WORDS = { bare: 17, figured: 12 };

function roomFor(subject, detail) {
  if (detail === DETAIL.price && subject.price) return 1;
  return detail === DETAIL.change && subject.pct ? 2 : MOST_NAMES;
}

/** Subjects that can share a sentence: no more than an ear can hold, and one day to a figure. */
function chunksOf(subjects, detailOf) {
  const isBare = ([first]) => !first.pct || detailOf(first) === DETAIL.name;
  const takes = (chunk, subject) => {
    const [first] = chunk;
    const words = wordCount([...chunk, subject].map(({ name }) => name.spoken).join(' '));
    return (
      chunk.length < roomFor(first, detailOf(first)) &&
      words <= NAME_WORDS[isBare(chunk) ? 'bare' : 'figured'] &&
      (isBare(chunk) || first.when.text === subject.when.text)
    );
  };
  const chunks = [];
  for (const subject of subjects) {
    const open = chunks.findLast(
      (chunk) => isBare(chunk) || chunk[0].when.text === subject.when.text,
    );
    if (open && takes(open, subject)) open.push(subject);
    else chunks.push([subject]);
  }
  return chunks;
}

function shapeOf([first, ...others], detail) {
  if (!others.length) return 'single';
  if (!first.pct) return 'list';
  if (detail === DETAIL.name) return 'bare';
  return detail === DETAIL.change ? 'pair' : 'list';
}

function chunkTopic(chunk, previous, detailOf) {
  const [first, ...others] = chunk;
  const { traits, slots, term } = moveFacts(first);
  const detail = detailOf(first);
  const priced = chunk.length === 1 && first.price && (detail === DETAIL.price || !first.pct);
  const dayIsKnown =
    previous?.every(({ when }) => when?.text === first.when?.text) &&
    shapeOf(previous, detailOf(previous[0])) !== 'bare';
  const oneDay = chunk.every(({ when }) => when?.text === first.when?.text);
  return topic('roll', {
    // A lone subject with its price is worded as a chapter's opening move is.
    ...(priced && { facts: 'move', term }),
    traits: [
      ...traits,
      shapeOf(chunk, detail),
      sequenceTrait(first, previous?.[0]),
      others.every(({ pct }) => pct?.text !== first.pct?.text) && 'trailing',
    ],
    slots: {
      ...slots,
      when: dayIsKnown || !oneDay ? plain('') : first.when,
      names: listOf(chunk.map(({ name }) => name)),
      others: others.length ? listOf(others.map(({ name }) => name)) : null,
      otherPct: others[0]?.pct,
    },
  });
}

/** The subjects that go in `ways`, a sentence for each few of them, in that order. */
export function rollTopics(subjects, ways, detailOf) {
  const chunks = ways.flatMap((way) => chunksOf(going(subjects, way), detailOf));
  return chunks.map((chunk, at) => chunkTopic(chunk, chunks[at - 1], detailOf));
}
