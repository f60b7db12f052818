import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#core/limits.js';
import { openTestServer } from './testing/briefings.js';
import { isLoopback, readConfig } from './config.js';
import { createLog } from './log.js';

test('a request over 1 MB, or one that is not JSON, is refused by name', async (t) => {
  const { app, post } = await openTestServer(t);
  const large = await post({ title: 'x'.repeat(LIMITS.requestBytes) });
  assert.equal(large.statusCode, 413);
  assert.match(large.json().error.message, /limit of 1 MB/);

  const headers = { 'content-type': 'application/json' };
  const broken = await app.inject({ method: 'POST', url: '/briefing', headers, body: '{"a":' });
  assert.equal(broken.statusCode, 400);
  assert.match(broken.json().error.message, /JSON/);
});

test('each client address has its own rate', async (t) => {
  const { app } = await openTestServer(t, { env: { REQUESTS_PER_MINUTE: '2' } });
  const from = (remoteAddress) => app.inject({ url: '/themes', remoteAddress });
  await from('127.0.0.2');
  await from('127.0.0.2');
  const refused = await from('127.0.0.2');
  assert.equal(refused.statusCode, 429);
  assert.match(refused.json().error.message, /limit of 2/);
  assert.ok(Number(refused.headers['retry-after']) > 0);
  assert.equal((await from('127.0.0.3')).statusCode, 200);
});

test('the log names routes and never what was asked, even on a crash', async (t) => {
  let written = '';
  const log = createLog('info', { write: (line) => (written += line) });
  const crash = async (symbol) => Promise.reject(new Error(`no ${symbol}\n at 987.65`));
  const market = { quotes: crash, news: crash };
  const { app, post } = await openTestServer(t, { log, market });

  assert.equal((await app.inject('/quotes?symbols=SECRET')).statusCode, 500);
  for (const url of ['/share/SECRET23', '/sync/SECRET', '/SECRET', '/%SECRET'])
    await app.inject(url);
  await post({ title: 'SECRET', gains: { currency: 'USD', total: { gain: '987.65' } } });

  assert.match(written, /"route":"\/quotes"/);
  assert.doesNotMatch(written.replace(/"responseTime":[\d.]+/g, ''), /SECRET|AAPL|987\.65/);
});

test('the OpenAPI description covers every route of the API', async (t) => {
  const { app } = await openTestServer(t);
  const { paths } = (await app.inject('/openapi.json')).json();
  const expected =
    '/quotes /news /fundamentals /search /rates /briefing /briefing/{id} /cohosts /themes /health /sync/{syncId} /share /share/{code}';
  for (const path of expected.split(' ')) assert.ok(paths[path], path);
  const { schema } = paths['/briefing'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['quotes', 'cohostIds', 'length']);
});

test('a bad setting is refused by name, and an empty one is unset', () => {
  assert.throws(() => readConfig({ PORT: 'eighty' }), /PORT: expected a whole number/);
  assert.throws(() => readConfig({ PUBLIC_URL: 'example.org' }), /PUBLIC_URL/);
  assert.equal(readConfig({ PORT: '' }).port, 3000);
});

test('only loopback hosts count as private', () => {
  assert.ok(['localhost', '127.0.0.1', '127.8.0.1', '::1'].every(isLoopback));
  assert.ok(!['0.0.0.0', '::', '127.example.org'].some(isLoopback));
});
