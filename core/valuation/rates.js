import { TOO_OLD_MS } from '../market/quotes.js';
import { routesBetween } from '../market/rate-routes.js';
import { PRECISION, decimal, divide, isPositive } from '../money/decimal.js';

const ONE = decimal(1);

const product = (legs) => legs.reduce((total, { rate }) => total.times(rate), ONE);

/**
 * How many `to` one `from` buys, by a direct, inverse or cross rate: `{rate, time}`, or null when
 * the rates do not connect the two. A rate marked `oneWay` is never inverted.
 * The shortest route wins, unless it rests on a rate days older than another route's.
 */
export function findRate(rates, from, to) {
  const usable = rates.filter(({ rate }) => isPositive(rate));
  const routes = routesBetween(usable, from, to).map((legs) => ({
    legs,
    time: Math.min(...legs.map(({ asOf }) => Date.parse(asOf) || 0)),
  }));
  if (routes.length === 0) return null;
  const newest = routes.reduce((latest, { time }) => Math.max(latest, time), 0);
  const [{ legs, time }] = routes
    .filter((route) => newest - route.time <= TOO_OLD_MS)
    .sort((a, b) => a.legs.length - b.legs.length || b.time - a.time);
  const rate = divide(
    product(legs.filter(({ inverse }) => !inverse)),
    product(legs.filter(({ inverse }) => inverse)),
    PRECISION + 3,
  );
  return { rate, time };
}
