import { symbolSchema } from '../instruments.js';
import { NAME_LENGTH } from '../market/schemas.js';
import { inMajorUnits, majorCurrency } from '../money/currencies.js';
import { asText, decimal, divide } from '../money/decimal.js';
import { checkAmount, readingsOf } from '../money/parse.js';
import { Refusal } from '../refusal.js';
import { unitNamedIn } from './columns.js';

// Anything else, such as the Cash or Margin in Fidelity's Type column, says nothing of the type.
const TYPES = Object.entries({
  stock: /^(stocks?|shares?|equit(y|ies)|etfs?\b.*|(mutual )?funds?)$/i,
  crypto: /^(crypto.*|coins?)$/i,
  forex: /^(forex|fx|currency)$/i,
  index: /^(index|indexes|indices)$/i,
});

const CASH = /\*\*$|^(cash|pending activity|futures cash)( |$)/i;
const TOTAL = /^((account|grand|positions|sub) ?)?totals?\b/i;

const unusable = (reason) => new Refusal('unusable_row', reason);

function symbolIn(cell, cells, type) {
  // CASH is also a listed company, but only a row that says it is a stock means that one.
  if (CASH.test(cell) && !(cell === 'CASH' && type === 'stock'))
    throw unusable('Cash is not a holding');
  if (TOTAL.test(cell || cells.find(Boolean))) throw unusable('A total, not a holding');
  const { data } = symbolSchema.safeParse(cell);
  if (data && data.split(' ').length <= 2) return data.toUpperCase();
  if (cells.filter(Boolean).length === 1) throw unusable('A note, not a holding');
  throw unusable(cell ? `"${cell.slice(0, 40)}" is not a symbol` : 'The row has no symbol');
}

/** The instrument that a row is about. */
export function identify({ cells }, { at }) {
  const cell = (column) => cells[at[column]] ?? '';
  const written = cell('type').replace(/\.$/, '');
  const type = TYPES.find(([, names]) => names.test(written))?.[0] ?? null;
  return {
    symbol: symbolIn(cell('symbol'), cells, type),
    type,
    displayName: cell('displayName').replace(/\s+/g, ' ').slice(0, NAME_LENGTH) || null,
  };
}

function isSale(side, quantity) {
  if (/^(sell|sold|sale|s$)/i.test(side)) return true;
  if (!side || /^(buy|bought|purchase|reinvest|long|b$)/i.test(side))
    return quantity.compare(0) < 0;
  throw unusable(`"${side.slice(0, 30)}" is neither a purchase nor a sale`);
}

const unitInColumn = (text) => (/^[a-z]{3,5}$/i.test(text) ? text : unitNamedIn(text));

/** The cost of one unit by one column, or null. Brokers write zero for an unknown cost. */
function costBy(column, quantity, { cell, header, read }) {
  const amount = read(cell(column), 'cost');
  if (Number(amount) === 0) return null;
  if (amount < 0) throw unusable('The cost is below zero');
  const named = unitNamedIn(cell(column)) ?? unitNamedIn(header.cells[header.at[column]]);
  const unit = named ?? unitInColumn(cell('currency')) ?? header.currency;
  const each = quantity ? divide(amount, quantity) : amount;
  return {
    avgCost: checkAmount(inMajorUnits(each, unit)),
    costCurrency: unit && majorCurrency(unit),
  };
}

// Fees and rounding part a total from its average a little; another currency parts them a lot.
const disagree = (total, average) => Math.abs(total - average) > 0.1 * total + 0.01;

/** A total is preferred to an average, which brokers round. */
function costIn(row, quantity) {
  const isTrade = row.header.at.avgCost === undefined && row.cell('side');
  const average = costBy(isTrade ? 'price' : 'avgCost', null, row);
  const total = costBy('totalCost', quantity, row);
  if (total && !quantity) throw unusable('The row has a total cost but no quantity');
  if (total && average) {
    if (total.costCurrency !== average.costCurrency) return average.costCurrency ? average : total;
    if (disagree(total.avgCost, average.avgCost)) {
      throw unusable('The total cost is not the quantity times the average cost');
    }
  }
  return total ?? average;
}

/** A row's figures, as one purchase or sale. Throws a Refusal that says why it cannot be used. */
export function lotIn({ cells }, header, read) {
  const cell = (column) => cells[header.at[column]] ?? '';
  if (cells.slice(header.width).some(Boolean)) {
    throw unusable('The row has more cells than the header; a comma may have split a number');
  }
  const signed = decimal(read(cell('quantity'), 'quantity') ?? 0);
  const quantity = signed.compare(0) === 0 ? null : checkAmount(signed.abs());
  const sale = quantity !== null && isSale(cell('side'), signed);
  const prices = readingsOf(cell('price'));
  return {
    quantity,
    sale,
    avgCost: null,
    costCurrency: null,
    ...(!sale && costIn({ cell, header, read }, quantity)),
    date: /^\d{4}-?\d\d-?\d\d/.exec(cell('date'))?.[0].replace(/-/g, '') ?? null,
    filePrice: asText(prices['.'] ?? prices[',']),
  };
}
