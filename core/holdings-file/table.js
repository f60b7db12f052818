import Papa from 'papaparse';
import { Refusal } from '../refusal.js';
import { headerOf, looksLikeHeader } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 200;
const MOST_LINES = 10_000;
const LONGEST_EXCERPT = 120;

// Undoes the two ways of keeping a cell from being read as a formula or a number.
const tidy = (cell) =>
  cell
    .normalize('NFKC')
    .replace(/[\u200b\ufeff]/g, '')
    .trim()
    .replace(/^'(?=[=+\-@\d])/, '')
    .replace(/^=?"(.*)"$/, '$1');

function rowsOf(text, delimiter, preview) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n', preview });
  const misquoted = new Set(errors.map(({ row }) => row));
  let next = 1;
  return data
    .map((raw, index) => {
      const whole = raw.join(delimiter);
      const line = next;
      next += whole.split('\n').length;
      const runsOn = misquoted.has(index) && whole.trim().includes('\n');
      return { line, text: whole.trim().slice(0, LONGEST_EXCERPT), cells: raw.map(tidy), runsOn };
    })
    .filter(({ cells }) => cells.some(Boolean));
}

/** The delimiter is whichever reveals the fullest header, so a title above it cannot mislead. */
function findHeader(text) {
  const [best] = DELIMITERS.flatMap((delimiter) =>
    rowsOf(text, delimiter, HEADER_WITHIN_ROWS).flatMap(({ line, cells }) => {
      const header = headerOf(cells);
      return header ? { ...header, line, delimiter } : [];
    }),
  ).sort((a, b) => (b.width > 1) - (a.width > 1) || a.line - b.line);
  if (best) return best;
  throw new Refusal(
    'no_header',
    'The file has no header row with a Symbol column. Start it with: symbol,quantity,avgCost',
  );
}

/** The rows under the header, and under any repeat of it. Other tables are named in `skipped`. */
export function readTable(source) {
  const text = source.replace(/\r\n?/g, '\n');
  if (text.split('\n').filter((line) => /[^\s,;|]/.test(line)).length > MOST_LINES) {
    throw new Refusal('too_many_lines', `The file is over the limit of ${MOST_LINES} lines.`);
  }
  const header = findHeader(text);
  const rows = [];
  const skipped = [];
  let inOtherTable = false;
  for (const row of rowsOf(text, header.delimiter).filter(({ line }) => line > header.line)) {
    if (headerOf(row.cells)?.signature === header.signature) {
      inOtherTable = false;
    } else if (looksLikeHeader(row.cells)) {
      inOtherTable = true;
      skipped.push({ ...row, reason: 'Another table starts here; its rows were not read' });
    } else if (!inOtherTable) {
      if (row.runsOn) {
        throw new Refusal(
          'open_quote',
          `Line ${row.line} has a quotation mark that is not closed.`,
        );
      }
      rows.push(row);
    }
  }
  return { header, rows, skipped };
}
