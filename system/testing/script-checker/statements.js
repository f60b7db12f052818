import { figuresIn } from '#core/speech/testing/read-figures.js';
import {
  changeIn,
  changeSince,
  directionOf,
  periodStart,
  sessionsOf,
  usualMove,
} from './arithmetic.js';

const ORDINALS = 'third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');

const monthOf = (date) =>
  new Date(date).toLocaleDateString('en-US', { month: 'long', timeZone: 'UTC' });

function countsIn(sentence) {
  const ordinal = ORDINALS.findIndex((word) => sentence.includes(` ${word} `));
  return ordinal === -1 ? figuresIn(sentence).map(Number) : [ordinal + 3];
}

const runLength = (sessions, sign) => sessions.findIndex(({ move }) => Math.sign(move) !== sign);

/** "…since April" names the last session that `matches`; "…in a year", that none does. */
function isLastMatch({ sentence, sessions, now }, matches) {
  const yearAgo = periodStart('year', now);
  const last = sessions.slice(1).find((each) => each.date > yearAgo && matches(each));
  return /\byear\b/.test(sentence)
    ? !last
    : sentence.includes(monthOf((last ?? sessions.slice(1).find(matches)).date));
}

const isMost = (figure, figures) =>
  figures.every((other) => !(other * Math.sign(figure) > Math.abs(figure)));

/** Statements without a digit to trace: what gives each away, and whether it is true. */
const STATEMENTS = [
  [
    /ends a run|Before that, |comes after|It follows/,
    ({ sentence, sessions, sign }) =>
      countsIn(sentence)[0] === runLength(sessions.slice(1), sign) && sign * sessions[0].move < 0,
  ],
  [
    /in a row|sessions running|straight (?:rise|fall)|Its run of/,
    ({ sentence, sessions, sign }) => countsIn(sentence)[0] === runLength(sessions, sign),
  ],
  [
    /biggest (?:one-day|daily)|that (?:much|far) in a|bigger daily|that big|(?:best|worst) day since/,
    (said) => isLastMatch(said, ({ move }) => said.sign * move >= Math.abs(said.sessions[0].move)),
  ],
  [
    /this (?:high|low)\b|(?:highest|lowest) close|every close/,
    (said) => isLastMatch(said, ({ close }) => said.sign * (close - said.sessions[0].close) >= 0),
  ],
  [
    /only one of your|nothing else|the only (?:rise|fall)/,
    ({ quote, request, now, sign }) =>
      request.quotes
        .filter((each) => directionOf(each, now) === sign)
        .every((each) => each === quote) && directionOf(quote, now) === sign,
  ],
  [
    /about [a-z-]+ times/,
    ({ sentence, sessions }) =>
      countsIn(sentence)[0] === Math.round(Math.abs(sessions[0].move) / usualMove(sessions)),
  ],
  [
    /(?:best|worst) week|furthest, by/,
    ({ quote, request, now, histories }) => {
      const weekOf = (each) =>
        changeSince(periodStart('week', now), sessionsOf(each, { histories }));
      const rivals = request.quotes.filter(
        (each) => !/TNX|VIX/.test(each.symbol) && !isNaN(changeIn(each, now)),
      );
      return isMost(weekOf(quote), rivals.map(weekOf));
    },
  ],
  [
    /of any holding|than any(?:thing else| other holding)|No holding|(?:largest|biggest) (?:gain|loss|drag|help)/,
    ({ quote, request: { gains } }) => {
      const dayOf = ({ dayChange }) => Number(dayChange);
      return isMost(
        dayOf(gains.positions.find(({ symbol }) => symbol === quote.symbol)),
        gains.positions.map(dayOf),
      );
    },
  ],
  [
    /^(?:In all|In this|Across the list|Over the whole list|On your list), [a-z-]+ (?:of your [a-z-]+ )?(?:rose|fell)/,
    ({ sentence, request, now, sign }) =>
      (countsIn(sentence)[0] ?? 2) ===
      request.quotes.filter((quote) => directionOf(quote, now) === sign).length,
  ],
  [
    /beat the market|ahead of the index|you did better|outpaced|less than the (?:market|index)|had it worse/,
    ({ request, market, now }) => request.gains.total.dayPct > changeIn(market, now),
  ],
  [
    /not as far|behind the index|the better day|gained more|further than the market|harder knock/,
    ({ request, market, now }) => request.gains.total.dayPct < changeIn(market, now),
  ],
];

/** False if a sentence states a record, a streak, a count or a comparison that the data denies. */
export function statesTheTruth(sentence, { quote, sign }, data) {
  const [, isTrue] = STATEMENTS.find(([cue]) => cue.test(sentence)) ?? [];
  return (
    !isTrue ||
    isTrue({ ...data, sentence, quote, sign, sessions: quote && sessionsOf(quote, data) })
  );
}
