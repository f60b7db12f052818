import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

const FORMAT_VERSION = '1';
const SAVED_DETAILS = 200;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A request made offline must fail at once, so that its caller can use what is cached.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
  },
});

const isBook = ({ queryKey }) => queryKey[0] === 'book';
const isDetail = ({ queryKey }) => queryKey[0] === 'detail';

/** Android keeps about 2 MB in a row. The books bound themselves; details are bounded here. */
function serialize(saved) {
  const { queries } = saved.clientState;
  const details = queries
    .filter(isDetail)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, SAVED_DETAILS);
  const clientState = { mutations: [], queries: [...queries.filter(isBook), ...details] };
  return JSON.stringify({ ...saved, clientState });
}

const persistence = {
  queryClient,
  buster: FORMAT_VERSION,
  maxAge: Infinity,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'market',
    throttleTime: 1000,
    serialize,
  }),
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined && (isBook(query) || isDetail(query)),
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
  queryClient.clear();
  await persistQueryClientSave(persistence);
}
