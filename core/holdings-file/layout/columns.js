import { isIsoCurrency } from '../../money/currencies.js';
import { isDate } from '../cells/dates.js';
import { kindNamedIn, namesSide, typeNamedIn } from '../cells/kinds.js';
import { isBlank, isinIn } from '../cells/text.js';
import { isMoney, unitInColumn } from '../cells/units.js';
import { byRole, isKnownName, nameOf } from './headings.js';

const SAMPLED = 200;

/** "Koop 4 @ 33,90 USD", or "BUY 3/10 @ 11.70" for part of an order. */
export const DEAL =
  /(?:^| )(\d+(?: \d{3}\b)*(?:[.,]\d+)*)(?:\/[\d.,]+)?(?: [^@]{0,80})?@ ?(\S*\d(?: [A-Z]{2}[A-Zp]\b)?)/;

export const has = (at, ...roles) => roles.some((role) => at[role].length > 0);

export function mostly({ values }, test) {
  const sample = values.slice(0, SAMPLED);
  return sample.filter(test).length > sample.length / 2;
}

const some = ({ values }, test) => values.slice(0, SAMPLED).some(test);

/** A column is `{index, heading, name, values}`, where `values` are its different cells. */
export function columnsOf({ header, rows }) {
  const columns = header.cells.map((heading, index) => {
    const values = [...new Set(rows.map(({ cells }) => cells[index]))].filter((it) => !isBlank(it));
    return { index, heading, name: nameOf(heading), values };
  });
  // One heading may span a currency and then its amount.
  for (const [index, column] of columns.entries()) {
    const next = columns[index + 1];
    if (next?.heading !== '' || !mostly(column, isMoney) || !some(next, Boolean)) continue;
    Object.assign(next, { heading: column.heading, name: column.name });
    Object.assign(column, { heading: '', name: '' });
  }
  return columns;
}

/** Many headings can stand over the kind of a row, so the cells have the last word. */
function kindColumns(at, unknown) {
  const isDated = has(at, 'tradeDate', 'date', 'settleDate');
  const isAboutAsset = (cell) => typeNamedIn(cell) || /^(cash|margin)$/i.test(cell);
  const isBareSide = (cell) => namesSide(cell) && !/ .* /.test(cell);
  const isAdvice = ({ name }) => /rating|recommend|analyst|signal|consensus/.test(name);
  const tellsKind = (column) =>
    some(column, (cell) => namesSide(cell) && !/^short/i.test(cell)) ||
    (has(at, 'action') && some(column, kindNamedIn)) ||
    (isDated && !has(at, 'avgCost', 'paid', 'totalCost', 'marketValue') && isKindAlone(column));
  const isKindAlone = (column) =>
    some(column, kindNamedIn) ||
    (column.name === 'type' && !has(at, 'action') && !some(column, isAboutAsset));

  const named = [...at.action, ...at.category.filter(tellsKind)];
  if (named.some((column) => some(column, namesSide))) return named;
  const sides = unknown.filter((column) => mostly(column, isBareSide) && !isAdvice(column));
  const startsWithSide = (cell) => namesSide(cell.replace(/^you /i, '').split(' ')[0]);
  const described = at.comment.filter((column) => isDated && some(column, startsWithSide));
  const found = [...named, ...sides].filter((column) => some(column, Boolean));
  return found.length > 0 ? found : described.slice(0, 1);
}

/** A coin exchange calls the instrument a currency, and its quantity an amount. */
function readCoinLedger(at, columns) {
  const isCoin = (cell) =>
    /^[A-Z][A-Z0-9]+( \(|$)/.test(cell) && !isIsoCurrency(unitInColumn(cell));
  const coins = columns.find((it) => /^(base)?currency$/.test(it.name) && some(it, isCoin));
  const amounts = columns.find(({ name }) => name === coins?.name.replace('currency', 'amount'));
  if (!amounts) return;
  const others = (role) => at[role].filter((column) => column !== coins && column !== amounts);
  Object.assign(at, { amount: others('amount'), currency: others('currency') });
  Object.assign(at, { symbol: [coins], coin: [coins], quantity: [amounts] });
}

/** For each role, the columns that have it: by their headings, and then by what they hold. */
export function rolesOf(columns) {
  const at = { ...byRole(columns), coin: [] };
  if (!has(at, 'symbol', 'isin', 'quantity')) readCoinLedger(at, columns);
  const unknown = columns.filter(({ name }) => !isKnownName(name));
  at.type = at.type.filter((column) => some(column, typeNamedIn));
  at.kind = kindColumns(at, unknown);
  at.name = at.name.filter((column) => !at.kind.includes(column));
  at.deal = [...at.comment, ...at.kind].filter(
    (column) => !has(at, 'quantity') && column.values.some((cell) => DEAL.test(cell)),
  );
  at.level = columns.filter(
    (column) =>
      some(column, (cell) => /^(summary|position|order|trade)$/i.test(cell)) &&
      some(column, (cell) => /^(closed|tax)? ?lot$/i.test(cell)),
  );
  if (!has(at, 'isin')) at.isin = unknown.filter((column) => mostly(column, isinIn));
  if (has(at, 'symbol') ? !has(at, 'coin') : !has(at, 'sent')) at.received = [];
  if (has(at, 'kind')) {
    // Beside a current price, Volume is the market's.
    if (!has(at, 'quantity', 'currentPrice')) at.quantity = at.volume;
    const dates = unknown.filter((column) => mostly(column, isDate));
    if (!has(at, 'tradeDate', 'date') && dates.length === 1) at.date = dates;
  }
  return at;
}
