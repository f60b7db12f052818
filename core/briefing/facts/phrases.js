import { toneOf } from '../../money/format.js';
import { sayNumber, sayPercent, speakText } from '../../speech/index.js';
import { isPlainLabel, tidy } from '../../untrusted-text.js';

/**
 * A phrase is `{text, spoken, personal?}`: its written form, its spoken form, and whether it holds
 * something that the listener typed. Plain words are the same in both forms.
 */
export const plain = (words) => ({ text: words, spoken: words });

export const join = (phrases, separator) => ({
  text: phrases.map(({ text }) => text).join(separator),
  spoken: phrases.map(({ spoken }) => spoken).join(separator),
  personal: phrases.some(({ personal }) => personal),
});

export const listOf = (phrases) =>
  phrases.length === 1
    ? phrases[0]
    : join([join(phrases.slice(0, -1), ', '), phrases.at(-1)], ' and ');

export const countOf = (count) => plain(sayNumber(count).spoken);

/** What the listener typed, or null if it would be heard as a figure, a move or a tip. */
export function typedName(name) {
  const spoken = name && isPlainLabel(name) && speakText(tidy(name))?.replace(/[.,]+$/, '');
  return spoken ? { text: tidy(name), spoken, personal: true } : null;
}

const WAYS = { gain: 'up', loss: 'down', flat: 'flat' };

/** 'up', 'down' or 'flat', by the rule that colours the screens; null when there is no figure. */
export const wayOf = (figure) => (figure == null ? null : WAYS[toneOf(figure, 2)]);

export const areOpposite = (way, other) => [way, other].sort().join() === 'down,up';

const DIRECTION_WORDS = {
  way: ['up', 'down'],
  rose: ['rose', 'fell'],
  risen: ['risen', 'fallen'],
  rise: ['rise', 'fall'],
  rises: ['rises', 'falls'],
  gain: ['gain', 'loss'],
  gained: ['gained', 'lost'],
  higher: ['higher', 'lower'],
  highest: ['highest', 'lowest'],
  high: ['high', 'low'],
  above: ['above', 'below'],
  best: ['best', 'worst'],
};

const directionSlots = (at) =>
  Object.fromEntries(Object.entries(DIRECTION_WORDS).map(([slot, two]) => [slot, plain(two[at])]));

const WAY_SLOTS = { up: directionSlots(0), down: directionSlots(1) };

/** The slots through which a line names a direction. Each is called by its rising word. */
export const waySlots = (way) => WAY_SLOTS[way];

/** `{pct}` and the direction's slots, made together so that they cannot disagree. */
export const changeSlots = (pct) => ({ pct: sayPercent(pct), ...waySlots(wayOf(pct)) });
