import { leavesSideOpen, saysOutward } from '../cells/kinds.js';
import { has } from '../layout/columns.js';
import { isNegative } from '../layout/shape.js';
import { quoted } from '../questions/faults.js';

const CHOICES = {
  buy: { label: 'A purchase' },
  sell: { label: 'A sale' },
  dividend: { label: 'A dividend or other income' },
  free: { label: 'Shares received free' },
  moved: { label: 'Shares came in', detail: 'What they cost is not known' },
  out: { label: 'Shares went out', detail: 'With no gain or loss' },
  none: { label: 'Nothing changed', detail: 'Such as a move between my own accounts' },
};

function choicesFor(row, isOutward) {
  const all = Object.entries(CHOICES).map(([value, choice]) => ({ value, ...choice }));
  if (!row.kinds.includes('moved')) return all;
  const priced = /[1-9]/.test(row.text('price'));
  const trade = { value: 'traded', label: `A ${isOutward ? 'sale' : 'purchase'} at this price` };
  // 'moved' and 'traded' follow each row's own direction, since one word may cover both.
  return [
    { value: 'moved', ...CHOICES[isOutward ? 'out' : 'moved'] },
    ...(priced ? [trade] : []),
    ...all.filter(({ value }) => (isOutward ? ['none'] : ['free', 'out', 'none']).includes(value)),
  ];
}

function askKind(row, label, isOutward, ask) {
  const answer = ask({
    id: `kind:${label.replace(/[\d.,]+/g, '').toLowerCase()}`,
    line: row.line,
    title: `What happened in rows with ${label}?`,
    reason: `A row with ${label} is neither a purchase nor a sale`,
    fix: 'Make its action buy, sell or dividend, or remove it.',
    choices: choicesFor(row, isOutward),
  });
  if (answer === 'traded') return isOutward ? 'sell' : 'buy';
  if (answer === 'moved') return isOutward ? 'out' : 'in';
  return answer === 'free' && isOutward ? 'out' : answer;
}

/** The side of a trade that no word gives, or null. */
function sideBySign({ text, label }, isMinus, { layout: { at }, signs }) {
  if (isMinus) return 'sell';
  if (/[1-9]/.test(text('debit'))) return 'buy';
  if (/[1-9]/.test(text('credit'))) return signs.quantities ? null : 'sell';
  if (signs.quantities) return 'buy';
  const isLot = !has(at, 'kind') || (!label && has(at, 'paid', 'avgCost', 'totalCost'));
  return isLot && !signs.amounts ? 'buy' : null;
}

function labelOf({ label, text }, { signs }) {
  if (!leavesSideOpen(label) || !signs.amounts) return label ? quoted(label) : 'no action';
  return `a total ${isNegative(text('amount') || text('value')) ? 'below' : 'above'} zero`;
}

/** A dividend's quantity may be new shares or those that earned it, and the money says which. */
function isContradicted({ text, label }, kind, { signs }) {
  const total = text('amount');
  const isPaidIn = /[1-9]/.test(total) && !isNegative(total);
  if (kind === 'dividend') return isNegative(total) && /[1-9]/.test(text('price'));
  if (kind === 'reinvest') return isPaidIn && signs.amounts;
  return kind === 'free' && isPaidIn && /div/i.test(label);
}

const WITHOUT_QUANTITY = { reinvest: 'dividend', interest: 'dividend', hold: 'hold' };

/**
 * What a row of a history does: buy, sell, free, in, out, dividend, fee, split, balance, hold (a
 * position with no date), or none. A row that might change a quantity is asked about.
 */
export function kindOfRow(row, quantity, context) {
  const isParticular = row.kinds.includes('free') || row.kinds.includes('reinvest');
  const kinds = row.kinds.filter((kind) => !isParticular || kind !== 'buy');
  const isClear = kinds.length === 1 && !(quantity && isContradicted(row, kinds[0], context));
  const named = isClear ? kinds[0] : null;
  if (['sell', 'dividend', 'split', 'balance', 'none'].includes(named)) return named;
  if (!quantity) {
    if (named === 'buy') return named;
    const payment = ['fee', 'dividend'].find((kind) => kinds.includes(kind));
    if (payment) return payment;
    const isFollowed = !row.label && !row.money('amount', 'debit', 'credit');
    return isFollowed ? 'hold' : (WITHOUT_QUANTITY[named] ?? 'none');
  }
  const isMinus = quantity.compare(0) < 0;
  if (!isMinus && ['buy', 'free', 'fee', 'hold'].includes(named)) return named;
  if (!isMinus && named === 'reinvest') return 'buy';
  const side = leavesSideOpen(row.label) && sideBySign(row, isMinus, context);
  if (side) return side;
  const label =
    labelOf(row, context) + (isMinus && !row.kinds.includes('moved') ? ' and a minus' : '');
  return askKind(row, label, isMinus || saysOutward(row.label), context.ask);
}
