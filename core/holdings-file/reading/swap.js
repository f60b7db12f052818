import { isIsoCurrency } from '../../money/currencies.js';
import { divide } from '../../money/decimal.js';
import { has } from '../layout/columns.js';
import { unusable } from '../questions/faults.js';
import { activityOf, FREE } from './activity.js';
import { kindOfRow } from './kind.js';
import { feesIn } from './trade.js';

const CONVERTED = /^converted ([\d.,]+) ([A-Z\d]+) to ([\d.,]+) ([A-Z\d]+)$/i;

function oneSided(row, { kind, quantity }, context) {
  const meaning = kindOfRow(row, quantity.times(kind === 'buy' ? 1 : -1), context);
  if (meaning === 'none') return { kind: meaning };
  const isFree = kind === 'buy' && ['free', 'dividend'].includes(meaning);
  return activityOf(row, { kind, quantity, prices: isFree ? [FREE] : [] });
}

/** `[received, sent]` as money, if the row is of the kind that gives both. */
export function swapIn(row, { at }) {
  if (!has(at, 'symbol') && has(at, 'received')) return [row.money('received'), row.money('sent')];
  if (row.text('received')) {
    return [row.money('received'), { amount: row.quantity(), currency: row.text('coin') }];
  }
  const [, gave, from, got, to] = CONVERTED.exec(row.text('comment')) ?? [];
  const coins = (amount, currency) => ({ amount: row.number('quantity', amount), currency });
  return gave && [coins(got, to), coins(gave, from)];
}

/** `{instrument, read}` for each side that is not money: one coin for another is two trades. */
export function sidesOfSwap(row, swap, context) {
  const [received, sent] = swap.map((money) => (money?.amount?.isZero() === false ? money : null));
  if ([received, sent].some((money) => money && !money.currency)) {
    throw unusable('The row does not say which coin or currency it is in');
  }
  const sides = [
    { kind: 'buy', coin: received, other: sent },
    { kind: 'sell', coin: sent, other: received },
  ].filter(({ coin }) => coin && !isIsoCurrency(coin.currency));

  return sides.map(({ kind, coin, other }, index) => ({
    instrument: { symbol: coin.currency, isin: null, name: null, exchange: null, type: 'crypto' },
    read() {
      const quantity = coin.amount.abs();
      if (!other) return oneSided(row, { kind, quantity }, context);
      const worth = (!isIsoCurrency(other.currency) && row.money('amount')) || other;
      const prices = [{ ...worth, stated: true, amount: divide(worth.amount.abs(), quantity) }];
      return activityOf(row, { kind, quantity, prices, fees: index === 0 ? feesIn(row) : [] });
    },
  }));
}
