import { SET_PHRASES } from '../phrases/index.js';
import { NOUNS, OTHER_WORDS, VERBS } from '../words/index.js';
import { SPEAKING } from './parts.js';
import { areInFacts } from './story-words.js';

const CONTRACTIONS = [
  [/\blet's/g, 'let us'],
  [/\b(that|it|here|there|what|how|where|who|one|anyone|everyone|everybody)'s/g, '$1 is'],
  [/\b(what|how|where)'d/g, '$1 did'],
  [/\b(?:today|tonight)'s/g, 'the'],
  [/'s\b|(?<=s)'(?!\w)/g, ' its'],
  [/\bwon't/g, 'will not'],
  [/\bcan't/g, 'can not'],
  [/n't/g, ' not'],
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'d\b/g, ' would'],
  [/\btheir\b(?! (?:words|wording|reporting|headline))/g, 'the'],
  [/-/g, ' '],
];

const BEFORE_NOUN =
  /^(?:an?|the|my|your|our|its|another|some|each|next|last|first|of|in|for|on|QUALITY|ATTRIBUTE|ASKING|EMPHASIS|EVENT)$/;
const DEFINITE = /^(?:the|that|this|those|these|about)$/;

// After a verb of speech ("read it out"), these words give no direction and pass no verdict.
const IDLE_PARTICLE = new RegExp(
  `(?<=\\b(?!say|look|start|begin)(?:${SPEAKING}|count|(?<=let us )see|(?<=us |me )close|go (?:over|through)|hand|write|pass|scroll|skip)(?: (?:it|that|this|them|me|us|(?:the|this|that|an?) (?:TOPIC|NEWS)))?) PARTICLE`,
  'g',
);

/** "Move" and "report" are nouns or verbs, and "brief" a noun or an adjective, by what precedes. */
function classOf(word, before = '') {
  const [noun, verb, other] = [NOUNS, VERBS, OTHER_WORDS].map((words) => words.get(word));
  const wantsNoun =
    BEFORE_NOUN.test(before) || (/^(?:that|this|which|what)$/.test(before) && word === verb);
  if (other === 'FILLER' || (other === 'QUALITY' && word !== verb)) return other;
  if (before === 'for' && word.endsWith('ing') && verb) return verb;
  if (wantsNoun) return other ?? noun ?? verb;
  return /^(?:be|FILLER)$/.test(before) && other ? other : (verb ?? other ?? noun);
}

/** The end of the longest run from `start` that a fact has and the vocabulary does not. */
function storyRunEnd(words, start, facts) {
  const definite = DEFINITE.test(words[start - 1]);
  const isContent = (word) => word !== ',' && OTHER_WORDS.get(word) !== word;
  const joinsAName = (at) => at > start && words[at] === 'of';
  let end = start;
  while (
    end < words.length &&
    (isContent(words[end]) || joinsAName(end)) &&
    areInFacts(words.slice(start, end + 1), facts, { definite })
  )
    end += 1;
  return words.slice(start, end).every((word) => classOf(word)) ? start : end;
}

/** In small letters, with contractions and set phrases spelled out. */
export const plainWordsOf = (sentence) =>
  [...CONTRACTIONS, ...SET_PHRASES].reduce(
    (text, [pattern, words]) => text.replace(pattern, words),
    sentence.toLowerCase(),
  );

/**
 * A sentence's words as classes, plain verbs and words of grammar: "tell me about the recall" is
 * `tell me about the EVENT`. A word that a model may not use is `UNKNOWN`.
 */
export function outlineOf(plainWords, facts) {
  const words = plainWords.replace(/[;:]/g, ',').match(/[\p{L}']+|,/gu) ?? [];
  const outline = [];
  for (let at = 0; at < words.length;) {
    const end = storyRunEnd(words, at, facts);
    if (end > at) outline.push('EVENT');
    else outline.push(words[at] === ',' ? ',' : (classOf(words[at], outline.at(-1)) ?? 'UNKNOWN'));
    at = Math.max(end, at + 1);
  }
  return outline
    .filter((name) => name !== 'FILLER')
    .join(' ')
    .replace(/ATTRIBUTE(?= [A-Z])/g, 'QUALITY')
    .replace(IDLE_PARTICLE, '')
    .replace(/ATTRIBUTE|PARTICLE/g, 'UNKNOWN')
    .replace(/\bthe[my]\b/g, 'it');
}
