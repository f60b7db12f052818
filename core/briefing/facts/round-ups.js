import { leastBy, mostBy } from '../../sorting.js';
import { sayDay } from './days.js';
import { changeOver, changeSince } from './periods.js';
import { changeSlots, wayOf } from './phrases.js';
import { topicOn } from './topic.js';
import { ownPeriodTopic } from './totals.js';

/** The market, the biggest riser and the biggest faller, each as `{role, subject, pct}`. */
function extremesOf(ranked, market, changeOf) {
  const changed = ranked.filter(changeOf);
  const isContest = changed.length > 1;
  return [
    ['market', market && changeOf(market) && market],
    [
      isContest && 'best',
      mostBy(
        changed.filter((each) => changeOf(each) > 0),
        changeOf,
      ),
    ],
    [
      isContest && 'worst',
      leastBy(
        changed.filter((each) => changeOf(each) < 0),
        changeOf,
      ),
    ],
  ].flatMap(([role, subject]) =>
    subject && (subject !== market || role === 'market')
      ? { role, subject, pct: changeOf(subject) }
      : [],
  );
}

/** A Friday's or a weekend's look back over the week. */
export function weekTopics(ranked, { market, gains }) {
  const own = ownPeriodTopic('week', gains);
  // "The best of the week" is only true if every one's week is known.
  const allKnown = ranked.every(({ past }) => past.starts.week);
  const extremes = extremesOf(ranked, market, (subject) => changeOver('week', subject));
  return [
    own && { ...own, interest: 150, restDays: undefined },
    ...extremes.map(({ role, subject, pct }) =>
      topicOn(subject, 'week', {
        traits: [wayOf(pct), ((allKnown || role === 'market') && role) || 'plain'],
        slots: changeSlots(pct),
        group: 'recent',
        interest: role === 'market' ? 125 : 120,
      }),
    ),
  ];
}

/** What happened while the listener was away, if they missed a session of most of the list. */
export function catchUpTopics(ranked, { market, now }) {
  const missed = ranked.filter(({ past }) => past.heard);
  if (missed.length <= ranked.length / 2) return [];
  const changeOf = (subject) => changeSince(subject.past.heard?.[1], subject);
  return extremesOf(missed, market, changeOf).map(({ subject, pct }, at) =>
    topicOn(subject, 'catchUp', {
      traits: [at === 0 && 'first'],
      slots: { ...changeSlots(pct), heardDay: sayDay(subject.past.heard[0], now) },
      // On a Friday the week's summary would say much the same, and takes the place of the others.
      ...(at === 0 ? { interest: 140 } : { interest: 115, group: 'recent' }),
    }),
  );
}
