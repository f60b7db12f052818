import { marketIndexesFor } from '#core/briefing/market-index.js';
import { remember } from '#core/briefing/memory.js';
import { requestFor } from '#core/briefing/request.js';
import { Refusal } from '#core/refusal.js';
import { briefingSource, cachedQuotes, loadQuotes, prefetchBriefing } from '../../api/market';
import { selectHoldings, selectPreferences } from '../../store/librarySlice';
import { selectMemory } from '../../store/memorySlice';
import { timeZone } from '../../utils/locale';
import { musicForBriefing } from '../music/briefingMusic';
import { sleep } from '../platform/sleep';
import { gainsFor, prefetchGains, untilSplitsKnown } from './gains';

/** How long fresh data may take while the listener waits for sound. */
const PATIENCE_MS = 300;
// The screens refresh their quotes each minute.
const RECENT_QUOTES_MS = 2 * 60_000;
// What was asked for beside the quotes tends to arrive just after them.
const AFTER_QUOTES_MS = 150;

/** Loads all that a briefing of `items` needs beside their own quotes. Never rejects. */
export function prefetchRequest(items, preferences) {
  const priced = items.map(
    (item) => cachedQuotes([item])[0] ?? { ...item, currency: item.quoteCurrency },
  );
  const indexes = marketIndexesFor(priced);
  const currencies = priced.map(({ currency }) => currency);
  return Promise.all([
    loadQuotes(indexes),
    prefetchBriefing([...items, ...indexes]),
    prefetchGains(items, currencies, preferences),
  ]);
}

/**
 * A briefing's `request`, and any `notice` about its music. `stillToHear` are the segments that
 * will have played by the time that it starts. A shared portfolio's items have no positions.
 */
export async function buildRequest(state, briefing, options) {
  const { signal, patienceMs = PATIENCE_MS, stillToHear = [] } = options;
  const { portfolioId, shared, title, cohostIds, ownCohosts, length } = briefing;
  const preferences = selectPreferences(state);
  const items = shared?.items ?? selectHoldings(state, portfolioId);
  if (items.length === 0) throw new Refusal('empty', 'Add an item to this portfolio first.');

  const fresh = loadQuotes(items, { force: true });
  const recent = loadQuotes(items, { maxAgeMs: RECENT_QUOTES_MS });
  prefetchRequest(items, preferences);
  const patience = Promise.all([sleep(patienceMs), recent.then(() => sleep(AFTER_QUOTES_MS))]);
  const deadline = Promise.all([patience, untilSplitsKnown(items, preferences)]);
  await Promise.race([fresh, patience]);
  // Going on would put these symbols back in a cache that may just have been erased.
  if (signal.aborted) throw new Refusal('cancelled', 'The briefing was cancelled.');
  const quotes = cachedQuotes(items);
  if (quotes.length === 0) {
    throw new Refusal('no_quotes', 'No prices could be loaded. Check your connection.');
  }

  const { notice, ...music } = musicForBriefing(state, portfolioId);
  const now = Date.now();
  const [request, gains] = await Promise.all([
    requestFor({
      ...{ items, quotes, now, title, cohostIds, ownCohosts, length, timeZone, ...music },
      source: briefingSource(deadline),
      talk: preferences.talk,
      memory: remember(selectMemory(state), stillToHear, now),
    }),
    gainsFor({ holdings: items, quotes, preferences, deadline }),
  ]);
  return { request: { ...request, gains }, notice };
}
