import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import pg from 'pg';
import {
  DECODED_RATE,
  decode,
  gatherRequest,
  getJson,
  levelDuring,
  startBriefing,
  statusWhen,
  until,
} from './testing/briefings.js';
import { startPostgres } from './testing/postgres.js';
import { startServer, startWorker } from './testing/server.js';

const ITEMS = ['AAPL', 'MSFT', 'NVDA'].map((symbol) => ({ type: 'stock', symbol }));

let postgres, env, servers, workers;
const isHealthy = async ({ url }) => (await fetch(`${url}/health`)).ok;
const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

before(async () => {
  postgres = await startPostgres();
  env = { DATABASE_URL: postgres.url, VOICE_PROCESSES: '1' };
  servers = await Promise.all([startServer({ env }), startServer({ env })]);
});

after(async () => {
  await Promise.all([...(servers ?? []), ...(workers ?? [])].map((process) => process.kill()));
  postgres?.stop();
});

async function ownerOf(id) {
  const client = new pg.Client(postgres.url);
  await client.connect();
  const { rows } = await client.query('select owner from briefings where id = $1', [id]);
  await client.end();
  return workers.find((worker) => worker.logs().includes(rows[0].owner));
}

test('servers are healthy only once a worker is there', async () => {
  assert.equal((await getJson(`${servers[0].url}/health`)).error.code, 'no_voices');
  workers = await Promise.all([startWorker({ env }), startWorker({ env })]);
  for (const server of servers) assert.ok(await isHealthy(server));
});

test('any server answers for a share made on another', async () => {
  const items = ITEMS.map((item) => ({ ...item, displayName: item.symbol }));
  const made = await fetch(`${servers[0].url}/share`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ name: 'Tech', items }),
  });
  const shared = await getJson(`${servers[1].url}/share/${(await made.json()).code}`);
  assert.deepEqual(shared.items, items);
});

test('killing the worker mid-briefing loses nothing, and any server answers for it', async () => {
  const [first, second] = servers.map(({ url }) => url);
  const id = await startBriefing(first, await gatherRequest(first, ITEMS));
  const early = await statusWhen(second, id, ({ segments }) => segments[2]?.endMs);
  const heard = await bytesAt(`${second}/briefing/${id}/2.ts`);

  await (await ownerOf(id)).kill();
  assert.equal((await getJson(`${first}/briefing/${id}`)).audioUrl, null);

  const whole = await statusWhen(second, id);
  assert.deepEqual(whole.segments.slice(0, 3), early.segments.slice(0, 3));
  assert.deepEqual(await bytesAt(`${first}/briefing/${id}/2.ts`), heard);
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
});

test('after the database restarts, briefings go on', async () => {
  postgres.restart();
  await until(async () => (await Promise.all(servers.map(isHealthy))).every(Boolean));
  const { url } = servers[1];
  const id = await startBriefing(url, await gatherRequest(url, ITEMS.slice(0, 1)));
  assert.ok((await statusWhen(url, id)).durationMs > 0);
});

test('servers and the worker that is left shut down cleanly', async () => {
  const codes = await Promise.all([...servers, ...workers].map((process) => process.stop()));
  assert.deepEqual(
    codes.filter((code) => code !== null),
    [0, 0, 0],
  );
});
