import { ZERO, decimal, divide } from '../money/decimal.js';
import { cached } from './cache.js';
import { costOf, incomeOf, proceedsOf } from './entries.js';
import { Lots } from './lots.js';

export const COST_METHODS = ['average', 'fifo'];

const isKnown = ({ entered, impossible }) => entered && impossible.length === 0;

function averageCost(state) {
  const { quantity, cost, unpriced } = state.lots.total;
  if (state.impossible.length > 0) return null;
  if (state.typedCost !== null) return decimal(state.typedCost);
  return quantity.isZero() || !unpriced.isZero() ? null : divide(cost, quantity);
}

function addIncome(state, entry) {
  state.income = state.income.plus(incomeOf(entry));
}

const APPLY = {
  buy(state, entry) {
    state.lots.add(entry.quantity, costOf(entry), { dated: true });
    Object.assign(state, { entered: true, typedCost: null });
  },

  sell(state, entry) {
    const quantity = decimal(entry.quantity);
    if (quantity.compare(state.lots.total.quantity) > 0) {
      state.impossible.push(entry);
      state.realised = null;
      return;
    }
    const { cost, unpriced } = state.lots.take(quantity);
    const known = state.realised && unpriced.isZero();
    state.realised = known ? state.realised.plus(proceedsOf(entry)).minus(cost) : null;
    state.typedCost = null;
  },

  dividend: addIncome,
  fee: addIncome,

  split(state, entry) {
    if (entry.counted || !state.entered) return;
    state.lots.split(entry);
    state.typedCost = null;
  },

  balance(state, entry) {
    const [held, average] = [state.lots.total.quantity, averageCost(state)];
    const { quantity = state.entered ? held : null, avgCost = average } = entry;
    const sameCost = avgCost === null ? average === null : average?.compare(avgCost) === 0;
    // A balance that only confirms the entries leaves their lots and dates as they are.
    if (isKnown(state) && quantity !== null && held.compare(quantity) === 0 && sameCost) return;

    const size = decimal(quantity ?? 0);
    state.lots.clear();
    state.lots.add(size, avgCost === null ? null : size.times(avgCost), { dated: false });
    state.entered = quantity !== null;
    state.typedCost = state.entered && size.isZero() ? null : avgCost;
    if (entry.quantity !== undefined) state.impossible = [];
  },
};

/**
 * The position that `entries` give, applied in the order given. Its figures are decimals, or null
 * when unknown: `{quantity, cost, avgCost, realised, income, impossible, steps}`.
 *
 * `impossible` lists the sales of more than was held, which withhold the figures until a balance
 * states the quantity. `steps` has, after each entry, the `quantity` and `putIn`: all the money
 * that went in on a known day, less all that came out.
 */
export const foldEntries = cached((entries, costMethod) => {
  const lots = new Lots(costMethod);
  const state = {
    lots,
    entered: false,
    typedCost: null,
    realised: ZERO,
    income: ZERO,
    impossible: [],
  };
  const steps = entries.map((entry) => {
    APPLY[entry.kind](state, entry);
    return {
      entry,
      quantity: state.impossible.length > 0 ? null : lots.total.quantity,
      putIn: state.realised && lots.total.dated.minus(state.realised).minus(state.income),
    };
  });
  const { quantity, cost, unpriced } = lots.total;
  const { realised, income, impossible } = state;
  return {
    quantity: isKnown(state) ? quantity : null,
    cost: isKnown(state) && unpriced.isZero() ? cost : null,
    avgCost: averageCost(state),
    realised,
    income,
    impossible,
    steps,
  };
});
