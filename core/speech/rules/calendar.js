import { spell } from '../forms/letters.js';
import { clockWords, dateWords, MONTHS } from '../forms/moments.js';
import { numberWords, ordinalWords, pairWords, pluralWords, yearWords } from '../forms/numbers.js';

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
const rule = (source, say) => [new RegExp(source, 'g'), say];

/** "15-01-2025" has one reading. "05-01-2025" has two, so it keeps a sign that refuses the text. */
function numericDate(_, first, mark, second, year) {
  const [month, day] = [Number(first), Number(second)].sort((a, b) => a - b);
  const sure = year.length === 4 && MONTHS[month - 1] && day <= 31 && (day > 12 || day === month);
  return sure ? dateWords({ month: MONTHS[month - 1], day, year }) : `${first}/${second}/${year}`;
}

/** Dates, times and reporting periods. */
export const CALENDAR_RULES = [
  rule(String.raw`\b${YEAR}-(0[1-9]|1[0-2])-${DAY}\b`, (_, year, month, day) =>
    dateWords({ month: MONTHS[month - 1], day, year }),
  ),
  rule(String.raw`\b(\d\d?)([-/.])(\d\d?)\2((?:19|20)?\d\d)\b`, numericDate),
  rule(
    String.raw`\b${MONTH}( \d\d?)?-${MONTH}(?![a-z])`,
    (_, from, day = '', to) => `${monthNamed(from)}${day} to ${monthNamed(to)}`,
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
  // Jan and Mar are also names.
  [
    /\b(Feb|Apr|Aug|Sept|Oct|Nov|Dec|Jan(?=\.| [a-z]|$))\b(?:\.(?= ))?/g,
    (_, month) => monthNamed(month),
  ],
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
  [/\bFY?(?=Q[1-4])/g, 'fiscal '],
  [/\bCY ?(?=20\d\d\b)/g, ''],
  [
    /\b(Q(?=[1-4])|H(?=[12]))([1-4])(?:(?: ?'|-| (?=20\d\d\b))(20\d\d|\d\d))?\b/g,
    (_, kind, number, year) => period(number, kind, year),
  ],
  [/\b([1-4])(Q|(?<=[12])H)'?(20\d\d|\d\d)?\b/g, (_, n, kind, year) => period(n, kind, year)],
  [/\bFY ?'?(20\d\d|\d\d)\b/g, (_, year) => `fiscal ${shortYear(year)}`],
  [/\b((?:1[89]|20)\d0)'?s\b/g, (_, year) => pluralWords(yearWords(year))],
  [
    /(?<=\b(?:the|their|your|his|her|my|mid|early|late|low|high|upper)[ -])'?([2-9]0)'?s\b/gi,
    (_, tens) => pluralWords(numberWords(tens)),
  ],
  [
    /\b((?:19|20)\d\d)[-/]((?:19|20)?\d\d)\b(?![-/.,]\d|%)/g,
    (_, from, to) => `${yearWords(from)} to ${shortYear(to)}`,
  ],
];
