import { costOf, ENTRY_FIGURES, proceedsOf } from '#core/ledger/entries.js';
import { compareBy } from '#core/library/records.js';

const describeTrade = ({ quantity, price, fee }, write, currency) =>
  [
    write.quantity(quantity),
    price === null ? 'at an unknown price' : `at ${write.unitCost(price, currency)}`,
    Number(fee) > 0 && `· fee ${write.money(fee, currency)}`,
  ]
    .filter(Boolean)
    .join(' ');

function describeBalance({ quantity, avgCost }, write, currency) {
  const [held, cost] = [
    quantity && write.quantity(quantity),
    avgCost && write.unitCost(avgCost, currency),
  ];
  if (held && cost) return `${held} at ${cost}`;
  if (quantity === null && avgCost === null) return 'Position cleared';
  const parts = [
    quantity !== undefined && `Quantity ${held ?? 'cleared'}`,
    avgCost !== undefined && `Average cost ${cost ?? 'cleared'}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/**
 * How each kind of entry is named, typed and listed. `unitField` is its price for one unit.
 * `describe` takes the entry, the writers from `useAmounts` and the currency.
 */
export const KINDS = {
  buy: {
    name: 'Purchase',
    action: 'Add a purchase',
    icon: 'add',
    fields: { quantity: 'Quantity bought', price: 'Price paid', fee: 'Fee' },
    unitField: 'price',
    amountOf: costOf,
    describe: describeTrade,
  },
  sell: {
    name: 'Sale',
    action: 'Record a sale',
    icon: 'remove',
    fields: { quantity: 'Quantity sold', price: 'Price received', fee: 'Fee' },
    unitField: 'price',
    amountOf: proceedsOf,
    describe: describeTrade,
  },
  dividend: {
    name: 'Dividend',
    action: 'Record a dividend',
    icon: 'cash-outline',
    fields: { amount: 'Amount received' },
    amountOf: ({ amount }) => (amount === '0' ? null : amount),
    describe: ({ amount }) => amount === '0' && 'Skipped',
  },
  fee: {
    name: 'Fee',
    action: 'Record a fee',
    icon: 'receipt-outline',
    help: 'A charge or a tax apart from any trade.',
    fields: { amount: 'Amount paid' },
    amountOf: ({ amount }) => amount,
  },
  split: {
    name: 'Split',
    action: 'Record a split',
    icon: 'git-branch-outline',
    help: 'For a 10-for-1 split, enter 10 new shares and 1 old share.',
    fields: { newShares: 'New shares', oldShares: 'Old shares' },
    describe: ({ newShares, oldShares, counted }) =>
      `${newShares}-for-${oldShares}${counted ? ', already counted' : ''}`,
  },
  balance: {
    name: 'Balance',
    action: 'Record a balance',
    icon: 'flag-outline',
    help: 'What you held on a date. It takes the place of the entries before it.',
    fields: { quantity: 'Quantity', avgCost: 'Average cost' },
    unitField: 'avgCost',
    describe: describeBalance,
  },
};

/** `{detail, amount}` in words; either may be missing. */
export function describeEntry(entry, write, currency) {
  const { describe, amountOf } = KINDS[entry.kind];
  const amount = amountOf?.(entry);
  return {
    detail: describe?.(entry, write, currency),
    amount: amount && write.money(amount, currency),
  };
}

/**
 * The rules for `useAmountForm`. A fee may be blank, and so may a figure that the `entry` being
 * edited lacks.
 */
export const rulesOf = (kind, entry) =>
  Object.fromEntries(
    Object.entries(ENTRY_FIGURES[kind]).map(([name, allowed]) => [
      name,
      {
        required: name !== 'fee' && (!entry || entry[name] != null),
        mayBeZero: allowed.includes('0'),
      },
    ]),
  );

/** The currency of a row's entries. Undefined if it was added offline and has had no price. */
export const currencyOf = ({ holding, quote }) => holding.quoteCurrency ?? quote?.currency;

export const newestFirst = (entries) => [...entries].sort(compareBy('date')).reverse();
