import { inMajorUnits, majorCurrency } from '../../money/currencies.js';
import { decimal } from '../../money/decimal.js';
import { dateReaderFor, timeIn } from '../cells/dates.js';
import { kindNamedIn } from '../cells/kinds.js';
import { numberReaderFor } from '../cells/numbers.js';
import { isBlank, onceEach } from '../cells/text.js';
import { unitInColumn, unitNamedIn } from '../cells/units.js';
import { DEAL, has } from '../layout/columns.js';
import { unitReaderFor } from '../layout/currencies.js';
import { symbolIn } from './identify.js';

const PER_SHARE = ['avgCost', 'paid', 'price', 'currentPrice'];
const CASH = ['amount', 'debit', 'credit'];
const TOTALS = ['totalCost', ...CASH, 'value', 'marketValue', 'fee'];
const MONEY = [...PER_SHARE, ...TOTALS, 'received', 'sent'];
const CALLED = { avgCost: 'cost', paid: 'cost', totalCost: 'cost' };

const moneyOf = (number, { unit, stated }, isCash = false) => ({
  amount: inMajorUnits(number, unit),
  currency: unit && majorCurrency(unit),
  stated,
  isCash,
});

function unitReaders(layout) {
  const { at } = layout;
  const sharedBy = (role) => at[PER_SHARE.includes(role) ? 'priceCurrency' : 'amountCurrency'][0];
  return new Map(
    MONEY.flatMap((role) => at[role].map((it) => [it, unitReaderFor(it, layout, sharedBy(role))])),
  );
}

const filled = (cells, columns) => columns.filter(({ index }) => !isBlank(cells[index]));

function textIn(cells, columns) {
  for (const { index } of columns) if (!isBlank(cells[index])) return cells[index];
  return '';
}

/** Beside a trade's date and a current price, a plain Date is that of the price. */
function dateColumnsOf({ at, shape }) {
  if (shape === 'positions') return [];
  const plain = has(at, 'tradeDate') && has(at, 'currentPrice') ? [] : at.date.slice(0, 1);
  return [...at.tradeDate.slice(0, 1), ...plain, ...at.settleDate];
}

function numbersIn({ at }) {
  const deals = at.deal.flatMap(({ values }) => values.flatMap((it) => DEAL.exec(it)?.slice(1)));
  const columns = ['quantity', ...MONEY].flatMap((role) => at[role]);
  return [...columns.flatMap(({ values }) => values), ...deals.filter(Boolean)];
}

/**
 * Gives each row with ways to read it by role. Money is `{amount, currency, stated, isCash}`: a
 * signed decimal in major units, and a currency that is null where the file names none. `isCash`
 * marks what entered or left the account, and so may be in the account's currency.
 */
export function withFields({ header, rows }, layout, context) {
  const { at } = layout;
  const dateColumns = dateColumnsOf(layout);
  const dates = rows.map(({ cells, line }) => ({ cell: textIn(cells, dateColumns), line }));
  const readDate = dateReaderFor(dates, context);
  const readNumber = numberReaderFor(numbersIn(layout), { ...context, ...header });
  const unitOf = unitReaders(layout);
  const [kindOf, currencyIn, asSymbol] = [kindNamedIn, unitInColumn, symbolIn].map(onceEach);

  return rows.map(({ cells, line }, place) => {
    const text = (role) => textIn(cells, at[role]);
    const deal = DEAL.exec(text('deal'));
    const labels = filled(cells, at.kind).map(({ index }) => cells[index]);
    const moneyIn = (role) => (column) => {
      const amount = readNumber(cells[column.index], CALLED[role] ?? role, line);
      return moneyOf(amount, unitOf.get(column)(cells), CASH.includes(role));
    };

    function number(role, cell = text(role)) {
      const read = readNumber(cell, role, line);
      return read === null ? null : decimal(read);
    }

    function money(...roles) {
      if (deal && roles.includes('price')) {
        return moneyOf(number('price', deal[2]), { unit: unitNamedIn(deal[2]), stated: true });
      }
      const role = roles.find(text);
      return role ? moneyIn(role)(filled(cells, at[role])[0]) : null;
    }

    return {
      line,
      cells,
      text,
      number,
      money,
      asSymbol,
      label: labels.join(' '),
      kinds: [...new Set(labels.map(kindOf).filter(Boolean))],
      allMoney: (role) => filled(cells, at[role]).map(moneyIn(role)),
      quantity: () => number('quantity', deal?.[1] ?? cells[at.quantity[0]?.index] ?? ''),
      currency: () => currencyIn(text('priceCurrency') || text('currency')),
      date: (cell = dates[place].cell) => readDate(cell),
      time: () => timeIn(dates[place].cell) ?? (at.currentPrice[0] ? null : timeIn(text('time'))),
    };
  });
}
