import { sayMonth, sayPercent, sayPrice } from '../../speech/index.js';
import { daysAgo } from './days.js';
import { changeSince } from './periods.js';
import { isPriced } from './subjects.js';
import { topicOn } from './topic.js';

/** The smallest of each that is worth a sentence, in percent. */
const LEAST_PCT = { fromPeak: 5, fromTrough: 10, dividends: 1, swings: 1.2, worstDay: 5 };

function distanceTopic(subject, kind, [date, close] = [], now) {
  const pct = changeSince(close, subject) * (kind === 'fromPeak' ? -1 : 1);
  if (pct < LEAST_PCT[kind]) return null;
  return topicOn(subject, kind, {
    traits: [pct >= 30 && 'far', daysAgo(date, now) > 31 && 'dated'],
    slots: { pct: sayPercent(pct), month: sayMonth(date, { now }) },
    group: 'level',
    interest: 18 + Math.min(26, (pct / LEAST_PCT[kind]) * 4),
    restDays: 10,
  });
}

function dividendsTopic(subject) {
  const { past, quote } = subject;
  const pct = (100 * past.dividendsYear) / quote.price;
  if (!(pct >= LEAST_PCT.dividends && pct < 50)) return null;
  return topicOn(subject, 'dividends', {
    slots: { amount: sayPrice(past.dividendsYear, quote), pct: sayPercent(pct) },
    interest: 12 + Math.min(30, 8 * pct),
    restDays: 14,
  });
}

function swingsTopic(subject) {
  const { usualPct } = subject.past;
  if (!(usualPct >= LEAST_PCT.swings)) return null;
  return topicOn(subject, 'swings', {
    slots: { usual: sayPercent(usualPct) },
    group: 'size',
    interest: 8 + Math.min(28, 9 * usualPct),
    restDays: 14,
  });
}

function worstDayTopic(subject, now) {
  const [date, pct] = subject.past.worstDay ?? [];
  if (!(-pct >= LEAST_PCT.worstDay && pct < subject.change)) return null;
  return topicOn(subject, 'worstDay', {
    slots: { pct: sayPercent(pct), month: sayMonth(date, { now }) },
    group: 'size',
    interest: 12 + Math.min(28, -2 * pct),
    restDays: 14,
  });
}

/** The past year's peak, low point, dividends and roughness. */
export const pastYearTopics = (subject, now) =>
  isPriced(subject)
    ? [
        distanceTopic(subject, 'fromPeak', subject.past.peak, now),
        distanceTopic(subject, 'fromTrough', subject.past.trough, now),
        dividendsTopic(subject),
        swingsTopic(subject),
        worstDayTopic(subject, now),
      ]
    : [];
