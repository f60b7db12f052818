import { speakText } from '../../speech/index.js';
import { tidy } from '../../untrusted-text.js';
import { faultBetween, repliesToAFact } from './guard/neighbours.js';
import { faultOf } from './guard/sentence.js';

/** How a model calls the two cohosts, and refers to a chapter's facts. */
export const HOST_LABELS = ['A', 'B'];
export const factReference = (index) => `{f${index + 1}}`;

const FACT_REFERENCE = /\{f(\d+)\}/;
/** These only join a fact to its neighbour. A fact is a sentence of its own, so they are not said. */
const JOINING_WORDS =
  /^(?:(?:and|but|well|now|also|plus|meanwhile|okay|oh|\{[AB]\}\.?)(?:[ ,:]+|$))*$/i;
/** After a fact, its sentence may go on only with a new clause, or with the other cohost's name. */
const AFTER_FACT = /^(?:[.!]+| ?$|(?= [A-Z{])|[,;]? (?:and|but)\b|[,;](?= which| \{| $))/;

const capitalised = (text) => text.replace(/^[a-z](?![A-Z])/, (first) => first.toUpperCase());

const sentencesOf = (words, { beforeFact }) =>
  words
    .trim()
    .replace(/^which\b/, 'that')
    .split(/(?<=[.?!]) /)
    .filter((sentence) => !JOINING_WORDS.test(sentence))
    .map((sentence) => sentence.replace(/(?<![.?!])[,;:]?$/, beforeFact ? ':' : '.'));

function partsOf(segment, { facts, cohosts, name }) {
  const at = HOST_LABELS.indexOf(segment.speaker);
  const [speaker, other] = [cohosts[at].id, cohosts[1 - at]];
  const otherLabel = `{${HOST_LABELS[1 - at]}}`;

  function talkOf(sentence, next) {
    const fault = faultOf(sentence.replaceAll(otherLabel, 'friend'), { facts, name, next });
    const text = capitalised(sentence).split(otherLabel).join(other.name);
    const spoken = !fault && speakText(text.replace(/:$/, '.'));
    if (!spoken) return { fault: fault ?? 'no sure reading' };
    const wording = sentence
      .replace(/\{[AB]\}|[^\p{L}' ]/gu, '')
      .trim()
      .toLowerCase();
    return {
      talk: { speaker, role: 'talk', text, spoken, personal: true, author: 'model' },
      wording,
    };
  }

  // The pieces are words and facts' numbers, alternately.
  const pieces = tidy(segment.text)
    .replace(/ ?(?:[—–]|\.{3}) ?| - /g, ', ')
    .replace(/\p{L}+/gu, (word) => (word === other.name && !other.own ? otherLabel : word))
    .split(FACT_REFERENCE);
  return pieces.flatMap((piece, index) => {
    if (index % 2)
      return facts[piece - 1] ? { fact: facts[piece - 1], speaker } : { fault: 'no such fact' };
    if (index > 0 && !AFTER_FACT.test(piece)) return { fault: 'words added to a fact' };
    // Between two facts, "so" would make one the cause of the other.
    const words = piece.replace(index > 0 ? AFTER_FACT : /\bso,? $/i, '');
    const next = facts[pieces[index + 1] - 1];
    return sentencesOf(words, { beforeFact: Boolean(next) }).map((text) => talkOf(text, next));
  });
}

/**
 * A model's `{speaker, text}` segments as `parts`, each a `{fact, speaker}` or a `{talk, wording}`.
 * A fact is never inside a sentence of the model's, so no framing can change it. A segment with
 * any fault loses all its talk, and `faults` says why.
 */
export function readSegments(segments, chapter) {
  const parts = segments.flatMap((segment) =>
    partsOf(segment, chapter).map((part) => ({ ...part, segment })),
  );
  const faults = new Map();
  parts.forEach(({ talk, fault, segment }, at) => {
    const next = parts.slice(at).find(({ fact }) => fact)?.fact;
    const previous = chapter.facts[chapter.facts.indexOf(next) - 1];
    const found = fault ?? (talk && next && faultBetween(previous, talk.text, next));
    if (found) faults.set(segment, found);
    else if (talk && repliesToAFact(parts[at - 1]?.fact, talk))
      faults.set(segment, 'a verdict on a fact');
  });
  return {
    parts: parts.filter(({ fact, segment }) => fact || !faults.has(segment)),
    faults: [...faults.values()],
  };
}
