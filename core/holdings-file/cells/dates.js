import dayjs from 'dayjs';
import { addDays } from '../../ledger/dates.js';
import { dateOf } from '../../market/history.js';
import { quoted, unusable } from '../questions/faults.js';
import { isBlank, onceEach, plainWords } from './text.js';

const FIX = 'Write dates as 2025-01-31.';
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const TIME = /(?:^|[T\s,;]+)(\d{1,2}):(\d\d)(?::(\d\d(?:\.\d+)?))?\s*(?:([ap])\.?m)?.*$/i;
const LONGEST = 60;

// How each month's name starts in the languages of western Europe.
const MONTHS = `jan|ene|gen feb|fev mar|mrz|mrt|maa apr|avr|abr may|mai|mei|mag|maj jun|juin|giu
  jul|juil|lug aug|aou|ago sep|set oct|okt|ott|out nov dec|dez|dic|des`
  .split(/\s+/)
  .map((starts) => new RegExp(`(?:^|[ \\d])(?:${starts})`));

function dateFrom(year, month, day) {
  if (!/^(\d\d|(19|20)\d\d)$/.test(year) || month > 12 || day > 31) return null;
  const whole = year.length === 4 ? year : `${year < 70 ? 20 : 19}${year}`;
  const date = dateOf(Date.UTC(whole, month - 1, day));
  return Number(date.slice(5, 7)) === Number(month) ? date : null;
}

function fromOneNumber(digits) {
  if (digits.length === 5) return addDays(SPREADSHEET_DAY_ZERO, Number(digits));
  if (/^1(\d{9}|\d{12})$/.test(digits)) return dateOf(Number(digits.padEnd(13, '0')));
  const [, ...parts] = /^(\d{4})(\d\d)(\d\d)$/.exec(digits) ?? [];
  return dateFrom(...parts);
}

/** `{certain}`, or the date by each order that the text allows: `{dmy, mdy, ymd}`. */
function readingsOf(cell) {
  const text = cell.slice(0, LONGEST).split(' as of ').at(-1).replace(TIME, '');
  if (/^\d{5,}([.,;]\d+)?$/.test(text)) return { certain: fromOneNumber(/\d+/.exec(text)[0]) };
  const [a, b, c, extra] = text.match(/\d+/g) ?? [];
  if (!b || extra) return {};
  if (!c) {
    const month = MONTHS.findIndex((name) => name.test(plainWords(text))) + 1;
    return { certain: a.length === 4 ? dateFrom(a, month, b) : dateFrom(b, month, a) };
  }
  if (a.length === 4) return { certain: dateFrom(a, b, c) };
  const dmy = dateFrom(c, b, a);
  // No country writes the month first with points.
  if (dmy && text.includes('.')) return { dmy };
  return { dmy, mdy: dateFrom(c, a, b), ymd: text.includes('-') ? dateFrom(a, b, c) : null };
}

export const isDate = (cell) =>
  !/^[\d.,]{1,7}$|^\d{9,}$|^\d+[.,]\d+$/.test(cell) &&
  Object.values(readingsOf(cell)).some(Boolean);

/** Seconds since midnight, or null. */
export function timeIn(cell) {
  const [, hour, minute, second = 0, half] = TIME.exec(cell.slice(0, LONGEST)) ?? [];
  if (!hour) return null;
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return hours * 3600 + minute * 60 + Number(second);
}

const ORDERS = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };

/** The one order that makes every date real and past, or else the listener's choice. */
function orderOf(dates, { today, ask }) {
  const tomorrow = addDays(today, 1);
  const all = Object.keys(ORDERS);
  const fits = (order) => dates.every(({ found }) => found[order] && found[order] <= tomorrow);
  const orders = all.some(fits) ? all.filter(fits) : all;
  const meanings = ({ found }) => [...new Set(orders.map((order) => found[order]).filter(Boolean))];
  const unclear = dates.find((date) => meanings(date).length > 1);
  if (!unclear) return orders;
  const spelled = (date) => dayjs(date).format('D MMMM YYYY');
  const answer = ask({
    id: 'date-order',
    line: unclear.line,
    title: `What date is ${quoted(unclear.cell)}?`,
    detail: 'The other dates will be read the same way.',
    reason: `The date ${quoted(unclear.cell)} could be ${meanings(unclear).map(spelled).join(' or ')}`,
    fix: FIX,
    choices: orders
      .filter((order) => unclear.found[order])
      .map((value) => ({ value, label: spelled(unclear.found[value]), detail: ORDERS[value] })),
  });
  return [answer];
}

/** Takes the file's dates as `[{cell, line}]`. Gives `read(cell)`: a date, or null for a blank. */
export function dateReaderFor(cells, context) {
  const readings = onceEach(readingsOf);
  const needingOrder = cells
    .map(({ cell, line }) => ({ cell, line, found: readings(cell) }))
    .filter(({ found }) => found.dmy || found.mdy || found.ymd);
  const orders = ['certain', ...orderOf(needingOrder, context)];
  return (cell) => {
    if (isBlank(cell)) return null;
    const date = orders.map((order) => readings(cell)[order]).find(Boolean);
    if (!date) throw unusable(`${quoted(cell)} is not a date`, { fix: FIX });
    return date;
  };
}
