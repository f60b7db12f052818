import dayjs from 'dayjs';
import { kindOf } from '#core/market/kinds.js';
import { formatPercent, formatPrice } from '#core/money/format.js';
import { locale } from './locale';

export const TYPE_NAMES = { stock: 'Stock', crypto: 'Crypto', forex: 'Forex', index: 'Index' };

/** An item added offline has only its symbol for a name until it has a quote. */
export const nameOf = ({ symbol, displayName }, quote) =>
  (displayName !== symbol && displayName) || quote?.displayName || symbol;

/** A price of the instrument that `quote` is for. A yield's price is a percentage. */
export const describePrice = (price, quote) =>
  kindOf(quote) === 'yield'
    ? formatPercent(price, { locale, signed: false })
    : formatPrice(price, quote, { locale });

export const describeWeight = (pct) => formatPercent(pct, { locale, digits: 1, signed: false });

const DATE = { year: 'numeric', month: 'short', day: 'numeric', timeZone: 'UTC' };
const dateFormat = new Intl.DateTimeFormat(locale, DATE);

/** "Feb 21, 2025", for a date written 'YYYY-MM-DD'. */
export const describeDate = (date) => dateFormat.format(Date.parse(date));

/** Why a holding is left out, with any date in it written the listener's way. */
export const describeReason = ({ message }) => message.replace(/\d{4}-\d\d-\d\d/, describeDate);

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "today, 9:41 AM", "yesterday, 9:41 AM" or "Feb 21, 9:41 AM"; with the year if it is another. */
export function describeMoment(moment, now) {
  const then = dayjs(moment);
  const time = then.toDate().toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
  if (then.isSame(now, 'day')) return `today, ${time}`;
  if (then.isSame(dayjs(now).subtract(1, 'day'), 'day')) return `yesterday, ${time}`;
  const year = then.isSame(now, 'year') ? undefined : 'numeric';
  const day = then.toDate().toLocaleDateString(locale, { year, month: 'short', day: 'numeric' });
  return `${day}, ${time}`;
}
