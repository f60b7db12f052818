import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { createDevice, cycleEach } from '../server/sync/testing/devices.js';
import { startPostgres } from './testing/postgres.js';
import { scratchFolder, startServer } from './testing/server.js';

const KILLS_AFTER = [15, 40, 70];
const HEADERS = { authorization: 'Bearer token' };
const ITEMS = [{ type: 'stock', symbol: 'AAPL', displayName: 'Apple' }];

const start = (env) => startServer({ env: { VOICE_PROCESSES: '1', ...env }, waitForVoices: false });

async function call({ url }, { method = 'GET', path, headers = HEADERS, body }) {
  const json = body && { 'content-type': 'application/json' };
  const request = { method, headers: { ...headers, ...json }, body: JSON.stringify(body) };
  const reply = await fetch(url + path, request);
  const text = await reply.text();
  return { status: reply.status, body: text && JSON.parse(text) };
}

function put(server, { path, etag }, ciphertext) {
  const headers = { ...HEADERS, ...(etag && { 'if-match': etag }) };
  const body = { ciphertext, updatedAt: new Date().toISOString() };
  return call(server, { method: 'PUT', path, headers, body });
}

const newBlob = () => ({ path: `/sync/${randomUUID()}`, version: 0 });
const contentOf = (version) => `${version}.`.repeat(30_000);

/** Writes from six clients until `count` writes are acknowledged, then kills the server mid-flight. */
async function writeUntilKilled(server, { blobs, shares }, count) {
  let acknowledged = 0;
  let killed;
  const keepWriting = async (write) => {
    while (await write().catch((error) => (killed ? false : Promise.reject(error)))) {
      acknowledged += 1;
      if (acknowledged >= count && shares.length > 0) killed ??= server.kill();
    }
  };
  const writeBlob = (blob) => async () => {
    const { status, body } = await put(server, blob, contentOf(blob.version + 1));
    assert.equal(status, 200);
    return Object.assign(blob, { version: blob.version + 1, etag: body.etag });
  };
  const writeShare = async () => {
    const share = { name: `Share ${shares.length}`, items: ITEMS };
    const { status, body } = await call(server, { method: 'POST', path: '/share', body: share });
    return status === 201 && shares.push({ ...share, code: body.code });
  };
  await Promise.all([writeShare, ...blobs.map(writeBlob)].map(keepWriting));
  await killed;
}

async function assertNothingLost(server, { blobs, shares }) {
  for (const blob of blobs) {
    const { body } = await call(server, blob);
    // The write in flight may have landed too, but only whole.
    const version = [blob.version, blob.version + 1].find(
      (it) => contentOf(it) === body.ciphertext,
    );
    assert.ok(version || blob.version === 0, `version ${blob.version} was acknowledged, then lost`);
    Object.assign(blob, { version: version ?? 0, etag: body.etag });
  }
  for (const { code, name } of shares.splice(0)) {
    assert.equal((await call(server, { path: `/share/${code}` })).body.name, name);
  }
}

for (const database of ['SQLite', 'PostgreSQL']) {
  describe(database, () => {
    const env = { DATA_DIR: scratchFolder() };
    let postgres;
    let server;
    before(async () => {
      if (database === 'PostgreSQL') postgres = await startPostgres();
      if (postgres) env.DATABASE_URL = postgres.url;
      server = await start(env);
    });
    after(async () => {
      await server?.kill();
      postgres?.stop();
    });

    test('of twenty uploads that race to create or to replace, exactly one wins', async () => {
      const blob = newBlob();
      for (const round of ['create', 'replace']) {
        const racers = Array.from({ length: 20 }, (_, index) => `${round}${index}`);
        const replies = await Promise.all(racers.map((text) => put(server, blob, text)));
        const statuses = replies.map(({ status }) => status);
        assert.deepEqual(statuses.toSorted(), [200, ...Array(19).fill(412)]);
        const { body } = await call(server, blob);
        assert.equal(body.ciphertext, racers[statuses.indexOf(200)]);
        blob.etag = body.etag;
      }
    });

    test('two devices sync and delete, and the files and logs hold nothing of theirs', async () => {
      const send = (request) => call(server, request);
      const [a, b] = [0, 1].map(() => createDevice({ send, clock: { now: Date.now() } }));
      a.create('Nest egg', 'NOVO-B.CO');
      await a.turnOn();
      await b.link(await a.syncCode());
      b.set('Nest egg', 'NOVO-B.CO', { quantity: '1234.5678' });
      await cycleEach(b, a);
      assert.equal(a.row('Nest egg', 'NOVO-B.CO').quantity, '1234.5678');
      const files = readdirSync(env.DATA_DIR).map((name) => readFileSync(join(env.DATA_DIR, name)));
      assert.doesNotMatch(files.join() + server.logs(), /Nest egg|NOVO-B|1234\.5678/);
      await a.forget();
      await cycleEach(a, b);
      assert.equal(b.state.problem, 'gone');
    });

    test('killing the server during writes loses no acknowledged blob or share', async () => {
      const written = { blobs: Array.from({ length: 5 }, newBlob), shares: [] };
      for (const count of KILLS_AFTER) {
        await writeUntilKilled(server, written, count);
        server = await start(env);
        await assertNothingLost(server, written);
      }
    });
  });
}
