import { spell } from '../forms/letters.js';
import { clockWords, dateWords, MONTHS } from '../forms/moments.js';
import { numberWords, ordinalWords, pairWords, yearWords } from '../forms/numbers.js';

const MONTH = `(${MONTHS.join('|')}|(?:Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)\\b\\.?)`;
const DAY = String.raw`(0?[1-9]|[12]\d|3[01])(?:st|nd|rd|th)?`;
const YEAR = String.raw`((?:19|20)\d\d)`;
// "In March 5% of stores closed" holds no date.
const NO_UNIT = String.raw`\b(?![.,:]\d|-[a-z]|\s?(?:%|percent|points?|million|billion|bps))`;
const ZONES = { E: 'Eastern', C: 'Central', M: 'Mountain', P: 'Pacific' };

const monthNamed = (name) => MONTHS.find((month) => month.startsWith(name.slice(0, 3)));
const shortYear = (year) => (year.length === 2 ? pairWords(year) : yearWords(year));
const period = (number, kind, year) =>
  `${ordinalWords(number)} ${/q/i.test(kind) ? 'quarter' : 'half'}${year ? ` ${shortYear(year)}` : ''}`;
const decade = (words) => words.replace(/y$/, 'ie').concat('s');
const rule = (source, say) => [new RegExp(source, 'g'), say];

/** Dates, times and reporting periods. */
export const CALENDAR_RULES = [
  rule(String.raw`\b${YEAR}-(0[1-9]|1[0-2])-${DAY}\b`, (_, year, month, day) =>
    dateWords({ month: MONTHS[month - 1], day, year }),
  ),
  rule(
    String.raw`\b${MONTH} ${DAY}-${DAY}${NO_UNIT}`,
    (_, month, day, last) =>
      `${dateWords({ month: monthNamed(month), day })} to ${ordinalWords(last)}`,
  ),
  rule(String.raw`\b${MONTH} ${DAY}${NO_UNIT}(?:,? ${YEAR}\b)?`, (_, month, day, year) =>
    dateWords({ month: monthNamed(month), day, year }),
  ),
  rule(String.raw`(?<![\w.,$€£])${DAY} ${MONTH},? ${YEAR}\b`, (_, day, month, year) =>
    dateWords({ month: monthNamed(month), day, year }),
  ),
  rule(String.raw`\b${MONTH}(?= ${YEAR}\b)`, (_, month) => monthNamed(month)),
  [
    /(?<![\w.,$€£])(0?\d|1[0-2])(?:[:.]?([0-5]\d))? ?([ap])(?:m\b|\.m\b(?:\.(?= \S))?)/gi,
    (_, hour, minute, half) => `${clockWords(hour, minute)} ${spell(`${half}m`)}`,
  ],
  [
    /\b([01]?\d|2[0-3]):([0-5]\d)\b(?!:)/g,
    (_, hour, minute) =>
      minute === '00'
        ? `${numberWords(hour)} ${hour > 12 ? 'hundred' : "o'clock"}`
        : clockWords(hour, minute),
  ],
  [/(?<=[AP] M,? )([ECMP])[SD]?T\b/g, (_, zone) => ZONES[zone]],
  [
    /\b(Q(?=[1-4])|H(?=[12]))([1-4])(?:(?: ?'|-| (?=20\d\d\b))(20\d\d|\d\d))?\b/g,
    (_, kind, number, year) => period(number, kind, year),
  ],
  [/\b([1-4])(Q|(?<=[12])H)'?(20\d\d|\d\d)?\b/g, (_, n, kind, year) => period(n, kind, year)],
  [/\bFY ?'?(20\d\d|\d\d)\b/g, (_, year) => `fiscal ${shortYear(year)}`],
  [/\b((?:1[89]|20)\d0)'?s\b/g, (_, year) => decade(yearWords(year))],
  [/(?<=\bthe )'?([2-9]0)s\b/g, (_, tens) => decade(numberWords(tens))],
  [
    /\b((?:19|20)\d\d)[-/]((?:19|20)?\d\d)\b(?![-/.,]\d|%)/g,
    (_, from, to) => `${yearWords(from)} to ${shortYear(to)}`,
  ],
];
