import assert from 'node:assert/strict';
import { chmodSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { isOver, openTestServer } from '../testing/briefings.js';
import { scratchFolder } from '../testing/folders.js';
import { newBlob, postShare } from '../testing/uploads.js';
import { openSqlite } from './sqlite.js';
import { assertOpensWhole, releasedDatabase } from './testing/upgrade.js';

function folderWith(database) {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'portfolio-podcast.sqlite'), database);
  return folder;
}

const refusesInOneLine = (folder) =>
  assert.rejects(openSqlite(folder), {
    name: 'Refusal',
    message: new RegExp(`^Cannot use ${folder}/portfolio-podcast.sqlite: .+$`),
  });

test('a database of release 1.0.0 opens whole', (t) =>
  assertOpensWhole(t, { DATA_DIR: folderWith(releasedDatabase('sqlite')) }));

test('what is deleted or replaced is in no file, and no address ever is', async (t) => {
  const DATA_DIR = scratchFolder();
  const { app, start, statusWhen } = await openTestServer(t, { env: { DATA_DIR } });
  const isOnDisk = (bytes) =>
    readdirSync(DATA_DIR).some((name) => readFileSync(join(DATA_DIR, name)).includes(bytes));

  const total = { value: '98765.43', gain: '8765.43', dayChange: '765.43', dayPct: '0.78' };
  const id = await start({ gains: { currency: 'USD', total } });
  const { segments, audioUrl } = await statusWhen(id, isOver);
  const audio = (await app.inject(audioUrl)).rawPayload;
  const blob = newBlob(app);
  const { etag } = (await blob.put('first-library'.repeat(9000))).json();
  await blob.put('second-library'.repeat(9000), etag);
  const { code, token } = (await postShare(app, 'Nest egg')).json();

  const words = segments.filter(({ personal }) => personal).map(({ spoken }) => spoken);
  const traces = [words[0], audio.subarray(20_000, 20_024), 'second-library', 'Nest egg', id, code];
  assert.ok(traces.every(isOnDisk));
  assert.deepEqual(['first-library', '127.0.0.1'].filter(isOnDisk), []);

  const headers = { authorization: `Bearer ${token}` };
  await app.inject({ method: 'DELETE', url: `/briefing/${id}` });
  await app.inject({ method: 'DELETE', url: `/share/${code}`, headers });
  await blob.call('DELETE');
  assert.deepEqual(traces.filter(isOnDisk), []);
});

test('a write to a full disk says so, and deletes still work', async (t) => {
  const { app } = await openTestServer(t);
  const blob = newBlob(app);
  await blob.put('A'.repeat(100_000));
  await sql`pragma max_page_count = 1`.execute(app.db);
  const refused = await newBlob(app).put('B'.repeat(90_000));
  assert.deepEqual([refused.statusCode, refused.json().error.code], [507, 'storage_full']);
  assert.equal((await blob.call('DELETE')).statusCode, 204);
  assert.equal((await newBlob(app).put('B'.repeat(90_000))).statusCode, 200);
});

test('health is 503 while the database cannot be written', async (t) => {
  const { app } = await openTestServer(t);
  await sql`pragma query_only = 1`.execute(app.db);
  const reply = await app.inject('/health');
  assert.deepEqual([reply.statusCode, reply.json().error.code], [503, 'database']);
  await sql`pragma query_only = 0`.execute(app.db);
  assert.equal((await app.inject('/health')).statusCode, 200);
});

test('a damaged database, or a folder that cannot be made, is named in one line', async () => {
  await refusesInOneLine(folderWith('not a database '.repeat(100)));
  await refusesInOneLine(folderWith(releasedDatabase('sqlite').fill(0xff, 200_000, 300_000)));
  await refusesInOneLine(join(import.meta.filename, 'data'));
});

const asRoot = process.getuid?.() === 0 && 'root can write anywhere';

test('a read-only DATA_DIR is named in one line', { skip: asRoot }, async (t) => {
  const folder = folderWith(releasedDatabase('sqlite'));
  chmodSync(folder, 0o500);
  t.after(() => chmodSync(folder, 0o700));
  await refusesInOneLine(folder);
});
