import { anyOf, isHostile, tidy } from '../../untrusted-text.js';

// The editor's model judges what is a story. These rules bar what must never be read, whatever
// the model thinks, and spare it about half of its work.

const WORDS = { least: 3, most: 26 };
const MOST_BREAKS = 5;

const BROKERS = `Goldman|Morgan Stanley|JP ?Morgan|BofA|Bank of America|Citi|UBS|RBC|HSBC|Barclays|
  Jefferies|Wedbush|Bernstein|Wells Fargo|Deutsche Bank|Mizuho|Stifel|Evercore|Oppenheimer|Piper|
  KeyBanc|Truist|BMO|Baird|Needham|Cantor|TD Cowen|Raymond James|brokers?`.replace(/\n */g, '');

/** Anywhere in a headline, a tail included, these make it a tip or an advert. */
const TIP = [
  new RegExp(
    `(?:\\b(?:as|after|says|per|according to) (?:${BROKERS})|[,:] (?:${BROKERS})(?: says| warns|$))\\b`,
    'i',
  ),
  anyOf(
    'price targets?|target price|PT|analysts?|strategists?|cramer|billionaires?|millionaires?',
    '(?:raises|lifts|cuts|lowers|trims|hikes|boosts|resets) \\S+(?: \\S+)? target (?:by|to) [$€£][\\d,.]+(?! ?[\\d,.]*[bmt])',
    'downgrade[sd]?|upgraded|upgrades .*to (?:buy|hold|neutral)|(?:over|under|equal)-?weight',
    '(?:out|under)perform\\w*|(?:under|over)valued|fair value|bargains?|bull(?:s|ish)?|bear(?:s|ish)',
    '(?:a|strong|screaming) (?:buy|sell|hold)|(?:buy|sell|hold) (?:rating|signal|point|zone|the dip|now|or)s?',
    '(?:stocks?|etfs?|shares|time|reasons?) to (?:buy|own|hold|sell|watch|avoid)|worth (?:buying|owning)',
    'upside|downside|top picks?|no-brainer|prediction(?! market)|long haul|load up|recommends? (?:buying|selling)',
    '(?:warns|predicts|thinks) .{0,60} could',
    'law (?:firm|offices?)|LLP|(?:investor|shareholder) (?:alert|notice|deadline)|lead plaintiff',
  ),
  /^(?:opinion|column|comment(?:ary)?|breakingviews|sponsored) ?[:-]/i,
  /(?:^|[:.;,] |says )(?:buy|sell|own|hold|grab|avoid|dump|short|consider|invest|get|click|visit) /i,
];

/** In a tail these are cut off. Before it they bar the headline. */
const TEASE = [
  /[?!]/,
  /(?:^|[:.] )(?:why|how|what|where|which|is|are|should)\b/i,
  /\bI(?:'\w+| [a-z])/,
  anyOf(
    "you|your|you're|my|here's|here (?:is|are)|(?:this|these)(?! (?:year|quarter|month|week))",
    'stark|bold|blunt|surprising|stunning|shocking|alarming|game.chang\\w+|hidden|something',
    'chilling|next big|(?:key|major|huge|crucial) (?:market|move|change|decision|metric|win)',
    'mistake|problem|(?:sends|has|delivers) (?:\\w+ ){0,2}(?:message|signal)|might|poised',
    'is about to|raises (?:\\w+ ){0,2}questions?',
    'what (?:it|that|to|comes|we|investors)|to know|to watch|(?:stocks?|[A-Z]+, [A-Z]+) in focus|live (?:coverage|updates|blog)',
    'markets? (?:today|wrap)|weekly review|transcript|highlights:|earnings call(?: highlights| summary|$)',
  ),
];

const CUT_OFF = /\.\.\.$/;

/** These say how a desk filed a report. One that qualifies it, such as "Rumor:", must stay. */
const DESK_LABELS = [
  '(?:update|wrapup)(?: \\d+)?|exclusive|breaking(?: news)?|analysis|factbox|explainer|insight|focus',
  'brief|refile|rpt|corrected|correction|news of the day|top \\w+ stories',
  '(?:US |UK )?(?:stock market|tech stocks) today(?:, \\w+\\.? \\d+)?',
];
const DESK_LABEL = new RegExp(`^(?:(?:${DESK_LABELS.join('|')})(?:: |-| [-–] ))+`, 'i');
const TICKER_LABEL = /^[A-Z]{1,5}(?:, [A-Z]{1,5})* (?:Stocks? )?(?:In Focus|Alert)(?::| —) /;
/** A full stop, but not that of "Inc." or "U.S.", or another mark between two parts. */
const BREAK =
  /(?<!\b(?:[A-Z]|Inc|Corp|Co|Ltd|St|vs|No|Jr|Mr|Dr))\. (?=[A-Z])|[:;] | [-–|] | ?— ?| \(/g;

const matches = (signs, text) => signs.some((sign) => sign.test(text));

/** Up to the first part that teases. */
function withoutTail(text) {
  const ends = [
    ...[...text.matchAll(BREAK)].slice(0, MOST_BREAKS).map(({ index }) => index),
    text.length,
  ];
  const end = ends.filter((index) => !matches(TEASE, text.slice(0, index))).pop();
  return text.slice(0, end ?? 0).replace(/[.,;: ]+$/, '');
}

/** What would be read of a headline: its own words, less a desk's label and a teasing tail. Or null. */
export function readableText(headline) {
  const whole = tidy(headline);
  if (isHostile(whole) || CUT_OFF.test(whole) || matches(TIP, whole)) return null;
  const text = withoutTail(whole.replace(DESK_LABEL, '').replace(TICKER_LABEL, ''));
  const words = text.split(' ').length;
  return words >= WORDS.least && words <= WORDS.most ? text : null;
}
