import { gainsToSpeak } from '#core/valuation/gains.js';
import { historyNeeded } from '#core/valuation/periods.js';
import { valuePortfolio } from '#core/valuation/portfolio.js';
import {
  cachedHistory,
  cachedRateHistory,
  historyQuery,
  loadHistory,
  loadRateHistory,
  loadRates,
  RATES_KEY,
  ratesIn,
} from '../../api/market';
import { queryClient } from '../../api/queryClient';
import { sleep } from '../platform/sleep';

const RECENT_SPLITS_MS = 6 * 60 * 60_000;
const SPLITS_PATIENCE_MS = 5000;

const speaksGains = (holdings, { speakGains }) =>
  ['amounts', 'percentages'].includes(speakGains) &&
  holdings.some(({ entries }) => entries?.length > 0);

function areSplitsKnown(holding, period) {
  const { dataUpdatedAt } = queryClient.getQueryState(historyQuery(holding, period).queryKey) ?? {};
  return Date.now() - dataUpdatedAt < RECENT_SPLITS_MS;
}

/** Loads what `gainsFor` needs beside quotes, if it will need anything. Never rejects. */
export async function prefetchGains(holdings, currencies, preferences) {
  if (!speaksGains(holdings, preferences)) return;
  const period = { from: historyNeeded(holdings, Date.now()) };
  await Promise.all([
    loadRates(currencies, preferences.currency),
    loadHistory(holdings, period),
    loadRateHistory(currencies, preferences.currency, period),
  ]);
}

/** A split that has not been heard of would be spoken as a crash, so that is worth a longer wait. */
export async function untilSplitsKnown(holdings, preferences) {
  if (!speaksGains(holdings, preferences)) return;
  const period = { from: historyNeeded(holdings, Date.now()) };
  if (holdings.every((holding) => areSplitsKnown(holding, period))) return;
  const currencies = holdings.map(({ quoteCurrency }) => quoteCurrency);
  // With no recent history there are seldom recent rates, and a total needs those.
  const needed = [loadHistory(holdings, period), loadRates(currencies, preferences.currency)];
  await Promise.race([Promise.all(needed), sleep(SPLITS_PATIENCE_MS)]);
}

/** A request's `gains`, as far as "Speak my gains" allows. At `deadline`, recent data will do. */
export async function gainsFor({ holdings, quotes, preferences, deadline }) {
  if (!speaksGains(holdings, preferences)) return undefined;
  const { currency, speakGains } = preferences;
  const currencies = quotes.map((quote) => quote.currency);
  const period = { from: historyNeeded(holdings, Date.now()) };
  await Promise.race([prefetchGains(holdings, currencies, preferences), deadline]);
  const valuation = valuePortfolio({
    holdings,
    quotes,
    rates: ratesIn(queryClient.getQueryData(RATES_KEY) ?? {}, currencies, currency),
    history: cachedHistory(holdings, period),
    rateHistory: cachedRateHistory(currencies, currency, period),
    currency,
    now: Date.now(),
  });
  return gainsToSpeak(valuation, speakGains);
}
