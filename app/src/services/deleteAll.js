import { INITIAL_SYNC_STATE } from '#core/sync/state.js';
import { eraseMarketCache } from '../api/queryClient.js';
import { persistence, store } from '../store/store.js';
import { eraseBriefings } from './playback/commands.js';
import { eraseExports } from './platform/shareFile';
import { syncer } from './sync/syncer.js';
import { showSnapshot } from './widgets/homeScreen';
import { snapshotOf } from './widgets/widgets.js';

/**
 * The store is emptied last, since that returns the app to onboarding: if an earlier step fails,
 * the listener is still there to see it and try again.
 */
export async function deleteAllData() {
  await syncer.forget();
  await eraseBriefings();
  eraseExports();
  const { pendingDeletes } = store.getState().sync;
  await persistence.erase({ sync: { ...INITIAL_SYNC_STATE, pendingDeletes } });
  syncer.cycle();
  await Promise.all([eraseMarketCache(), showSnapshot(snapshotOf(store.getState()))]);
}
