import { remember, word } from './choose-line.js';

/** How often a topic is drawn out by a question, earns a reaction, or has a term asked about. */
const CHANCES = {
  easy: { ask: 0.3, react: 0.45, puzzle: 0.6 },
  brisk: { ask: 0.12, react: 0.15, puzzle: 0 },
};
const NOTABLE_REACTION = 0.4;
/** A short show explains only what a listener could not guess. */
const GUESSABLE = ['headline', 'range'];

const termKey = ({ term }) => `term ${term}`;

/** The roles in which a topic is told. The cohosts take them in turn. */
export function formOf(topic, previous, { uses, random, brisk }) {
  const chance = CHANCES[brisk ? 'brisk' : 'easy'];
  if (topic.term && !uses.has(termKey(topic)) && !(brisk && GUESSABLE.includes(topic.term))) {
    const telling = previous?.topic.leadsIn ? 'answer' : 'say';
    return random() < chance.puzzle ? [telling, 'puzzle', 'explain'] : [telling, 'explain'];
  }
  if (previous?.topic.leadsIn) return ['answer'];
  // Two questions running would be an interview, and "and yet" does not answer one.
  const askable = previous?.parts[0].role !== 'ask' && topic.point !== 'against';
  const telling = askable && random() < chance.ask ? ['ask', 'answer'] : ['say'];
  const reaction = chance.react + (topic.traits.has('big') || topic.point ? NOTABLE_REACTION : 0);
  return random() < reaction ? [...telling, 'react'] : telling;
}

function partsOf(topic, form, { pair, ...context }) {
  const parts = [];
  for (const role of form) {
    const [speaker, listener] = parts.length % 2 ? [pair[1], pair[0]] : pair;
    const cue = role === 'answer' ? parts[0]?.reference : undefined;
    const part = word(role, { ...context, topic, speaker, listener, cue });
    if (part) parts.push(part);
    else if (['say', 'ask', 'answer'].includes(role)) return null;
  }
  return parts;
}

/**
 * Words a topic as a short exchange that `pair[0]` begins, and counts it in `uses`. Gives null
 * when the topic cannot be worded at all.
 */
export function exchangeOf(topic, form, context) {
  const unasked = ['say', ...form.slice(form.indexOf('answer') + 1)];
  const parts =
    partsOf(topic, form, context) ?? (form.includes('answer') && partsOf(topic, unasked, context));
  if (!parts) return null;
  const keys = parts.flatMap((part) => part.keys);
  if (form.includes('explain')) keys.push(termKey(topic));
  remember(context.uses, keys);
  return { topic, form, parts, keys };
}

/** Whoever reacts, or leads in, carries on; otherwise the other cohost takes the next topic. */
export const keepsTheFloor = ({ topic, parts }) => topic.leadsIn || parts.at(-1).role === 'react';
