import { sayLargeMoney, sayNumber, sayPercent, sayPrice } from '../../speech/index.js';
import { topic } from './phrases.js';

export const NEAR_PERCENT = 5;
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

export function sizeTopic(subject) {
  const cap = marketCapOf(subject);
  if (!cap) return null;
  const { currency } = subject.quote;
  // A trillion yen is an ordinary company, so only these currencies earn a remark on size.
  const familiar = ['USD', 'EUR', 'GBP', 'CHF', 'USDT'].includes(currency);
  return topic('size', {
    traits: [subject.type, familiar && cap >= 1e12 && 'giant', familiar && cap < 1e9 && 'little'],
    slots: { cap: sayLargeMoney(cap, currency) },
    term: 'cap',
    interest: 52,
  });
}

/** Feeds give funds and loss-makers ratios that mean nothing; those are left out. */
export const priceToEarningsOf = ({ type, way, quote, fundamentals: { peRatio } }) =>
  quote && way !== 'old' && type === 'stock' && peRatio >= 1 && peRatio < 2000
    ? Number(peRatio)
    : null;

export const sayRatio = (ratio) => sayNumber(ratio, { decimals: ratio < 10 ? 1 : 0 });

export function earningsTopic(subject) {
  const ratio = priceToEarningsOf(subject);
  if (!ratio) return null;
  return topic('earnings', {
    traits: [ratio >= 100 && 'hundreds', ratio < 9.9 && 'digit'],
    slots: { ratio: sayRatio(ratio) },
    term: 'pe',
    interest: 54,
  });
}
