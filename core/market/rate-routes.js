const MOST_LEGS = 3;

const legsFrom = (rates, currency) =>
  rates.flatMap((rate) => {
    if (rate.from === currency) return { ...rate, inverse: false };
    return rate.to === currency && !rate.oneWay ? { ...rate, to: rate.from, inverse: true } : [];
  });

/**
 * Every chain of at most three `rates` that leads from one currency to another. A leg is a rate
 * with `inverse` added; one marked `oneWay` is never inverted.
 */
export function routesBetween(rates, from, to, visited = [from]) {
  return legsFrom(rates, from).flatMap((leg) => {
    if (leg.to === to) return [[leg]];
    if (visited.length === MOST_LEGS || visited.includes(leg.to)) return [];
    return routesBetween(rates, leg.to, to, [...visited, leg.to]).map((rest) => [leg, ...rest]);
  });
}
