import { plain } from './phrases.js';
import { speakText } from '../../speech/index.js';

const DAY_MS = 86_400_000;
const WEEK_DAYS = 7;
const inUtc = (options) => new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });

/** Gives `dayOf(quote)`: the trading day as the listener would name it, "today" or "on Friday". */
export function calendar({ now, timeZone = 'UTC' }) {
  const local = new Intl.DateTimeFormat('en-US', { timeZone });
  const weekday = inUtc({ weekday: 'long' });
  const fullDate = inUtc({ dateStyle: 'long' });
  const localDay = (time) => {
    const [month, day, year] = local.format(time).split('/').map(Number);
    return Date.UTC(year, month - 1, day) / DAY_MS;
  };
  const today = localDay(now);

  return (quote) => {
    const time = Date.parse(quote.asOf);
    // Exchanges close within their own date in UTC, so New York's Friday stays Friday in Sydney.
    const day = quote.marketOpen === false ? Math.floor(time / DAY_MS) : localDay(time);
    if (day >= today && localDay(time) === today) return plain('today');
    if (day <= today && today - day < WEEK_DAYS) return plain(`on ${weekday.format(day * DAY_MS)}`);
    const text = `on ${fullDate.format(day * DAY_MS)}`;
    return { text, spoken: speakText(text) };
  };
}

/** The day that all the subjects share, or `otherwise` for a mix of days. */
export function commonDay(subjects, otherwise) {
  const days = new Set(subjects.map(({ when }) => when.text));
  return days.size === 1 ? subjects[0].when : plain(otherwise);
}
