import DataLoader from 'dataloader';
import { SYMBOLS_OF_A_BRIEFING } from '#core/instruments.js';
import { client } from '../client';
import { queryClient } from '../queryClient';

const isRecord = (value) => typeof value === 'object' && value !== null;

let controller = new AbortController();

/** Ends every market request in flight, and fails new ones until `work` is done. */
export async function withoutMarketRequests(work) {
  if (controller.signal.aborted) return work();
  controller.abort();
  try {
    return await work();
  } finally {
    controller = new AbortController();
  }
}

/** Every market route answers with a list. JSON of another shape is from something in between. */
export async function getList(path, params, signal = controller.signal) {
  const { data } = await client.get(path, { params, signal });
  if (Array.isArray(data) && data.every(isRecord)) return data;
  const error = new Error('The server cannot be reached. Check your connection.');
  throw Object.assign(error, { offline: true, code: 'offline' });
}

/** Callers that ask for the same thing at the same time share one request. */
export const getShared = (path, params) =>
  queryClient.fetchQuery({
    queryKey: ['request', path, params],
    queryFn: () => getList(path, params),
    gcTime: 0,
  });

const BATCHING = {
  maxBatchSize: SYMBOLS_OF_A_BRIEFING,
  // A locked Android phone runs no timers, which is what the library would otherwise wait on.
  batchScheduleFn: (send) => Promise.resolve().then(send),
};

/** How a request names instruments, and how a record of its reply is matched to one. */
export const BY_INSTRUMENT = {
  paramsOf(items) {
    const types = items.map(({ type }) => type);
    return {
      symbols: items.map(({ symbol }) => symbol).join(','),
      type: new Set(types).size > 1 ? types.join(',') : types[0],
    };
  },
  isFor: (item, { symbol, type = item.type }) => symbol === item.symbol && type === item.type,
};

/**
 * Gives `load(key, params)`: the records of `path` for one key. Keys asked for in one tick with the
 * same `params` share a request, since a phone makes only five or six requests at a time.
 */
export function batched(path, { paramsOf, isFor } = BY_INSTRUMENT) {
  const loaders = new Map();

  const loadAll = (id, params) => async (keys) => {
    loaders.delete(id);
    const records = await getList(path, { ...paramsOf(keys), ...params });
    return keys.map((key) => records.filter((record) => isFor(key, record)));
  };

  return (key, params) => {
    const id = JSON.stringify(params);
    if (!loaders.has(id)) loaders.set(id, new DataLoader(loadAll(id, params), BATCHING));
    return loaders.get(id).load(key);
  };
}

export const isWithin = (time, maxAgeMs) => Math.abs(Date.now() - time) < maxAgeMs;

/** A query's data, if it was loaded in the last `maxAgeMs`. */
export function cachedData({ queryKey, select = (data) => data }, maxAgeMs = Infinity) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  return data && isWithin(dataUpdatedAt, maxAgeMs) ? select(data) : null;
}
