import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SHARE_MS } from '#core/share/snapshot.js';
import { buildTestApp } from '../testing/app.js';
import { APPLE } from '../testing/uploads.js';

const TECH = { name: 'Tech', items: [APPLE] };
const GONE = 'This shared portfolio is no longer available.';

async function openShares(t, env) {
  const clock = { now: Date.parse('2025-03-03T12:00:00Z') };
  const app = await buildTestApp({ now: () => clock.now, market: {}, env });
  t.after(() => app.close());
  const post = (body) => app.inject({ method: 'POST', url: '/share', body });
  const get = (code, more) => app.inject({ url: `/share/${encodeURIComponent(code)}`, ...more });
  const rows = () => app.db.selectFrom('shares').selectAll().execute();
  return { app, clock, post, get, rows };
}

test('a share gives an 8-character code and a link, and forgives case and spaces', async (t) => {
  const { post, get } = await openShares(t, { PUBLIC_URL: 'https://podcast.example/' });
  const { code, url } = (await post(TECH)).json();
  assert.match(code, /^[A-Z2-7]{8}$/);
  assert.equal(url, `https://podcast.example/s/${code}`);
  const typed = ` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();
  const createdAt = '2025-03-03T12:00:00.000Z';
  assert.deepEqual((await get(typed)).json(), { code, ...TECH, createdAt });
  assert.equal((await get(`${code}).`)).json().code, code);
});

test('position fields, and whatever is past a limit, are refused and not stored', async (t) => {
  const { post, rows } = await openShares(t);
  const many = Array.from({ length: 51 }, (_, i) => ({ ...APPLE, symbol: `S${i}` }));
  for (const [body, reason] of [
    [{ ...TECH, items: [{ ...APPLE, quantity: 10 }] }, /never positions; remove quantity/],
    [{ ...TECH, items: [{ ...APPLE, avgCost: null }] }, /never positions; remove avgCost/],
    [{ ...TECH, positions: [] }, /never positions; remove positions/],
    [{ ...TECH, items: many }, /at most 50 items/],
    [{ ...TECH, items: Array(349_000).fill({}) }, /at most 50 items/],
    [{ ...TECH, items: [APPLE, APPLE] }, /listed twice/],
    [{ ...TECH, items: [] }, /Add an item/],
    [{ ...TECH, name: 'x'.repeat(41) }, /1 to 40 characters/],
  ]) {
    const reply = await post(body);
    assert.equal(reply.statusCode, 400);
    assert.match(reply.json().error.message, reason);
  }
  assert.deepEqual(await rows(), []);
  assert.equal((await post({ name: '📈'.repeat(40), items: many.slice(1) })).statusCode, 201);
});

test('a million spaces in a name are trimmed or refused', async (t) => {
  const { post, get } = await openShares(t);
  const spaces = ' '.repeat(1e6);
  const { code } = (await post({ ...TECH, name: `x${spaces}` })).json();
  assert.equal((await get(code)).json().name, 'x');
  assert.equal((await post({ ...TECH, name: `x${spaces}y` })).statusCode, 400);
});

test('a code lasts 30 days, then answers like an unknown one and is swept', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { app, clock, post, get, rows } = await openShares(t);
  const { code } = (await post(TECH)).json();
  clock.now += SHARE_MS - 1;
  const later = (await post(TECH)).json();
  assert.equal((await get(code)).statusCode, 200);
  clock.now += 1;
  for (const missing of [code, 'AAAAAAAA', 'not a code']) {
    const reply = await get(missing);
    assert.deepEqual([reply.statusCode, reply.json().error.message], [404, GONE]);
  }
  t.mock.timers.tick(3600_000);
  await app.inject('/share/AAAAAAAA');
  assert.deepEqual(
    (await rows()).map((row) => row.code),
    [later.code],
  );
});

test('only its own token withdraws a share', async (t) => {
  const { post, get } = await openShares(t);
  const [mine, theirs] = [(await post(TECH)).json(), (await post(TECH)).json()];
  const withdraw = (token) =>
    get(mine.code, { method: 'DELETE', headers: { authorization: `Bearer ${token}` } });
  assert.equal((await withdraw(theirs.token)).statusCode, 404);
  assert.doesNotMatch((await get(mine.code)).body, /token|error/);
  assert.equal((await withdraw(mine.token)).statusCode, 204);
  assert.equal((await get(mine.code)).statusCode, 404);
  assert.equal((await get(theirs.code)).statusCode, 200);
});

test('guessing codes is rate-limited for each address', async (t) => {
  const { post, get } = await openShares(t);
  const { code } = (await post(TECH)).json();
  for (let guess = 0; guess < 30; guess += 1) assert.equal((await get('AAAAAAAA')).statusCode, 404);
  const refused = await get(code);
  assert.equal(refused.statusCode, 429);
  assert.ok(refused.headers['retry-after'] > 0);
  assert.equal((await get(code, { method: 'HEAD' })).statusCode, 404);
  assert.equal((await get(code, { remoteAddress: '127.0.0.2' })).statusCode, 200);
});

test('the server vouches for the phone apps that the operator names', async (t) => {
  const env = { IOS_APP_ID: 'ABCDE12345.app.portfoliopodcast', ANDROID_CERT_SHA256: 'AB:CD' };
  const { app } = await openShares(t, env);
  const { applinks } = (await app.inject('/.well-known/apple-app-site-association')).json();
  assert.deepEqual(applinks.details, [{ appIDs: [env.IOS_APP_ID], components: [{ '/': '/s/*' }] }]);
  const [{ target }] = (await app.inject('/.well-known/assetlinks.json')).json();
  assert.equal(target.package_name, 'app.portfoliopodcast');
  assert.deepEqual(target.sha256_cert_fingerprints, ['AB:CD']);
});
