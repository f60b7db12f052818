import { checkFigure } from '../../ledger/entries.js';
import { withAccountCurrency } from './account.js';
import { inOwnCurrency } from './currency.js';
import { entriesOf } from './dated.js';
import { inMajorUnits } from './pence.js';
import { positionOf } from './undated.js';

function noticesOf(activities, { entries = [], quantity, avgCost }, { known, currency }) {
  const converted = [...new Set(activities.map((it) => it.convertedFrom).filter(Boolean))];
  const paid = entries.find(({ kind }) => kind === 'dividend');
  const isOpening = ({ kind, date }) => (kind === 'buy' || kind === 'balance') && date < paid.date;
  const isFree = (it) => it.kind === 'hold' && it.quantity && it.price?.isZero();
  return [
    converted.length > 0 &&
      `Converted from ${converted.join(' and ')} to ${currency} at the rate of each day`,
    paid &&
      known.length === 0 &&
      !entries.some(isOpening) &&
      'A dividend comes before any purchase, so the file may lack earlier trades',
    avgCost && !quantity && 'It has a cost but no quantity',
    activities.some(isFree) && 'A cost of 0 is taken as shares received free',
  ].filter(Boolean);
}

function reasonToSkip({ kind, payment, missed, date }, isDated, { currency }) {
  if (payment && !(isDated && date)) return `A ${kind} counts only among rows that have dates`;
  if (!missed) return null;
  return `No ${missed} to ${currency} rate is known for the day, so the ${payment ? kind : 'fee'} is left out`;
}

/**
 * One instrument's activities as `{figures, notices, skipped}`. The figures are `{entries}` if its
 * trades have dates, and otherwise `{quantity, avgCost}`. Refuses if they would be wrong.
 */
export function figuresOf(given, context) {
  const labelled = inMajorUnits(withAccountCurrency(given, context), context);
  const activities = labelled.map((it) => inOwnCurrency(it, context));
  const isFollowed = ({ kind, quantity, price }) => kind === 'hold' && !quantity && !price;
  const isDated = activities.every((it) => it.date || it.payment || isFollowed(it));
  const skipped = activities
    .map((it) => ({ line: it.line, reason: reasonToSkip(it, isDated, context) }))
    .filter(({ reason }) => reason);
  const dated = activities.filter(({ date, payment, amount }) => date && (!payment || amount));
  const figures =
    isDated && dated.length > 0
      ? { entries: entriesOf(dated, context) }
      : positionOf(activities, context);
  for (const name of ['quantity', 'avgCost']) checkFigure(name, figures[name], ['0', undefined]);
  return { figures, skipped, notices: noticesOf(activities, figures, context) };
}
