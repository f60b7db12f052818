import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { openTestServer } from '../testing/briefings.js';
import { scratchFolder } from '../testing/folders.js';
import { postShare } from '../testing/uploads.js';

const PUBLIC_URL = 'https://podcast.example';

test('a host name that the operator has not given is refused, naming PUBLIC_URL', async (t) => {
  const { app } = await openTestServer(t);
  for (const host of ['rebind.example', 'localhost.rebind.example', '127.0.0.1.example:3000']) {
    const reply = await postShare(app, 'Tech', { headers: { host } });
    assert.equal(reply.statusCode, 403, host);
    assert.match(reply.json().error.message, /PUBLIC_URL/);
  }
});

test("localhost, IP addresses, the public name and the operator's proxy pass", async (t) => {
  const { app } = await openTestServer(t, { env: { PUBLIC_URL, TRUST_PROXY: '192.0.2.9' } });
  const status = async (headers, remoteAddress) =>
    (await app.inject({ url: '/themes', headers, remoteAddress })).statusCode;
  for (const host of ['localhost:3000', '192.168.1.7:3000', '[::1]:3000', 'Podcast.Example']) {
    assert.equal(await status({ host }), 200, host);
  }
  const proxied = { host: 'upstream:3000', 'x-forwarded-for': '192.0.2.1' };
  assert.deepEqual([await status(proxied, '192.0.2.9'), await status(proxied)], [200, 403]);
});

test('pages cannot be framed, run only their own scripts, and work over plain HTTP', async (t) => {
  const WEB_DIR = scratchFolder();
  writeFileSync(join(WEB_DIR, 'index.html'), '<title>The app</title>');
  const { app } = await openTestServer(t, { env: { WEB_DIR } });
  for (const url of ['/', '/s/ABCD2345', '/s/ABCD2345/', '/s/ABCD2345.']) {
    const { body, headers } = await app.inject(url);
    assert.match(body, /The app/, url);
    const policy = headers['content-security-policy'];
    assert.match(policy, /^default-src 'self';.*frame-ancestors 'none'/);
    assert.doesNotMatch(policy, /script-src|upgrade-insecure-requests/);
  }
});
