import { digitWords } from './numbers.js';

/** "ETF" as "E T F". Digits are read one by one, and anything else is dropped. */
export const spell = (code) =>
  [...code.toUpperCase().replace(/[^A-Z0-9]/g, '')]
    .map((sign) => (/\d/.test(sign) ? digitWords(sign) : sign))
    .join(' ');

const ONSET = '(?:S?[CP][LR]|S?TR|[BFG][LR]|[DW]R|[CPSTW]H|[ST]HR|S[CKLMNPTW]|TW|KN|S?QU|[^AEIOU])';
const VOWEL = '(?:E[AEUI]|O[AOUI]|A[IU]|I[AEO]|U[AE]|[AEIOUY])';
const CODA =
  '(?:[LNRS][DKT]|[LNRTW]?[CGST]H|(?:[BCFPX]|GH|RS)T|CK|L[FLMP]|SS|FF|XX|ZZ|M[BP]|NG|R(?:[BLMNP]|LD)|WN|[^AEIOUJQ])S?';
const PRONOUNCEABLE = new RegExp(`^(?:${ONSET}?${VOWEL}(?:${CODA})?){1,3}$`);

const SHORT_WORDS = new Set(
  `AN AS AT BE BY DO GO IF IN IS MY NO OF ON OR SO TO UP WE ALL AND ARE ARK ARM BAN BIG BUT BUY CAN
  CUT DAY DOW FED FOR GAS GET HAS HIT HOW ITS LOW NEW NOT NOW OFF OIL ONE OUT SET TAX THE TOP TWO
  MAX WAR WAS WHY YOU CAC DAX VIX OPEC REIT`.split(/\s+/),
);
const ALWAYS_SPELLED = new Set(['USDA', 'USDT', 'USDC', 'OECD', 'IAEA', 'NYSE', 'FOMC', 'ICYMI']);

/** Whether capitals are a word in large type (NIKE, GLOBAL) and not initials (HSBC, CEO). */
export function isWord(capitals) {
  if (SHORT_WORDS.has(capitals)) return true;
  if (capitals.length < 4 || ALWAYS_SPELLED.has(capitals)) return false;
  return PRONOUNCEABLE.test(capitals) || /^(?=.{6}).*[AEIOUY].*[AEIOUY]/.test(capitals);
}

/** Whether a text is a sentence in capitals, and not a few initials. */
export const isShouted = (text) =>
  !/[a-z]{3}/.test(text) && text.match(/[A-Z]{2,}/g)?.filter(isWord).length > 1;

export const asWord = (capitals) => capitals[0] + capitals.slice(1).toLowerCase();

/** A run of capitals as a person would read it. */
export const sayCapitals = (capitals) => (isWord(capitals) ? asWord(capitals) : spell(capitals));
