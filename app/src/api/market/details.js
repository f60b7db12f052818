import { DAY_MS } from '#core/market/history.js';
import { queryClient } from '../queryClient';
import { batched, cachedData } from './requests';

const MINUTE = 60_000;

export const NEWS_FRESH_MS = 5 * MINUTE;

export const getNews = batched('/news');
const getFundamentals = batched('/fundamentals');

const DETAILS = {
  news: { staleTime: NEWS_FRESH_MS, load: getNews },
  fundamentals: {
    staleTime: 15 * MINUTE,
    load: async (item) => (await getFundamentals(item))[0] ?? item,
  },
};

/** Query options for an instrument's `news` or `fundamentals`. */
export const detailQuery = (kind, { type, symbol }) => ({
  queryKey: ['detail', kind, type, symbol],
  queryFn: () => DETAILS[kind].load({ symbol, type }),
  staleTime: DETAILS[kind].staleTime,
});

async function loadDetail(kind, item) {
  const query = detailQuery(kind, item);
  await queryClient.prefetchQuery(query);
  return cachedData(query, DAY_MS);
}

export const loadNews = async (item) => (await loadDetail('news', item)) ?? [];

export const loadFundamentals = (item) => loadDetail('fundamentals', item);
