import { divide } from '../../money/decimal.js';
import { attemptAt, unusable } from '../questions/faults.js';

// Fees and rounding part a total from its average a little; another currency parts them a lot.
const isNear = (a, b) => Math.abs(a - b) <= 0.1 * a + 0.01;

const sizeOf = (money) => money?.amount.abs().toNumber();

/** Today's price and value only help to tell the unit, so one that cannot be read does no harm. */
const hint = (row, ...roles) => attemptAt(row.line, () => row.money(...roles)).value;

/** A total is preferred to an average, which brokers round. */
function checkAgreement([total], [average]) {
  if (!total || !average || total.currency !== average.currency) return;
  const [whole, each] = [total, average].map(sizeOf);
  if (!isNear(whole, each) && !isNear(whole * 100, each)) {
    throw unusable('The total cost is not the quantity times the average cost');
  }
}

/**
 * What one share of a position cost, in each currency that the row gives it: `{prices, priceNow}`.
 * A price is `inUnitOfPriceNow` unless the row's own sums say otherwise.
 */
export function positionFigures(row, quantity) {
  const priceNow = hint(row, 'currentPrice', 'price');
  const value = sizeOf(hint(row, 'marketValue', 'value'));
  // Brokers write a total of zero for a cost that they do not know.
  const isKnown = ({ amount }) => !amount.isZero() || !row.text('totalCost');
  const totals = row.allMoney('totalCost').filter(isKnown);
  const averages = [...row.allMoney('avgCost'), ...row.allMoney('paid')].filter(isKnown);
  if ([...averages, ...totals].some(({ amount }) => amount.compare(0) < 0)) {
    throw unusable('The cost is below zero');
  }
  if (totals.length > 0 && !quantity) throw unusable('The row has a total cost but no quantity');

  const fromTotals = totals.map((total) => ({
    ...total,
    amount: divide(total.amount, quantity),
    inUnitOfPriceNow: isNear(value, quantity.toNumber() * sizeOf(priceNow)),
  }));
  checkAgreement(fromTotals, averages);
  const prices = [...fromTotals, ...averages.map((it) => ({ ...it, inUnitOfPriceNow: true }))];
  return { prices, priceNow: priceNow?.amount };
}
