import { decimalMarkOf } from '../money/format.js';
import { readingsOf } from '../money/parse.js';
import { Refusal } from '../refusal.js';

const NUMBER_COLUMNS = ['quantity', 'avgCost', 'totalCost', 'price', 'value'];
const BLANK = /^([-–—]*|n\/?a|null|none|incomplete)$/i;

const readings = (cell) => readingsOf(cell.replace(/(\d) ?(p|GBp|GBX|ZAc|ILA)$/, '$1'));

/** The marks that the file's unambiguous numbers use, such as the comma of "151,20". */
function marksUsed({ header, rows }) {
  const marks = new Set();
  for (const { cells } of rows) {
    for (const column of NUMBER_COLUMNS) {
      const { '.': withPoint, ',': withComma } = readings(cells[header.at[column]] ?? '');
      if ((withPoint === null) !== (withComma === null)) marks.add(withPoint ? '.' : ',');
    }
  }
  return [...marks];
}

/** The file decides, since it may come from another country than the phone. Null if it cannot. */
function decimalMarkIn(table, locale) {
  const marks = marksUsed(table);
  if (marks.length > 0) return marks.length === 1 ? marks[0] : null;
  const { delimiter } = table.header;
  if (delimiter === ',') return '.';
  const local = locale ? decimalMarkOf(locale) : null;
  return delimiter === ';' && local === '.' ? null : local;
}

/** Gives `read(cell, what)`: a decimal string, or null for a blank. It never guesses at "1,234". */
export function numberReaderFor(table, locale) {
  const mark = decimalMarkIn(table, locale);
  return (cell, what) => {
    if (BLANK.test(cell)) return null;
    const found = readings(cell);
    const values = [...new Set(Object.values(found))].filter((value) => value !== null);
    const quoted = `The ${what} "${cell.slice(0, 30)}"`;
    if (values.length === 0) throw new Refusal('not_a_number', `${quoted} is not a number`);
    if (values.length === 1) return values[0];
    if (mark) return found[mark];
    const fix = 'write it with no thousands mark, or with a fourth decimal';
    throw new Refusal('ambiguous_number', `${quoted} could be ${values.join(' or ')}: ${fix}`);
  };
}
