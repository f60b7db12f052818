import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { restoreMarketCache } from '../api/queryClient';
import { restoreStore, store } from '../store/store';
import { FONT_FILES } from '../theme/fontFiles';
import { startBackground } from './background';
import { watchConnection } from './platform/connection';
import { startListening } from './listening';
import { startWebApp } from './webApp/webApp';

/** Everything the first screen needs. Without the fonts it is drawn in the system's own. */
export async function launch() {
  const fonts = loadAsync(FONT_FILES).catch(() => {});
  watchConnection();
  startWebApp();
  await Promise.all([restoreStore(), restoreMarketCache()]);
  // A browser redraws its text when a font arrives; a phone does not.
  if (Platform.OS !== 'web') await fonts;
  startListening();
  startBackground(store);
}
