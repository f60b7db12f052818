import { messageSW, Workbox } from 'workbox-window';
import { persistence, store } from '../../store/store';
import { webAppChanged } from '../../store/webAppSlice';
import { selectCanReload, until } from './idle';
import { downloadThemes } from './themes.web';

let workbox;

const report = (change) => store.dispatch(webAppChanged(change));

/** A new version is fetched whole in the background, then waits for `takeUpdate` or a restart. */
export function startServiceWorker() {
  if (__DEV__ || !navigator.serviceWorker) return report({ offlineStart: 'unavailable' });
  report({ offlineStart: 'pending' });
  navigator.serviceWorker.ready.then(() => report({ offlineStart: 'ready' }));

  workbox = new Workbox('/service-worker.js');
  workbox.addEventListener('waiting', () => report({ updateReady: true }));
  workbox.controlling.then(downloadThemes);
  // Both fail without a connection, and are tried again at the next launch.
  workbox.register().catch(() => {});
  // A browser looks for updates as a page loads, and a phone keeps this one open for days.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) workbox.update().catch(() => {});
  });
}

async function activate(worker) {
  const activated = new Promise((resolve) => worker.addEventListener('statechange', resolve));
  if (!(await messageSW(worker, { type: 'takeOver' }))) {
    throw new Error('The app is open in another tab or window. Close that one, then try again.');
  }
  await activated;
}

/** Restarts the app in the version that is waiting. */
export async function takeUpdate() {
  const registration = await navigator.serviceWorker.getRegistration();
  if (registration?.waiting) await activate(registration.waiting);
  await until(selectCanReload);
  await persistence.flush();
  window.location.reload();
}
