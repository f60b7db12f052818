import { asText, decimal } from '../money/decimal.js';
import { addPurchase, recordSale } from '../valuation/trades.js';
import { Refusal } from '../refusal.js';

/** By trade date. Without dates the file's order could be either way, so purchases go first. */
function inOrder(lots) {
  const dated = lots.every(({ date }) => date);
  return [...lots].sort((a, b) => (dated && a.date - b.date) || a.sale - b.sale);
}

function apply(position, { quantity, avgCost, sale }) {
  const held = decimal(position.quantity ?? 0);
  if (sale && held.compare(quantity) < 0) {
    throw new Refusal('short', 'More is sold than bought; short positions are not supported');
  }
  if (sale) return recordSale(position, { quantity });
  if (avgCost === null) return { quantity: asText(held.plus(quantity)), avgCost: null };
  return addPurchase(position, { quantity, price: avgCost });
}

/** Several rows for one symbol, from trades or from accounts, as one position. */
export function mergeLots(lots) {
  const currencies = [...new Set(lots.map(({ costCurrency }) => costCurrency).filter(Boolean))];
  if (currencies.length > 1) {
    throw new Refusal('mixed_currencies', `Its costs are in ${currencies.join(' and ')}`);
  }
  const trades = lots.filter(({ quantity }) => quantity !== null);
  if (trades.length > 0 && lots.some(({ quantity, avgCost }) => avgCost && !quantity)) {
    throw new Refusal('no_quantity', 'One of its rows has a cost but no quantity');
  }
  const start = { quantity: null, avgCost: trades.length > 0 ? null : lots[0].avgCost };
  return {
    ...inOrder(trades).reduce(apply, start),
    costCurrency: currencies[0] ?? null,
    filePrice: lots[0].filePrice,
  };
}
