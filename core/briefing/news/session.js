const HOUR = 3_600_000;

/** How long before a quote's time a headline can be, and be about the same session. */
const REACH_HOURS = {
  move: { closed: 12, open: 10 },
  event: { closed: 24, open: 18 },
};
const TRADING_HOURS = 6.5;
const RECAP_HOURS = 8;

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const OUT_OF_HOURS =
  /\b(?:after[ -](?:hours|the (?:bell|close))|extended trad\w+|post-?market|overnight|late)\b/i;
const BEFORE_OPEN = /\bpre-?market\b/i;
/** A report of the whole session, though it comes after the close. */
const RECAP = /^stock market today\b/i;
const RESULTS = /\b(?:earnings|results|estimates|guidance|forecasts?|quarter(?:ly)?|Q[1-4])\b/i;

const hoursAfter = (quote, { publishedAt }) =>
  (Date.parse(publishedAt) - Date.parse(quote.asOf)) / HOUR;

const stateOf = ({ marketOpen }) => (marketOpen === false ? 'closed' : 'open');

/** 'after' the close of the session that the quote reports, in that 'session', or 'earlier'. */
export function timingOf(item, quote) {
  const hours = hoursAfter(quote, item);
  if (hours > 0 && stateOf(quote) === 'closed') return 'after';
  return hours >= -REACH_HOURS.event[stateOf(quote)] ? 'session' : 'earlier';
}

/**
 * Whether a headline's `moves` are those of the quote's session. Results come out after the close,
 * so a move on them is the next session's, unless one of the `others` told of them before the close.
 */
export function isAboutSession(item, moves, quote, others) {
  const { headline } = item;
  const hours = hoursAfter(quote, item);
  const ownDay = WEEKDAYS[new Date(quote.asOf).getUTCDay()];
  if (WEEKDAYS.some((day) => day !== ownDay && headline.includes(day))) return false;
  if (OUT_OF_HOURS.test(headline) || /yesterday/i.test(headline)) return false;
  if (hours < -REACH_HOURS.move[stateOf(quote)]) return false;
  if (timingOf(item, quote) !== 'after') {
    return hours >= -TRADING_HOURS || !moves.some(({ isPast }) => isPast);
  }
  const toldBefore = (other) => RESULTS.test(other.headline) && timingOf(other, quote) !== 'after';
  const isRecap = item.verdict.kind === 'market' || RECAP.test(headline);
  const isOnLaterResults = !isRecap && RESULTS.test(headline) && !others.some(toldBefore);
  return hours <= RECAP_HOURS && !BEFORE_OPEN.test(headline) && !isOnLaterResults;
}
