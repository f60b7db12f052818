import { setTimeout } from 'node:timers/promises';
import { marketOf } from '#core/briefing/news/markets.js';
import { sortedBy } from '#core/sorting.js';
import { merge, unlessFailed } from './cached-feed.js';

/** Feeds tag a market's story with some of its indexes and funds, and seldom with all of them. */
function marketNews(feed, instrument) {
  return Object.entries(marketOf(instrument)?.symbols ?? {}).flatMap(([type, symbols]) =>
    symbols.map((symbol) => feed.all('news', symbol, { type })),
  );
}

/** A symbol's headlines, and its quote, which gives the editor its name and the day's move. */
async function headlinesOf(feed, [key, type]) {
  const [tagged, quoted] = await Promise.all([
    feed.all('news', key, { type }),
    feed.first('quotes', key, { type }),
    // Where the symbol alone names the market, its news need not wait for the quote.
    ...marketNews(feed, { symbol: key, type }),
  ]);
  const [instrument = { symbol: key, type }] = quoted.records;
  const all = merge([tagged, ...(await Promise.all(marketNews(feed, instrument)))]);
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
  const chosen = new Map(bySize.map((symbol) => [symbol, choose(symbol)]));
  return unlessFailed(merge(await whenReady(found.map((symbol) => chosen.get(symbol)))));
}
