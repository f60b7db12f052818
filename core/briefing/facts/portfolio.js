import { sayMoment, speakText } from '../../speech/index.js';
import { leastBy, mostBy } from '../../sorting.js';
import { isPlainLabel } from '../../untrusted-text.js';
import { commonDay } from './days.js';
import { benchmarksIn, comparable } from './moves.js';
import { allOf, countOf, listOf, plain, topic, waySlots } from './phrases.js';
import { going, isRanked } from './subjects.js';

const MOST_NAMES = 3;

/** The list as a whole: 'up' or 'down' when most of it went that way, 'mixed', or null. */
export function listWayOf(subjects) {
  if (subjects.length < 2) return null;
  const [rose, fell] = [going(subjects, 'up').length, going(subjects, 'down').length];
  if (rose >= 0.6 * subjects.length) return 'up';
  if (fell >= 0.6 * subjects.length) return 'down';
  return rose && fell ? 'mixed' : null;
}

/** "In “Tech”", when the portfolio's name is fit to say. */
function placeOf(title) {
  const spoken = title && isPlainLabel(title) && speakText(title)?.replace(/[.,]+$/, '');
  return spoken
    ? { personal: true, inList: { text: `in “${title}”`, spoken: `in ${spoken}` } }
    : { personal: false, inList: plain('in your portfolio') };
}

/** The first fact of the show. It is short, since it has to be voiced during the greetings. */
export function moodTopic(subjects) {
  const way = listWayOf(subjects);
  if (way) return topic('mood', { traits: [way], whole: true });
  return topic('lineup', {
    traits: [subjects.length === 1 ? 'one' : 'many'],
    slots: { total: countOf(subjects.length) },
  });
}

/** Names the one instrument of a list. Being short, it is voiced in time where its move is not. */
export function onlyTopic([subject, another]) {
  if (!subject || another) return null;
  const { name, pct, when, way } = subject;
  return topic('only', { traits: [pct && 'moved'], slots: { name, when, ...waySlots(way) } });
}

export function tallyTopic(subjects, title) {
  const [rose, fell] = [going(subjects, 'up').length, going(subjects, 'down').length];
  if (subjects.length < 2 || rose + fell === 0) return null;
  const way = rose >= fell ? 'up' : 'down';
  const most = Math.max(rose, fell);
  const { personal, inList } = placeOf(title);
  const shape = rose && fell ? 'split' : most === subjects.length ? 'sweep' : 'oneWay';
  return topic('tally', {
    traits: [shape, rose === fell ? 'even' : way],
    slots: {
      inList,
      ups: countOf(rose),
      downs: countOf(fell),
      most: countOf(most),
      total: countOf(subjects.length),
      all: allOf(subjects.length),
      when: commonDay(subjects.filter(isRanked), ''),
      ...waySlots(way),
    },
    personal,
  });
}

export function benchmarkTopic(subjects) {
  const [index] = benchmarksIn(subjects);
  const stocks = subjects.filter(({ type }) => type === 'stock');
  if (!index || stocks.length < 3 || !stocks.every((stock) => comparable(stock, index)))
    return null;
  const ahead = stocks.filter(({ change }) => change > index.change).length;
  return topic('benchmark', {
    traits: [ahead === 0 ? 'none' : ahead === stocks.length ? 'all' : 'some'],
    slots: {
      index: index.name,
      pct: index.pct,
      count: countOf(ahead),
      total: countOf(stocks.length),
      ...waySlots(index.way),
    },
    about: [index],
    interest: 64,
  });
}

/** One "as of" for a whole group of stale prices: their time, or the oldest of their times. */
export function asOfTopic(kind, group, { total, now, timeZone }) {
  if (!group.length) return null;
  const momentOf = ({ quote }) => sayMoment(quote.asOf, { now, timeZone });
  const moment = momentOf(leastBy(group, ({ quote }) => Date.parse(quote.asOf)));
  const together = group.every((subject) => momentOf(subject).text === moment.text);
  const several = group.length === total ? 'all' : group.length <= MOST_NAMES ? 'few' : 'many';
  return topic(kind, {
    traits: [group.length === 1 ? 'one' : several, together ? 'together' : 'apart'],
    slots: {
      moment,
      names: listOf(group.slice(0, MOST_NAMES).map(({ short }) => short)),
      count: countOf(group.length),
    },
  });
}

/** The two ends of the day, said once more for a listener who was watching the road. */
export function recapTopic(subjects) {
  const [risers, fallers] = [going(subjects, 'up'), going(subjects, 'down')];
  if (subjects.length < 5 || !risers.length || !fallers.length) return null;
  const [best, worst] = [risers, fallers].map((side) => mostBy(side, (s) => Math.abs(s.change)));
  return topic('recap', {
    slots: { best: best.short, bestPct: best.pct, worst: worst.short, worstPct: worst.pct },
    about: [best, worst],
    interest: 41,
  });
}
