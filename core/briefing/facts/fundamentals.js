import { sayLargeMoney, sayNumber, sayPercent, sayPrice } from '../../speech/index.js';
import { topic, waySlots } from './phrases.js';
import { extremeOf } from './subjects.js';

const NEAR_PERCENT = 5;
const AT_PERCENT = 0.1;
/** A price this far outside its own range means that the two are in different units. */
const RANGE_SLACK = 1.5;
const FAR_PERCENT = 30;

/** Where the price sits in its 52-week range: `place` is 'high', 'low' or 'between'. */
export function rangeOf({ quote, fundamentals, way }) {
  if (!quote || way === 'old') return null;
  const [price, low, high] = [quote.price, fundamentals.week52Low, fundamentals.week52High].map(
    Number,
  );
  if (!(low > 0 && high > low && price < high * RANGE_SLACK && price > low / RANGE_SLACK)) {
    return null;
  }
  const below = (1 - price / high) * 100;
  const above = (price / low - 1) * 100;
  const height = (price - low) / (high - low);
  // A currency's whole range can be within 5% of both ends, so nearness also needs height.
  const nearHigh = below <= NEAR_PERCENT && height >= 0.85;
  const nearLow = above <= NEAR_PERCENT && height <= 0.15;
  return { below, above, height, place: nearHigh ? 'high' : nearLow ? 'low' : 'between' };
}

export function rangeTopic(subject) {
  const range = rangeOf(subject);
  if (!range) return null;
  const { below, above, height, place } = range;
  const gap = (percent) => (percent >= AT_PERCENT ? sayPercent(percent) : null);
  const { week52Low, week52High } = subject.fundamentals;
  return topic('range', {
    traits: [
      place,
      Math.min(below, above) < AT_PERCENT && 'there',
      height > 0.6 && 'upper',
      height < 0.4 && 'lower',
      height >= 0.4 && height <= 0.6 && 'middle',
      below >= FAR_PERCENT && 'far',
    ],
    slots: {
      below: gap(below),
      above: gap(above),
      low: sayPrice(week52Low, subject.quote),
      high: sayPrice(week52High, subject.quote),
    },
    term: 'range',
    interest: place === 'between' ? 48 : 78,
  });
}

export const marketCapOf = ({ type, quote, way, fundamentals }) =>
  quote && way !== 'old' && ['stock', 'crypto'].includes(type) && fundamentals.marketCap >= 1e5
    ? Number(fundamentals.marketCap)
    : null;

export function sizeTopic(subject, subjects) {
  const cap = marketCapOf(subject);
  if (!cap) return null;
  const { currency } = subject.quote;
  // A trillion yen is an ordinary company, so only these currencies earn a remark on size.
  const familiar = ['USD', 'EUR', 'GBP', 'CHF', 'USDT'].includes(currency);
  const giant = familiar && cap >= 1e12;
  const oneCurrency = subjects.every(
    (each) => !marketCapOf(each) || each.quote.currency === currency,
  );
  const extreme = oneCurrency && extremeOf(subject, subjects, marketCapOf);
  return topic('size', {
    traits: [subject.type, extreme, giant && 'giant', familiar && cap < 1e9 && 'little'],
    point: extreme,
    namesOthers: Boolean(extreme),
    slots: { cap: sayLargeMoney(cap, currency) },
    term: 'cap',
    interest: giant || extreme ? 62 : 50,
    wear: 0.88,
  });
}

/** What the day's move added to the whole company's value, or took from it. */
export function swingTopic(subject) {
  const cap = marketCapOf(subject);
  if (!cap || !subject.pct || Math.abs(subject.change) < 1) return null;
  const swing = Math.abs(cap - cap / (1 + subject.change / 100));
  return topic('swing', {
    traits: [subject.way],
    slots: {
      swing: sayLargeMoney(Number(swing.toPrecision(2)), subject.quote.currency),
      ...waySlots(subject.way),
    },
    interest: 46,
    wear: 0.78,
  });
}

/** Feeds give funds and loss-makers ratios that mean nothing; those are left out. */
export const priceToEarningsOf = ({ type, way, quote, fundamentals: { peRatio } }) =>
  quote && way !== 'old' && type === 'stock' && peRatio >= 1 && peRatio < 2000
    ? Number(peRatio)
    : null;

export const sayRatio = (ratio) => sayNumber(ratio, { decimals: ratio < 10 ? 1 : 0 });

export function earningsTopic(subject, subjects) {
  const ratio = priceToEarningsOf(subject);
  if (!ratio) return null;
  const extreme = extremeOf(subject, subjects, priceToEarningsOf);
  return topic('earnings', {
    traits: [extreme, ratio >= 100 && 'hundreds', ratio < 9.9 && 'digit'],
    point: extreme,
    namesOthers: Boolean(extreme),
    slots: { ratio: sayRatio(ratio) },
    term: 'pe',
    interest: extreme ? 64 : 52,
    wear: 0.9,
  });
}
