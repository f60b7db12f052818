import { Refusal } from '../refusal.js';
import { asText, decimal, divide } from '../money/decimal.js';
import { checkAmount } from '../money/parse.js';

const NO_POSITION = Object.freeze({ quantity: null, avgCost: null });

const positive = (amount) => decimal(checkAmount(amount));

function heldIn(position) {
  if (position?.quantity == null) throw new Refusal('no_position', 'Enter a quantity first');
  return decimal(position.quantity);
}

/** The new average is weighted by quantity. An unknown cost stays unknown. */
export function addPurchase(position, { quantity, price }) {
  const [bought, paid] = [positive(quantity), positive(price)];
  if (position?.quantity == null) return { quantity: asText(bought), avgCost: asText(paid) };
  const held = heldIn(position);
  const total = checkAmount(held.plus(bought));
  if (position.avgCost == null) return { quantity: total, avgCost: null };
  const cost = held.times(position.avgCost).plus(bought.times(paid));
  return { quantity: total, avgCost: asText(divide(cost, total)) };
}

/** The average cost stays as it was. Selling everything clears the position. */
export function recordSale(position, { quantity }) {
  const left = heldIn(position).minus(positive(quantity));
  if (left.compare(0) < 0) throw new Refusal('sale_too_large', 'That is more than you hold');
  return left.compare(0) === 0
    ? NO_POSITION
    : { quantity: asText(left), avgCost: asText(position.avgCost) };
}

export { majorUnitCost, minorUnitHint } from './minor-units.js';
