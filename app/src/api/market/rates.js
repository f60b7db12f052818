import { TOO_OLD_MS } from '#core/market/quotes.js';
import { LATEST, queryClient } from '../queryClient';
import { getShared, isWithin } from './requests';

const FRESH_MS = 60_000;

/** Its data is `{rate, checkedAt}` by pair. */
export const RATES_KEY = [LATEST, 'rates'];

const rateCache = () => queryClient.getQueryData(RATES_KEY) ?? {};
const pairOf = (from, to) => `${from}/${to}`;

export const ratesIn = (cache, currencies, to) =>
  [...new Set(currencies)].flatMap((from) => cache[pairOf(from, to)]?.rate ?? []);

/** A rate that the server has not confirmed for days is dropped, so the total says it has none. */
function keepRates(rates, to) {
  const kept = Object.entries(rateCache()).filter(([, at]) => isWithin(at.checkedAt, TOO_OLD_MS));
  const entries = rates.map((rate) => [pairOf(rate.from, to), { rate, checkedAt: Date.now() }]);
  queryClient.setQueryData(RATES_KEY, Object.fromEntries([...kept, ...entries]));
}

/** Never rejects: a rate that cannot be refreshed is the last one known, or is absent. */
export async function loadRates(currencies, to, { force, maxAgeMs = force ? 0 : FRESH_MS } = {}) {
  const due = [...new Set(currencies)]
    .filter((from) => from && from !== to)
    .filter((from) => !isWithin(rateCache()[pairOf(from, to)]?.checkedAt, maxAgeMs));
  if (due.length) {
    const rates = await getShared('/rates', { from: due.sort().join(','), to }).catch(() => null);
    if (rates) keepRates(rates, to);
  }
  return ratesIn(rateCache(), currencies, to);
}
