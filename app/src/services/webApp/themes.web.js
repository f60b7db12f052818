import { THEME_RECORDINGS } from '../../../assets/themes';
import { selectBriefings } from '../../store/briefingsSlice';
import { selectDevice } from '../../store/deviceSlice';
import { onChange } from '../../store/listeners';
import { select, store } from '../../store/store';

const isArriving = ({ kept, status }) => !kept && status !== 'failed';

// Someone who only follows a share link is not onboarded, and needs no themes.
const selectMayDownload = (state) =>
  selectDevice(state).onboarded && !selectBriefings(state).some(isArriving);

async function untilMayDownload() {
  if (select(selectMayDownload)) return;
  let stop;
  await new Promise((resolve) => (stop = store.dispatch(onChange(selectMayDownload, resolve))));
  stop();
}

/** Fetches the themes for the service worker to store, one small file at a time. */
export async function downloadThemes() {
  if (navigator.connection?.saveData) return;
  try {
    for (const url of Object.values(THEME_RECORDINGS)) {
      if (await caches.match(url)) continue;
      await untilMayDownload();
      await (await fetch(url, { priority: 'low' })).arrayBuffer();
    }
  } catch {
    // The next launch fetches the rest, and the theme screen stores what it shows meanwhile.
  }
}
