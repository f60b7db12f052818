import { instrumentKey } from '../instruments.js';
import { changeOf, hasPrice, isStale, isTooOld } from '../market/quotes.js';
import { formatPercent, formatPrice, toneOf, UNKNOWN } from '../money/format.js';

export const WIDGET_ROWS = { small: 3, medium: 6 };
export const WIDGET_REFRESH_MS = 30 * 60_000;

const VERSION = 1;
const DIGITS = 2;
const NEEDS_YEAR_MS = 300 * 24 * 3600_000;

export const widgetPortfolio = (portfolios, chosenId) =>
  portfolios.find(({ id }) => id === chosenId) ?? portfolios[0];

export const widgetItems = (holdings) => holdings.slice(0, WIDGET_ROWS.medium);

/** A clock set back since the last refresh must not put off the next one. */
export const isWidgetRefreshDue = (refreshedAt, now) =>
  refreshedAt === null || Math.abs(now - refreshedAt) >= WIDGET_REFRESH_MS;

function rowOf({ symbol }, quote, { now, locale }) {
  const change = quote && !isTooOld(quote, now) ? changeOf(quote) : null;
  return {
    symbol,
    price: quote ? formatPrice(quote.price, quote, { locale }) : UNKNOWN,
    change: formatPercent(change?.pct, { locale, digits: DIGITS }),
    tone: toneOf(change?.pct, DIGITS),
  };
}

/**
 * The newest quote's time, unless one is stale: then the oldest's, so that no old price passes for
 * new. It always has its date, since a widget may go days without being redrawn.
 */
function timeOf(quotes, { now, locale, timeZone }) {
  const times = (some) => some.map(({ asOf }) => Date.parse(asOf));
  const stale = quotes.filter((quote) => isStale(quote, { now }));
  const time = stale.length > 0 ? Math.min(...times(stale)) : Math.max(...times(quotes));
  const detail =
    now - time > NEEDS_YEAR_MS ? { year: 'numeric' } : { hour: 'numeric', minute: '2-digit' };
  const options = { timeZone, month: 'short', day: 'numeric', ...detail };
  return new Intl.DateTimeFormat(locale, options).format(time);
}

function captionOf(quotes, context) {
  if (quotes.length === 0) return 'No prices yet';
  const lead = quotes.some(({ sample }) => sample) ? 'Sample prices ·' : 'As of';
  return `${lead} ${timeOf(quotes, context)}`;
}

function faceOf(items, quoteOf, context) {
  if (items.length === 0) return { rows: [], caption: 'Add an item to see its price here' };
  const quotes = items.flatMap((item) => quoteOf(item) ?? []);
  return {
    rows: items.map((item) => rowOf(item, quoteOf(item), context)),
    caption: captionOf(quotes, context),
  };
}

/**
 * Every string that the widgets draw: `{version, title, url, small, medium}`, each size being
 * `{rows: [{symbol, price, change, tone}], caption}`. It never holds a quantity, cost or value.
 */
export function widgetSnapshot({ portfolio, holdings, quotes, scheme, ...context }) {
  const priced = new Map(quotes.filter(hasPrice).map((quote) => [instrumentKey(quote), quote]));
  const face = (size) =>
    portfolio
      ? faceOf(holdings.slice(0, WIDGET_ROWS[size]), (it) => priced.get(instrumentKey(it)), context)
      : { rows: [], caption: 'Create a portfolio to see its prices here' };
  return {
    version: VERSION,
    title: portfolio?.name ?? 'Portfolio Podcast',
    url: `${scheme}://${portfolio ? `portfolio/${portfolio.id}` : ''}`,
    small: face('small'),
    medium: face('medium'),
  };
}
