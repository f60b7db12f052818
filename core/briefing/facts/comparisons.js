import { leastBy, mostBy } from '../../sorting.js';
import { marketCapOf, priceToEarningsOf, rangeOf, sayRatio } from './fundamentals.js';
import { allOf, countOf, listOf, plain, topic, waySlots } from './phrases.js';
import { going } from './subjects.js';

const KINDS = { stock: 'stocks', crypto: 'coins', forex: 'currency pairs', index: 'indexes' };
const MOST_NAMES = 4;

/** A kind of instrument that moved as one, on a list that did not. */
function herdTopics(subjects) {
  return Object.entries(KINDS).map(([type, kinds]) => {
    const herd = subjects.filter((subject) => subject.type === type);
    const way = herd[0]?.way;
    if (herd.length < 2 || !herd[0].pct || going(herd, way).length < herd.length) return null;
    if (going(subjects, way).length === subjects.length) return null;
    const slots = { all: allOf(herd.length), kinds: plain(kinds), ...waySlots(way) };
    return topic('herd', { traits: [way], slots, interest: 46, wear: 0.7 });
  });
}

function edgeTopic(subjects, place) {
  const near = subjects.filter((subject) => rangeOf(subject)?.place === place);
  if (near.length < 2) return null;
  const named = near.slice(0, MOST_NAMES);
  return topic('edge', {
    traits: [place, named.length < near.length ? 'among' : 'listed'],
    slots: { names: listOf(named.map(({ short }) => short)), count: countOf(near.length) },
    about: named,
    gathers: 'range',
    term: 'range',
    interest: 49,
  });
}

function scaleTopic(subjects) {
  const companies = subjects.filter((each) => each.type === 'stock' && marketCapOf(each));
  const big = mostBy(companies, (each) => companies.filter(sameMoneyAs(each)).length);
  const peers = companies.filter(sameMoneyAs(big));
  if (peers.length < 2) return null;
  const [largest, smallest] = [mostBy(peers, marketCapOf), leastBy(peers, marketCapOf)];
  const times = marketCapOf(largest) / marketCapOf(smallest);
  if (times < 2) return null;
  return topic('scale', {
    slots: {
      largest: largest.short,
      smallest: smallest.short,
      times: sayRatio(Number(times.toPrecision(2))),
    },
    about: [largest, smallest],
    term: 'cap',
    interest: 38,
  });
}

const sameMoneyAs = (subject) => (other) => other.quote.currency === subject.quote.currency;

function ratiosTopic(subjects) {
  const rated = subjects.filter(priceToEarningsOf);
  if (rated.length < 3) return null;
  const [highest, lowest] = [mostBy(rated, priceToEarningsOf), leastBy(rated, priceToEarningsOf)];
  if (priceToEarningsOf(highest) < 1.3 * priceToEarningsOf(lowest)) return null;
  return topic('ratios', {
    slots: {
      highest: highest.short,
      lowest: lowest.short,
      highRatio: sayRatio(priceToEarningsOf(highest)),
      lowRatio: sayRatio(priceToEarningsOf(lowest)),
    },
    about: [highest, lowest],
    gathers: 'earnings',
    term: 'pe',
    interest: 37,
  });
}

/** What shows only when the whole list is seen at once. */
export const comparisonTopics = (subjects) =>
  [
    ...herdTopics(subjects),
    edgeTopic(subjects, 'high'),
    edgeTopic(subjects, 'low'),
    scaleTopic(subjects),
    ratiosTopic(subjects),
  ].filter(Boolean);
