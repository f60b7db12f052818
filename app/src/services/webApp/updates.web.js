import { messageSW, Workbox } from 'workbox-window';
import { persistence, select, store } from '../../store/store';
import { selectCanReload, webAppChanged } from '../../store/webAppSlice';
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

/**
 * Restarts the app in the version that is waiting. That can take a while on a weak signal, so a
 * listener who has begun to type or to listen meanwhile is left to tap again.
 */
export async function takeUpdate() {
  let hasMovedOn = false;
  document.addEventListener('focusin', () => (hasMovedOn = true), { once: true });
  const registration = await navigator.serviceWorker.getRegistration();
  if (registration?.waiting) await activate(registration.waiting);
  await persistence.flush();
  if (!hasMovedOn && select(selectCanReload)) window.location.reload();
}
