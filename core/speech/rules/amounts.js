import { DOLLAR_CODES, SPOKEN_CURRENCIES, unitOf } from '../forms/currencies.js';
import { moneyWords } from '../forms/money.js';
import { numberWords } from '../forms/numbers.js';

/** Western or Indian grouping. Any other comma or second point leaves digits, and so a refusal. */
export const FIGURE = String.raw`(?<!\d[.,]?)(?:(?:\d{1,3}(?:,\d{3}){1,5}|\d{1,2}(?:,\d\d){1,4},\d{3}|\d{1,18})(?:\.\d{1,24})?|(?<![\w.])\.\d{1,24})(?![.,]?\d)`;

export const valueOf = (figure) => figure.replaceAll(',', '');

const SCALES = {
  thousand: /^(k|thousand)$/i,
  million: /^(m|mm|mn|mln|mil|millions?)$/i,
  billion: /^(b|bn|bln|bil|billions?)$/i,
  trillion: /^(t|tn|trn|tln|trln|tril|trillions?)$/i,
  lakh: /^lakh$/i,
  crore: /^(cr|crore)$/i,
};
const SCALE_WORD = String.raw`[Tt]housand|(?:[MmBb]|[Tt]r)il(?:lions?)?|(?:M|B|TR)IL(?:LION)?|[MmBb][Ll]?[Nn]|[Tt][Rr]?[Ll]?[Nn]|MM|[Ll]akh|[Cc]r(?:ore)?`;
// A lone letter is a scale, as in "$5 B", unless it starts a word, as in "a $5 T-shirt".
const SCALE = String.raw`(?:[ -]?(?:${SCALE_WORD})|mm|[KkMmBbTt]| [KMBTkmb](?![-&'.]\w))\b`;
const scaleWord = (mark = '') =>
  Object.keys(SCALES).find((word) => SCALES[word].test(mark.replace(/^[ -]/, '')));

const SIGNS = {
  US$: 'USD',
  CA$: 'CAD',
  C$: 'CAD',
  AU$: 'AUD',
  A$: 'AUD',
  HK$: 'HKD',
  NZ$: 'NZD',
  NT$: 'TWD',
  MX$: 'MXN',
  S$: 'SGD',
  R$: 'BRL',
  $: 'USD',
  '€': 'EUR',
  '£': 'GBP',
  'UK£': 'GBP',
  'CN¥': 'CNY',
  'JP¥': 'JPY',
  '¥': 'JPY',
  '₹': 'INR',
  'Rs.': 'INR',
  Rs: 'INR',
  '₩': 'KRW',
  '₺': 'TRY',
  '₪': 'ILS',
  '₽': 'RUB',
  '₿': 'BTC',
  RMB: 'CNY',
};
// These codes are more often a company, a word or a coin whose price follows: "AMD 5", "BTC 100K".
const CODES = SPOKEN_CURRENCIES.filter((code) => !/^(AMD|COP|PEN|MAD|RON|PHP|BTC|ETH)$/.test(code));
const PREFIX = [...Object.keys(SIGNS).map((sign) => sign.replace(/[$.]/g, '\\$&')), ...CODES].join(
  '|',
);
const SUFFIX = [...CODES, 'BTC', 'ETH', '€', '\\$', '£'].join('|');

