import { spell } from '../forms/letters.js';
import {
  digitWords,
  numberWords,
  ordinalWords,
  pairWords,
  pluralWords,
  yearWords,
} from '../forms/numbers.js';
import { FIGURE, valueOf } from './amounts.js';

const STARTS_FIGURE = String.raw`(?=(?:[A-Z]{0,2}[$€£¥₹])?\.?\d)`;
const before = (sign, words) => [new RegExp(`${sign}${STARTS_FIGURE}`, 'g'), words];

/** Signs that belong to the figure after them, read while it is still a figure. */
export const PREFIX_RULES = [
  before('(?:±|\\+/-) ?', 'plus or minus '),
  before('(?<=^|[ (:,])-', 'minus '),
  before('(?<=^|[ (:,])\\+', 'plus '),
  before('[~≈] ?', 'about '),
  before('> ?', 'more than '),
  before('< ?', 'less than '),
  // Without a pause, "S&P 500 2% higher" is heard as five hundred two percent.
  [/(?<=\d) (?=[$€£¥]?\d)(?!(?:19|20)\d\d\b|\d\/)/g, ', '],
  [/(?:\bNo\. ?|#)(?=\d)/g, 'number '],
  [/(?<![\d.,])(\d{1,3}),(\d{1,2})(?= ?%)/g, '$1.$2'],
];

const FRACTIONS = {
  '1/2': 'one half',
  '1/3': 'one third',
  '2/3': 'two thirds',
  '1/4': 'one quarter',
  '3/4': 'three quarters',
};
const UNITS = {
  bp: 'basis points',
  bps: 'basis points',
  pct: 'percent',
  pt: 'point',
  pts: 'points',
  pp: 'percentage points',
  x: 'times',
  yr: 'year',
  yrs: 'years',
  nm: 'nanometer',
};
const MEASURES = {
  GW: 'gigawatt',
  MW: 'megawatt',
  GWh: 'gigawatt hour',
  MWh: 'megawatt hour',
  GB: 'gigabyte',
  TB: 'terabyte',
};
const ENDS_PHRASE = /^(?:$|[,.;:]| (?:of|in|by|to|for|from|at|and|with)\b)/i;
const COUNTED = /^[ -]?(?:percent|points?|basis|shares|jobs|workers|stores|units|people|times)\b/i;

/** "A 50 MW plant" is a "fifty megawatt plant", and "50 MW of power" is plural. */
function measureWords(all, figure, unit, offset, text) {
  const plural = figure !== '1' && ENDS_PHRASE.test(text.slice(offset + all.length));
  return `${figure} ${MEASURES[unit]}${plural ? 's' : ''}`;
}

/** Aircraft and cars: 737 is "seven thirty-seven", and 787-9 is no range. */
const modelRule = (model) => [
  new RegExp(String.raw`(${model})(?![,.]?\d|%)(s\b)?(-(?=\d))?`, 'g'),
  (_, digits, plural, dash) => {
    const words = `${numberWords(digits[0])} ${pairWords(digits.slice(1))}`;
    return ` ${plural ? pluralWords(words) : words} ${dash ? 'dash ' : ''}`;
  },
];

function figureWords(figure, offset, text) {
  const after = text.slice(offset + figure.length);
  if (/^(19|20)\d\d$/.test(figure) && !COUNTED.test(after)) return yearWords(figure);
  return /^0\d+$/.test(figure) ? digitWords(figure) : numberWords(valueOf(figure));
}

/** Every figure that is not money or a date. */
export const FIGURE_RULES = [
  modelRule(String.raw`(?<![\d,.])7[0-8]7(?:(?=X\b| (?:MAX|Max|Dreamliner))|(?<=\bBoeing.*))`),
  modelRule(String.raw`(?<=\bA)[23][1-8]\d|(?<=\bPorsche(?:'s)? )(?:911|718)`),
  // A version keeps its zero, which a quantity does not.
  [/(?<=\b[A-Z][\w']* \d)\.0(?![\d%Xx]|\.\d|-\d| ?(?:%|[Pp]ercent|pct|[Pp]oints?))/g, ' point oh'],
  [/(?<![\w.,])(\d+\.\d+|[2-9]|\d\d)X\b/g, '$1x'],
  [/\b24\/7\b/g, 'twenty-four seven'],
  [
    /\b(\d\d)\/(\d\d)\b(?!\/)/g,
    (both, a, b) => (Number(a) + Number(b) === 100 ? `${a} ${b}` : both),
  ],
  [/(?<![\d/.,] ?)\d\/\d(?= of\b)/g, (fraction) => FRACTIONS[fraction] ?? fraction],
  [/(?<=\d)(%?)-(?=\d)/g, '$1 to '],
  [/(?<=\d):(?=\d)/g, ' to '],
  [/ ?%/g, ' percent '],
  [new RegExp(`(?<=\\d)[ -]?(${Object.keys(UNITS).join('|')})\\b`, 'g'), (_, u) => ` ${UNITS[u]}`],
  [new RegExp(`(${FIGURE})[ -]?(${Object.keys(MEASURES).join('|')})\\b`, 'g'), measureWords],
  [/(?<![\d.,])([1-9]\d{0,5})(?:st|nd|rd|th)\b/g, (_, digits) => ordinalWords(digits)],
  // Model names such as H100, 5G and B2B.
  [/\b[A-Z]{2}(?=\d)/g, spell],
  [/(?<=\p{L})(?=\d)|(?<=\d)(?=\p{L})/gu, ' '],
  [/(?<=\d )[a-z]\b(?<! a)/g, (letter) => letter.toUpperCase()],
  // A slash between figures may be a date in either order, so its digits stay and the text is refused.
  [new RegExp(`(?<!\\d/)${FIGURE}(?!/\\d)`, 'g'), figureWords],
];
