import { BackgroundFetchResult, registerTaskAsync } from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';
import { WIDGET_REFRESH_MS } from '#core/widget/snapshot.js';
import { restoreMarketCache } from '../../api/queryClient.js';
import { persistence, restoreStore, store } from '../../store/store.js';
import { onSnapshotWanted } from './homeScreen';
import { refreshWidgetsIfDue, snapshotOf } from './widgets.js';

const TASK = 'refresh-widgets';

// The system runs both of these with no screen, so they are set up as the bundle loads.
const wake = () => Promise.all([restoreStore(), restoreMarketCache()]);

defineTask(TASK, async () => {
  await wake();
  const refreshed = await refreshWidgetsIfDue(store);
  await persistence.flush();
  return refreshed ? BackgroundFetchResult.NewData : BackgroundFetchResult.NoData;
});

onSnapshotWanted(() => wake().then(() => snapshotOf(store.getState())));

/** If the listener has turned background refresh off, widgets follow the app's refreshes alone. */
export const scheduleWidgetRefresh = () =>
  registerTaskAsync(TASK, {
    minimumInterval: WIDGET_REFRESH_MS / 1000,
    stopOnTerminate: false,
    startOnBoot: true,
  }).catch(() => {});
