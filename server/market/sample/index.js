import { DAY_MS, SPANS, dateOf } from '#core/market/history.js';
import { seededRandom } from '#core/random.js';
import { headlineOn } from './headlines.js';
import { LISTINGS } from './prices.js';

export const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const [, HISTORY_DAYS] = SPANS;
const QUARTER_DAYS = 91;
const QUARTERLY_YIELD = 0.004;

const dayOf = (time) => Math.floor(time / DAY_MS);
const daysFrom = (first, last) => Array.from({ length: last - first + 1 }, (_, at) => first + at);
const rounded = (price) =>
  price >= 10 ? Math.round(price * 100) / 100 : Number(price.toPrecision(5));

function instrumentOn({ instrument, shares, priceOn }, day) {
  const year = daysFrom(day - 364, day).map(priceOn);
  return {
    ...instrument,
    price: rounded(priceOn(day)),
    prevClose: rounded(priceOn(day - 1)),
    marketOpen: true,
    marketCap: shares && Number((shares * priceOn(day)).toPrecision(4)),
    week52High: rounded(Math.max(...year)),
    week52Low: rounded(Math.min(...year)),
  };
}

function newsAt(listing, minute) {
  const { type, symbol } = listing.instrument;
  const headline = headlineOn(listing, dayOf(minute));
  const publishedAt = minute - Math.ceil(seededRandom(symbol, dayOf(minute))() * 5) * HOUR;
  return headline ? { type, symbol, headline, source: 'Sample Wire', publishedAt } : [];
}

let latest = {};

/** Invented records, timed from `now`. The markets never close, and prices change once a day. */
export function sampleRecords(now) {
  const minute = now - (now % MINUTE);
  if (latest.minute !== minute) {
    const isSameDay = dayOf(latest.minute) === dayOf(now);
    const instruments = isSameDay
      ? latest.instruments
      : LISTINGS.map((listing) => instrumentOn(listing, dayOf(now)));
    latest = {
      minute,
      instruments: instruments.map((instrument) => ({ ...instrument, asOf: minute })),
      news: LISTINGS.flatMap((listing) => newsAt(listing, minute)),
    };
  }
  return latest;
}

const dates = [];
const dateOn = (day) => (dates[day] ??= dateOf(day * DAY_MS));

/** Funds, and companies priced at under 40 times their earnings, pay each quarter. */
function dividendsOn(days, { instrument: { type, symbol, peRatio }, shares, usual }) {
  if (type !== 'stock' || (shares && !(peRatio && peRatio < 40))) return [];
  const offset = Math.floor(seededRandom(symbol, 'dividend')() * QUARTER_DAYS);
  const amount = Number((usual * QUARTERLY_YIELD).toPrecision(2));
  return days.filter((day) => day % QUARTER_DAYS === offset).map((day) => [dateOn(day), amount]);
}

/** Up to five years of an instrument's history. Each close is that day's quoted price. */
export function sampleHistory(instrument, from, now) {
  const listing = LISTINGS.find((at) => at.instrument.symbol === instrument.symbol);
  const today = dayOf(now);
  const days = daysFrom(Math.max(dayOf(Date.parse(from)), today - HISTORY_DAYS), today);
  return {
    ...instrument,
    closes: days.map((day) => [dateOn(day), rounded(listing.priceOn(day))]),
    splits: listing.splits.filter(([date]) => date <= dateOn(today)),
    dividends: dividendsOn(days, listing),
  };
}
