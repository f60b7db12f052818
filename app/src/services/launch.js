import { loadAsync } from 'expo-font';
import { restoreMarketCache } from '../api/queryClient';
import { restoreStore, store } from '../store/store';
import { FONT_FILES } from '../theme/fontFiles';
import { startBackground } from './background';
import { watchConnection } from './connection';
import { startListening } from './listening';

/** Everything the first screen needs. Without the fonts it is drawn in the system's own. */
export async function launch() {
  watchConnection();
  await Promise.allSettled([loadAsync(FONT_FILES), restoreStore(), restoreMarketCache()]);
  startListening(store);
  startBackground(store);
}
