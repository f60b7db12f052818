import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { COHOSTS } from '#core/cohosts.js';
import { assertOpensWhole, releasedDatabase } from '../server/storage/testing/upgrade.js';
import { isOver, openTestServer, standInVoices } from '../server/testing/briefings.js';
import {
  DECODED_RATE,
  decode,
  gatherRequest,
  getJson,
  levelDuring,
  postJson,
  startBriefing,
  statusWhen,
  until,
} from './testing/briefings.js';
import { query, startPostgres, startRelay } from './testing/postgres.js';
import { scratchFolder, startServer, startWorker } from './testing/server.js';

const ITEMS = [{ type: 'stock', symbol: 'AAPL' }];

let postgres, relay, servers, workers;
const isHealthy = async ({ url }) => (await fetch(`${url}/health`)).ok;
const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

before(async () => {
  postgres = await startPostgres();
  relay = await startRelay(postgres.url);
  const env = { DATABASE_URL: postgres.url };
  servers = await Promise.all([startServer({ env }), startServer({ env })]);
});

after(async () => {
  await Promise.all([...(servers ?? []), ...(workers ?? [])].map((process) => process.kill()));
  postgres?.stop();
});

async function ownerOf(id) {
  const [{ owner }] = await query(postgres.url, 'select owner from briefings where id = $1', [id]);
  return workers.find((worker) => worker.logs().includes(owner.split('/')[0]));
}

const jobOf = async (id, url = postgres.url) =>
  (await query(url, 'select state, retry_count, data from pgboss.job where id = $1', [id]))[0];

async function newDatabase(name) {
  await query(postgres.url, `create database ${name}`);
  return postgres.url.replace(/postgres$/, name);
}

test('a database of release 1.0.0 opens whole', async (t) => {
  const DATABASE_URL = await newDatabase('released');
  await query(DATABASE_URL, String(releasedDatabase('postgres.sql')));
  await assertOpensWhole(t, { DATABASE_URL });
});

test('pg-boss tries a failing job three times, and its failure fails the briefing', async (t) => {
  const DATABASE_URL = await newDatabase('failing');
  const voices = { ...standInVoices(), speak: () => Promise.reject(new Error('broken')) };
  const { start, statusWhen } = await openTestServer(t, { voices, env: { DATABASE_URL } });
  const id = await start();
  assert.match((await statusWhen(id, isOver)).error, /voices stopped/);
  assert.deepEqual(await jobOf(id, DATABASE_URL), {
    state: 'failed',
    retry_count: 2,
    data: { id },
  });
});

test('a briefing that gave up its slot to another address is finished later', async (t) => {
  const [voices, env] = [standInVoices({ free: 0 }), { DATABASE_URL: await newDatabase('shared') }];
  const { start, statusWhen } = await openTestServer(t, { voices, env });
  const ids = [await start(), await start(), await start({}, { remoteAddress: '192.0.2.1' })];
  voices.resume();
  for (const id of ids) assert.ok((await statusWhen(id, isOver)).audioUrl);
});

test('servers are healthy only once a worker is there', async () => {
  assert.equal((await getJson(`${servers[0].url}/health`)).error.code, 'no_voices');
  const env = { DATABASE_URL: relay.url, VOICE_PROCESSES: '1' };
  workers = await Promise.all([startWorker({ env }), startWorker({ env })]);
  for (const server of servers) assert.ok(await isHealthy(server));
});

test('any server answers for a share made on another', async () => {
  const items = ITEMS.map((item) => ({ ...item, displayName: item.symbol }));
  const made = await postJson(`${servers[0].url}/share`, { name: 'Tech', items });
  const shared = await getJson(`${servers[1].url}/share/${(await made.json()).code}`);
  assert.deepEqual(shared.items, items);
});

test('a worker voices a preview, and the database keeps nothing of it', async () => {
  const lines = [{ voice: COHOSTS[0].voice, text: 'Good morning.' }];
  const reply = await postJson(`${servers[0].url}/preview`, { lines });
  const file = join(scratchFolder(), 'preview.mp3');
  writeFileSync(file, Buffer.from(await reply.arrayBuffer()));
  assert.ok(levelDuring(decode(file), { startMs: 0, endMs: 600 }) > -25);
  assert.deepEqual(await query(postgres.url, 'select id from previews'), []);
});

test('killing the worker mid-briefing loses nothing, and any server answers for it', async () => {
  const [first, second] = servers.map(({ url }) => url);
  const id = await startBriefing(first, await gatherRequest(first, ITEMS));
  const early = await statusWhen(second, id, ({ segments }) => segments[1]?.endMs);
  const heard = await bytesAt(`${second}/briefing/${id}/1.ts`);

  assert.equal((await jobOf(id)).state, 'active');
  await (await ownerOf(id)).kill();
  assert.equal((await getJson(`${first}/briefing/${id}`)).audioUrl, null);

  const whole = await statusWhen(second, id);
  assert.deepEqual(whole.segments.slice(0, 2), early.segments.slice(0, 2));
  assert.deepEqual(await bytesAt(`${first}/briefing/${id}/1.ts`), heard);
  const file = decode(`${first}${whole.audioUrl}`);
  const stream = decode(`${second}${whole.streamUrl}`);
  assert.ok(Math.abs(stream.length - file.length) < DECODED_RATE / 10);
  for (const segment of whole.segments) {
    assert.ok(levelDuring(file, segment) > -25, segment.text);
    assert.ok(Math.abs(levelDuring(stream, segment) - levelDuring(file, segment)) < 1);
  }
  const range = await fetch(`${second}${whole.audioUrl}`, { headers: { range: 'bytes=10-19' } });
  const wanted = (await bytesAt(`${first}${whole.audioUrl}`)).subarray(10, 20);
  assert.deepEqual(Buffer.from(await range.arrayBuffer()), wanted);

  assert.deepEqual(await jobOf(id), { state: 'completed', retry_count: 1, data: { id } });
  await fetch(`${second}/briefing/${id}`, { method: 'DELETE' });
  assert.equal(await jobOf(id), undefined);
});

async function assertRecovers() {
  await until(async () => (await Promise.all(servers.map(isHealthy))).every(Boolean));
  const { url } = servers[1];
  const id = await startBriefing(url, await gatherRequest(url, ITEMS));
  assert.equal((await statusWhen(url, id, ({ streamUrl }) => streamUrl)).status, 'ready');
  await fetch(`${url}/briefing/${id}`, { method: 'DELETE' });
}

test('a worker whose connections go silent says so and reconnects; health is 503 meanwhile', async () => {
  relay.silence();
  await until(async () => (await fetch(`${servers[0].url}/health`)).status === 503);
  await until(() => workers.some((worker) => worker.logs().includes('lost the database')));
  relay.restore();
  await assertRecovers();
});

test('after the database restarts, briefings go on', async () => {
  postgres.restart();
  await assertRecovers();
});

test('servers and the worker that is left shut down cleanly', async () => {
  const codes = await Promise.all([...servers, ...workers].map((process) => process.stop()));
  assert.deepEqual(
    codes.filter((code) => code !== null),
    [0, 0, 0],
  );
});
