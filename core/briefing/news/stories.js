import { LIMITS } from '../../limits.js';
import { tradingDays } from '../../market/days.js';
import { newEventTest } from '../../market/events.js';
import { DAY_MS } from '../../market/history.js';
import { changeOf } from '../../market/quotes.js';
import { sortedBy } from '../../sorting.js';
import { speakText, wordCount } from '../../speech/index.js';
import { isPlainLabel, tidy } from '../../untrusted-text.js';
import { marketOf } from './markets.js';
import { TICKER_ASIDE } from './mentions.js';
import { GAP, withoutPassedFigures } from './moves.js';
import { allAgree, moveReader, rankNews } from './ranking.js';

const MOST_SPOKEN_WORDS = 32;

/** How sure the editor must be. A top mover's story is worth more risk, as is one for a thin show. */
const BARS = {
  mover: { leastScore: 0.62 },
  thinShow: { leastScore: 0.66 },
  first: { leastScore: 0.82, isSpare: true },
  further: { leastScore: 0.9, isSpare: true },
};
const MOVERS = 3;
const ENOUGH_STORIES = 5;

/** A wire's label for what it has not confirmed. The cohosts say so in their own words. */
const HEARSAY = /^(?:market chatter|rumou?r): /i;

function wordingOf(headline, source, quote) {
  if (!isPlainLabel(source)) return null;
  const text = headline.replace(HEARSAY, '');
  const speak = (words) => speakText(words, { instruments: [quote] })?.replace(/\.$/, '');
  const [spoken, spokenSource] = [
    text.replace(TICKER_ASIDE, '').replaceAll(GAP, ''),
    tidy(source),
  ].map(speak);
  if (!spoken || !spokenSource || wordCount(spoken) > MOST_SPOKEN_WORDS) return null;
  return {
    quoted: { text: `“${text}”`, spoken },
    source: { text: tidy(source), spoken: spokenSource },
    unconfirmed: text !== headline,
  };
}

function dayNamer({ now, timeZone }) {
  const [fromToday, fromYesterday] = [now, now - DAY_MS].map((time) =>
    tradingDays({ now: time, timeZone }),
  );
  return (asOf) => (fromYesterday({ asOf }) === 'today' ? 'yesterday' : fromToday({ asOf }));
}

/**
 * Gives `agreed(text)`: a headline as it can be read beside all the `quotes`, or null if it gives one a
 * move that it did not make. Indexes of one market may go different ways, so only their figures count.
 */
function agreementWith(quotes) {
  const checks = quotes.map((quote) => {
    const [movesOf, market] = [moveReader(quote), marketOf(quote)];
    const claimsOf = (text) => movesOf(text).filter(({ pct, points }) => pct || points || !market);
    return (whole) => {
      const text = withoutPassedFigures(whole, claimsOf(whole), changeOf(quote)?.pct);
      return allAgree(claimsOf(text), quote) ? text : null;
    };
  });
  return (whole) => checks.reduce((text, check) => text && check(text), whole);
}

/**
 * The stories that may air beside `quotes`, which start with the biggest mover: each event once, with
 * the first quote that has it, and none whose key is in `heard`. A story is:
 * - `symbol`, `type`: whose it is
 * - `kind`: 'event', 'reason' (the source's, for this session's move) or 'market'
 * - `headline`, `publishedAt`: as the feed gave them
 * - `quoted`, `source`: `{text, spoken}`, to be read
 * - `unconfirmed`: whether the source only passes it on
 * - `timing`: in the 'session' reported, 'after' its close, or 'earlier'
 * - `day`: 'today', 'yesterday' or a weekday, for the listener
 * - `weight`: from 0 to 1, how much it is worth hearing
 * - `event`: its key, for the memory
 */
export function storiesFor({ quotes, news, now, timeZone, heard = [] }) {
  if (news.length === 0) return [];
  const isNew = newEventTest(heard);
  const dayOf = dayNamer({ now, timeZone });
  const agreed = agreementWith(quotes);
  const candidates = quotes.flatMap((quote) => {
    const { symbol, type } = quote;
    const own = news.filter((item) => item.symbol === symbol && (item.type ?? type) === type);
    return rankNews(own, quote, now).flatMap((rank) => (rank.kind ? { quote, ...rank } : []));
  });
  const stories = new Map();
  const takenFor = (quote) => [...stories.keys()].filter((each) => each.quote === quote);

  function consider(candidate, { leastScore, isSpare }) {
    const { quote, item, ...rank } = candidate;
    const { headline, publishedAt, source, verdict } = item;
    const taken = takenFor(quote);
    const isSecondReason = rank.kind === 'reason' && taken.some(({ kind }) => kind === 'reason');
    const hasRoom = taken.length < LIMITS.headlinesPerSymbol && !isSecondReason;
    const text = hasRoom && verdict.score >= leastScore && agreed(verdict.text);
    const wording = text && wordingOf(text, source, quote);
    // A market has one story a session, however it is worded.
    const event =
      rank.kind === 'market' ? `${marketOf(quote).id} ${quote.asOf.slice(0, 10)}` : verdict.event;
    if (!wording || !isNew(event, { isSpare })) return;
    const { symbol, type } = quote;
    const day = dayOf(publishedAt);
    stories.set(candidate, {
      symbol,
      type,
      headline,
      publishedAt,
      day,
      event,
      ...rank,
      ...wording,
    });
  }

  for (const candidate of candidates) {
    const { quote } = candidate;
    const ifFirst = quotes.indexOf(quote) < MOVERS ? 'mover' : 'first';
    consider(candidate, BARS[takenFor(quote).length > 0 ? 'further' : ifFirst]);
  }
  for (const candidate of sortedBy(candidates, ({ item }) => -item.verdict.score)) {
    if (stories.size < Math.min(ENOUGH_STORIES, quotes.length)) {
      consider(candidate, BARS.thinShow);
    }
  }
  return candidates.flatMap((candidate) => stories.get(candidate) ?? []);
}
