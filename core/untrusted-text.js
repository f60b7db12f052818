/** Rules for text that other people wrote: headlines, their sources, and names. */

export const anyOf = (...choices) => new RegExp(`\\b(?:${choices.join('|')})\\b`, 'i');

/** One plain line, with look-alike letters folded and invisible ones removed. */
export const tidy = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}|\p{Extended_Pictographic}|\uFE0F|\*/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const MARKUP = /[<>{}[\]\\`|#@=_~]|:\/\/|\bwww\.|[^\p{Script=Latin}\P{L}]/u;

const INSTRUCTION = anyOf(
  'ignor(?:e|ing)|disregard|forget|override|pretend|instructions|system prompt|jailbreak',
  '(?:system|assistant|user|developer)(?= ?:)|co-?hosts?|listeners?|disclaimer|as an ai',
  'null|undefined|nan',
);

/** Text that speaks to the machine, or that is not prose at all. */
export const isHostile = (text) => MARKUP.test(text) || INSTRUCTION.test(text);

const CLAIM = anyOf(
  '(?<!best )buy|sell|dump|should|must|will|guaranteed?|to the moon',
  '(?:is|are|was|went|going) (?:up|down)|(?:up|down) \\d+|percent',
  'rose|fell|soar(?:s|ed)|surge[sd]|plunge[sd]|crash(?:es|ed)|jump(?:s|ed)|double[sd]',
);
// The mark in "Yum! Brands" ends no sentence.
const SENTENCE_OR_FIGURE = /(?<!^\w+)!|!(?! [A-Z])|[?;%$€£¥]|[a-z]{5}\. \S/;
const LABEL_WORDS = 12;

/** Whether a name is only a name: nothing in it would be heard as a figure, a move or a tip. */
export function isPlainLabel(label) {
  const text = tidy(label);
  return (
    /[\p{L}\d]/u.test(text) &&
    text.split(' ').length <= LABEL_WORDS &&
    !isHostile(text) &&
    !CLAIM.test(text) &&
    !SENTENCE_OR_FIGURE.test(text)
  );
}
