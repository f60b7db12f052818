import { sayLargeMoney, sayNumber, sayPercent } from '../../speech/index.js';
import { waySlots } from './phrases.js';
import { isPriced, sayLevel } from './subjects.js';
import { topicOn } from './topic.js';

const NEAR_PERCENT = 5;
/** A price this far outside its own range means that the two are in different units. */
const RANGE_SLACK = 1.5;
const REST_DAYS = 14;

export const FUNDAMENTAL_KINDS = ['range', 'size', 'earnings'];

/** The end of its range that a price is near, and how near. A price past the end is 'at' it. */
function nearEnd(price, low, high) {
  const height = (price - low) / (high - low);
  const [way, gap] = height > 0.5 ? ['up', 1 - price / high] : ['down', price / low - 1];
  // A currency's whole range can be within 5% of both ends, so nearness also needs height.
  if (100 * gap > NEAR_PERCENT || Math.abs(height - 0.5) < 0.35) return null;
  return gap < 0.001 ? { way, place: 'at' } : { way, place: 'near', gap: sayPercent(100 * gap) };
}

function rangeTopic(subject) {
  const { week52Low, week52High } = subject.fundamentals;
  const [price, low, high] = [subject.quote.price, week52Low, week52High].map(Number);
  const fits = low > 0 && high > low && price < high * RANGE_SLACK && price > low / RANGE_SLACK;
  if (!fits || !isPriced(subject)) return null;
  const end = nearEnd(price, low, high);
  return topicOn(subject, 'range', {
    traits: [end?.place ?? 'between'],
    slots: end
      ? { ...waySlots(end.way), gap: end.gap }
      : { bottom: sayLevel(low, subject), top: sayLevel(high, subject) },
    group: 'level',
    interest: end ? 42 : 14 + Math.min(20, 15 * (high / low - 1)),
    restDays: REST_DAYS,
  });
}

const marketCapOf = ({ kind, fundamentals: { marketCap } }) =>
  ['company', 'coin'].includes(kind) && marketCap >= 1e5 ? Number(marketCap) : null;

function sizeTopic(subject) {
  const cap = marketCapOf(subject);
  if (!cap) return null;
  return topicOn(subject, 'size', {
    slots: { cap: sayLargeMoney(cap, subject.quote.currency) },
    term: subject.kind === 'coin' ? 'coinCap' : 'cap',
    interest: 34,
    restDays: REST_DAYS,
  });
}

/** What the day's move added to the whole company's value, or took from it. */
export function valueMovedTopic(subject) {
  const cap = marketCapOf(subject);
  if (!cap || Math.abs(subject.change) < 2) return null;
  const moved = Math.abs(cap - cap / (1 + subject.change / 100));
  const amount = sayLargeMoney(Number(moved.toPrecision(2)), subject.quote.currency);
  return topicOn(subject, 'valueMoved', {
    slots: { ...waySlots(subject.way), amount },
    group: 'cash',
    interest: 26 + Math.min(24, 2 * Math.abs(subject.change)),
  });
}

/** Feeds give funds and loss-makers ratios that mean nothing; those are left out. */
function earningsTopic(subject) {
  const { peRatio } = subject.fundamentals;
  if (subject.kind !== 'company' || !(peRatio >= 1 && peRatio < 2000)) return null;
  return topicOn(subject, 'earnings', {
    traits: [peRatio >= 100 && 'hundreds'],
    slots: { ratio: sayNumber(peRatio, { decimals: peRatio < 10 ? 1 : 0 }) },
    term: 'pe',
    interest: peRatio >= 60 || peRatio < 10 ? 46 : 38,
    restDays: REST_DAYS,
  });
}

export const fundamentalTopics = (subject) =>
  [rangeTopic, sizeTopic, earningsTopic].map((topicOf) => topicOf(subject));
