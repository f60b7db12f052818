export { DayChange } from './DayChange.js';
export { QuoteRow } from './QuoteRow.js';
export { SampleBadge } from './SampleBadge.js';
export { StaleClock } from './StaleClock.js';
