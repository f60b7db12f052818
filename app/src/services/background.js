import { restoreMarketCache } from '../api/queryClient.js';
import { restoreStore } from '../store/store.js';
import { followDeleteAll } from './deleteAll.js';
import { syncer } from './sync/syncer.js';
import { scheduleSync } from './sync/syncSchedule.js';
import { hasWidgets } from './widgets/homeScreen';
import { scheduleWidgetRefresh } from './widgets/register';
import { startWidgets } from './widgets/widgets.js';

/** Call once at launch, after the store is restored. Returns a function that stops it all. */
export function startBackground(store) {
  // Restoring again retries a read or a save that failed, and otherwise does nothing.
  const stopSync = scheduleSync(store, () => restoreStore().then(syncer.cycle));
  const stopFollowing = store.dispatch(followDeleteAll);
  const widgets = hasWidgets ? restoreMarketCache().then(() => startWidgets(store)) : undefined;
  scheduleWidgetRefresh();
  return () => {
    stopSync();
    stopFollowing();
    widgets?.then((stopWidgets) => stopWidgets());
  };
}
