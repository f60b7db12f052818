import { getList } from './requests';

const KEPT_MS = 5 * 60_000;

export const searchQuery = (type, text) => ({
  queryKey: ['search', type, text],
  queryFn: ({ signal }) => getList('/search', { type, q: text }, signal),
  staleTime: KEPT_MS,
  gcTime: KEPT_MS,
});

/** Quotes of every type for bare symbols. Rejects when the server cannot answer. */
export const lookUpSymbols = async (symbols) =>
  symbols.length > 0 ? getList('/quotes', { symbols: symbols.join(',') }) : [];
