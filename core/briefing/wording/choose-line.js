import { seededRandom } from '../../random.js';
import { leastBy } from '../../sorting.js';
import { plain } from '../facts/phrases.js';
import { dayNumber, memoryKey } from '../facts/told.js';
import { linesFor } from '../phrasebook/index.js';

/** Talk, and a fact in a cohost's own manner, are not heard again for this long. */
const FLOURISH_DAYS = 14;
const OWN_MANNER_BONUS = 0.5;

/** "iShares" and "eBay" keep their small letter at the start of a sentence. */
const capitalised = (words) => words.replace(/^[a-z](?![A-Z])/, (first) => first.toUpperCase());

function filled(template, slots, form) {
  const spelled =
    slots.subject?.text === 'it' ? template.replace('{subject} is', "it's") : template;
  const words = spelled.replace(/\{(\w+)\}/g, (_, slot) => slots[slot][form]);
  return capitalised(words.replace(/[ ,]+(?=[,.:!])| (?= )/g, '').replace(/(?<=\.)\.$/, ''));
}

/** A full stop before a headline gives it the pause that quotation marks would. */
const forTheEar = (template) =>
  template.replace(/\b52\b/g, 'fifty-two').replace(': {headline}', '. {headline}');

/** A line of the phrasebook with its slots filled, as a phrase. */
export const fill = (line, slots) => ({
  text: filled(line.template, slots, 'text'),
  spoken: filled(forTheEar(line.template), slots, 'spoken'),
  personal: line.slots.some((slot) => slots[slot].personal),
});

const hashOf = (...parts) => Math.floor(seededRandom(...parts)() * 2 ** 32);

/**
 * Words a public fact about an instrument. The wording depends only on the instrument and its day,
 * so every listener's audio of it is the same, and the next day takes the next wording.
 */
export function wordShared(topic) {
  const { symbol, quote } = topic.subject;
  const inTurn = (kind, slots) => {
    const lines = linesFor(kind, { traits: topic.traits, slots });
    const turn = hashOf(symbol, kind, topic.headline) + dayNumber(Date.parse(quote.asOf));
    return lines[Math.abs(turn) % lines.length];
  };
  const verb = inTurn('verb', {});
  const slots = { ...topic.slots, moved: verb && plain(verb.template) };
  return fill(inTurn(topic.kind, slots), slots);
}

/**
 * Words a line of `kind` in the way that this listener has heard least lately, and never twice in a
 * show if it can be helped. Gives null for talk that has no fresh wording left.
 */
export function wordFresh(
  kind,
  topic,
  { manner, slots: more, isTalk },
  { heard, used, seed, now },
) {
  const slots = { ...topic.slots, ...more };
  const options = linesFor(kind, { traits: topic.traits, slots }, manner).flatMap((line) => {
    // A plain question about another company is another question; a flourish is the same one.
    const byText = isTalk && !line.manner && line.slots.length > 0;
    const words = byText ? filled(line.template, slots, 'text') : line.template;
    const isNamed = topic.subject && words.includes(topic.subject.short.text);
    const key = memoryKey(isNamed ? topic.subject.symbol : '', 'line', hashOf(words).toString(36));
    const days = Math.min(heard.daysSince(key), FLOURISH_DAYS + 1);
    const uses = used.filter((each) => each === line).length;
    if ((isTalk || line.manner) && (uses > 0 || days <= FLOURISH_DAYS)) return [];
    const staleness =
      100 * uses - days + seededRandom(seed, words)() - (line.manner ? OWN_MANNER_BONUS : 0);
    return { line, key, staleness };
  });
  const { line, key } = leastBy(options, ({ staleness }) => staleness) ?? {};
  return line ? { ...fill(line, slots), line, told: [[key, dayNumber(now)]] } : null;
}
