import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { LIMITS } from '../../limits.js';
import { Refusal } from '../../refusal.js';

const MOST_LINES = 10_000;
// Spreadsheets save rows that only look empty.
const MOST_LINES_WITH_EMPTY = 100_000;
const MOST_COLUMNS = 200;
const LONGEST_CELL = 500;

export function checkSize(bytes) {
  if (bytes <= LIMITS.holdingsFileBytes) return;
  const reason = `The file is over the limit of ${LIMITS.holdingsFileBytes / 2 ** 20} MB.`;
  throw new Refusal('file_too_large', reason, { status: 413 });
}

/** The text with plain line ends, or a Refusal if it is no text or is past a limit. */
export function checkedText(source) {
  checkSize(source.length);
  if (source.includes('\0')) {
    throw new Refusal('not_csv', 'The file is not plain text. Save it as "CSV UTF-8".');
  }
  checkSize(strToU8(source).length);
  const lines = source.split(/\r\n?|\n/, MOST_LINES_WITH_EMPTY + 1);
  const filled = lines.filter((line) => /[^\s,;|"]/.test(line));
  if (lines.length > MOST_LINES_WITH_EMPTY || filled.length > MOST_LINES) {
    throw new Refusal('too_many_lines', `The file is over the limit of ${MOST_LINES} lines.`);
  }
  if (filled.length === 0) throw new Refusal('empty_file', 'The file is empty.');
  return lines.join('\n');
}

// Undoes the two ways of keeping a cell from being read as a formula or a number.
const tidy = (cell) =>
  cell &&
  cell
    .trim()
    .slice(0, LONGEST_CELL)
    .normalize('NFKC')
    .replace(/[\u200b\ufeff]/g, '')
    .trim()
    .replace(/^'(?=[=+\-@\d])/, '')
    .replace(/^=?"(.*)"$/, '$1');

/** The rows that hold anything, as `{line, cells, runsOn}`. `runsOn` marks an unclosed quote. */
export function rowsOf(text, delimiter, preview) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n', preview });
  const misquoted = new Set(errors.map(({ row }) => row));
  let next = 1;
  return data
    .map((raw, index) => {
      const whole = raw.join('');
      const line = next;
      next += whole.split('\n').length;
      const runsOn = misquoted.has(index) && whole.trim().includes('\n');
      return { line, cells: raw.slice(0, MOST_COLUMNS).map(tidy), runsOn };
    })
    .filter(({ cells }) => cells.some(Boolean));
}
