import { divide, roundTo, sum, ZERO } from '../../money/decimal.js';
import { isSameCurrency } from '../cells/units.js';
import { LEAVE_OUT } from '../questions/ask.js';
import { attemptAt, unusable } from '../questions/faults.js';

// A charge that the file does not list is believed up to this much of a trade, or this flat sum.
const HIDDEN_FEE = { share: 0.03, flat: 15, flatShare: 0.06 };
const TOTAL_ROLES = ['amount', 'debit', 'credit', 'totalCost', 'value'];

const unsigned = (money) =>
  money && (money.amount.compare(ZERO) < 0 ? { ...money, amount: money.amount.abs() } : money);
const isSome = (money) => money && !money.amount.isZero();
const isAbout = (a, b) => Math.abs(a - b) <= HIDDEN_FEE.share * b + 0.01;
const differ = (a, b) => a && b && !isSameCurrency(a, b) && !isSameCurrency(b, a);
const sumOf = (fees) => sum(fees.map(({ amount }) => amount));

const totalIn = (row) => TOTAL_ROLES.map((role) => row.money(role)).find(isSome);

export const feesIn = (row) => row.allMoney('fee').filter(isSome).map(unsigned);

/** A dividend's or a fee's signed amount, after what the row says was taken off it. */
export function paymentIn(row, quantity, kind, signs) {
  const [total, price, fees] = [totalIn(row), row.money('price', 'paid'), feesIn(row)];
  const gross = isSome(price) && quantity && { ...price, amount: price.amount.times(quantity) };
  if (kind === 'fee') return total || gross || fees[0];
  const paid = total ?? gross;
  if (!paid) return null;
  const taken = sumOf(fees.filter(({ currency }) => !differ(currency, paid.currency)));
  // Signed totals are what reached the account, and so are net.
  const isGross = gross ? paid.amount.minus(gross.amount).abs() * 2 < taken : !signs.amounts;
  return isGross ? { ...paid, amount: paid.amount.minus(taken) } : paid;
}

/** Whether the total is in another currency than the price, by their labels or the row's rate. */
function isForeign(row, { price, total }, ratio) {
  if (differ(price.currency, total.currency)) return true;
  const rate = attemptAt(row.line, () => row.number('rate')).value?.toNumber();
  return Boolean(rate) && rate !== 1 && (isAbout(ratio, rate) || isAbout(1 / ratio, rate));
}

function askWhichIsRight(row, { quantity, price, total }, ask) {
  const product = `${quantity} × ${price.amount} is ${roundTo(quantity.times(price.amount), 2)}`;
  const reason = `${product}, but the total is ${total.amount}`;
  return ask({
    id: 'total',
    line: row.line,
    title: 'Which is right, the price or the total?',
    detail: `${reason}. Your answer holds for every row where they differ.`,
    reason,
    fix: 'Correct one of them, or name the currency of each.',
    choices: [
      { value: 'price', label: 'The price', detail: 'Totals may be in my account’s currency' },
      { value: 'total', label: 'The total', detail: 'Work the price out from it' },
      LEAVE_OUT,
    ],
  });
}

/** Holds quantity × price against the total, which shows pence, a second currency or a misreading. */
function reconciled(row, trade, ask) {
  const { quantity, price, total, fees, direction, net, fromTotal } = trade;
  const gross = quantity.times(price.amount);
  const [size, ratio] = [gross.toNumber(), net.toNumber() / gross.toNumber()];
  const rounding = 0.011 + Math.min(0.005 * quantity.toNumber(), 0.005 * size);
  const unlisted = net.minus(gross).times(direction);
  const gaps = [unlisted, total.amount.minus(gross)].map((gap) => gap.abs().toNumber());
  const confirmed = { ...price, currency: price.currency ?? total.currency, stated: true };
  if (Math.min(...gaps) <= rounding) return { price: confirmed, fees };

  if (isForeign(row, trade, ratio) && ratio > 0) {
    const atRowRate = (fee) =>
      fee.currency && fee.currency !== total.currency
        ? fee
        : { ...price, amount: roundTo(divide(fee.amount.times(gross), net), 4) };
    return { price, fees: fees.map(atRowRate) };
  }
  // Pence against pounds, or a bond's price for each hundred.
  if (isAbout(ratio * 100, 1) && !trade.rescaled) {
    const major = { ...price, amount: price.amount.times('0.01') };
    return reconciled(row, { ...trade, price: major, rescaled: true }, ask);
  }
  const { share, flat, flatShare } = HIDDEN_FEE;
  const believable = Math.max(share * size, Math.min(flat, flatShare * size));
  if (unlisted.compare(0) > 0 && unlisted.toNumber() <= believable) {
    return { price: confirmed, fees: [...fees, { ...confirmed, amount: roundTo(unlisted, 2) }] };
  }
  if (Math.min(...gaps) <= 0.002 * size) return { price: confirmed, fees };
  if (isAbout(ratio, 100))
    throw unusable('The total is for 100 times the quantity, as for options');
  if (askWhichIsRight(row, trade, ask) === 'total') return { price: fromTotal, fees };
  return { price, fees, hasUncheckedTotal: !total.currency };
}

/**
 * The `{price, fees}` of a purchase or a sale; the price is null if the row gives none.
 * `hasUncheckedTotal` says that nothing shows which currency its total is in.
 */
export function tradeFigures(row, kind, quantity, ask) {
  const total = unsigned(totalIn(row));
  // With no total to bear it out, a Price beside a cost is today's.
  const ofPurchase = total ? ['paid', 'price', 'avgCost'] : ['paid', 'avgCost', 'price'];
  const price = unsigned(row.money(...(kind === 'buy' ? ofPurchase : ['price', ...ofPurchase])));
  const fees = feesIn(row);
  if (!total) return { price, fees };
  const direction = kind === 'buy' ? 1 : -1;
  const included = sumOf(fees.filter(({ currency }) => !differ(currency, total.currency)));
  const net = total.amount.minus(included.times(direction));
  const fromTotal = { ...total, amount: divide(net, quantity) };
  if (!isSome(price)) {
    return { price: fromTotal, fees, hasUncheckedTotal: total.isCash && !total.currency };
  }
  return reconciled(row, { quantity, price, total, fees, direction, net, fromTotal }, ask);
}
