import { phonemize } from 'phonemizer';
import { respell } from '#core/speech/pronunciation.js';

// eSpeak drops punctuation, which the model needs for its phrasing, so it is carried around it.
const PUNCTUATION = /((?:\s*[;:,.!?—…"()]+\s*)+)/;

const SPELLINGS = [
  [/[‘’]/g, "'"],
  [/[“”«»]/g, '"'],
  [/\s+/g, ' '],
  // "E T Fs" ends in the letter's plural, not in the letter S.
  [/(?<=[B-DF-HJ-NP-TV-Z])s\b/g, "'s"],
  [/\b([Yy])eah\b/g, "$1e'a"],
];

// Where eSpeak's symbols differ from those that the model was trained on.
const SYMBOLS = { ʲ: 'j', r: 'ɹ', x: 'k', ɬ: 'l' };
const SOUNDS = [
  [/[ʲrxɬ]/g, (symbol) => SYMBOLS[symbol]],
  [/(?<=\p{L})(?=hˈʌndɹɪd)/gu, ' '],
  [/ z(?!\p{L})/gu, 'z'],
];

const ACCENTS = {
  a: { language: 'en-us', sounds: [...SOUNDS, [/nˈaɪnti(?!ː)/g, 'nˈaɪndi']] },
  b: { language: 'en', sounds: SOUNDS },
};

const applyRules = (text, rules) =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

/** A Kokoro voice's id starts with its accent: `a` for American, `b` for British. */
export async function toPhonemes(text, voiceId) {
  const { language, sounds } = ACCENTS[voiceId[0]];
  let phonemes = '';
  for (const [index, part] of applyRules(respell(text), SPELLINGS)
    .trim()
    .split(PUNCTUATION)
    .entries()) {
    const isWords = index % 2 === 0 && part !== '';
    phonemes += isWords ? (await phonemize(part, language)).join(' ') : part;
  }
  return applyRules(phonemes, sounds).trim();
}
