import { symbolSchema } from '#core/instruments.js';
import { cacheFeed, forSymbols, keyOf, keysOf, unlessFailed } from './cached-feed.js';
import { openFeed } from './feed.js';
import { historyAnswer, periodOf } from './history.js';
import { storiesOf } from './news.js';
import { quotesAnswer } from './quotes.js';
import { dailyRates, latestRates } from './rates.js';
import { rankMatches } from './search.js';

const FUNDAMENTALS = ['marketCap', 'peRatio', 'week52High', 'week52Low'];

/** Each figure from the first record that has it, or null. */
export const joinFundamentals = (records) =>
  Object.fromEntries(
    FUNDAMENTALS.map((name) => [name, records.find((at) => at[name])?.[name] ?? null]),
  );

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
  const { sample, ...opened } = await openFeed(options.feed, { now, env, log, clock });
  const feed = cacheFeed(opened.endpoints, { clock: opened.clock, now, log });

  const quotes = (symbols, types) =>
    forSymbols(symbols, types, (key, type) => quotesAnswer(feed, key, { type, now, sample }));

  const history = (symbols, { type: types, from } = {}) =>
    forSymbols(symbols, types, (key, type) => historyAnswer(feed, key, { type, from, now: now() }));

  /** The best stories of one symbol, or of each in a list. With no editor there are none. */
  const news = async (symbols, types, { waitMs } = {}) =>
    editor ? storiesOf(feed, keysOf([symbols].flat(), types), { editor, now, waitMs }) : [];

  async function fundamentals(symbol, type) {
    const { records } = await feed.all('fundamentals', keyOf(symbol), { type });
    const [first] = records;
    const own = records.filter((record) => type || record.type === first.type);
    return { symbol, ...first, ...joinFundamentals(own), ...(type && { type }) };
  }

  const allFundamentals = (symbols, types) =>
    forSymbols(symbols, types, async (key, type) => ({ records: [await fundamentals(key, type)] }));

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

  return {
    sample,
    now,
    quotes,
    history,
    news,
    fundamentals,
    allFundamentals,
    search,
    rates,
    rateHistory,
  };
}
