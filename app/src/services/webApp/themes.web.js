import { THEME_RECORDINGS } from '../../../assets/themes';
import { selectDevice } from '../../store/deviceSlice';
import { selectBriefingIsArriving, until } from './idle';

// Someone who only follows a share link is not onboarded, and needs no themes.
const selectMayDownload = (state) =>
  selectDevice(state).onboarded && !selectBriefingIsArriving(state);

/** Fetches the themes for the service worker to store, one small file at a time. */
export async function downloadThemes() {
  if (navigator.connection?.saveData) return;
  try {
    for (const url of Object.values(THEME_RECORDINGS)) {
      if (await caches.match(url)) continue;
      await until(selectMayDownload);
      await (await fetch(url, { priority: 'low' })).arrayBuffer();
    }
  } catch {
    // The next launch fetches the rest, and any that is played meanwhile is stored too.
  }
}
