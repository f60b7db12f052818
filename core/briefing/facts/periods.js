import { sayMoney, sayMonth, sayPercent, sayPrice } from '../../speech/index.js';
import { daysAgo } from './days.js';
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
const LEAST_PCT = { change: 0.1, gap: 3, fromPeak: 8, fromTrough: 15 };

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
  const against = subject.size !== 'small' && areOpposite(subject.way, wayOf(pct));
  return topicOn(subject, isRecent(period) ? 'recent' : 'longRun', {
    traits: [period, wayOf(pct), against && 'against'],
    slots: { ...changeSlots(pct), over, dayMove: waySlots(subject.way)?.rise },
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

function distanceTopic(subject, kind, [date, close] = [], now) {
  const pct = changeSince(close, subject) * (kind === 'fromPeak' ? -1 : 1);
  if (pct < LEAST_PCT[kind]) return null;
  return topicOn(subject, kind, {
    traits: [pct >= 30 && 'far', daysAgo(date, now) < 31 ? 'lately' : 'dated'],
    slots: { pct: sayPercent(pct), month: sayMonth(date, { now }) },
    group: 'level',
    interest: 18 + Math.min(26, (pct / LEAST_PCT[kind]) * 4),
    restDays: 10,
  });
}

function dividendsTopic(subject) {
  const { past, quote } = subject;
  const pct = (100 * past.dividendsYear) / quote.price;
  if (!(pct >= 1.2 && pct < 50)) return null;
  return topicOn(subject, 'dividends', {
    slots: { amount: sayPrice(past.dividendsYear, quote), pct: sayPercent(pct) },
    interest: 12 + Math.min(30, 8 * pct),
    restDays: 14,
  });
}

function swingsTopic(subject) {
  const { usualPct } = subject.past;
  if (!(usualPct >= 0.1)) return null;
  return topicOn(subject, 'swings', {
    slots: { usual: sayPercent(usualPct) },
    group: 'size',
    interest: 8 + Math.min(28, 9 * usualPct),
    restDays: 14,
  });
}

/** What history says of a subject whatever the day. Each names it, so it can be said anywhere. */
export const periodTopics = (subject, { market, now }) => [
  ...Object.keys(PERIODS).map((period) => periodTopic(subject, period)),
  ...['month', 'ytd'].map((period) => versusTopic(subject, market, period)),
  hundredTopic(subject),
  distanceTopic(subject, 'fromPeak', subject.past.peak, now),
  distanceTopic(subject, 'fromTrough', subject.past.trough, now),
  dividendsTopic(subject),
  isPriced(subject) && swingsTopic(subject),
];
