import assert from 'node:assert/strict';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import {
  childrenOf,
  decode,
  gatherRequest,
  getJson,
  levelDuring,
  postBriefing,
  startBriefing,
  statusWhen,
  until,
} from './testing/briefings.js';
import { scratchFolder, startServer } from './testing/server.js';

const NOW = '2025-02-25T12:00:00Z';
const start = (env) =>
  startServer({ now: NOW, env: { VOICE_PROCESSES: '2', BRIEFINGS_PER_MINUTE: '1000', ...env } });

let server;
before(async () => (server = await start()));
after(() => server?.kill());

const requestOf = (symbol, choices) =>
  gatherRequest(server.url, [{ type: 'stock', symbol }], { now: Date.parse(NOW), ...choices });
const voiceProcesses = () =>
  childrenOf(server.pid).filter(({ command }) => /\/voices\/model\//.test(command));

test('a briefing goes on when its voice processes are killed', async () => {
  const music = { themeTrackId: 'none' };
  const id = await startBriefing(server.url, await requestOf('AMZN', { music }));
  await statusWhen(server.url, id, ({ streamUrl }) => streamUrl);
  const killed = voiceProcesses();
  assert.equal(killed.length, 2);
  for (const { pid } of killed) process.kill(pid, 'SIGKILL');

  const { audioUrl, segments } = await statusWhen(server.url, id);
  const samples = decode(server.url + audioUrl);
  for (const segment of segments) assert.ok(levelDuring(samples, segment) > -25, segment.text);
  assert.equal(voiceProcesses().length, 2);
});

test('under ten times its load it answers 429, and starts all that it accepted', async () => {
  const request = await requestOf('GOOGL');
  const replies = await Promise.all(
    Array.from({ length: 40 }, () => postBriefing(server.url, request)),
  );
  const withStatus = (wanted) => replies.filter(({ status }) => status === wanted);
  assert.deepEqual([withStatus(202).length, withStatus(429).length], [4, 36]);
  assert.ok(withStatus(429).every(({ headers }) => headers.get('retry-after') > 0));
  for (const reply of withStatus(202)) {
    const { id } = await reply.json();
    await statusWhen(server.url, id, ({ streamUrl }) => streamUrl);
    await fetch(`${server.url}/briefing/${id}`, { method: 'DELETE' });
  }
});

test('it shuts down cleanly mid-briefing, and finishes that briefing after a restart', async () => {
  const gains = { currency: 'USD', total: { value: '98765.43', gain: '8765.43' } };
  const id = await startBriefing(server.url, await requestOf('MSFT', { gains }));
  await statusWhen(server.url, id, ({ scriptDone }) => scriptDone);
  const children = childrenOf(server.pid);

  assert.equal(await server.stop(), 0);
  await until(() => children.every(({ pid }) => !existsSync(`/proc/${pid}`)), 10);
  assert.match(server.logs(), /"route":"\/briefing"/);
  assert.doesNotMatch(server.logs(), new RegExp(`MSFT|Microsoft|AMZN|8765\\.43|${id}`));

  server = await start({ DATA_DIR: server.dataDir });
  assert.ok((await statusWhen(server.url, id)).durationMs > 10_000);
  assert.deepEqual(await getJson(`${server.url}/health`), { status: 'ok' });
});

test('a server that others can reach will not start on sample prices unasked', async () => {
  const env = { HOST: '0.0.0.0', MARKET_FEED: '' };
  await assert.rejects(startServer({ env }), /ended with 1:\nerror: .*MARKET_FEED.*\n$/);
});

test('a port in use is named in one line', async () => {
  const env = { PORT: new URL(server.url).port };
  await assert.rejects(startServer({ env }), /ended with 1:\nerror: .*already in use.*\n$/);
});

test('a damaged database is named in one line', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const file = join(env.DATA_DIR, 'portfolio-podcast.sqlite');
  writeFileSync(file, 'damaged '.repeat(1000));
  await assert.rejects(startServer({ env }), new RegExp(`ended with 1:\nerror: .*${file}.*\n$`));
});
