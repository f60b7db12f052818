import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#core/limits.js';
import { openTestServer, standInVoices } from '../testing/briefings.js';
import { newBlob, postShare } from '../testing/uploads.js';

const MB = 2 ** 20;
const SMALL = { STORAGE_MB: '16' };

const outcomeOf = (reply) => `${reply.statusCode} ${reply.json().error?.code ?? ''}`.trim();

/** Uploads to new ids until one is refused. `addressOf(n)` sends the nth. */
async function fill(app, ciphertext, addressOf) {
  for (const kept = []; ;) {
    const blob = newBlob(app, addressOf(kept.length));
    const reply = await blob.put(ciphertext);
    if (reply.statusCode !== 200) return { kept, refusal: outcomeOf(reply) };
    kept.push({ ...blob, etag: reply.json().etag });
  }
}

test('by default one address can store 28 of the largest blobs, and hinders nobody', async (t) => {
  const { app } = await openTestServer(t);
  const largest = 'A'.repeat(LIMITS.syncBlobBytes);
  const { kept, refusal } = await fill(app, largest, (n) => `2001:db8:0:${n}::${n}`);
  assert.deepEqual([kept.length, refusal], [28, '429 address_quota']);
  assert.equal(outcomeOf(await newBlob(app, '2001:db8:1::1').put(largest)), '200');
  assert.equal((await kept[0].call('DELETE')).statusCode, 204);
  assert.equal(outcomeOf(await newBlob(app, '2001:db8::1').put(largest)), '200');
});

test('with the whole quota used, nothing is dropped, and edits and briefings work', async (t) => {
  const { app } = await openTestServer(t, { env: SMALL });
  const ciphertext = 'A'.repeat(80_000);
  const { kept, refusal } = await fill(app, ciphertext, (n) => `192.0.2.${n}`);
  assert.equal(refusal, '507 storage_full');
  for (const { call } of kept) assert.equal((await call('GET')).json().ciphertext, ciphertext);
  assert.equal(outcomeOf(await kept[0].put('B'.repeat(95_000), kept[0].etag)), '200');
  assert.equal(outcomeOf(await kept[1].put('B'.repeat(MB), kept[1].etag)), '429 address_quota');
  assert.equal(outcomeOf(await app.inject('/health')), '200');
});

test('shares and briefings have a quota for each address too', async (t) => {
  const { app, post } = await openTestServer(t, { env: SMALL, voices: standInVoices({ free: 0 }) });
  const other = { remoteAddress: '192.0.2.1' };
  await Promise.all([postShare(app, 'One'), postShare(app, 'Two'), post()]);
  assert.equal(outcomeOf(await postShare(app, 'Three')), '429 address_quota');
  assert.equal(outcomeOf(await postShare(app, 'Three', other)), '201');

  const bytes = 2 * MB;
  await app.db.updateTable('briefings').set({ bytes }).execute();
  assert.equal(outcomeOf(await post()), '429 address_quota');
  assert.equal(outcomeOf(await post({}, other)), '200');
});

test('as the disk fills, new blobs stop first, then briefings, and health says so', async (t) => {
  const { app, post } = await openTestServer(t);
  const disk = { size: 10_000 * MB, free: 200 * MB };
  t.mock.method(app.services.storage, 'disk', async () => disk);
  assert.equal(outcomeOf(await newBlob(app).put('A')), '507 storage_full');
  assert.equal(outcomeOf(await app.inject('/health')), '200');
  disk.free = 50 * MB;
  assert.equal(outcomeOf(await post()), '507 storage_full');
  assert.equal(outcomeOf(await app.inject('/health')), '503 storage_full');
});
