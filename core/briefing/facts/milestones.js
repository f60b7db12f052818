import { sayMonth, sayNumber, sayOrdinal, sayPercent, sayPrice } from '../../speech/index.js';
import { daysAgo } from './days.js';
import { countOf, waySlots } from './phrases.js';
import { hasMoved, isPriced } from './subjects.js';
import { topicOn } from './topic.js';

/** "The biggest since…" is no news until it reaches back this many days. */
const NOTABLE_DAYS = 55;
const YEAR_DAYS = 360;
const UNUSUAL_TIMES = 2.5;
const LEAST_STREAK = 3;

/** "…since April", when it was last matched then, or "…in a year", when it has not been. */
function sinceTopic(subject, kind, matchedOn, { now, interest, ...details }) {
  const days = daysAgo(matchedOn ?? subject.past.daily.from, now);
  const isNotable = matchedOn
    ? days >= NOTABLE_DAYS
    : days >= YEAR_DAYS && subject.past.starts.year;
  if (!isNotable) return null;
  return topicOn(subject, kind, {
    traits: [subject.way, matchedOn ? 'since' : 'year', subject.kind === 'pair' && 'neutral'],
    slots: { ...waySlots(subject.way), month: matchedOn && sayMonth(matchedOn, { now }) },
    interest: interest + Math.min(35, days / 8),
    ...details,
  });
}

function runTopic(subject, kind, sessions) {
  if (sessions < LEAST_STREAK) return null;
  return topicOn(subject, kind, {
    traits: [subject.way, sessions >= 5 && 'long', subject.kind === 'pair' && 'neutral'],
    slots: { ...waySlots(subject.way), count: countOf(sessions), nth: sayOrdinal(sessions) },
    interest: Math.min(90, 26 + 26 * (sessions - LEAST_STREAK)),
  });
}

/** The move against this instrument's own average: a shock for one is routine for another. */
function usualTopic(subject) {
  const { past, change, size } = subject;
  if (!past.usualPct || size === 'small') return null;
  const times = Math.abs(change) / past.usualPct;
  const slots = { usual: sayPercent(past.usualPct) };
  if (times >= UNUSUAL_TIMES && times < 100) {
    return topicOn(subject, 'unusual', {
      slots: { ...slots, times: countOf(times) },
      group: 'size',
      interest: Math.min(80, 48 + 5 * times),
    });
  }
  if (Math.abs(change) < 2 || Math.abs(times - 1) > 0.3) return null;
  return topicOn(subject, 'ordinary', { slots, group: 'size', interest: 46, restDays: 10 });
}

function payoutTopics(subject) {
  const { past, quote, day } = subject;
  const [shares, forEvery] = past.split?.map((count) => sayNumber(count, { decimals: 3 })) ?? [];
  return [
    past.split && topicOn(subject, 'split', { slots: { shares, forEvery, day }, interest: 95 }),
    past.dividend &&
      topicOn(subject, 'exDividend', {
        slots: { amount: sayPrice(past.dividend, quote), day },
        term: 'exDividend',
        interest: 62,
      }),
  ];
}

/** What history makes of this session's move, and then the session's split or dividend. */
export function milestonesOf(subject, now) {
  if (!isPriced(subject)) return { ofMove: [], payouts: [] };
  const { daily } = subject.past;
  const ofDaily = () => [
    subject.size !== 'small' &&
      sinceTopic(subject, 'biggest', daily.lastBigger, { now, interest: 54, group: 'size' }),
    runTopic(subject, 'streak', daily.streak),
    runTopic(subject, 'streakEnded', daily.ended),
    sinceTopic(subject, 'extreme', daily.lastBeyond, {
      now,
      interest: 46,
      group: 'level',
      restDays: daily.lastBeyond ? 2 : undefined,
    }),
  ];
  const ofMove = hasMoved(subject) ? [usualTopic(subject), ...(daily ? ofDaily() : [])] : [];
  return { ofMove, payouts: payoutTopics(subject) };
}
