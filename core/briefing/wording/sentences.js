import { splitSentences } from '../../speech/index.js';

/** "iShares" and "eBay" keep their small letter at the start of a sentence. */
const capitalised = (sentence) =>
  sentence.replace(/^[a-z](?![A-Z])/, (first) => first.toUpperCase());

function filled(template, slots, form) {
  const words = template.replace(/\{(\w+)\}/g, (_, slot) => slots[slot][form]);
  return capitalised(
    words.replace(/[ ,]+(?=[,.:!])| (?= )/g, '').replace(/^[ ,]+|(?<=\.)\.$/g, ''),
  );
}

/** A headline is voiced as a sentence of its own, which gives it the pause that quotes would. */
const forTheEar = (template) =>
  template.replace(/\b52\b/g, 'fifty-two').replace(': {headline}', '. {headline}');

/** One sentence of the phrasebook with its slots filled, in both forms. */
export const fill = (template, slots) => ({
  text: filled(template, slots, 'text'),
  spoken: filled(forTheEar(template), slots, 'spoken'),
});

/** Lines in order, as turns: neighbours by one speaker become one segment, so turns alternate. */
export function segmentsOf(lines, chapter) {
  const turns = [];
  for (const line of lines) {
    if (turns.at(-1)?.[0].speaker === line.speaker) turns.at(-1).push(line);
    else turns.push([line]);
  }
  return turns.map((turn) => ({
    speaker: turn[0].speaker.id,
    text: turn.map(({ text }) => text).join(' '),
    spoken: turn.map(({ spoken }) => spoken).join(' '),
    author: ['model', 'arranged', 'code'].find((by) => turn.some(({ author }) => author === by)),
    chapter,
    sentences: turn.flatMap(({ spoken, personal, whole }) =>
      (whole ? [spoken] : splitSentences(spoken)).map((each) => ({ spoken: each, personal })),
    ),
  }));
}
