import { tradingDays } from '#core/market/days.js';
import { isTooOld } from '#core/market/quotes.js';
import { timeZone } from './locale';

let calendar = {};

/** Names the trading day that the moves of `rows` belong to: Friday's is not "Today" on Saturday. */
export function dayLabelOf(rows, now) {
  if (calendar.now !== now) calendar = { now, nameOf: tradingDays({ now, timeZone }) };
  const moving = rows.filter(({ changePct, quote }) => changePct !== null && !isTooOld(quote, now));
  const [day = 'today', other] = new Set(moving.map(({ quote }) => calendar.nameOf(quote)));
  if (other) return 'Latest day';
  return day === 'today' ? 'Today' : day;
}
