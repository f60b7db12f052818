import { createSyncer } from '#core/sync/syncer.js';
import { client } from '../../api/client.js';
import { libraryChanged } from '../../store/librarySlice.js';
import { persistence, store } from '../../store/store.js';
import { syncChanged } from '../../store/syncSlice.js';
import { identity } from './identity.js';
import { randomBytes } from '../platform/random';

// A full library is a few hundred kilobytes, and the link may be a weak one in a car.
const TIMEOUT_MS = 45_000;

async function send({ path, body, timeoutMs = TIMEOUT_MS, ...request }) {
  const options = { ...request, url: path, data: body, timeout: timeoutMs, validateStatus: null };
  const { status, data } = await client.request(options);
  return { status, body: data };
}

export const syncer = createSyncer({
  send,
  identity,
  randomBytes,
  now: () => Date.now(),
  library: {
    read: () => store.getState().library,
    write: (library) => store.dispatch(libraryChanged(library)),
  },
  state: {
    read: () => store.getState().sync,
    update(patch) {
      store.dispatch(syncChanged(patch));
      return persistence.flush();
    },
  },
});
