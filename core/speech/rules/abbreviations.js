import { spell } from '../forms/letters.js';
import { numberWords } from '../forms/numbers.js';

const ROMAN = 'I II III IV V VI VII VIII IX'.split(' ');
const romanWords = (numeral) => numberWords(ROMAN.indexOf(numeral) + 1);
const PER_UNIT = {
  yr: 'a year',
  mo: 'a month',
  wk: 'a week',
  hr: 'an hour',
  oz: 'an ounce',
  bbl: 'a barrel',
  sh: 'a share',
  shr: 'a share',
  lb: 'a pound',
};
const SHORTENED = {
  Dept: 'Department',
  Secy: 'Secretary',
  Govt: 'Government',
  Fmr: 'Former',
  Intl: 'International',
  Mfg: 'Manufacturing',
  Qtr: 'Quarter',
  Ave: 'Avenue',
  Mr: 'Mister',
  Mrs: 'Missus',
  Jr: 'Junior',
  Bros: 'Brothers',
};
const SAINTS = 'Louis|Jude|James|Joe|John|Paul|Petersburg|George|Patrick|Mary|Lucia|Regis|Gobain';

const phrase = (source, words) => [new RegExp(String.raw`\b(?:${source})(?!\w)`, 'g'), words];

/** Abbreviations, whose dots must not be heard as the end of a sentence. */
export const ABBREVIATION_RULES = [
  // A capital A that is left after this is the letter, which the voices are told to stress.
  [/(?<!\b(?:Class|Series|Plan|Grade|[A-Z]) )(?<![\w&./-])A(?= (?![A-Z]\b)[\w$€£'])/g, 'a'],
  [
    /,? (?:& )?(?:Inc|Corp|Ltd|Co|N\.V|S\.A|S\.p\.A|L\.P|p\.l\.c)\b\.?(?![-\w])| (?:plc|PLC|LLC)\b/g,
    '',
  ],
  [/ ?\(The\)/g, ''],
  [/^(Analysis|Exclusive|Explainer|Factbox|Insight)-/g, '$1: '],
  phrase(String.raw`Amazon\.com`, 'Amazon'),
  [/(?<=\w)\.(com|net|org|co|news)\b/g, ' dot $1'],
  [/(?<=\w)\.(ai|io)\b/g, (_, ending) => ` dot ${spell(ending)}`],
  phrase(String.raw`P/E|PE(?= [Rr]atio)|(?<=\d[Xx] )PE`, 'price to earnings'),
  phrase('EPS', 'earnings per share'),
  phrase('Y[oO/]Y|y/y|yoy', 'year over year'),
  phrase('Q[oO/]Q|q/q', 'quarter over quarter'),
  phrase('YTD', 'year to date'),
  phrase(String.raw`[Vv][Ss]\.?|v\.`, 'versus'),
  phrase(String.raw`St\.?(?= (?:${SAINTS}))|(?<![A-Z\d]\w* )St\.(?= [A-Z])`, 'Saint'),
  phrase(String.raw`St\b\.?`, 'Street'),
  [
    /(?<!\.)\b([SN])\. ?(?=Korea|Africa|America)/g,
    (_, side) => (side === 'S' ? 'South ' : 'North '),
  ],
  phrase(String.raw`(${Object.keys(SHORTENED).join('|')})\.?`, (_, word) => SHORTENED[word]),
  phrase(String.raw`Dr\.`, 'Doctor'),
  phrase(String.raw`Rep\.`, 'Representative'),
  phrase(String.raw`Sen\.`, 'Senator'),
  phrase(String.raw`Gov\.`, 'Governor'),
  phrase(String.raw`[Ee]st\.`, 'estimate'),
  phrase(String.raw`[Aa]dj\.`, 'adjusted'),
  phrase(String.raw`[Aa]pprox\.`, 'about'),
  phrase(String.raw`e\.g\.`, 'for example'),
  phrase('w/', 'with'),
  phrase('AT&T', 'A T and T'),
  phrase('Bo[EJC]', spell),
  phrase('FTSE', 'Footsie'),
  phrase('SPDR', 'Spider'),
  phrase('NASDAQ', 'Nasdaq'),
  phrase('GAAP|Gaap', 'Gap'),
  // Alone, I and V are a word and a letter, and IV is a drip.
  [
    /(?<=\b(?:[Pp]hase|[Ss]tage|Part|Fund|Basel|Title|Tier|Mark|Gen|War)[ -](?:I{1,3}\/)?)(?:IV|I|V)\b/g,
    romanWords,
  ],
  [
    /\b(III?|VII{0,2}|IX)([ab])?\b/g,
    (_, numeral, part) => [romanWords(numeral), part?.toUpperCase()].join(' ').trim(),
  ],
  // Without its sign, a credit rating is a different one.
  [/(?<=\b(?:AA?|B{1,3}|CCC))-(?![\w-])/g, ' minus'],
  [
    new RegExp(String.raw`(?<=\w)/(${Object.keys(PER_UNIT).join('|')})\b`, 'gi'),
    (_, unit) => ` ${PER_UNIT[unit.toLowerCase()]}`,
  ],
  [/(?<=[\dA-Za-z])\/(share|barrel|ounce|gallon|ton|month|year|week|day|hour)\b/gi, ' per $1'],
  [/\b(?:[A-Z]\.){2,}|\b(?:[A-Z]\.)+[A-Z]\b/g, (initials) => spell(initials)],
  [/(?<=\b[A-Z][a-z]+ [A-Z])\.(?= [A-Z][a-z])/g, ''],
];
