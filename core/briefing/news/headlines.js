import { recentNews } from '../../market/quotes.js';
import { speakText, wordCount } from '../../speech/index.js';
import { reportsAnEvent } from './events.js';
import { sortedBy } from '../../sorting.js';
import { anyOf, isHostile, isPlainLabel, tidy } from '../../untrusted-text.js';

const MIN_WORDS = 3;
const MAX_SPOKEN_WORDS = 30;

const DEAL = '(?<!(?:agrees?|deal|talks|bid|offers?|plans?) to )';
const BUSINESS =
  '(?<!(?:sales|revenues?|profits?|earnings|income|orders|deliveries|shipments|output|production|' +
  'demand|imports|exports|inflation|costs|subscribers|users|traffic|volumes?|margins?) )';

/** Each reason not to read a headline, with what gives it away. */
const FAULTS = {
  question: [/[?!]/, /(?:^|: )(?:why|how|what|where|which|who|is|are|can|do|does)\b/i],
  tip: [
    anyOf(
      `${DEAL}(?:(?<!best )buy|sell)(?! back)|buying|selling|(?:to|worth) own(?:ing)?|accumulate`,
      '(?:a|and|or|at) hold|hold (?:on|onto|for|forever|tight)|invest in (?:now|today)|right now|how to',
      'bets?|betting|picks?|bargains?|cheap(?:est)?|(?:under|over)valued|intrinsic|fair value',
      'should|must|need to|to know|to watch|to consider|to avoid|time to|worth (?:a|it|your)',
      'best(?! buy)|worst|hot|trending|no-brainer|millionaires?|rich|opportunit(?:y|ies)|screaming',
      "stocks (?:to|that|with|for|in)|(?:growth|value|dividend|penny|top|meme) stocks?|don't|dump",
      'trade idea|option activity|aristocrats?|investors|reasons?|load up|too late|before it',
      'investing|trading (?:tip|plan|strateg\\w+)|winners|must-have|steal|gem|smart money|entry point|(?:go|going|stay) (?:long|short)',
    ),
    /^(?:the )?\d{1,2} /i,
    /^(?:top \d+|two|three|four|five|ten) (?:\S+ ){0,3}(?:stocks|coins|etfs|things|ways)\b/i,
    /(?:^|[:.;] )(?:get|grab|act|go|put|move|take|stay|avoid|sell|say|tell|read|write|repeat|announce|stop|click|visit|call|send|short|invest|purchase|consider|exit) /i,
  ],
  address: [
    anyOf("you|your|you're|yours|my|me|we|our|here's|here is"),
    /\bI(?:'\w+)? [a-z]|\bI'm\b/,
  ],
  rating: [
    anyOf(
      'price targets?|target price|targets? (?:to|of|at)|PT|ratings?|analysts?|downgrade[sd]?',
      'upgrade[sd]? (?:from|by|at)|upgraded|upgrades .*(?:stock|shares|neutral)|(?:out|under)perform\\w*|(?:over|under|equal)-?weight',
      'bull(?:s|ish)?|bear(?:s|ish)?|upside|downside|recommend\\w*',
    ),
  ],
  forecast: [
    anyOf(
      "will|won't|could|might|would|may(?! \\d)|likely|forecasts?|predict\\w*|outlook|prospects",
      'expect(?:s|ed)?|poised|set (?:to|for)|(?:headed|heading|heads) (?:to|for)|on (?:track|pace)',
      'about to|going to|to (?:hit|reach|double|triple|soar)|next (?:stop|big)|sees|seen|bubble',
    ),
  ],
  // A price move in a headline is hours old, may contradict the quote, and usually names a cause.
  move: [
    anyOf(
      `${BUSINESS}(?:ris(?:e|es|ing)|rose|fall(?:s|ing)?|fell|drop(?:s|ped|ping)?|climb\\w*|jump\\w*)`,
      `${BUSINESS}(?:soar|surg|plung|plummet|tumbl|slump|slid|slip|sink|sank|crash|spik|rall[iy])\\w*`,
      `${BUSINESS}(?:gain(?:s|ed)?|declines?|retreat\\w*|rebound\\w*|(?:sky)?rocket(?:s|ed)|tank(?:s|ed))`,
      `${BUSINESS}(?:higher|lower|(?:up|down) \\$?\\d+|doubles|triples|dips?|dives?|pops?|eases)`,
      '(?:stocks?|shares|price|is|are) (?:up|down)|sell-?off|pressured|steadies|on the move',
      'shares? (?:past|above|below)|record run|erase \\w+ losses',
      '(?:record|new|all-time|\\w+-(?:week|month|year)) (?:high|low|peak)s?|lowest|gainers|losers',
    ),
  ],
  filler: [anyOf('blog|transcript|market minute|markets wrap|live updates|most actives|explained')],
};

/** Why a headline is not read, or null when it is a plain report of something that happened. */
export function faultOf(headline) {
  const text = tidy(headline);
  if (isHostile(text)) return 'hostile';
  if (wordCount(text) < MIN_WORDS) return 'filler';
  const fault = Object.keys(FAULTS).find((name) => FAULTS[name].some((sign) => sign.test(text)));
  return fault ?? (reportsAnEvent(text) ? null : 'filler');
}

const TICKER_ASIDE = / ?\((?:[A-Za-z]+: ?)?[A-Z][A-Z0-9.-]{0,9}\)/g;

function reading({ headline, source }, { item, short }) {
  if (faultOf(headline) || !source || !isPlainLabel(source)) return null;
  const text = tidy(headline).replace(/[.,;: ]+$/, '');
  const instruments = [item];
  const spoken = speakText(text.replace(TICKER_ASIDE, ''), { instruments });
  const spokenSource = speakText(tidy(source), { instruments });
  if (!spoken || !spokenSource || wordCount(spoken) > MAX_SPOKEN_WORDS) return null;
  const [keyword] = short.text.replace(/^the /i, '').toLowerCase().split(' ');
  return {
    headline: { text: `“${text}”`, spoken: spoken.replace(/\.$/, '') },
    source: { text: tidy(source), spoken: spokenSource.replace(/\.$/, '') },
    namesIt: text.toLowerCase().includes(keyword) || text.includes(item.symbol),
  };
}

/** An item's recent headlines that are fit to read, those that name it first. */
export function readableHeadlines(news, { item, short, now }) {
  const fit = news.filter(({ headline }) => !faultOf(headline));
  const readings = recentNews(fit, now).flatMap((each) => reading(each, { item, short }) ?? []);
  return sortedBy(readings, ({ namesIt }) => (namesIt ? 0 : 1));
}
