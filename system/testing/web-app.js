import {
  appendFileSync,
  cpSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { buildServiceWorker } from '../../scripts/build-service-worker.js';
import { scratchFolder } from './server.js';

const BUILD = join(import.meta.dirname, '../../app/dist');

/** The addresses of a browser build's files. */
export const urlsIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name).slice(folder.length));

export function copyOfBuild() {
  const folder = scratchFolder();
  cpSync(BUILD, folder, { recursive: true, filter: (path) => !path.endsWith('.gz') });
  return folder;
}

/** Replaces the build in `folder` with one whose script sets `window.version`. */
export async function publishVersion(folder, version) {
  const at = (url) => join(folder, url);
  const html = readFileSync(at('index.html'), 'utf8');
  const [oldScript] = html.match(/\/_expo\/[^"]*index-\w+\.js/);
  const script = oldScript.replace(/\w+\.js$/, `${version}.js`);
  renameSync(at(oldScript), at(script));
  appendFileSync(at(script), `\nwindow.version = ${version};`);
  writeFileSync(at('index.html'), html.replace(oldScript, script));
  await buildServiceWorker(folder, urlsIn(folder).map(at));
}

/** The addresses of all that the service worker has stored. */
export const storedUrls = (page) =>
  page.evaluate(async () => {
    const requestsIn = async (name) => (await caches.open(name)).keys();
    const requests = await Promise.all((await caches.keys()).map(requestsIn));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

/** Does what bringing the app to the front does, and gives the state that the new worker reaches. */
export const lookForUpdate = (page) =>
  page.evaluate(async () => {
    const next = (target, type) => new Promise((resolve) => target.addEventListener(type, resolve));
    const registration = await navigator.serviceWorker.ready;
    document.dispatchEvent(new Event('visibilitychange'));
    if (!registration.installing) await next(registration, 'updatefound');
    return (await next(registration.installing, 'statechange')).target.state;
  });

export const devTools = async (page, method, params) =>
  (await page.context().newCDPSession(page)).send(method, params);

/** Opens the installed app as its icon does, and gives its window. */
export async function launchInstalled(device, manifestId, url = manifestId) {
  const opened = device.waitForEvent('page');
  await devTools(device.pages()[0], 'PWA.launch', { manifestId, url });
  return opened;
}
