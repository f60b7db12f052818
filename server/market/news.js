import { marketOf } from '#core/briefing/news/markets.js';
import { merge } from './cached-feed.js';

/** Feeds tag a market's story with some of its indexes and funds, and seldom with all of them. */
function marketNews(feed, instrument) {
  return Object.entries(marketOf(instrument)?.symbols ?? {}).flatMap(([type, symbols]) =>
    symbols.map((symbol) => feed.all('news', symbol, { type })),
  );
}

/** The editor's choice of a symbol's headlines. It needs the quote for the name and the day's move. */
export async function newsAnswer(feed, key, { type, editor, now }) {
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
  return { failure: all.failure, ...(await editor.choose(items, instrument, now())) };
}
