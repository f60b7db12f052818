import { sayMoney } from '../../speech/index.js';
import { isLarge } from './moves.js';
import { areOpposite, changeSlots, plain, wayOf, waySlots } from './phrases.js';
import { isPriced } from './subjects.js';
import { topicOn } from './topic.js';

/** `sessions` is how many a period holds, which tells how large a change is usual over it. */
export const PERIODS = {
  week: { over: plain('over the past week'), sessions: 5, restDays: 4 },
  month: { over: plain('over the past month'), sessions: 21, restDays: 7 },
  ytd: { over: plain('so far this year'), sessions: 125, restDays: 10 },
  year: { over: plain('over the past year'), sessions: 250, restDays: 14 },
};
/** A period's change is dull below this share of what is usual over it. */
const LEAST_SURPRISE = 0.6;
const LEAST_PCT = { change: 0.1, notable: 12, gap: 3 };

/** The percent change from an earlier close. Null if there is none, or no change worth a word. */
export function changeSince(close, subject) {
  const pct = (subject.quote.price / close - 1) * 100;
  return isPriced(subject) && Math.abs(pct) >= LEAST_PCT.change ? pct : null;
}

export const changeOver = (period, subject) => changeSince(subject.past.starts[period], subject);

const isRecent = (period) => period === 'week' || period === 'month';

function periodTopic(subject, period) {
  const pct = changeOver(period, subject);
  if (!pct || subject.past.starts[period] === Number(subject.quote.prevClose)) return null;
  const { over, sessions, restDays } = PERIODS[period];
  const surprise = Math.abs(pct) / (subject.usualPct * Math.sqrt(sessions));
  if (surprise < LEAST_SURPRISE && Math.abs(pct) < LEAST_PCT.notable) return null;
  const against = isLarge(subject) && areOpposite(subject.way, wayOf(pct));
  return topicOn(subject, isRecent(period) ? 'recent' : 'longRun', {
    traits: [period, wayOf(pct), against && 'against'],
    slots: { ...changeSlots(pct), over, dayMove: waySlots(subject.way)?.rise },
    variant: period,
    group: isRecent(period) ? 'recent' : 'longRun',
    interest: (period === 'year' ? 8 : 14) + 22 * Math.min(1.8, surprise) + (against ? 6 : 0),
    restDays,
  });
}

function versusTopic(subject, market, period) {
  const isPeer = subject.type === 'stock' && market?.quote.currency === subject.quote.currency;
  if (!isPeer || market.day.text !== subject.day.text) return null;
  const [pct, indexPct] = [subject, market].map((each) => changeOver(period, each));
  if (!pct || !indexPct || Math.abs(pct - indexPct) < LEAST_PCT.gap) return null;
  const { over, sessions } = PERIODS[period];
  const index = changeSlots(indexPct);
  return topicOn(subject, 'versus', {
    traits: [pct > indexPct ? 'ahead' : 'behind'],
    slots: {
      ...changeSlots(pct),
      over,
      index: market.short,
      indexWay: index.way,
      indexPct: index.pct,
    },
    variant: period,
    group: isRecent(period) ? 'recent' : 'longRun',
    interest: 20 + Math.min(18, (6 * Math.abs(pct - indexPct)) / Math.sqrt(sessions)),
    restDays: 7,
  });
}

/** The year so far in cash: what a hundred would have become. */
function hundredTopic(subject) {
  const pct = changeOver('ytd', subject);
  if (!['company', 'fund', 'coin'].includes(subject.kind) || Math.abs(pct) < 3) return null;
  const [sum, become] = [100, Math.round(100 + pct)].map((each) =>
    sayMoney(each, subject.quote.currency),
  );
  return topicOn(subject, 'hundred', {
    slots: { sum, become },
    group: 'longRun',
    interest: 18 + Math.min(18, Math.abs(pct) / 2),
    restDays: 14,
  });
}

/** How a subject has done over the week, the month and the year. */
export const periodTopics = (subject, market) => [
  ...Object.keys(PERIODS).map((period) => periodTopic(subject, period)),
  ...Object.keys(PERIODS).map((period) => versusTopic(subject, market, period)),
  hundredTopic(subject),
];
