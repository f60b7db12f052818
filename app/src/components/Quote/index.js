export { DayChange } from './DayChange';
export { QuoteRow } from './QuoteRow';
export { SampleBadge } from './SampleBadge';
export { StaleClock } from './StaleClock';
export { MarketNotices } from './MarketNotices';
