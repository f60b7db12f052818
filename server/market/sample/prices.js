import { readFileSync } from 'node:fs';
import { baseCurrencyOf } from '#core/market/pairs.js';
import { DISPLAY_CURRENCIES } from '#core/money/currencies.js';
import { seededRandom } from '#core/random.js';

// A listing is [symbol, name, exchange, currency, usual price, market cap in billions, P/E].
const listings = JSON.parse(readFileSync(new URL('listings.json', import.meta.url), 'utf8'));

/** About how far a price moves in a day, apart from the market that it belongs to. */
const DAILY = { market: 0.008, stock: 0.016, crypto: 0.025, index: 0.003, forex: 0.003 };
const PEGGED = 0.00002;
const WAVE_DAYS = [1, 4, 16, 64, 256];
const WAVE_POINTS = 509;

/** A walk around 1 that can be read for any day: random waves, the longer ones the higher. */
function walk(name, daily) {
  const random = seededRandom(name);
  const points = Array.from({ length: WAVE_POINTS }, () => 2 * random() - 1);
  const wave = (day, days) => {
    const step = Math.floor(day / days);
    const start = points.at((step + days) % WAVE_POINTS);
    const end = points.at((step + days + 1) % WAVE_POINTS);
    return Math.sqrt(days) * (start + (end - start) * (day / days - step));
  };
  return (day) => Math.exp(daily * WAVE_DAYS.reduce((sum, days) => sum + wave(day, days), 0));
}

function listed(type, [symbol, displayName, exchange, currency, usual, billions, peRatio]) {
  const index = listings.tracks[symbol];
  const subject = index ?? baseCurrencyOf({ type, symbol, currency }) ?? symbol;
  const own = walk(subject, subject === 'USDT' ? PEGGED : DAILY[index ? 'index' : type]);
  const market = walk(`market in ${currency.toUpperCase()}`, type === 'crypto' ? 0 : DAILY.market);
  return {
    instrument: { type, symbol, displayName, exchange, currency, peRatio },
    usual,
    shares: billions && (billions * 1e9) / usual,
    splits: listings.splits[symbol] ?? [],
    priceOn: (day) => usual * own(day) * market(day),
  };
}

const currencyName = (code) => DISPLAY_CURRENCIES.find((known) => known.code === code).name;

/** Every pair comes from one table of dollar rates, so that cross rates agree with each other. */
function pair(letters) {
  const [base, currency] = [letters.slice(0, 3), letters.slice(3)];
  const [basePerDollar, perDollar] = [base, currency].map((code) => {
    const drift = walk(code, code === 'USD' ? 0 : DAILY.forex);
    return (day) => listings.perDollar[code] * drift(day);
  });
  const displayName = `${currencyName(base)} / ${currencyName(currency)}`;
  return {
    instrument: { type: 'forex', symbol: `${letters}=X`, displayName, exchange: 'Forex', currency },
    splits: [],
    priceOn: (day) => perDollar(day) / basePerDollar(day),
  };
}

/** `priceOn(day)` takes days since 1970, and is the source of both quotes and history. */
export const LISTINGS = [
  ...['stock', 'crypto', 'index'].flatMap((type) => listings[type].map((at) => listed(type, at))),
  ...listings.forex.map(pair),
];
