import { isNumber } from '../cells/numbers.js';
import { has, mostly } from './columns.js';

const MOST_KINDS = 20;

export const isNegative = (cell) => /^[^\d]{0,4}[-−–(].*\d|\d-$/.test(cell);

export const hasNegatives = (columns) => columns.some(({ values }) => values.some(isNegative));

function repeatsOnAnotherDate({ rows }, at) {
  const [instrument] = [...at.symbol, ...at.isin, ...at.name];
  const dates = new Map();
  return rows.some(({ cells }) => {
    const [key, date] = [cells[instrument.index]?.toUpperCase(), cells[at.date[0].index]];
    if (!dates.has(key)) dates.set(key, date);
    return key && dates.get(key) !== date;
  });
}

/** Whether the rows are 'trades', today's 'positions', or 'snapshots' of positions on several days. */
export function shapeOf(table, { at, columns, line, ask }, askForKind) {
  if (has(at, 'kind', 'received') || (has(at, 'debit') && has(at, 'credit'))) return 'trades';
  // A statement's lots keep their first dates, but are restated after each split.
  if (has(at, 'tradeDate') && has(at, 'marketValue')) return 'positions';
  if (!has(at, 'tradeDate', 'date') || !has(at, 'quantity')) return 'positions';
  if (has(at, 'tradeDate') && has(at, 'paid', 'avgCost', 'totalCost')) return 'trades';
  if (hasNegatives(at.quantity) && !has(at, 'marketValue')) return 'trades';

  const mayBeTrades = has(at, 'tradeDate') || (has(at, 'price') && !has(at, 'marketValue'));
  const hasCost = has(at, 'paid', 'avgCost', 'totalCost');
  if ((hasCost || !mayBeTrades) && !repeatsOnAnotherDate(table, at)) return 'positions';

  const words = columns.filter(
    (it) => it.values.length > 1 && it.values.length <= MOST_KINDS && !mostly(it, isNumber),
  );
  askForKind(words, { what: 'words for buy and sell', heading: 'Action' });
  if (has(at, 'kind', 'paid', 'fee', 'tradeDate') || hasNegatives(at.amount)) return 'trades';
  return ask({
    id: 'shape',
    line,
    title: 'What is each row?',
    reason: 'The rows could be purchases, or what was held on each date',
    fix: 'Add an "Action" column that says buy, sell or balance.',
    choices: [
      { value: 'trades', label: 'A purchase', detail: 'The rows add up' },
      { value: 'snapshots', label: 'What I held that day', detail: 'Only the last date counts' },
    ],
  });
}
