import { isPlainLabel } from '../untrusted-text.js';
import { titleOf } from './forms/titles.js';
import { ABBREVIATION_RULES } from './rules/abbreviations.js';
import { AMOUNT_RULES } from './rules/amounts.js';
import { CALENDAR_RULES } from './rules/calendar.js';
import { CAPITAL_RULES, SHOUTING_RULE } from './rules/capitals.js';
import { FIGURE_RULES, PREFIX_RULES } from './rules/figures.js';
import { tickerRules } from './rules/tickers.js';
import { SIGN_RULES, TIDY_RULES } from './rules/tidy.js';

const SPEAKABLE = /^[\p{Script=Latin} ,.?!:;'-]*$/u;
const ADDRESS = /:\/\/|\bwww\.|\w@\w/;
// "1 234" may be one figure or two, and "($0.45)" is a loss unless it restates the amount before it.
const DOUBTFUL_FIGURE =
  /(?<![\d.,])\d{1,3}\s\d{3}(?![\d%])|[$€£]\(\d|(?<!(?:\d[a-z]{0,3}|illion|euros|yen|yuan|pounds) )\([$€£][\d.,]+\s?[a-z]*\)/i;
const MAX_LENGTH = 4000;

// Order matters: each group reads what the ones before it have left.
const READING_RULES = [
  SHOUTING_RULE,
  ...ABBREVIATION_RULES,
  ...PREFIX_RULES,
  ...CALENDAR_RULES,
  ...AMOUNT_RULES,
  ...FIGURE_RULES,
  ...CAPITAL_RULES,
  ...SIGN_RULES,
];

const NAME_RULES = READING_RULES.filter((rule) => !AMOUNT_RULES.includes(rule));

function read(text, rules) {
  if (text.length > MAX_LENGTH || ADDRESS.test(text) || DOUBTFUL_FIGURE.test(text)) return null;
  const spoken = [...TIDY_RULES, ...rules].reduce(
    (sofar, [pattern, words]) => sofar.replace(pattern, words),
    text.normalize('NFC'),
  );
  return SPEAKABLE.test(spoken) ? spoken : null;
}

/** A name holds no ticker to look up and no money ("Top 40 USD"), and it ends no sentence. */
export const speakName = (name) => read(name, NAME_RULES)?.replace(/[.?!:;]/g, '') ?? null;

/** The listener's own pronunciation, unless it would be heard as more than a name. */
export const speakOwnName = ({ sayAs }) =>
  (sayAs && isPlainLabel(sayAs) && speakName(sayAs)) || null;

function withOwnName(spoken, instrument) {
  const own = speakOwnName(instrument);
  const usual = own && speakName(titleOf(instrument)?.replace(/^the /, '') ?? instrument.symbol);
  // A spoken name holds only letters, spaces, commas, hyphens and apostrophes: nothing to escape.
  return usual ? spoken.replace(new RegExp(`(?<!\\p{L})${usual}(?!\\p{L})`, 'gu'), own) : spoken;
}

/**
 * Any text as words, with every figure at its exact value, and `instruments` called by their names
 * or their `sayAs`. Null when something in it has no sure reading: silence beats a wrong figure.
 */
export function speakText(text, { instruments = [] } = {}) {
  const spoken = read(text, [...tickerRules(instruments), ...READING_RULES]);
  return spoken && instruments.reduce(withOwnName, spoken);
}
