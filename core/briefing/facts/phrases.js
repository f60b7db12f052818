import { toneOf } from '../../money/format.js';
import { sayNumber } from '../../speech/index.js';

/** A phrase has a written and a spoken form; plain words are the same in both. */
export const plain = (words) => ({ text: words, spoken: words });

export const join = (phrases, separator) => ({
  text: phrases.map(({ text }) => text).join(separator),
  spoken: phrases.map(({ spoken }) => spoken).join(separator),
});

export const listOf = (phrases) =>
  phrases.length === 1
    ? phrases[0]
    : join([join(phrases.slice(0, -1), ', '), phrases.at(-1)], ' and ');

export const countOf = (count) => plain(sayNumber(count).spoken);

export const allOf = (count) => plain(count === 2 ? 'both' : `all ${countOf(count).spoken}`);

const WAYS = { gain: 'up', loss: 'down', flat: 'flat' };

/** 'up', 'down' or 'flat', by the rule that colours the screens; null when there is no figure. */
export const wayOf = (figure) => (figure == null ? null : WAYS[toneOf(figure, 2)]);

const WAY_WORDS = {
  up: { way: 'up', rose: 'rose', higher: 'higher', gain: 'gain', gains: 'gains', green: 'green' },
  down: { way: 'down', rose: 'fell', higher: 'lower', gain: 'loss', gains: 'losses', green: 'red' },
};

/** The slots through which a line names a direction. Each is called by its rising word. */
export const waySlots = (way) =>
  Object.fromEntries(
    Object.entries(WAY_WORDS[way] ?? {}).map(([slot, word]) => [slot, plain(word)]),
  );

/**
 * One thing that the cohosts can say. `kind` names its lines in the phrasebook, `traits` are what
 * is true of it, and `slots` hold its names and figures. Falsy traits and slots are left out.
 */
export const topic = (kind, { traits = [], slots = {}, ...rest } = {}) => ({
  kind,
  traits: new Set(traits.filter(Boolean)),
  slots,
  about: [],
  ...rest,
});
