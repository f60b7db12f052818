import { SPANS, daysBefore } from '#core/market/history.js';

const each = (items, field) => items.map((item) => item[field]);

/** A market as the `source` of `requestFor`. */
export const sourceOver = (market) => ({
  news: ({ symbol, type }) => market.news(symbol, type),
  fundamentals: ({ symbol, type }) => market.fundamentals(symbol, type),
  quotes: (items) => market.quotes(each(items, 'symbol'), each(items, 'type')),
  history: (items) =>
    market.history(each(items, 'symbol'), {
      type: each(items, 'type'),
      from: daysBefore(market.now(), SPANS[0]),
    }),
});
