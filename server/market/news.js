import { setTimeout } from 'node:timers/promises';
import { marketOf, marketStoryText } from '#core/briefing/news/markets.js';
import { sortedBy } from '#core/sorting.js';
import { letOthersIn } from '../concurrency/turns.js';
import { merge, unlessFailed } from './cached-feed.js';

/** The stories of the market that an index or a fund follows, whatever they are tagged with. */
async function marketNews(feed, instrument) {
  const market = marketOf(instrument);
  if (!market) return { records: [] };
  const ask = (type) => (symbol) => feed.all('news', symbol, { type });
  const asked = [...market.symbols.map(ask('index')), ...market.leaders.map(ask('stock'))];
  const { records, failure } = merge(await Promise.all(asked));
  await letOthersIn();
  return { records: records.filter(({ headline }) => marketStoryText(market, headline)), failure };
}

/** A symbol's headlines, and its quote, which gives the editor its name and the day's move. */
async function headlinesOf(feed, [key, type]) {
  const [tagged, quoted, bySymbol] = await Promise.all([
    feed.all('news', key, { type }),
    feed.first('quotes', key, { type }),
    // Where the symbol alone names the market, its news need not wait for the quote.
    marketOf({ symbol: key, type }) && marketNews(feed, { symbol: key, type }),
  ]);
  const [instrument = { symbol: key, type }] = quoted.records;
  const all = merge([tagged, bySymbol ?? (await marketNews(feed, instrument))]);
  const own = { symbol: instrument.symbol, type: instrument.type };
  const items = all.records.map((item) => ({ ...item, ...own }));
  return { instrument, items, failure: all.failure };
}

/**
 * The editor's choice for each of `keys`, in their order. With `waitMs`, only for those that are
 * ready by then; the biggest movers are read first, since a briefing needs their stories most.
 */
export async function storiesOf(feed, keys, { editor, now, waitMs }) {
  async function whenReady(promises) {
    const deadline = waitMs ? [setTimeout(waitMs / 2, [])] : [];
    return (await Promise.all(promises.map((one) => Promise.race([one, ...deadline])))).flat();
  }
  const found = await whenReady(keys.map((key) => headlinesOf(feed, key)));
  const bySize = sortedBy(found, ({ instrument }) => -Math.abs(instrument.changePct ?? 0));
  const choose = async ({ instrument, items, failure }) => ({
    failure,
    ...(await editor.choose(items, instrument, now())),
  });
  const chosen = new Map();
  for (const symbol of bySize) {
    chosen.set(symbol, choose(symbol));
    await letOthersIn();
  }
  return unlessFailed(merge(await whenReady(found.map((symbol) => chosen.get(symbol)))));
}
