import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { openTestServer } from '../testing/briefings.js';
import { scratchFolder } from '../testing/folders.js';

const FONT = '/assets/@fonts/Regular.0123abcd.ttf';
const UNHASHED = ['/index.html', '/service-worker.js', '/manifest.webmanifest', '/icons/192.png'];

test('only files with hashed names are cached for good', async (t) => {
  const WEB_DIR = scratchFolder();
  for (const url of [FONT, ...UNHASHED]) {
    mkdirSync(dirname(join(WEB_DIR, url)), { recursive: true });
    writeFileSync(join(WEB_DIR, url), url);
  }
  const { app } = await openTestServer(t, { env: { WEB_DIR } });
  const caching = async (url) => (await app.inject(url)).headers['cache-control'];
  assert.equal(await caching(FONT), 'public, max-age=31536000, immutable');
  assert.equal(await caching('/assets/missing.0123abcd.ttf'), 'no-store');
  for (const url of ['/', '/portfolio/p', ...UNHASHED]) {
    assert.equal(await caching(url), 'public, max-age=0', url);
  }
});
