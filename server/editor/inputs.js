import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { Tensor } from 'onnxruntime-node';
import { MARK } from '#core/briefing/news/moves.js';
import { seededRandom } from '#core/random.js';
import { MOST_CUES, TERM_HASHES } from './sizes.js';
import { termsOf } from './terms.js';

const MOST_WORDS = 62;
export const TOKENS = { unknown: 100, start: 101, end: 102 };

/** Every company is read under one name, so that the model judges the sentence and not the firm. */
const STAND_IN = 'siemens';

/** What a token's letters do not say. The first token has the source's cue, and the last the style's. */
export const CUES = { none: 0, company: 1, capital: 2, capitals: 3, titleCase: 4, firstSource: 5 };

function cueOf(word) {
  if (word === MARK) return CUES.company;
  if (/^\W*[A-Z]{2}/.test(word)) return CUES.capitals;
  return /^\W*[A-Z]/.test(word) ? CUES.capital : CUES.none;
}

/** Gives `tokenize({marked, source})`: `{tokens: [{id, cue}], terms}`. Only `sources` have a cue. */
export async function loadTokenizer(path, sources) {
  const tokenizer = new Tokenizer(JSON.parse(await readFile(path, 'utf8')), {});
  const piecesOf = (word) =>
    tokenizer
      .encode(word === MARK ? STAND_IN : word, { add_special_tokens: false })
      .ids.map((id) => ({ id, cue: cueOf(word) }));

  return function tokenize({ marked, source }) {
    const known = sources.indexOf(source.toLowerCase());
    const words = marked.replaceAll(MARK, ` ${MARK} `).match(/\S+/g);
    const tokens = [
      { id: TOKENS.start, cue: known < 0 ? CUES.none : CUES.firstSource + known },
      ...words.flatMap(piecesOf).slice(0, MOST_WORDS),
      { id: TOKENS.end, cue: / [a-z]{5}/.test(marked) ? CUES.none : CUES.titleCase },
    ];
    const hashOf = (term) => Math.floor(seededRandom(term)() * TERM_HASHES);
    return { tokens, terms: termsOf({ marked, source }).map(hashOf) };
  };
}

/** The network's inputs for headlines of one length. It pools all their tokens, then the company's. */
export function inputsOf(headlines, { strength = 1 } = {}) {
  const [count, length] = [headlines.length, headlines[0].tokens.length];
  const tokens = headlines.flatMap((headline) => headline.tokens);
  const cues = new Float32Array(tokens.length * MOST_CUES);
  tokens.forEach(({ cue }, at) => (cues[at * MOST_CUES + cue] = 1));
  const terms = new Float32Array(count * TERM_HASHES);
  for (const [row, headline] of headlines.entries()) {
    for (const hash of headline.terms) terms[row * TERM_HASHES + hash] += 1;
  }
  const pools = headlines.flatMap((headline) => {
    const mentions = headline.tokens.map(({ cue }) => cue === CUES.company);
    const mentioned = mentions.filter(Boolean).length || 1;
    return [...mentions.map(() => 1 / length), ...mentions.map((is) => is / mentioned)];
  });
  const integers = (values, dims) => new Tensor(BigInt64Array.from(values, BigInt), dims);
  const ids = tokens.map(({ id }) => id);
  return {
    tokens: integers(ids, [count, length]),
    places: integers(headlines[0].tokens.keys(), [length]),
    cues: new Tensor(cues, [tokens.length, MOST_CUES]),
    pools: new Tensor(Float32Array.from(pools), [count, 2, length]),
    terms: new Tensor(terms, [count, TERM_HASHES]),
    strength: new Tensor(Float32Array.of(strength), []),
  };
}
