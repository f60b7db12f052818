import { LIMITS } from '../../limits.js';
import { tradingDays } from '../../market/days.js';
import { newEventTest } from '../../market/events.js';
import { DAY_MS } from '../../market/history.js';
import { changeOf } from '../../market/quotes.js';
import { speakText, wordCount } from '../../speech/index.js';
import { isPlainLabel, tidy } from '../../untrusted-text.js';
import { marketOf } from './markets.js';
import { TICKER_ASIDE } from './mentions.js';
import { allAgree, moveReader, rankNews } from './ranking.js';

const MOST_SPOKEN_WORDS = 32;

/** How sure the editor must be. A big move's story is worth more risk, and a second story less. */
const LEAST_SCORE = { bigMove: 0.6, first: 0.8, further: 0.9 };
const BIG_MOVE_PCT = 2;

/** A wire's label for what it has not confirmed. The cohosts say so in their own words. */
const HEARSAY = /^(?:market chatter|rumou?r): /i;

function wordingOf({ verdict, source }, quote) {
  if (!isPlainLabel(source)) return null;
  const text = verdict.text.replace(HEARSAY, '');
  const speak = (words) => speakText(words, { instruments: [quote] })?.replace(/\.$/, '');
  const [spoken, spokenSource] = [text.replace(TICKER_ASIDE, ''), tidy(source)].map(speak);
  if (!spoken || !spokenSource || wordCount(spoken) > MOST_SPOKEN_WORDS) return null;
  return {
    quoted: { text: `“${text}”`, spoken },
    source: { text: tidy(source), spoken: spokenSource },
    unconfirmed: text !== verdict.text,
  };
}

function dayNamer({ now, timeZone }) {
  const [fromToday, fromYesterday] = [now, now - DAY_MS].map((time) =>
    tradingDays({ now: time, timeZone }),
  );
  return (asOf) => (fromYesterday({ asOf }) === 'today' ? 'yesterday' : fromToday({ asOf }));
}

/**
 * Gives a test that a headline gives none of the `quotes` a move that it did not make. Indexes of one
 * market may go different ways, so for them only a figure counts.
 */
function agreementTest(quotes) {
  const tests = quotes.map((quote) => {
    const [movesOf, market] = [moveReader(quote), marketOf(quote)];
    return (text) =>
      allAgree(
        movesOf(text).filter(({ pct, points }) => pct || points || !market),
        quote,
      );
  });
  return (text) => tests.every((agrees) => agrees(text));
}

/**
 * The stories that may air beside `quotes`: each event once, with the first quote that has it, and
 * none whose key is in `heard`. A story is:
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
  const agreesWithAll = agreementTest(quotes);

  return quotes.flatMap((quote) => {
    const { symbol, type } = quote;
    const own = news.filter((item) => item.symbol === symbol && (item.type ?? type) === type);
    const place = Math.abs(changeOf(quote)?.pct) >= BIG_MOVE_PCT ? 'bigMove' : 'first';
    const stories = [];
    for (const { item, ...rank } of rankNews(own, quote, now)) {
      const { headline, publishedAt, verdict } = item;
      const isSure = verdict.score >= LEAST_SCORE[stories.length > 0 ? 'further' : place];
      const wording = rank.kind && isSure && agreesWithAll(verdict.text) && wordingOf(item, quote);
      if (!wording) continue;
      // A market has one story a session, however it is worded.
      const event =
        rank.kind === 'market' ? `${marketOf(quote).id} ${quote.asOf.slice(0, 10)}` : verdict.event;
      if (!isNew(event)) continue;
      const day = dayOf(publishedAt);
      stories.push({ symbol, type, headline, publishedAt, day, event, ...rank, ...wording });
      if (stories.length === LIMITS.headlinesPerSymbol) break;
    }
    return stories;
  });
}
