import { asText, ZERO } from '../../money/decimal.js';
import { checkAmount } from '../../money/parse.js';
import { unusable } from '../questions/faults.js';
import { kindOfRow } from './kind.js';
import { positionFigures } from './position.js';
import { paymentIn, tradeFigures } from './trade.js';

const RATIO = /(?:^|[ (])(\d+(?:\.\d+)?)(?::|[ -]for[ -])(\d+(?:\.\d+)?)(?:$|[ )])/i;

export const FREE = { amount: ZERO, currency: null };

/** What an export writes for a figure that a balance clears. A blank leaves it as it was. */
export const CLEARED = 'cleared';

function trade(row, { kind, quantity }, { ask }) {
  if (!quantity) throw unusable(`The ${kind === 'buy' ? 'purchase' : 'sale'} has no quantity`);
  const { price, fees, hasUncheckedTotal } = tradeFigures(row, kind, quantity, ask);
  const priceNow = row.money('currentPrice')?.amount;
  return { prices: price ? [price] : [], fees, hasUncheckedTotal, priceNow };
}

/** A dividend below zero was taken back, and a fee against the file's own sign was refunded. */
function payment(row, { kind, quantity }, { signs }) {
  const money = paymentIn(row, quantity, kind, signs) ?? row.money('amount');
  if (!money) return { kind: 'none', reason: `The ${kind} has no amount` };
  const isMinus = money.amount.compare(0) < 0;
  const isIncome = kind === 'dividend' ? !isMinus : signs.fees && !isMinus;
  if (!isIncome && money.amount.isZero()) return { kind: 'none' };
  return {
    kind: isIncome ? 'dividend' : 'fee',
    payment: { ...money, amount: money.amount.abs() },
    figures: row.text('until') ? { until: row.date(row.text('until')) } : {},
  };
}

function split(row) {
  const [, ...written] =
    RATIO.exec([row.text('quantity'), row.label, row.text('comment')].join(' ')) ?? [];
  const stated = ['newShares', 'oldShares'].map((role) => asText(row.number(role)));
  const [newShares, oldShares] = stated.every(Boolean) ? stated : written;
  if (!newShares) return { change: row.quantity() };
  const counted = /^(yes|true|1)$/i.test(row.text('counted'));
  return {
    figures: { newShares: checkAmount(newShares), oldShares: checkAmount(oldShares), counted },
  };
}

function balance(row) {
  const isCleared = (role) => row.text(role).toLowerCase() === CLEARED;
  const quantity = isCleared('quantity') ? null : (asText(row.quantity()) ?? undefined);
  if (isCleared('avgCost')) return { figures: { quantity, avgCost: null } };
  return { figures: { quantity }, prices: [row.money('avgCost', 'paid', 'price') ?? []].flat() };
}

const FIGURES = {
  buy: trade,
  sell: trade,
  free: () => ({ kind: 'buy', prices: [FREE] }),
  in: () => ({ kind: 'buy' }),
  out: () => ({ kind: 'sell' }),
  dividend: payment,
  fee: payment,
  split,
  balance,
  hold: (row, { quantity }) => ({ date: null, ...positionFigures(row, quantity) }),
};

/**
 * An activity is what one row does, before its instrument is known:
 * `{line, kind, date, time, order, quantity, prices, fees, payment, priceNow, change, figures}`.
 *
 * `kind` is an entry's, or 'hold' or 'none'. `prices` is one price in each currency that the row
 * gives, and is empty if unknown. `change` is a split's quantity; `figures` are ready for an entry.
 */
export const activityOf = (row, details) => ({
  line: row.line,
  date: row.date(),
  time: row.time(),
  order: row.number('entryOrder')?.toNumber(),
  prices: [],
  fees: [],
  ...details,
});

export function readActivity(row, context) {
  const isHistory = context.layout.shape === 'trades';
  const hasOwnFigures = ['split', 'balance'].includes(String(row.kinds));
  const written = hasOwnFigures ? null : row.quantity();
  const signed = written?.isZero() ? null : written;
  const quantity = signed?.abs() ?? null;
  if (quantity) checkAmount(quantity);
  const ofPosition = signed?.compare(0) < 0 ? 'out' : 'hold';
  const kind = isHistory ? kindOfRow(row, signed, context) : ofPosition;
  if (kind === 'none') return { kind };
  const figures = FIGURES[kind](row, { kind, quantity }, context);
  return activityOf(row, { kind, quantity, ...figures });
}
