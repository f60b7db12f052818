import { leastBy } from '../../sorting.js';
import { unitOf } from '../../speech/forms/currencies.js';
import { sayDate, sayMoment } from '../../speech/index.js';
import { dayGainOf, totalGainOf } from './amounts.js';
import { countOf, listOf, plain } from './phrases.js';
import { topic } from './topic.js';

const MOST_NAMES = 3;

/** One "as of" for a group of stale prices: their time, or the oldest of their times. */
export function asOfTopic(group, total, clock) {
  if (group.length === 0) return null;
  const momentOf = ({ quote }) => sayMoment(quote.asOf, clock);
  const moment = momentOf(leastBy(group, ({ quote }) => Date.parse(quote.asOf)));
  const together = group.every((subject) => momentOf(subject).text === moment.text);
  const several = group.length === total ? 'all' : group.length <= MOST_NAMES ? 'few' : 'many';
  return topic('asOf', {
    traits: [group.length === 1 ? 'one' : several],
    slots: {
      moment,
      orLater: plain(together ? '' : 'or later'),
      names: listOf(group.slice(0, MOST_NAMES).map(({ short }) => short)),
      count: countOf(group.length),
    },
  });
}

/** Holdings that a figure leaves out. They are named only if the briefing covers them. */
function omissionTopic(kind, symbols, covered, reason) {
  if (!symbols?.length) return null;
  const missing = symbols.map((symbol) => covered.find((subject) => subject.symbol === symbol));
  const names =
    missing.length <= MOST_NAMES && missing.every(Boolean)
      ? listOf(missing.map(({ short }) => short))
      : plain(`${countOf(symbols.length).text} of your holdings`);
  return topic(kind, { traits: [reason ?? 'unexplained'], slots: { names }, personal: true });
}

function oldRatesTopic(oldRates, now) {
  if (!oldRates?.length) return null;
  const { asOf, currency } = leastBy(oldRates, (rate) => Date.parse(rate.asOf));
  return topic('oldRate', {
    traits: [oldRates.length === 1 ? 'one' : 'many'],
    slots: {
      date: sayDate(asOf.slice(0, 10), { now }),
      currency: plain(unitOf(currency).one),
      count: countOf(oldRates.length),
    },
  });
}

/** What makes the listener's figures partial or old. It is said every time. */
export function caveatTopics(covered, gains, now) {
  if (!gains) return [];
  const { leftOut, leftOutReason, dayLeftOut } = gains.total ?? {};
  const totalled = dayGainOf(gains) || totalGainOf(gains);
  return [
    omissionTopic(totalled ? 'leftOut' : 'noTotal', leftOut, covered, leftOutReason),
    totalled && omissionTopic(dayGainOf(gains) ? 'dayLeftOut' : 'noDay', dayLeftOut, covered),
    oldRatesTopic(gains.oldRates, now),
  ];
}
