import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { DAY_MS, SPANS } from '#core/market/history.js';

const FORMAT_VERSION = '1';

/** The first part of the keys of the latest quotes and rates, as phones have it saved. */
export const LATEST = 'book';

/** Android stores 6 MB in all and about 2 MB under a key. Quotes and rates bound themselves. */
export const SAVED_CHARACTERS = { detail: 200_000, history: 500_000 };

export const queryClient = new QueryClient({
  defaultOptions: {
    // A request made offline must fail at once, so that its caller can use what is cached.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
  },
});

const ofKind = (queries, kind) => queries.filter(({ queryKey }) => queryKey[0] === kind);

/** Only a year of closes is saved. The splits stay whole: without them a position would be wrong. */
function shortened(query) {
  const { data } = query.state;
  if (!data?.closes || query.queryKey.at(-1) === SPANS[0]) return query;
  const closes = data.closes.slice(-SPANS[0]);
  return { ...query, state: { ...query.state, data: { ...data, closes }, isInvalidated: true } };
}

const hasSplits = ({ state }) => state.data?.splits?.length > 0;

/** The most recently loaded queries that fit, after those that tell of a split. */
function fitting(queries, kind) {
  let room = SAVED_CHARACTERS[kind];
  return ofKind(queries, kind)
    .sort((a, b) => hasSplits(b) - hasSplits(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(shortened)
    .filter((query) => room > 0 && (room -= JSON.stringify(query).length) > 0);
}

const withQueries = (saved, queries) => ({ ...saved, clientState: { mutations: [], queries } });

function serialize(saved) {
  const { queries } = saved.clientState;
  const bounded = Object.keys(SAVED_CHARACTERS).flatMap((kind) => fitting(queries, kind));
  return JSON.stringify(withQueries(saved, [...ofKind(queries, LATEST), ...bounded]));
}

/** Fundamentals show no time, so old ones would pass for current. */
function deserialize(text) {
  const saved = JSON.parse(text);
  const isCurrent = ({ queryKey, state }) =>
    queryKey[1] !== 'fundamentals' || Date.now() - state.dataUpdatedAt < DAY_MS;
  return withQueries(saved, saved.clientState.queries.filter(isCurrent));
}

let isClearing = false;

const persistence = {
  queryClient,
  buster: FORMAT_VERSION,
  maxAge: Infinity,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'market',
    throttleTime: 1000,
    serialize,
    deserialize,
  }),
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state }) => !isClearing && state.data !== undefined,
  },
};

let restored;

/** Loads the saved market data once, and keeps it saved from then on. */
export function restoreMarketCache() {
  restored ??= persistQueryClientRestore(persistence)
    // The library discards a cache that it cannot read, and the server refills it.
    .catch(() => {})
    .then(() => persistQueryClientSubscribe(persistence));
  return restored;
}

export async function eraseMarketCache() {
  await queryClient.cancelQueries();
  // Each query's removal saves those that are not removed yet.
  isClearing = true;
  queryClient.clear();
  isClearing = false;
  await persistence.persister.removeClient();
}
