import { baseCurrencyOf } from '../../market/pairs.js';
import { sayMoney } from '../../speech/index.js';
import { topic, waySlots } from './phrases.js';
import { going, isRanked } from './subjects.js';

/** The percent moves that count as small, big and huge: 1% is a lot for a currency. */
const SCALES = {
  stock: [0.7, 3, 8],
  crypto: [1, 5, 12],
  forex: [0.2, 0.8, 2],
  index: [0.4, 1.5, 3.5],
};
const VOLATILITY = /vix|volatility|^\^V[XI]/i;

const isVolatilityIndex = ({ type, symbol, name }) =>
  type === 'index' && (VOLATILITY.test(symbol) || VOLATILITY.test(name.text));

function sizeTraits(subject) {
  if (!subject.pct) return [];
  const [small, big, huge] = isVolatilityIndex(subject) ? [3, 10, 25] : SCALES[subject.type];
  const size = Math.abs(subject.change);
  return [size < small && 'small', size >= big && 'big', size >= huge && 'huge'];
}

function termOf(subject) {
  if (isVolatilityIndex(subject)) return 'volatility';
  if (subject.type === 'index') return 'points';
  if (subject.type === 'forex') return 'pair';
  return subject.quote?.currency === 'USDT' ? 'tether' : undefined;
}

/** 'again' or 'turn', as this subject goes the way of the one before it or the other way. */
export function sequenceTrait(subject, previous) {
  if (!subject.pct || !previous?.pct) return null;
  return subject.way === previous.way ? 'again' : 'turn';
}

/** A subject's price and its change: the traits and slots that every wording of them shares. */
export function moveFacts(subject) {
  const { way, type, name, short, pct, price, when, stale, quote } = subject;
  const session = quote?.marketOpen === false ? 'closed' : 'live';
  // A rising currency pair or volatility index is neither good news nor bad.
  const takesSides = !pct || (type !== 'forex' && !isVolatilityIndex(subject));
  return {
    traits: [
      takesSides && way,
      pct && 'moved',
      pct && (way === 'up' ? 'rising' : 'falling'),
      type,
      stale ? 'stale' : session,
      ...sizeTraits(subject),
    ],
    slots: { name, short, pct, price, when, ...waySlots(way) },
    term: termOf(subject),
  };
}

/** The line that opens a subject's chapter. */
export function moveTopic(subject, subjects) {
  const rank = subjects.indexOf(subject);
  const contest = subjects.filter(isRanked).length > 1 && subject.pct;
  const { traits, ...facts } = moveFacts(subject);
  return topic('move', {
    ...facts,
    point: contest && rank === 0 && 'first',
    traits: [
      ...traits,
      contest && rank === 0 && 'first',
      contest && rank === 1 && 'second',
      rank > 0 && 'later',
      sequenceTrait(subject, subjects[rank - 1]),
    ],
  });
}

/** What sets a move apart from the rest of the list, if anything does. */
export function standoutTopic(subject, subjects) {
  const ranked = subjects.filter(isRanked);
  if (!subject.pct || ranked.length < 3) return null;
  const alone = ranked.length === subjects.length && going(ranked, subject.way).length === 1;
  const runaway =
    subject === ranked[0] && Math.abs(subject.change) > 2 * Math.abs(ranked[1].change);
  if (!alone && !runaway) return null;
  return topic('standout', {
    traits: [alone ? 'alone' : 'runaway', subject.way],
    slots: waySlots(subject.way),
    namesOthers: true,
    interest: 70,
  });
}

/** Whether two subjects' moves can be set side by side: both known, and from one day. */
export const comparable = (a, b) => isRanked(a) && isRanked(b) && a.when.text === b.when.text;

export const benchmarksIn = (subjects) =>
  subjects.filter((each) => each.type === 'index' && each.pct && !isVolatilityIndex(each));

/** A rate as a traveller meets it: what a round sum of one currency buys of the other. */
export function buysTopic({ type, quote }) {
  const base = type === 'forex' && baseCurrencyOf(quote);
  if (!base) return null;
  const sum = quote.price < 0.01 ? 100_000 : quote.price < 1 ? 1000 : 100;
  return topic('buys', {
    slots: {
      sum: sayMoney(sum, base),
      bought: sayMoney(Math.round(sum * quote.price), quote.currency),
    },
    namesOthers: true,
    interest: 58,
    wear: 0.8,
  });
}

const CLEAR_LEAD = 0.2;

export function versusTopic(subject, subjects) {
  if (subject.type !== 'stock') return null;
  const index = benchmarksIn(subjects).find(
    (each) => comparable(each, subject) && each.quote.currency === subject.quote.currency,
  );
  if (!index || Math.abs(subject.change - index.change) < CLEAR_LEAD) return null;
  return topic('versus', {
    traits: [
      subject.change > index.change ? 'ahead' : 'behind',
      subject.pct && (subject.way === index.way ? 'along' : 'against'),
    ],
    slots: { index: index.short, ...waySlots(index.way) },
    about: [index],
    namesOthers: true,
    interest: 58,
    wear: 0.55,
  });
}
