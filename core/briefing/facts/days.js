import { tradingDays } from '../../market/days.js';
import { speakText } from '../../speech/index.js';
import { plain } from './phrases.js';

/** Gives `dayOf(quote)`: the trading day as the listener would say it, "today" or "on Friday". */
export function calendar({ now, timeZone }) {
  const nameOf = tradingDays({ now, timeZone });
  return (quote) => {
    const day = nameOf(quote);
    if (day === 'today') return plain(day);
    return { text: `on ${day}`, spoken: `on ${/\d/.test(day) ? speakText(day) : day}` };
  };
}

/** The day that all the subjects share, or `otherwise` for a mix of days. */
export function commonDay(subjects, otherwise) {
  const days = new Set(subjects.map(({ when }) => when.text));
  return days.size === 1 ? subjects[0].when : plain(otherwise);
}
