import { createCache } from './cache.js';
import { cleanRecords } from './validation/clean.js';
import { FeedFailure } from './validation/failure.js';

const BY_SYMBOL = ['quotes', 'fundamentals', 'news'];
const WARN_EVERY_MS = 60_000;

/** Rows are matched by symbol, never by their place: a reply may be short or hold strangers. */
function groupByKey(kind, keys, records) {
  const belongs = (record, key) => !BY_SYMBOL.includes(kind) || record.symbol.toUpperCase() === key;
  const groups = keys.map((key) => [key, records.filter((record) => belongs(record, key))]);
  return new Map(groups.filter(([, group]) => group.length > 0));
}

/** Asks one endpoint for `keys` (symbols, a query or a currency) and checks what comes back. */
export async function askEndpoint(kind, endpoint, keys) {
  const { records, problems } = cleanRecords(kind, await endpoint.load(keys));
  return { found: groupByKey(kind, keys, records), problems };
}

/** One endpoint of a feed behind its cache. */
export function cacheEndpoint(kind, endpoint, { clock, log }) {
  let warnedAt = -Infinity;

  async function load(keys) {
    try {
      return (await askEndpoint(kind, endpoint, keys)).found;
    } catch (error) {
      if (error instanceof FeedFailure && !error.rejected && clock() - warnedAt > WARN_EVERY_MS) {
        warnedAt = clock();
        log?.warn({ kind }, error.message);
      }
      throw error;
    }
  }

  const { types, batchSize, freshMs, base } = endpoint;
  return { types, base, get: createCache({ load, batchSize, freshMs, clock }) };
}
