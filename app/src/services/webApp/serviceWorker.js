// Bundled apart from the app by scripts/build-service-worker.js, which fills in `self.BUILD`.
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import { WEB_PAGES } from '#core/web-pages.js';

const { startFiles, themeUrls } = self.BUILD;
const THEME_CACHE = 'themes';
const plugins = [new RangeRequestsPlugin()];

const isTheme = ({ url }) => themeUrls.includes(new URL(url).pathname);
const patternOf = (page) => new RegExp(`^${page.replace(/:\w+/g, '[^/?]+')}/?(\\?|$)`);

// Only the build's own files have a route, so the API and briefings' audio are never stored here.
addPlugins(plugins);
precacheAndRoute(startFiles);
registerRoute(isTheme, new CacheFirst({ cacheName: THEME_CACHE, plugins }));
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    allowlist: WEB_PAGES.map(patternOf),
  }),
);

async function removeOldThemes() {
  const cache = await caches.open(THEME_CACHE);
  const old = (await cache.keys()).filter((request) => !isTheme(request));
  await Promise.all(old.map((request) => cache.delete(request)));
}

/** Taking over removes the old version's files, which another window would still be using. */
async function takeOverIfAlone(replyPort) {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const isAlone = windows.length === 1;
  replyPort.postMessage(isAlone);
  if (isAlone) await self.skipWaiting();
}

self.addEventListener('activate', (event) =>
  event.waitUntil(removeOldThemes().then(() => self.clients.claim())),
);
self.addEventListener('message', (event) => {
  if (event.data.type === 'takeOver') event.waitUntil(takeOverIfAlone(event.ports[0]));
});
