import { symbolSchema } from '#core/instruments.js';
import { cacheFeed, forSymbols, unlessFailed } from './cached-feed.js';
import { openFeed } from './feed.js';
import { historyAnswer, periodOf } from './history.js';
import { newsAnswer } from './news.js';
import { quotesAnswer } from './quotes.js';
import { dailyRates, latestRates } from './rates.js';
import { rankMatches } from './search.js';

export const FUNDAMENTALS = ['marketCap', 'peRatio', 'week52High', 'week52Low'];

const keyOf = (symbol) => symbol.trim().toUpperCase();

/** A feed's search may list only longer symbols than the one typed, or nothing. */
function mayHideSymbol(results, key) {
  const symbols = results.map(({ symbol }) => keyOf(symbol));
  if (symbols.includes(key) || !symbolSchema.safeParse(key).success) return false;
  return key.length <= 2 || symbols.length === 0 || symbols.some((at) => at.startsWith(key));
}

/**
 * Market data from `feed`: "sample", or the path of a records file or a feed description.
 * `clock` times the caches; unlike `now` it moves even when the server's time is fixed.
 */
export async function openMarket(options) {
  const { now, editor, env = {}, log, clock = () => performance.now() } = options;
  const { sample, endpoints } = await openFeed(options.feed, { now, env, log, clock });
  const feed = cacheFeed(endpoints, { clock, now, log });

  const quotes = (symbols, type) =>
    forSymbols(symbols, (key) => quotesAnswer(feed, key, { type, now, sample }));

  const history = (symbols, { type, from } = {}) =>
    forSymbols(symbols, (key) => historyAnswer(feed, key, { type, ...periodOf(from, now()) }));

  /** The best stories of one symbol, or of each in a list. With no editor there are none. */
  const news = (symbols, type) =>
    forSymbols(editor ? [symbols].flat() : [], (key) =>
      newsAnswer(feed, key, { type, editor, now }),
    );

  /** Each figure comes from the first endpoint that has it, and is null if none can say. */
  async function fundamentals(symbol, type) {
    const { records } = await feed.all('fundamentals', keyOf(symbol), { type });
    const [first] = records;
    const own = records.filter((record) => type || record.type === first.type);
    const figures = FUNDAMENTALS.map((name) => [name, own.find((at) => at[name])?.[name] ?? null]);
    return { symbol, ...first, ...Object.fromEntries(figures), ...(type && { type }) };
  }

  async function search(type, query) {
    const { records, failure } = await feed.all('search', query.trim(), { type });
    if (mayHideSymbol(records, keyOf(query))) {
      const quoted = await feed.first('quotes', keyOf(query), { type });
      for (const { type, symbol, displayName } of quoted.records) {
        records.push({ type, symbol, displayName, exchange: null });
      }
    }
    return rankMatches(unlessFailed({ records, failure }), query);
  }

  const rates = (currencies, to) => latestRates(feed, { currencies, to, now: now() });

  const rateHistory = (currencies, to, { from } = {}) =>
    dailyRates(feed, { currencies, to, ...periodOf(from, now()) });

  return { sample, now, quotes, history, news, fundamentals, search, rates, rateHistory };
}
