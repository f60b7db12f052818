import { spell } from './letters.js';
import { numberWords, ordinalWords, pairWords, yearWords } from './numbers.js';

const DAY_MS = 24 * 60 * 60 * 1000;

// Past six days, a weekday's name could mean either of two dates.
const WEEKDAY_MS = 6 * DAY_MS;

// Likewise for a month's name, as the same month comes round again.
const MONTH_NAME_MS = 330 * DAY_MS;

export const MONTHS = `January February March April May June July August September October November
  December`.split(/\s+/);

export const clockWords = (hour, minute = '00') =>
  minute === '00' ? numberWords(hour) : `${numberWords(hour)} ${pairWords(minute)}`;

export const dateWords = ({ month, day, year }) =>
  `${month} ${ordinalWords(day)}${year ? `, ${yearWords(year)}` : ''}`;

function calendarPartsOf(date, now) {
  const [year, month, day] = date.split('-');
  const needsYear = Math.abs(now - Date.parse(date)) > MONTH_NAME_MS;
  return { month: MONTHS[month - 1], day: Number(day), year: needsYear ? year : undefined };
}

const sayParts = ({ month, day, year }) => ({
  text: `${month} ${day}${year ? `, ${year}` : ''}`,
  spoken: dateWords({ month, day, year }),
});

/** "2025-04-09" as "April 9", with its year if that is in doubt. */
export const sayDate = (date, { now }) => sayParts(calendarPartsOf(date, now));

/** "2025-04-09" as "April", with its year if that is in doubt. */
export function sayMonth(date, { now }) {
  const { month, year } = calendarPartsOf(date, now);
  return year
    ? { text: `${month} ${year}`, spoken: `${month} ${yearWords(year)}` }
    : { text: month, spoken: month };
}

const FIELDS = {
  year: 'numeric',
  month: 'long',
  day: 'numeric',
  weekday: 'long',
  hour: 'numeric',
  minute: '2-digit',
  hour12: true,
};
// Making a formatter costs far more than using one.
let last = null;

function partsOf(ms, timeZone) {
  if (last?.timeZone !== timeZone) {
    last = { timeZone, format: new Intl.DateTimeFormat('en-US', { ...FIELDS, timeZone }) };
  }
  // On iOS, Hermes's formatToParts mislabels every part after the word "at".
  const words = last.format.format(ms).replace(' at ', ' ').match(/\w+/g);
  const [weekday, month, day, year, hour, minute, dayPeriod] = words;
  return { weekday, month, day, year, hour, minute, dayPeriod };
}

/** What follows "as of": "9:08 AM", "4 PM on Friday", "January 10, 2025". UTC is named as such. */
export function sayMoment(iso, { now, timeZone }) {
  const ms = new Date(iso).getTime();
  const then = partsOf(ms, timeZone ?? 'UTC');
  if (Math.abs(now - ms) > WEEKDAY_MS) return sayParts(then);
  const { hour, minute, dayPeriod, weekday } = then;
  const marks = timeZone ? [dayPeriod] : [dayPeriod, 'UTC'];
  const day = weekday === partsOf(now, timeZone ?? 'UTC').weekday ? '' : ` on ${weekday}`;
  return {
    text: `${hour}${minute === '00' ? '' : `:${minute}`} ${marks.join(' ')}${day}`,
    spoken: `${clockWords(hour, minute)} ${marks.map(spell).join(', ')}${day}`,
  };
}
