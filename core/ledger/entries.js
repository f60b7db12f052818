import { z } from 'zod';
import { decimal } from '../money/decimal.js';
import { checkAmount } from '../money/parse.js';
import { Refusal } from '../refusal.js';
import { daysBetween } from './dates.js';

/**
 * An entry is `{kind, date}` and its kind's figures, as decimal strings in the holding's currency.
 *
 * - `buy`: a price of 0 is a gift, and null is unknown.
 * - `split`: `counted: true` says that the quantities before it are already in the new shares.
 * - `balance`: a figure that is absent stays as it was, and null clears it.
 * - `dividend`: one taken from the feed has `until`, the last date on which it may be paid.
 *
 * Each list says what a figure may be besides a number above zero.
 */
export const ENTRY_FIGURES = {
  buy: { quantity: [], price: ['0', null], fee: ['0', undefined] },
  sell: { quantity: [], price: ['0'], fee: ['0', undefined] },
  dividend: { amount: ['0'] },
  fee: { amount: [] },
  split: { newShares: [], oldShares: [] },
  balance: { quantity: ['0', null, undefined], avgCost: ['0', null, undefined] },
};

const LABELS = {
  quantity: 'Quantity',
  price: 'Price',
  fee: 'Fee',
  amount: 'Amount',
  newShares: 'New shares',
  oldShares: 'Old shares',
  avgCost: 'Average cost',
};

const DECIMAL = /^(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i;
const FIRST_DATE = '1950-01-01';
const dateSchema = z.iso.date();

/** A number above zero, or one of the values that are also `allowed`. */
export function checkFigure(name, given, allowed) {
  if (given == null || given === '') {
    if (given !== undefined && allowed.includes(null)) return null;
    if (allowed.includes(undefined)) return undefined;
  } else if (DECIMAL.test(given)) {
    if (Number(given) > 0) return checkAmount(given);
    if (allowed.includes('0')) return '0';
  }
  const least = allowed.includes('0') ? ', 0 or more' : ' greater than 0';
  throw new Refusal('bad_position', `${LABELS[name]} must be a number${least}.`);
}

function checkDate(date, today) {
  if (!dateSchema.safeParse(date).success || date < FIRST_DATE) {
    throw new Refusal('bad_date', `Enter a date from 1950 on, such as ${today}.`);
  }
  // An exchange to the east may be a day ahead of the listener.
  if (daysBetween(today, date) > 1) throw new Refusal('bad_date', `${date} is in the future.`);
  return date;
}

/** The entry with only what its kind holds, or a Refusal that names the fault. */
export function checkEntry(given, today) {
  const { kind, date = today, counted, until } = given;
  if (!Object.keys(ENTRY_FIGURES).includes(kind)) {
    throw new Refusal('bad_entry', `"${kind}" is not a kind of entry.`);
  }
  const figures = Object.entries(ENTRY_FIGURES[kind])
    .map(([name, allowed]) => [name, checkFigure(name, given[name], allowed)])
    .filter(([, figure]) => figure !== undefined);
  return {
    kind,
    date: checkDate(date, today),
    ...Object.fromEntries(figures),
    ...(counted && kind === 'split' && { counted: true }),
    ...(until && dateSchema.safeParse(until).success && { until }),
  };
}

export const isBalance = ({ kind }) => kind === 'balance';

export const isTrade = ({ kind }) => kind === 'buy' || kind === 'sell';

/** What a purchase cost, with its fee. Null if its price is unknown. */
export const costOf = ({ quantity, price, fee }) =>
  price == null
    ? null
    : decimal(quantity)
        .times(price)
        .plus(fee ?? 0);

export const proceedsOf = ({ quantity, price, fee }) =>
  decimal(quantity)
    .times(price)
    .minus(fee ?? 0);

export const incomeOf = ({ kind, amount }) => decimal(amount).times(kind === 'fee' ? -1 : 1);
