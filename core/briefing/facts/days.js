import { tradingDays } from '../../market/days.js';
import { DAY_MS } from '../../market/history.js';
import { sayDate, speakText } from '../../speech/index.js';
import { plain } from './phrases.js';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

export const daysAgo = (date, now) => (now - Date.parse(date)) / DAY_MS;

export const weekdayAt = (now, timeZone) =>
  timeZone
    ? new Intl.DateTimeFormat('en-US', { weekday: 'long', timeZone }).format(now)
    : WEEKDAYS[new Date(now).getUTCDay()];

/** A recent date as "Monday", and an earlier one as "April 9". */
export const sayDay = (date, now) =>
  daysAgo(date, now) < 6 ? plain(weekdayAt(Date.parse(date))) : sayDate(date, { now });

/** Gives `dayOf(quote)`: the trading day as the listener would say it, "today" or "on Friday". */
export function calendar({ now, timeZone }) {
  const nameOf = tradingDays({ now, timeZone });
  return (quote) => {
    const day = nameOf(quote);
    if (day === 'today') return plain(day);
    return { text: `on ${day}`, spoken: `on ${/\d/.test(day) ? speakText(day) : day}` };
  };
}

/** The trading day that all the subjects share, if they do. */
export function commonDay(subjects) {
  const days = new Set(subjects.map(({ day }) => day.text));
  return days.size === 1 ? subjects[0].day : null;
}
