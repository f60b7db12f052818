import { withoutMarketRequests } from '../api/market/requests.js';
import { eraseMarketCache } from '../api/queryClient.js';
import { selectDevice } from '../store/deviceSlice.js';
import { onChange } from '../store/listeners.js';
import { persistence, select, store } from '../store/store.js';
import { selectSync } from '../store/syncSlice.js';
import { eraseClipFiles } from './platform/clipFiles';
import { eraseExports } from './platform/shareFile';
import { eraseBriefings } from './playback/commands.js';
import { stopPreviews } from './previews/preview.js';
import { syncer } from './sync/syncer.js';
import { showSnapshot } from './widgets/homeScreen';
import { snapshotOf } from './widgets/widgets.js';

/**
 * All work is stopped before anything is erased. The store goes late, since that returns the app
 * to onboarding: if an earlier step fails, the listener is still there to see it and try again.
 */
export const deleteAllData = () =>
  withoutMarketRequests(async () => {
    stopPreviews();
    await syncer.forget(await eraseBriefings());
    eraseExports();
    eraseClipFiles();
    await persistence.erase({ sync: select(selectSync) });
    syncer.cycle();
    await Promise.all([eraseMarketCache(), showSnapshot(snapshotOf(store.getState()))]);
  });

/** A store listener. Another browser tab has a market cache of its own, and would save it again. */
export const followDeleteAll = onChange(
  (state) => selectDevice(state).onboarded,
  (onboarded) => onboarded || withoutMarketRequests(eraseMarketCache),
);
