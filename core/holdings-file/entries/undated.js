import { isTrade } from '../../ledger/entries.js';
import { foldEntries } from '../../ledger/fold.js';
import { asText } from '../../money/decimal.js';
import { unusable } from '../questions/faults.js';

export const EARLIER_FIRST = 'Use a file that goes back to the first purchase.';

export const oversold = ({ line }) =>
  unusable('More is sold than bought', { line, fix: EARLIER_FIRST });

const tradeOf = ({ kind, quantity, price, fee, line }) =>
  kind === 'sell'
    ? { kind, quantity, price: price ?? 0, line }
    : { kind: 'buy', quantity, price, fee };

function askOrder({ line }, ask) {
  return ask({
    id: 'order',
    line,
    title: 'Which trades come first in the file?',
    reason: 'With no dates, the cost depends on the order of the trades',
    fix: 'Give each trade a date.',
    choices: [
      { value: 0, label: 'The oldest' },
      { value: 1, label: 'The newest' },
    ],
  });
}

/** Rows that lack dates, from several accounts or trades, as one `{quantity, avgCost}`. */
export function positionOf(activities, { ask, costMethod }) {
  const undated = activities.find(({ date }) => !date) ?? activities[0];
  if (activities.some(({ kind }) => kind === 'split' || kind === 'balance')) {
    throw unusable('The row has no date', undated);
  }
  const lots = activities.filter((it) => it.kind === 'hold' || isTrade(it));
  const trades = lots.filter(({ quantity }) => quantity).map(tradeOf);
  const costOnly = lots.find(({ quantity, price }) => !quantity && price && !price.isZero());
  if (trades.length === 0) return { quantity: null, avgCost: asText(costOnly?.price) };
  if (costOnly) throw unusable('The row has a cost but no quantity', costOnly);

  const possible = (orders) =>
    orders.map((it) => foldEntries(it, costMethod)).filter((it) => it.impossible.length === 0);
  const isSale = ({ kind }) => kind === 'sell';
  const inFileOrder = possible([trades, [...trades].reverse()]);
  const salesLast = () => possible([[...trades].sort((a, b) => isSale(a) - isSale(b))]);
  const results = (inFileOrder.length > 0 ? inFileOrder : salesLast()).map((position) => ({
    quantity: asText(position.quantity),
    avgCost: asText(position.avgCost),
  }));
  if (results.length === 0) throw oversold(trades.find(isSale));
  const agree = results.every(({ avgCost }) => avgCost === results[0].avgCost);
  return results[agree ? 0 : askOrder(undated, ask)];
}
