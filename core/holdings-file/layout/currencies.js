import { onceEach, plainWords } from '../cells/text.js';
import { isMoney, unitInColumn, unitNamedIn } from '../cells/units.js';

const CURRENCY_WORD = /^(currency|ccy|cur|valuta|devise|wahrung|divisa|moneda)$/;
const FILLER = /^(of|du|de|la)$/;

const wordsOf = ({ heading }) =>
  plainWords(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .split(' ')
    .filter((word) => word && !FILLER.test(word));

const subjectOf = (column) => wordsOf(column).filter((word) => !CURRENCY_WORD.test(word));

const holdsCurrencies = (column) =>
  column.heading
    ? subjectOf(column).length < wordsOf(column).length && !/^\W?\d/.test(column.values[0])
    : column.values.length > 0 && column.values.every(isMoney);

/** "Currency (Total)" belongs to "Total", and one of several plain "Cur." to the column before. */
function ownCurrencyColumn(column, columns) {
  const words = wordsOf(column);
  const all = columns.filter(holdsCurrencies);
  const plain = all.filter((other) => subjectOf(other).length === 0);
  const [named] = all
    .filter((other) => !plain.includes(other) && subjectOf(other).every((it) => words.includes(it)))
    .sort((a, b) => subjectOf(b).length - subjectOf(a).length);
  const next = plain.find(({ index }) => index === column.index + 1);
  return named ?? (plain.length > 1 || next?.heading === '' ? next : undefined);
}

/**
 * Gives `unitOf(cells)` for a column of money: `{unit, stated}`. It is `stated` unless it comes
 * from a plain Currency column, which may be the account's. `shared` is for the like of this column.
 */
export function unitReaderFor(column, { columns, at }, shared) {
  const inHeading = unitNamedIn(column.heading);
  const own = ownCurrencyColumn(column, columns) ?? shared;
  // India's brokers call the last price LTP, and never name their rupees.
  const implied = at.currentPrice.some(({ name }) => name === 'ltp') ? 'INR' : null;
  const unitOf = onceEach(unitInColumn);
  const unitIn = (cells, other) => (other ? unitOf(cells[other.index] ?? '') : null);
  return (cells) => {
    const units = [unitNamedIn(cells[column.index]), inHeading, unitIn(cells, own)];
    const stated = units.find((unit) => unit?.length > 1);
    const unit = stated ?? unitIn(cells, at.currency[0]) ?? units.find(Boolean) ?? implied;
    return { unit, stated: Boolean(stated) };
  };
}
