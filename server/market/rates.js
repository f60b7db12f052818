import { closeOn, since } from '#core/market/history.js';
import { TOO_OLD_MS } from '#core/market/quotes.js';
import { routesBetween } from '#core/market/rate-routes.js';
import { isIsoCurrency } from '#core/money/currencies.js';
import { leastBy } from '#core/sorting.js';
import { findRate } from '#core/valuation/rates.js';
import { letOthersIn } from '../concurrency/turns.js';
import { merge, unlessFailed } from './cached-feed.js';
import { isoTime } from './validation/fields.js';

/** Fewer than a float holds, which drops the error of multiplying a route's rates. */
const DIGITS = 14;
const DAYS_A_TURN = 500;

export const rateTypeOf = (currency) => (isIsoCurrency(currency) ? 'forex' : 'crypto');

/** Asks for each currency of a conversion, and gives `convert(known, from)` of each source. */
async function convertAll(feed, kind, { currencies, to, span }, convert) {
  const sources = [...new Set(currencies)].filter((currency) => currency !== to);
  if (sources.length === 0) return [];
  const asked = [...sources, to].map((currency) =>
    feed.all(kind, currency, { type: rateTypeOf(currency), span }),
  );
  const { records, failure } = merge(await Promise.all(asked));
  const known = [...new Map(records.map((at) => [`${at.from} ${at.to} ${at.asOf}`, at])).values()];
  const converted = [];
  for (const from of sources) {
    await letOthersIn();
    converted.push((await convert(known, from)) ?? []);
  }
  return unlessFailed({ records: converted.flat(), failure });
}

export const latestRates = (feed, { currencies, to, now }) =>
  convertAll(feed, 'rates', { currencies, to }, (known, from) => {
    const notAhead = known.filter(({ asOf }) => Date.parse(asOf) - now <= TOO_OLD_MS);
    const route = findRate(notAhead, from, to);
    return route && { from, to, rate: route.rate.toNumber(), asOf: isoTime(route.time) };
  });

/** A route's rate on each of `dates` on which all its legs have a recent close. */
function closesOn(dates, legs) {
  return dates.flatMap((date) => {
    let rate = 1;
    for (const { closes, inverse } of legs) {
      const [day, close] = closeOn(closes, date) ?? [];
      if (day !== date && !(Date.parse(date) - Date.parse(day) <= TOO_OLD_MS)) return [];
      rate = inverse ? rate / close : rate * close;
    }
    return [[date, Number(rate.toPrecision(DIGITS))]];
  });
}

async function closesAlong(legs) {
  const dates = [...new Set(legs.flatMap(({ closes }) => closes.map(([date]) => date)))].sort();
  const closes = [];
  while (dates.length > 0) {
    await letOthersIn();
    closes.push(...closesOn(dates.splice(0, DAYS_A_TURN), legs));
  }
  return closes;
}

export const dailyRates = (feed, { currencies, to, from: firstDate, span }) =>
  convertAll(feed, 'rateHistory', { currencies, to, span }, async (known, from) => {
    const filled = known.filter(({ closes }) => closes.length > 0);
    const legs = leastBy(routesBetween(filled, from, to), (route) => route.length);
    return legs && since({ from, to, closes: await closesAlong(legs) }, firstDate);
  });
