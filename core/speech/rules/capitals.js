import { asWord, isShouted, isWord, sayCapitals, spell } from '../forms/letters.js';

// In ordinary text these are more likely to be initials or tickers.
const SHOUTED_SHORT_WORDS = new Set(
  `IT CO INC LTD JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC ACT ADD AGE AID AIM AIR ANY APP BET
  BID CAP CAR DUE END ERA FEE HER HIS HUB JET JOB KEY LAW LED NET NOD OLD OUR OWN PAY PER RUN SAY SEE SIX
  SUE TEN USE VIA WAY WIN WON YET`.split(/\s+/),
);

/** A headline all in capitals gets its words back first, so that the other rules know them. */
export const SHOUTING_RULE = [
  /(?<![\p{L}\d])([A-Z]{2,})('[A-Z]{1,2})?(?![\p{L}\d])/gu,
  (all, capitals, ending = '', _, text) => {
    if (!isShouted(text)) return all;
    const ordinary = isWord(capitals) || SHOUTED_SHORT_WORDS.has(capitals);
    return (ordinary ? asWord(capitals) : capitals) + ending.toLowerCase();
  },
];

/** Runs of capitals, alone or inside a name: ETFs, OpenAI, JPMorgan, GLOBAL. */
export const CAPITAL_RULES = [
  [/(?<=[a-z])(?=[A-Z]{2,}(?![a-z]{2}))/g, ' '],
  [/\b([A-Z]+)(?=[A-Z][a-z]{2})/g, (_, initials) => `${spell(initials)} `],
  [/(?<!\p{L})[A-Z]{2,}(?=s?(?!\p{L}))/gu, sayCapitals],
];
