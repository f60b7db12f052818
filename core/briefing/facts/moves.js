import { baseCurrencyOf } from '../../market/pairs.js';
import { changeOf } from '../../market/quotes.js';
import { sayMoney } from '../../speech/index.js';
import { changeSlots, countOf, waySlots } from './phrases.js';
import { going, hasMoved, isPriced, isRanked, sayLevel } from './subjects.js';
import { dayNumber, memoryKey } from './told.js';
import { topicOn } from './topic.js';

/** The memory's entries for having heard how these subjects did in their latest session. */
export const pricesTold = (subjects) =>
  subjects
    .filter(isRanked)
    .map(({ symbol, quote }) => [memoryKey(symbol, 'price'), dayNumber(Date.parse(quote.asOf))]);

export const isLarge = ({ size }) => size === 'big' || size === 'huge';

/** A rising currency pair, yield or volatility index is neither good news nor bad. */
const takesSides = (subject) => isPriced(subject) && subject.kind !== 'pair';

function termOf({ kind, quote }) {
  if (['pair', 'yield', 'volatility'].includes(kind)) return kind;
  return quote.currency === 'USDT' ? 'tether' : undefined;
}

/**
 * How a subject did, `when` being the words for its day or time. As a 'move' it comes with the
 * price, as a 'change' without, and a 'price' is for a subject whose change was already told.
 */
export function moveTopic(kind, subject, { when, traits = [], interest }) {
  const { quote, way, size, change } = subject;
  const isYield = subject.kind === 'yield';
  return topicOn(subject, isYield && kind !== 'price' ? 'yield' : kind, {
    traits: [way, hasMoved(subject) && size, !takesSides(subject) && 'neutral', ...traits],
    slots: {
      ...changeSlots(change),
      when,
      price: (kind !== 'change' || isYield) && sayLevel(quote.price, subject),
      before: isYield && sayLevel(quote.prevClose, subject),
    },
    term: kind === 'change' ? undefined : termOf(subject),
    bad: way === 'down' && isLarge(subject) && takesSides(subject),
    told: pricesTold([subject]),
    interest,
  });
}

/** The one that went its own way, on a list long enough for that to be striking. */
export function aloneTopic(subject, subjects) {
  const [only, another] = going(subjects, subject.way);
  if (!hasMoved(subject) || only !== subject || another) return null;
  if (subjects.length < 5 || !subjects.every(isRanked)) return null;
  return topicOn(subject, 'alone', {
    slots: { ...waySlots(subject.way), total: countOf(subjects.length) },
    interest: 80,
  });
}

/** The move in cash, for one share or coin. */
export function perShareTopic(subject) {
  const { kind, quote, change, size } = subject;
  if (!['company', 'coin'].includes(kind) || size === 'small' || quote.price < 5) return null;
  const amount = sayMoney(changeOf(quote).amount.replace('-', ''), quote.currency);
  return topicOn(subject, 'perShare', {
    slots: { ...changeSlots(change), amount },
    group: 'cash',
    interest: 18 + Math.min(12, 3 * Math.abs(change)),
    restDays: 3,
  });
}

/** A rate as a traveller meets it: what a round sum of one currency buys of the other. */
export function buysTopic(subject) {
  const { kind, quote } = subject;
  const base = kind === 'pair' && baseCurrencyOf(quote);
  if (!base) return null;
  const sum = quote.price < 0.01 ? 100_000 : quote.price < 1 ? 1000 : 100;
  const bought = sayMoney(Math.round(sum * quote.price), quote.currency);
  return topicOn(subject, 'buys', {
    slots: { sum: sayMoney(sum, base), bought },
    interest: 42,
    restDays: 7,
  });
}
