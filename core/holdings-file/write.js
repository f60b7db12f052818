import Papa from 'papaparse';
import { CLEARED } from './reading/activity.js';

const ALWAYS = ['symbol', 'type', 'name', 'quantity', 'avgCost', 'currency'];
const WHEN_USED = `date action price fee amount newShares oldShares counted until entryOrder sayAs
  costMethod`.split(/\s+/);

// Papa Parse's own pattern lets through a formula that has a line break in it or a space before it.
const FORMULA = /^\s*[=+\-@\t\r]/;

const cleared = (figure) => (figure === null ? CLEARED : figure);

/** One row for each entry, or else one for the position. */
function rowsOf({ symbol, type, displayName, quoteCurrency, sayAs, entries, ...holding }) {
  const costMethod = holding.costMethod === 'fifo' ? 'fifo' : null;
  const shared = { symbol, type, name: displayName, currency: quoteCurrency, sayAs, costMethod };
  if (!entries?.length) return { ...shared, quantity: holding.quantity, avgCost: holding.avgCost };
  return entries.map((entry, index) => ({
    ...entry,
    ...shared,
    action: entry.kind,
    quantity: cleared(entry.quantity),
    avgCost: cleared(entry.avgCost),
    counted: entry.counted ? 'yes' : null,
    entryOrder: index + 1,
  }));
}

/** CSV that imports back whole. The byte-order mark tells Excel that it is UTF-8. */
export function writeHoldingsFile(holdings) {
  const rows = holdings.flatMap(rowsOf);
  const fields = [...ALWAYS, ...WHEN_USED.filter((name) => rows.some((row) => row[name]))];
  const table = [fields, ...rows.map((row) => fields.map((name) => row[name]))];
  // A spreadsheet that splits on semicolons would otherwise start a new cell inside a name.
  const quotes = (cell) => /[;\t]/.test(cell);
  return `\ufeff${Papa.unparse(table, { escapeFormulae: FORMULA, quotes })}\r\n`;
}
