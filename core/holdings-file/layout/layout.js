import { sortedBy } from '../../sorting.js';
import { isDate } from '../cells/dates.js';
import { kindNamedIn } from '../cells/kinds.js';
import { isNumber } from '../cells/numbers.js';
import { quoted, unusable } from '../questions/faults.js';
import { columnsOf, has, mostly, rolesOf } from './columns.js';
import { isKnownName } from './headings.js';
import { shapeOf } from './shape.js';

const NONE = { value: 'none', label: 'None of these' };
const OWN_EXPORT = 'symbol,type,name,quantity,avgcost,currency';
const NEVER_HELD = /percent|change|gain|loss|account|yield|ratio|^(open|high|low|id)$/;

const choiceOf = ({ index, heading, values }) => ({
  value: index,
  label: heading || `Column ${index + 1}`,
  detail: values.slice(0, 3).join(' · '),
});

/** Lets the listener point at the column for a role. It then has no other. */
function askForColumn(role, candidates, { at, columns, line, ask }, { what, heading, required }) {
  if (candidates.length === 0 && required) throw unusable(`No column has a ${what}`, { line });
  if (candidates.length === 0) return;
  const answer = ask({
    id: `column:${role}`,
    line,
    title: `Which column has the ${what}?`,
    reason: `No heading names the ${what}`,
    fix: `${required ? 'Add a header row that calls' : 'If the file has it, call'} that column "${heading}".`,
    choices: [...candidates.map(choiceOf), ...(required ? [] : [NONE])],
    otherwise: required ? undefined : NONE.value,
  });
  if (answer === NONE.value) return;
  for (const other of Object.keys(at)) at[other] = at[other].filter((it) => it.index !== answer);
  at[role] = [columns[answer]];
}

function askWhatCostIs({ at, line, ask }) {
  const heading = quoted(choiceOf(at.unclearCost[0]).label);
  const role = ask({
    id: 'cost',
    line,
    title: `What is ${heading} for?`,
    reason: `${heading} could be for one share or for all`,
    fix: 'Rename it "Average cost" or "Total cost".',
    choices: [
      { value: 'avgCost', label: 'One share' },
      { value: 'totalCost', label: 'All the shares in its row' },
    ],
  });
  at[role] = at.unclearCost;
}

function settleCost(shape, spareNumbers, context) {
  const { at } = context;
  const ofTrade = shape === 'trades' ? ['price', 'amount', 'value', 'debit'] : [];
  if (!has(at, 'quantity', 'unclearCost')) return;
  if (has(at, 'avgCost', 'paid', 'totalCost', ...ofTrade)) return;
  if (!has(at, 'unclearCost')) {
    // Beside a value, a price is today's.
    const prices = has(at, 'value', 'marketValue') ? [] : at.price;
    const asked = { what: 'cost', heading: 'Average cost' };
    askForColumn('unclearCost', [...prices, ...spareNumbers()], context, asked);
  }
  if (has(at, 'unclearCost')) askWhatCostIs(context);
}

/**
 * What a table's columns mean: `{columns, at, shape, isOwnExport}`, where `at` lists the columns of
 * each role. What neither the headings nor the cells settle is asked.
 */
export function layoutOf(table, ask) {
  const columns = columnsOf(table);
  const at = rolesOf(columns);
  const context = { at, columns, line: table.header.line || 1, ask };
  const isSpare = (column) =>
    !isKnownName(column.name) && !Object.values(at).some((used) => used.includes(column));
  const spareNumbers = () =>
    columns
      .filter((column) => at.amount.includes(column) || isSpare(column))
      .filter((column) => mostly(column, isNumber) && !NEVER_HELD.test(column.name));

  if (!has(at, 'symbol', 'isin', 'name', 'received')) {
    const texts = columns.filter((column) => column.values.length > 0 && !mostly(column, isDate));
    const asked = { what: 'symbol or name', heading: 'Symbol', required: true };
    const wordsFirst = sortedBy(texts, (column) => Number(mostly(column, isNumber)));
    askForColumn('symbol', wordsFirst, context, asked);
  }
  const isPayment = (cell) => ['dividend', 'fee'].includes(kindNamedIn(cell));
  const isPaymentsOnly = at.kind.some(({ values }) => values.every(isPayment));
  if (!has(at, 'quantity', 'deal', 'received') && !isPaymentsOnly) {
    askForColumn('quantity', spareNumbers(), context, { what: 'quantity', heading: 'Quantity' });
  }
  if (has(at, 'quantity') && !has(at, 'tradeDate', 'date', 'avgCost', 'totalCost', 'marketValue')) {
    const dates = columns.filter((column) => isSpare(column) && mostly(column, isDate));
    askForColumn('tradeDate', dates, context, { what: 'date of each trade', heading: 'Date' });
  }
  const shape = shapeOf(table, context, (candidates, asked) =>
    askForColumn('kind', candidates.filter(isSpare), context, asked),
  );
  settleCost(shape, spareNumbers, context);
  const isOwnExport = String(columns.map(({ name }) => name)).startsWith(OWN_EXPORT);
  return { columns, at, shape, isOwnExport };
}
