import Papa from 'papaparse';

const FIELDS = ['symbol', 'type', 'name', 'quantity', 'avgCost', 'currency'];

// Papa Parse's own pattern lets through a formula that has a line break in it or a space before it.
const FORMULA = /^\s*[=+\-@\t\r]/;

/** CSV that `readHoldingsFile` reads back. The byte-order mark tells Excel that it is UTF-8. */
export function writeHoldingsFile(holdings) {
  const rows = holdings.map(({ symbol, type, displayName, quantity, avgCost, quoteCurrency }) => [
    symbol,
    type,
    displayName,
    quantity,
    avgCost,
    quoteCurrency,
  ]);
  // A spreadsheet that splits on semicolons would otherwise start a new cell inside a name.
  const quotes = (cell) => /[;\t]/.test(cell);
  return `\ufeff${Papa.unparse([FIELDS, ...rows], { escapeFormulae: FORMULA, quotes })}\r\n`;
}
