import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { baseCurrencyOf } from '#core/market/pairs.js';
import { DISPLAY_CURRENCIES } from '#core/money/currencies.js';

// A listing is [symbol, name, exchange, currency, usual price, market cap in billions, P/E].
const listings = JSON.parse(readFileSync(new URL('listings.json', import.meta.url), 'utf8'));

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** The most that a price strays from its usual level. */
const SWING = { stock: 0.03, crypto: 0.05, index: 0.01, forex: 0.004, pegged: 0.0004 };

const HEADLINES = {
  stock: [
    '{name} sets the date of its next investor day',
    '{name} publishes its annual report',
    '{name} opens a new visitor center',
    '{name} welcomes its summer interns',
    '{name} gives its website a new look',
  ],
  crypto: ['{name} developers hold their monthly call', '{name} community plans a spring meetup'],
};

/** A number from -1 to 1 that depends only on its arguments. */
const noise = (...seed) =>
  createHash('sha256').update(seed.join(' ')).digest().readInt32BE() / 2 ** 31;

const tick = (price) => Number(price >= 10 ? price.toFixed(2) : price.toPrecision(5));

function instrument({ usual, levelOn, reach, ...listing }, day) {
  return {
    ...listing,
    price: tick(levelOn(day)),
    prevClose: tick(levelOn(day - 1)),
    marketOpen: true,
    week52High: tick(usual * (1 + reach * (5 + 3 * noise(usual, 'high')))),
    week52Low: tick(usual / (1 + reach * (8 + 5 * noise(usual, 'low')))),
  };
}

function listed(type, [symbol, displayName, exchange, currency, usual, billions, peRatio]) {
  const subject = baseCurrencyOf({ type, symbol, currency }) ?? symbol;
  const reach = subject === 'USDT' ? SWING.pegged : SWING[type];
  const levelOn = (day) => usual * (1 + reach * noise(subject, day));
  const marketCap = billions && billions * 1e9;
  return {
    type,
    symbol,
    displayName,
    exchange,
    currency,
    marketCap,
    peRatio,
    usual,
    reach,
    levelOn,
  };
}

const currencyName = (code) => DISPLAY_CURRENCIES.find((known) => known.code === code).name;

/** Every pair comes from one table of dollar rates, so that cross rates agree with each other. */
function pair(letters) {
  const [base, currency] = [letters.slice(0, 3), letters.slice(3)];
  const { perDollar } = listings;
  const drift = (code, day) => (code === 'USD' ? 1 : 1 + SWING.forex * noise(code, day));
  const usual = perDollar[currency] / perDollar[base];
  return {
    type: 'forex',
    symbol: `${letters}=X`,
    displayName: `${currencyName(base)} / ${currencyName(currency)}`,
    exchange: 'Forex',
    currency,
    usual,
    reach: 2 * SWING.forex,
    levelOn: (day) => (usual * drift(currency, day)) / drift(base, day),
  };
}

const LISTED = [
  ...['stock', 'crypto', 'index'].flatMap((type) => listings[type].map((row) => listed(type, row))),
  ...listings.forex.map(pair),
];

function headlineFor({ type, symbol, displayName, marketCap }, day, minute) {
  if (!marketCap) return [];
  const share = Math.abs(noise(symbol, day, 'news'));
  const wordings = HEADLINES[type];
  return {
    type,
    symbol,
    headline: wordings[Math.floor(share * 1000) % wordings.length].replace('{name}', displayName),
    source: 'Sample Wire',
    publishedAt: minute - Math.ceil(share * 20) * HOUR,
  };
}

let latest = {};

/** Invented records, timed from `now`. Prices change each day, from the day before's. */
export function sampleRecords(now) {
  const minute = now - (now % MINUTE);
  if (latest.minute !== minute) {
    const day = Math.floor(now / DAY);
    latest = {
      minute,
      instruments: LISTED.map((listing) => ({ ...instrument(listing, day), asOf: minute })),
      news: LISTED.flatMap((listing) => headlineFor(listing, day, minute)),
    };
  }
  return latest;
}
