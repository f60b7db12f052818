import { ZERO, decimal, divide } from '../money/decimal.js';

// More than a quotient usually keeps, since thousands of sales each round once.
const COST_DIGITS = 20;

/**
 * A lot is a `quantity` and its `cost`. Of the quantity, `unpriced` has no known cost; of the cost,
 * `dated` was paid on a known day.
 */
const combine = (a, b, operate) => ({
  quantity: operate(a.quantity, b.quantity),
  cost: operate(a.cost, b.cost),
  unpriced: operate(a.unpriced, b.unpriced),
  dated: operate(a.dated, b.dated),
});
const plus = (a, b) => combine(a, b, (x, y) => x.plus(y));
const minus = (a, b) => combine(a, b, (x, y) => x.minus(y));

const NOTHING = { quantity: ZERO, cost: ZERO, unpriced: ZERO, dated: ZERO };

function partOf(lot, quantity) {
  const share = (whole) =>
    whole.isZero() ? ZERO : divide(whole.times(quantity), lot.quantity, COST_DIGITS);
  return {
    quantity,
    cost: share(lot.cost),
    unpriced: share(lot.unpriced),
    dated: share(lot.dated),
  };
}

/** What is held, oldest first. By average cost, every purchase joins one lot. */
export class Lots {
  constructor(costMethod) {
    this.pooled = costMethod !== 'fifo';
    this.clear();
  }

  clear() {
    this.lots = [];
    this.total = NOTHING;
  }

  add(quantity, cost, { dated }) {
    const lot = { ...NOTHING, quantity: decimal(quantity) };
    if (cost === null) lot.unpriced = lot.quantity;
    else Object.assign(lot, { cost, dated: dated ? cost : ZERO });
    this.total = plus(this.total, lot);
    if (this.pooled) this.lots = [this.total];
    else this.lots.push(lot);
  }

  /** Removes `quantity`, which must be held, and gives it back as one lot. */
  take(quantity) {
    let taken = NOTHING;
    for (let left = quantity; !left.isZero(); left = quantity.minus(taken.quantity)) {
      const [oldest] = this.lots;
      const part = oldest.quantity.compare(left) <= 0 ? this.lots.shift() : partOf(oldest, left);
      if (part !== oldest) this.lots[0] = minus(oldest, part);
      taken = plus(taken, part);
    }
    this.total = minus(this.total, taken);
    return taken;
  }

  /** Rounds the running total and not each lot, so that three thirds are still one share. */
  split({ newShares, oldShares }) {
    let before = ZERO;
    let after = ZERO;
    this.lots = this.lots.map((lot) => {
      before = before.plus(lot.quantity);
      const quantity = divide(before.times(newShares), oldShares).minus(after);
      after = after.plus(quantity);
      return { ...lot, quantity };
    });
    this.total = { ...this.total, quantity: after };
  }
}
