import dayjs from 'dayjs';
import { cached } from '../ledger/cache.js';
import { addDays, earliest, localDate } from '../ledger/dates.js';
import { datesFrom } from './closes.js';
import { dailyFigures } from './daily.js';
import { returnsOf } from './returns.js';

const NO_PERIODS = Object.freeze({ week: null, month: null, ytd: null, year: null });

/** Each period starts at the last close on or before its date here. */
export function periodStarts(now) {
  const today = dayjs(now);
  return {
    week: localDate(today.subtract(1, 'week')),
    month: localDate(today.subtract(1, 'month')),
    ytd: `${today.year() - 1}-12-31`,
    year: localDate(today.subtract(1, 'year')),
  };
}

/** The date from which prices and rates are needed: a year ago, or before the oldest entry. */
export function historyNeeded(holdings, now) {
  const dates = holdings.flatMap(({ entries = [] }) => entries.map(({ date }) => date));
  return earliest([periodStarts(now).year, addDays(earliest([localDate(now), ...dates]), -1)]);
}

const yearsFigures = cached(dailyFigures);

export function periodsOf(counted, now) {
  if (!counted.some(({ history }) => history)) return NO_PERIODS;
  const starts = periodStarts(now);
  const dates = datesFrom(starts.year, localDate(now));
  const { since } = returnsOf(counted, dates, yearsFigures);
  return Object.fromEntries(
    Object.entries(starts).map(([name, from]) => [name, since(dates.indexOf(from))]),
  );
}
