import { instrumentKey } from '#core/instruments.js';
import { isStale, isTooOld, recentNews } from '#core/market/quotes.js';
import { isIsoCurrency } from '#core/money/currencies.js';
import { findRate } from '#core/valuation/rates.js';
import { KINDS } from './validation/clean.js';
import { openFeed } from './feed.js';
import { cacheEndpoint } from './cached-endpoint.js';
import { rankMatches } from './search.js';

const NO_FUNDAMENTALS = { marketCap: null, peRatio: null, week52High: null, week52Low: null };

const keyOf = (symbol) => symbol.trim().toUpperCase();
const isOfType = (type) => (record) => !type || !record.type || record.type === type;

/** A failure is an error only when it leaves nothing at all to answer with. */
function unlessFailed(results, answers) {
  const failure = answers.find((answer) => answer.failure)?.failure;
  if (results.length === 0 && failure) throw failure;
  return results;
}

/**
 * Market data from `feed`: "sample", or the path of a records file or a feed description.
 * `clock` times the caches; unlike `now` it moves even when the server's time is fixed.
 */
export async function openMarket({ feed, now, env = {}, log, clock = () => performance.now() }) {
  const { sample, endpoints } = await openFeed(feed, { now, env, log, clock });
  const cached = Object.fromEntries(
    KINDS.map((kind) => [
      kind,
      endpoints[kind].map((at) => cacheEndpoint(kind, at, { clock, log })),
    ]),
  );
  const endpointsFor = (kind, type) =>
    cached[kind].filter(({ types }) => !type || types.includes(type));

  async function askAll(kind, type, key) {
    const answers = (
      await Promise.all(endpointsFor(kind, type).map(({ get }) => get([key])))
    ).flat();
    const records = answers.flatMap((answer) => answer.records).filter(isOfType(type));
    return unlessFailed(records, answers);
  }

  function present(quote, stale, time) {
    return {
      ...quote,
      marketOpen: isTooOld(quote, time) ? false : quote.marketOpen,
      stale: stale || isStale(quote, { now: time }),
      ...(sample && { sample }),
    };
  }

  /** Each endpoint is asked only for the symbols that those before it do not know. */
  async function quotes(symbols, type) {
    const keys = [...new Set(symbols.map(keyOf))];
    const found = new Map();
    const answers = [];
    for (const endpoint of endpointsFor('quotes', type)) {
      const wanted = keys.filter((key) => !found.has(key));
      const replies = await endpoint.get(wanted);
      const time = now();
      replies.forEach(({ records, stale }, index) => {
        const byInstrument = new Map(
          records.filter(isOfType(type)).map((q) => [instrumentKey(q), q]),
        );
        const matches = [...byInstrument.values()].map((quote) => present(quote, stale, time));
        if (matches.length > 0) found.set(wanted[index], matches);
      });
      answers.push(...replies);
    }
    return unlessFailed(
      keys.flatMap((key) => found.get(key) ?? []),
      answers,
    );
  }

  async function news(symbol, type) {
    const items = await askAll('news', type, keyOf(symbol));
    return recentNews(
      items.map((item) => ({ ...item, type })),
      now(),
    );
  }

  async function fundamentals(symbol, type) {
    const [known] = await askAll('fundamentals', type, keyOf(symbol));
    return { symbol, ...NO_FUNDAMENTALS, ...known, ...(type && { type }) };
  }

  async function search(type, query) {
    return rankMatches(await askAll('search', type, query.trim()), query);
  }

  async function rates(from, to) {
    const sources = [...new Set(from)].filter((currency) => currency !== to);
    if (sources.length === 0) return [];
    const asks = [...sources, to].flatMap((currency) =>
      endpointsFor('rates', isIsoCurrency(currency) ? 'forex' : 'crypto')
        .filter(({ base }) => base !== currency)
        .map(({ get }) => get([currency])),
    );
    const answers = (await Promise.all(asks)).flat();
    const all = answers.flatMap(({ records }) => records);
    const known = [...new Map(all.map((at) => [`${at.from} ${at.to} ${at.asOf}`, at])).values()];
    const results = sources.flatMap((source) => {
      const route = findRate(known, source, to);
      if (!route) return [];
      const asOf = new Date(route.time).toISOString().replace('.000Z', 'Z');
      return { from: source, to, rate: route.rate.toNumber(), asOf };
    });
    return unlessFailed(results, answers);
  }

  return { sample, quotes, news, fundamentals, search, rates };
}
