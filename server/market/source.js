import { SPANS, daysBefore } from '#core/market/history.js';

const forEachItem = (load) => async (items) => {
  const replies = await Promise.allSettled(items.map(load));
  return replies.flatMap((reply) => reply.value ?? []);
};

/** A market as the `source` of `requestFor`. */
export const sourceOver = (market) => ({
  news: ({ symbol, type }) => market.news(symbol, type),
  fundamentals: ({ symbol, type }) => market.fundamentals(symbol, type),
  quotes: forEachItem(({ symbol, type }) => market.quotes([symbol], type)),
  history: forEachItem(({ symbol, type }) =>
    market.history([symbol], { type, from: daysBefore(market.now(), SPANS[0]) }),
  ),
});
