import { Refusal } from '../../refusal.js';
import { mostBy } from '../../sorting.js';
import { byRole, isKnownName, nameOf } from './headings.js';
import { checkedText, rowsOf } from './lines.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 1000;

const hasNumber = ({ cells }) => cells.some((cell) => /^\W{0,2}\d[^a-z]*$/i.test(cell));
const widthOf = ({ cells }) => cells.filter(Boolean).length;
const knownNames = (row) => (hasNumber(row) ? [] : row.cells.map(nameOf).filter(isKnownName));
const looksLikeHeader = (row) => knownNames(row).length > 1;
const signatureOf = ({ cells }) => cells.map(nameOf).filter(Boolean).join();

/** How surely a row heads the holdings, and not a title or a summary above them. 0 is not at all. */
function rankOf(row) {
  const names = knownNames(row);
  if (names.length === 0) return 0;
  const at = byRole(names.map((name) => ({ name })));
  const has = (...roles) => roles.some((role) => at[role].length > 0);
  if (has('symbol', 'isin')) return has('quantity') ? 5 : widthOf(row) > 1 ? 3 : 1;
  if (has('name') && has('quantity')) return 4;
  return names.length > 2 ? 2 : 0;
}

/** With no known heading the widest row is the header, or else the file has none. */
function unknownHeader(rows) {
  const widest = mostBy(rows, widthOf);
  if (!widest) throw new Refusal('no_header', 'The file has no header row near its top.');
  return hasNumber(widest) ? { ...widest, line: 0, cells: widest.cells.map(() => '') } : widest;
}

/** The delimiter is whichever reveals the best header, so a title above it cannot mislead. */
function findHeader(text) {
  const rows = DELIMITERS.filter((mark) => mark === ',' || text.includes(mark)).flatMap(
    (delimiter) =>
      rowsOf(text, delimiter, HEADER_WITHIN_ROWS).map((row) => ({ ...row, delimiter })),
  );
  const best = mostBy(rows, rankOf);
  return best && rankOf(best) > 0 ? best : unknownHeader(rows);
}

/**
 * Finds the table of holdings or trades in a file: `{header, rows, skipped}`, with the rows under
 * the header and under any repeat of it. Other tables are named in `skipped`.
 */
export function readTable(source) {
  const text = checkedText(source);
  const header = findHeader(text);
  const signature = signatureOf(header);
  const [rows, skipped] = [[], []];
  let inTable = header.line === 0;
  let lastLine = 0;
  for (const row of rowsOf(text, header.delimiter)) {
    // "COST,stock" is a holding, so a row with few headings starts a table only after a gap.
    const startsTable = () =>
      row.line > lastLine + 1 || !inTable
        ? looksLikeHeader(row) && (widthOf(row) > 2 || rankOf(row) > 2)
        : new Set(knownNames(row)).size > 2 || rankOf(row) === 5;
    if (!hasNumber(row) && signatureOf(row) === signature) {
      inTable = true;
    } else if (startsTable()) {
      inTable = false;
      skipped.push({ line: row.line, reason: 'Another table starts here; its rows were not read' });
    } else if (inTable) {
      rows.push(row);
    }
    lastLine = row.line;
  }
  const open = [header, ...rows].find(({ runsOn }) => runsOn);
  if (open) {
    throw new Refusal('open_quote', `Line ${open.line} has a quotation mark that is not closed.`);
  }
  return { header, rows, skipped };
}
