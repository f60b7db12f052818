import dayjs from 'dayjs';
import { DAY_MS, dateOf } from '../market/history.js';

/** The date on the listener's own calendar, as 'YYYY-MM-DD'. */
export const localDate = (time) => dayjs(time).format('YYYY-MM-DD');

export const addDays = (date, days) => dateOf(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const earliest = (dates) => dates.reduce((a, b) => (b < a ? b : a));

export const latest = (dates) => dates.reduce((a, b) => (b > a ? b : a));
