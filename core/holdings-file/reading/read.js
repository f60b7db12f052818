import { sayAsSchema } from '../../cohosts.js';
import { latest } from '../../ledger/dates.js';
import { COST_METHODS } from '../../ledger/fold.js';
import { majorCurrency } from '../../money/currencies.js';
import { layoutOf } from '../layout/layout.js';
import { hasNegatives, isNegative } from '../layout/shape.js';
import { attemptAt, quoted, unusable } from '../questions/faults.js';
import { readActivity } from './activity.js';
import { withFields } from './fields.js';
import { groupByInstrument } from './groups.js';
import { identify, NO_HOLDING } from './identify.js';
import { sidesOfSwap, swapIn } from './swap.js';

/** Which figures the file writes with a minus, so that one without has a meaning too. */
const signsOf = (rows, { at }) => ({
  quantities: hasNegatives(at.quantity),
  amounts: hasNegatives([...at.amount, ...at.value]),
  fees: rows.some(({ kinds, text }) => kinds.includes('fee') && isNegative(text('amount'))),
});

/** Gives the reason why a row says again what another says, or nothing. */
function repeatFinder(rows, { shape }) {
  const dateOf = (row) => attemptAt(row.line, row.date).value ?? '';
  const lastDate = shape === 'snapshots' ? latest(['', ...rows.map(dateOf)]) : '';
  const seen = new Set();
  return (row) => {
    if (lastDate && dateOf(row) && dateOf(row) < lastDate) return `Older than ${lastDate}`;
    // Without an id of their own, two rows alike may well be two trades.
    if (!row.text('id')) return null;
    const whole = row.cells.join();
    if (seen.has(whole)) return 'The same as an earlier row, with the same id';
    seen.add(whole);
    return null;
  };
}

function partsOf(row, context) {
  const { layout, width } = context;
  const swap = swapIn(row, layout);
  if (swap) return { parts: sidesOfSwap(row, swap, context), reason: NO_HOLDING };
  const { instrument, reason } = identify(row, layout);
  function read() {
    if (row.cells.slice(width).some(Boolean)) {
      throw unusable('The row has more cells than the header; a comma may have split a number');
    }
    return readActivity(row, context);
  }
  return { parts: instrument ? [{ instrument, read }] : [], reason };
}

const settingsIn = ({ text, currency }) => ({
  currency: currency() && majorCurrency(currency()),
  sayAs: text('sayAs') ? sayAsSchema.safeParse(text('sayAs')).data : undefined,
  costMethod: COST_METHODS.find((method) => method === text('costMethod').toLowerCase()),
});

/** Reads each row of a table into the `groups` of its instrument, or into `skipped`. */
export function readGroups(table, options) {
  const layout = layoutOf(table, options.ask);
  const rows = withFields(table, layout, options);
  const lastNamed = layout.columns.findLastIndex(({ heading }) => heading);
  const width = lastNamed < 0 ? layout.columns.length : lastNamed + 1;
  const context = { ...options, layout, width, signs: signsOf(rows, layout) };
  const repeats = repeatFinder(rows, layout);
  const [found, skipped] = [[], [...table.skipped]];

  for (const row of rows) {
    const { line } = row;
    const repeat = repeats(row);
    const { value, fault } = repeat ? {} : attemptAt(line, () => partsOf(row, context));
    if (!value?.parts.length) skipped.push(fault ?? { line, reason: repeat ?? value.reason });
    for (const { instrument, read } of value?.parts ?? []) {
      const { value: activity, fault } = attemptAt(line, read);
      if (activity?.kind === 'none') {
        const reason = `${row.label ? quoted(row.label) : 'The row'} is not a trade or a dividend`;
        skipped.push({ line, reason: activity.reason ?? reason });
      } else {
        found.push({ line, instrument, activity, fault, settings: settingsIn(row) });
      }
    }
  }
  return { groups: groupByInstrument(found, layout), skipped, layout };
}
