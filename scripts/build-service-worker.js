import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { build } from 'esbuild';
import { HASHED_FOLDERS } from '#core/web-pages.js';

const root = join(import.meta.dirname, '..');

const isTheme = ({ url }) => /themes\/[^/]+\.mp3$/.test(url);
const hasHashedName = ({ url }) => HASHED_FOLDERS.some((folder) => url.startsWith(folder));

/** With `integrity`, a file from another version or from a Wi-Fi sign-in page fails the install. */
function precacheEntry(file) {
  const hash = createHash('sha256').update(readFileSync(file.path)).digest('base64');
  // With no revision, Workbox takes the copy that the page has already fetched.
  const revision = hasHashedName(file) ? null : hash;
  return { url: file.url, revision, integrity: `sha256-${hash}` };
}

/** Writes service-worker.js into the browser build `out`, whose files are at `paths`. */
export async function buildServiceWorker(out, paths) {
  const files = paths
    .map((path) => ({ path, url: `/${relative(out, path).replaceAll(sep, '/')}` }))
    .filter((file) => hasHashedName(file) || file.url === '/index.html');
  const contents = {
    startFiles: files.filter((file) => !isTheme(file)).map(precacheEntry),
    themeUrls: files.filter(isTheme).map(({ url }) => url),
  };
  await build({
    entryPoints: [join(root, 'app/src/services/webApp/serviceWorker.js')],
    outfile: join(out, 'service-worker.js'),
    bundle: true,
    minify: true,
    alias: { '#core': join(root, 'core') },
    define: { 'self.BUILD': JSON.stringify(contents) },
  });
}
