import { queryClient } from '../queryClient';
import { detailQuery } from './details';
import { historyQuery } from './history';
import { cachedQuotes, loadQuotes } from './quotes';
import { cachedData } from './requests';

const STILL_TRUE_MS = 6 * 60 * 60_000;

const QUERIES = {
  news: (item) => detailQuery('news', item),
  fundamentals: (item) => detailQuery('fundamentals', item),
  history: (item) => historyQuery(item),
};

/** Loads what a briefing of `items` needs beside their quotes. Never rejects. */
export const prefetchBriefing = (items) =>
  Promise.all(
    Object.values(QUERIES).flatMap((queryOf) =>
      items.map((item) => queryClient.prefetchQuery(queryOf(item))),
    ),
  );

/** The `source` of `requestFor`. What is not in by `deadline` gives way to recent data, or none. */
export function briefingSource(deadline) {
  const inTime = (queryOf) => async (item) => {
    await Promise.race([queryClient.prefetchQuery(queryOf(item)), deadline]);
    return cachedData(queryOf(item), STILL_TRUE_MS) ?? [];
  };
  return {
    news: inTime(QUERIES.news),
    fundamentals: inTime(QUERIES.fundamentals),
    history: async (items) => (await Promise.all(items.map(inTime(QUERIES.history)))).flat(),
    quotes: (items) => Promise.race([loadQuotes(items), deadline]).then(() => cachedQuotes(items)),
  };
}
