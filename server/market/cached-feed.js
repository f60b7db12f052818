import { symbolSchema } from '#core/instruments.js';
import { DAY_MS, SPANS, daysBefore } from '#core/market/history.js';
import { letOthersIn } from '../concurrency/turns.js';
import { createCache } from './cache.js';
import { KINDS, cleanRecords } from './validation/clean.js';
import { FeedFailure } from './validation/failure.js';

const BY_SYMBOL = ['quotes', 'history', 'fundamentals', 'news'];
const BY_SPAN = ['history', 'rateHistory'];
const WARN_EVERY_MS = 60_000;

/** Fundamentals carry no time, so old ones would be spoken as current. */
const KEPT_MS = { fundamentals: DAY_MS };

/** History is loaded from this much earlier, to hold the last close before a holiday. */
export const MARGIN_DAYS = 20;

/** Records are matched by symbol, never by their place: a reply may be short or hold strangers. */
function groupByKey(kind, keys, records) {
  const bySymbol = BY_SYMBOL.includes(kind);
  const groups = new Map(keys.map((key) => [key, bySymbol ? [] : records]));
  if (bySymbol) for (const record of records) groups.get(record.symbol.toUpperCase())?.push(record);
  return new Map([...groups].filter(([, group]) => group.length > 0));
}

/** Asks one endpoint for `keys` (symbols, a query or currencies) and checks what comes back. */
export async function askEndpoint(kind, endpoint, keys, from) {
  const given = await endpoint.load(keys, from);
  // Years of closes take a while to check, so each is done in a turn of its own, and remembered.
  for (const raw of BY_SPAN.includes(kind) ? given : []) {
    await letOthersIn();
    cleanRecords(kind, [raw]);
  }
  const { records, problems } = cleanRecords(kind, given);
  return { found: groupByKey(kind, keys, records), problems };
}

function cacheEndpoint(kind, endpoint, { clock, now, log }) {
  let warnedAt = -Infinity;

  async function load(keys, span) {
    const from = span && daysBefore(now(), span + MARGIN_DAYS);
    try {
      return (await askEndpoint(kind, endpoint, keys, from)).found;
    } catch (error) {
      if (error instanceof FeedFailure && !error.rejected && clock() - warnedAt > WARN_EVERY_MS) {
        warnedAt = clock();
        log?.warn({ kind }, error.message);
      }
      throw error;
    }
  }

  const { types, batchSize, freshMs, base } = endpoint;
  const settings = { batchSize, freshMs, keptMs: KEPT_MS[kind], clock };
  const spans = BY_SPAN.includes(kind) ? SPANS : [undefined];
  const caches = new Map(
    spans.map((span) => [span, createCache({ ...settings, load: (keys) => load(keys, span) })]),
  );
  return { types, base, get: (key, span) => caches.get(span)(key) };
}

/**
 * A feed's endpoints behind their caches. An answer is `{records, stale, failure}`.
 * `all` merges the answers of every endpoint that serves `type`; `first` stops at one that knows.
 */
export function cacheFeed(endpoints, options) {
  const cached = Object.fromEntries(
    KINDS.map((kind) => [kind, endpoints[kind].map((at) => cacheEndpoint(kind, at, options))]),
  );

  const serving = (kind, key, { type }) =>
    cached[kind].filter(({ types, base }) => (!type || types.includes(type)) && base !== key);

  async function ask(endpoint, key, { type, span }) {
    const answer = await endpoint.get(key, span);
    const records = answer.records.filter((record) => !type || (record.type ?? type) === type);
    return { ...answer, records };
  }

  return {
    async all(kind, key, query) {
      const asked = serving(kind, key, query).map((endpoint) => ask(endpoint, key, query));
      return merge(await Promise.all(asked));
    },
    async first(kind, key, query) {
      const answers = [];
      for (const endpoint of serving(kind, key, query)) {
        const answer = await ask(endpoint, key, query);
        if (answer.records.length > 0) return answer;
        answers.push(answer);
      }
      return merge(answers);
    },
  };
}

export const merge = (answers) => ({
  records: answers.flatMap(({ records }) => records),
  failure: answers.find(({ failure }) => failure)?.failure,
});

/** A failure is an error only when it leaves nothing at all to answer with. */
export function unlessFailed({ records, failure }) {
  if (records.length === 0 && failure) throw failure;
  return records;
}

export const keyOf = (symbol) => symbol.trim().toUpperCase();

/**
 * `[key, type]` for each of `symbols` that is well formed, once each and in their order. `types` is
 * one type for all, a list with one for each, or undefined for any.
 */
export function keysOf(symbols, types) {
  const asked = symbols
    .map((symbol, at) => [keyOf(symbol), Array.isArray(types) ? types[at] : types])
    .filter(([key]) => symbolSchema.safeParse(key).success);
  return [...new Map(asked.map((pair) => [String(pair), pair])).values()];
}

/** The records of `answerFor(key, type)` for each of the symbols. */
export async function forSymbols(symbols, types, answerFor) {
  const answers = keysOf(symbols, types).map(([key, type]) => answerFor(key, type));
  return unlessFailed(merge(await Promise.all(answers)));
}
