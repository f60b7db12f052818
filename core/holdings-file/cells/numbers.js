import { decimalMarkOf } from '../../money/format.js';
import { readingsOf } from '../../money/parse.js';
import { quoted, unusable } from '../questions/faults.js';
import { isBlank, onceEach } from './text.js';

const readings = (cell) => readingsOf(cell.replace(/(\d) ?(p|GBp|ZAc|[A-Z]{3,5})$/, '$1'));

export const isNumber = (cell) => /\d/.test(cell) && Object.values(readings(cell)).some(Boolean);

/** The marks that the file's unambiguous numbers use, such as the comma of "151,20". */
function marksUsed(allReadings) {
  const marks = new Set();
  for (const { '.': withPoint, ',': withComma } of allReadings) {
    if ((withPoint === null) !== (withComma === null)) marks.add(withPoint ? '.' : ',');
  }
  return [...marks];
}

/** The file decides, since it may come from another country than the phone. Null if it cannot. */
function decimalMarkIn(marks, { delimiter, locale }) {
  if (marks.length > 0) return marks.length === 1 ? marks[0] : null;
  if (delimiter === ',') return '.';
  const local = locale ? decimalMarkOf(locale) : null;
  return delimiter === ';' && local === '.' ? null : local;
}

/** Gives `read(cell, what, line)`: a decimal string, or null for a blank. */
export function numberReaderFor(cells, { ask, ...origin }) {
  const readingsFor = onceEach(readings);
  const mark = decimalMarkIn(marksUsed(cells.map(readingsFor)), origin);
  return (cell, what, line) => {
    if (isBlank(cell)) return null;
    const found = readingsFor(cell);
    const { '.': withPoint, ',': withComma } = found;
    if (!withPoint && !withComma) throw unusable(`The ${what} ${quoted(cell)} is not a number`);
    if (!withPoint || !withComma || withPoint === withComma) return withPoint ?? withComma;
    if (mark) return found[mark];
    const answer = ask({
      id: 'decimal-mark',
      line,
      title: `What number is ${quoted(cell)}?`,
      reason: `The ${what} ${quoted(cell)} could be ${withPoint} or ${withComma}`,
      fix: 'Write it with no thousands mark, or with a fourth decimal.',
      choices: [
        { value: '.', label: withPoint, detail: 'A point marks the decimals' },
        { value: ',', label: withComma, detail: 'A comma marks the decimals' },
      ],
    });
    return found[answer];
  };
}
