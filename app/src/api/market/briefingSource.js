import { queryClient } from '../queryClient';
import { detailQuery, getNews } from './details';
import { historyQuery } from './history';
import { cachedQuotes, loadQuotes } from './quotes';
import { cachedData } from './requests';

const STILL_TRUE_MS = 6 * 60 * 60_000;
const LAST_CALL_MS = { server: 80, inAll: 200 };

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

/** A request for many symbols waits for the slowest. This asks for those that are ready. */
const readyNews = (item) =>
  Promise.race([
    getNews(item, { waitMs: LAST_CALL_MS.server }).catch(() => []),
    new Promise((resolve) => setTimeout(resolve, LAST_CALL_MS.inAll, [])),
  ]);

/** The `source` of `requestFor`. What is not in by `deadline` gives way to recent data, or none. */
export function briefingSource(deadline) {
  const inTime =
    (queryOf, whenLate = () => []) =>
    async (item) => {
      const query = queryOf(item);
      await Promise.race([queryClient.prefetchQuery(query), deadline]);
      const isLate = queryClient.getQueryState(query.queryKey)?.fetchStatus === 'fetching';
      return cachedData(query, STILL_TRUE_MS) ?? (isLate ? whenLate(item) : []);
    };
  return {
    news: inTime(QUERIES.news, readyNews),
    fundamentals: inTime(QUERIES.fundamentals),
    history: async (items) => (await Promise.all(items.map(inTime(QUERIES.history)))).flat(),
    quotes: (items) => Promise.race([loadQuotes(items), deadline]).then(() => cachedQuotes(items)),
  };
}
