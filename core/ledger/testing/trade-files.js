import { daysBefore } from '../../market/history.js';
import { seededRandom } from '../../random.js';
import { buy, dividend, sell } from './entries.js';

const FIVE_YEARS = 1820;

/** Items for `importHoldings`: 50 instruments with `count` entries in all, over five years. */
export function tradeFile(count, { now, seed }) {
  const random = seededRandom(seed);
  const between = (low, high, places) => (low + random() * (high - low)).toFixed(places);
  const length = count / 50;
  const entryAt = (_, index) => {
    const date = daysBefore(now, FIVE_YEARS * (1 - (index + random()) / length));
    const [price, fee] = [between(80, 120, 4), between(0, 9, 2)];
    if (index % 10 === 9) return dividend(date, between(1, 90, 2));
    return index % 3 === 2
      ? sell(date, between(1, 20, 4), price, fee)
      : buy(date, between(20, 40, 4), price, fee);
  };
  return Array.from({ length: 50 }, (_, index) => ({
    type: 'stock',
    symbol: `S${index}`,
    quoteCurrency: ['USD', 'EUR', 'GBP'][index % 3],
    entries: Array.from({ length }, entryAt),
  }));
}