const DETERMINER = /(?:\b(?:an?|its|their|his|her)|(?<!\b(?:it|that|he|she|what|there))'s) $/i;
const LINKING_WORD =
  /^ (?:worth|in|of|for|to|from|on|at|as|by|with|and|or|after|before|per|an?|the|is|was|this)\b/i;
const PRICED_NOUN =
  /^(?: [\p{L}-]+){0,2}? (?:deal|loan|plan|investment|buyback|bid|offer|fine|settlement|contract|acquisition|stake|fund|bond|takeover|merger|valuation|price target|market cap|mark|level|bet|order|IPO|loss|profit|charge|payout|dividend|club|company|stock|package|project|plant|factory|lawsuit|penalty|sale|offering|push|round|budget|backlog|program|campus|facility|expansion|commitment|buyout|purchase|verdict|writedown|financing)\b/iu;

/** "A $1.4 billion loan" is a "billion dollar loan"; "$1.4 billion in loans" stays plural. */
const describesNoun = (before, after) =>
  /^ \p{L}/u.test(after) &&
  !LINKING_WORD.test(after) &&
  (DETERMINER.test(before) || PRICED_NOUN.test(after));

function amountWords(figure, scale, currency, singular) {
  const value = valueOf(figure);
  if (!scale && !(singular && /^\d+$/.test(value))) return moneyWords(value, currency);
  const { one, many } = unitOf(currency);
  return [numberWords(value), scale, singular ? one : many].filter(Boolean).join(' ');
}

function sayAmount(match, ...details) {
  const [offset, text, { sign, minus, figure, scale, upper, upperScale, plus, code }] =
    details.slice(-3);
  const currency = code ?? SIGNS[sign] ?? sign;
  const singular = describesNoun(text.slice(0, offset), text.slice(offset + match.length));
  const more = plus ? ' plus' : '';
  if (!upper) {
    return `${minus ? 'minus ' : ''}${amountWords(figure, scaleWord(scale), currency, singular)}${more} `;
  }
  // In "$5-10 million" the scale is both ends'; in "$900-$1.2B" the ear is left to judge, as the eye is.
  const lower = upperScale
    ? [numberWords(valueOf(figure)), scaleWord(scale)].filter(Boolean).join(' ')
    : amountWords(figure, scaleWord(scale), currency, false);
  return `${minus ? 'minus ' : ''}${lower} to ${amountWords(upper, scaleWord(upperScale), currency, singular)}${more} `;
}

const AMOUNT = `(?<figure>${FIGURE})(?<scale>${SCALE})?`;
const scaled = (_, figure, scale) => `${numberWords(valueOf(figure))} ${scaleWord(scale)}`;

/** Money, and counts with a scale. */
export const AMOUNT_RULES = [
  // In "$3 to $4 billion" the scale is both ends', so the first must not be heard as three dollars.
  [
    new RegExp(
      `([$€£])(${FIGURE}) (to|and(?<=[Bb]etween \\S+ and)) \\1?(${FIGURE})(?=${SCALE})`,
      'g',
    ),
    (all, sign, lower, link, upper) =>
      Number(valueOf(lower)) < Number(valueOf(upper)) ? `${lower} ${link} ${sign}${upper}` : all,
  ],
  [
    new RegExp(
      String.raw`(?<![A-Za-z/])(?<sign>${PREFIX}) ?(?<minus>-)?${AMOUNT}` +
        String.raw`(?:-(?:\k<sign>|\$)?(?<upper>${FIGURE})(?<upperScale>${SCALE})?(?!%|-[a-z]))?` +
        String.raw`(?![A-Za-z%])(?<plus>\+)?` +
        String.raw`(?:(?<=\$[^$€£¥]*) \(?(?<code>${DOLLAR_CODES.join('|')})\b\)?| (?:[Dd]ollars?|\k<sign>)(?![\w.]?\w| [A-Z]))?`,
      'g',
    ),
    sayAmount,
  ],
  [new RegExp(String.raw`(?<![A-Za-z$€£])${AMOUNT} ?(?<sign>${SUFFIX})(?![\w/])`, 'g'), sayAmount],
  [new RegExp(`(${FIGURE})p\\b`, 'g'), (_, figure) => `${numberWords(valueOf(figure))} pence`],
  [
    new RegExp(`(${FIGURE})(?:¢|c\\b)`, 'g'),
    (_, figure) => `${numberWords(valueOf(figure))} cents`,
  ],
  // 3M is a company, and 4K, 8K, 10K and 401K are screens, filings and pensions.
  [
    /(?<![\w.,])(3|4|8|10|401)\(?((?<=3)M|(?<!3\(?)[Kk])\b\)?/g,
    (_, n, k) => `${n} ${k.toUpperCase()}`,
  ],
  [/\b401 K(?=s?\b)/g, 'four oh one K'],
  [new RegExp(`(?<=\\d[KkMB]?)-(?=${FIGURE}${SCALE})`, 'g'), ' to '],
  [new RegExp(`(?<![A-Za-z]-?)(${FIGURE})([ -]?(?:${SCALE_WORD})|[KkMB])\\b`, 'g'), scaled],
];
