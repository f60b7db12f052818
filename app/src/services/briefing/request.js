import { requestFor } from '#core/briefing/request.js';
import { gainsToSpeak } from '#core/valuation/gains.js';
import { valuePortfolio } from '#core/valuation/portfolio.js';
import { Refusal } from '#core/refusal.js';
import { musicFor } from '#core/themes.js';
import { detailQuery, loadFundamentals, loadNews, loadQuotes, loadRates } from '../../api/market';
import { queryClient } from '../../api/queryClient';
import { selectHoldings, selectPortfolio, selectPreferences } from '../../store/librarySlice';
import { timeZone } from '../../utils/locale';
import { sleep } from '../platform/sleep';

const STILL_TRUE_MS = 6 * 60 * 60 * 1000;

function lastSeen(kind, item) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(detailQuery(kind, item).queryKey) ?? {};
  return Date.now() - dataUpdatedAt < STILL_TRUE_MS ? data : [];
}

/** News and fundamentals that are not in by `deadline` give way to recent ones, or to none. */
function sourceUntil(deadline) {
  const bounded = (kind, load) => async (item) => {
    await Promise.race([load(item), deadline]);
    return lastSeen(kind, item);
  };
  return {
    news: bounded('news', loadNews),
    fundamentals: bounded('fundamentals', loadFundamentals),
  };
}

async function gainsFor(holdings, quotes, { currency, speakGains }) {
  const held = holdings.some(({ quantity }) => quantity != null);
  if (!held || !speakGains || speakGains === 'off') return undefined;
  const rates = await loadRates(
    quotes.map((quote) => quote.currency),
    currency,
  );
  const valuation = valuePortfolio({ holdings, quotes, rates, currency, now: Date.now() });
  return gainsToSpeak(valuation, speakGains);
}

/** A briefing's request, from fresh market data. A shared portfolio has no positions to speak. */
export async function buildRequest(state, briefing, { patienceMs }) {
  const { portfolioId, shared, title, cohostIds, length } = briefing;
  const preferences = selectPreferences(state);
  const items = shared?.items ?? selectHoldings(state, portfolioId);
  if (items.length === 0) throw new Refusal('empty', 'Add an item to this portfolio first.');

  const quotes = await loadQuotes(items, { force: true });
  if (quotes.length === 0) {
    throw new Refusal('no_quotes', 'No prices could be loaded. Check your connection.');
  }
  const [request, gains] = await Promise.all([
    requestFor({
      items,
      quotes,
      source: sourceUntil(sleep(patienceMs)),
      now: Date.now(),
      title,
      cohostIds,
      length,
      timeZone,
      music: musicFor(preferences.music, selectPortfolio(state, portfolioId)),
    }),
    shared ? undefined : gainsFor(items, quotes, preferences),
  ]);
  return { ...request, gains };
}
