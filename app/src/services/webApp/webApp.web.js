import { startInstall } from './install.web';
import { startServiceWorker } from './updates.web';

export { promptToInstall } from './install.web';
export { takeUpdate } from './updates.web';

/** Call once at launch, before anything is awaited: the browser's install event comes only once. */
export function startWebApp() {
  startInstall();
  startServiceWorker();
}
