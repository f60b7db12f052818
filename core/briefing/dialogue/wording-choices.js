import { checkTalk } from './guard.js';

/** A small model reads slowly, so it is offered only a chapter's leading beats. */
const BEAT_IDS = ['a', 'b', 'c', 'd', 'e'];
const TALK_LINES = 2;

/** Headlines come after the figures and in their own order, so that none is heard as a cause. */
function ordersOf(beats) {
  const [first, ...others] = beats;
  const loose = others.filter(({ kind }) => kind !== 'news');
  const fixed = others.slice(loose.length);
  const turns = loose.length > 1 ? [0, 1, 2].slice(0, loose.length) : [0];
  return turns.map((by) =>
    [first, ...loose.slice(by), ...loose.slice(0, by), ...fixed].map(({ id }) => id),
  );
}

const referenceOf = ({ parts }) =>
  parts
    .filter(({ role }) => role !== 'explain')
    .map(({ reference }) => reference)
    .join(' / ');

/** A drafted chapter as beats with true wordings to choose from. The first is the code's own. */
export function menuOf({ exchanges, reword }) {
  const beats = exchanges.slice(0, BEAT_IDS.length).map((exchange, at) => {
    // The first line belongs to whoever did not end the last chapter, and so does what it leads into.
    const swapped = at > 0 && !exchanges[at - 1].topic.leadsIn;
    const wordings = [exchange, reword(exchange, { swapped })].filter(Boolean);
    const id = BEAT_IDS[at];
    const options = wordings.map((wording, n) => ({ id: `${id}${n + 1}`, wording }));
    return { id, kind: exchange.topic.kind, options };
  });
  return { beats, orders: ordersOf(beats), beyond: exchanges.slice(BEAT_IDS.length) };
}

/** What a model sees of a menu. Facts appear only as references, such as `{fact}`. */
export const offerOf = ({ beats, orders }) => ({
  speaker: beats[0].options[0].wording.parts[0].speaker.id,
  beats: beats.map(({ id, kind, options }) => ({
    id,
    gist: kind,
    options: options.map(({ id, wording }) => ({
      id,
      speaker: wording.parts[0].speaker.id,
      text: referenceOf(wording),
    })),
  })),
  orders,
});

function talkOf(line, { cohosts, talked }) {
  const speaker = cohosts.find(({ id }) => id === line.speaker);
  const names = cohosts.filter((each) => each !== speaker).map(({ name }) => name);
  if (!speaker || !checkTalk(line.talk, { names }).ok) return null;
  // Two lines that differ only in whom they address are one pattern.
  const sentences = line.talk
    .replaceAll(names[0], '')
    .toLowerCase()
    .split(/(?<=[.?!]) /);
  if (sentences.some((sentence) => talked.has(sentence))) return null;
  for (const sentence of sentences) talked.add(sentence);
  return { speaker, talk: line.talk };
}

/** Whether one cohost would say a third thing running. */
function makesAMonologue(said, next) {
  const speakers = said.flatMap((each) => each.parts ?? each).map(({ speaker }) => speaker);
  return speakers.length > 1 && speakers.slice(-2).every((each) => each === next.parts[0].speaker);
}

/**
 * What goes on air for a model's choice. Whatever it got wrong or left out is made good from the
 * code's own draft, so every beat is said exactly once.
 */
export function resolveChoice({ beats, orders, beyond }, choice, { cohosts, talked, allowTalk }) {
  const chosen = new Map();
  const talkAfter = [];
  for (const line of Array.isArray(choice.lines) ? choice.lines : []) {
    const beat = beats.find(({ options }) => options.some(({ id }) => id === line?.id));
    if (beat && !chosen.has(beat.id)) {
      chosen.set(beat.id, beat.options.find(({ id }) => id === line.id).wording);
    } else if (line?.talk && allowTalk && chosen.size > 0 && talkAfter.length < TALK_LINES) {
      const talk = talkOf(line, { cohosts, talked });
      if (talk) talkAfter.push({ after: [...chosen.keys()].at(-1), talk });
    }
  }
  const order = orders.find((each) => each.join() === [...chosen.keys()].join()) ?? orders[0];
  const said = [];
  for (const id of order) {
    const wordings = beats.find((beat) => beat.id === id).options.map(({ wording }) => wording);
    const wanted = chosen.has(id) ? { ...chosen.get(id), author: 'arranged' } : wordings[0];
    const relief =
      makesAMonologue(said, wanted) && wordings.find((each) => !makesAMonologue(said, each));
    said.push(
      relief || wanted,
      ...talkAfter.filter(({ after }) => after === id).map(({ talk }) => talk),
    );
  }
  return [...said, ...beyond];
}
