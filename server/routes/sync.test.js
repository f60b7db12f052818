import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '#core/limits.js';
import { buildTestApp } from '../testing/app.js';
import { newBlob, UPDATED_AT as updatedAt } from '../testing/uploads.js';

const app = await buildTestApp({ market: {} });
after(() => app.close());

test('a blob is stored, replaced under its ETag, and deleted', async () => {
  const { call, put } = newBlob(app);
  assert.equal((await call('GET')).statusCode, 404);
  const first = (await put('one')).headers.etag;
  assert.deepEqual((await call('GET')).json(), { ciphertext: 'one', updatedAt, etag: first });
  assert.equal((await call('GET', { 'if-none-match': first })).statusCode, 304);

  assert.equal((await put('blind')).statusCode, 412);
  assert.equal((await put('two', `W/${first}`)).statusCode, 200);
  assert.equal((await put('stale', first)).statusCode, 412);
  const { ciphertext, etag } = (await call('GET', { 'if-none-match': first })).json();
  assert.equal(ciphertext, 'two');

  assert.equal((await call('DELETE')).statusCode, 204);
  assert.equal((await put('revived', etag)).statusCode, 404);
  assert.equal((await call('DELETE')).statusCode, 404);
});

test('a blob of 2 MB is taken, and a larger one is refused by naming the limit', async () => {
  const { put } = newBlob(app);
  for (const over of [1, 2 * LIMITS.syncBlobBytes]) {
    const reply = await put('A'.repeat(LIMITS.syncBlobBytes + over));
    assert.equal(reply.statusCode, 413);
    assert.match(reply.json().error.message, /2 MB/);
  }
  assert.equal((await put('A'.repeat(LIMITS.syncBlobBytes))).statusCode, 200);
});

test('a bad id or body is refused by naming the field', async () => {
  const { call, put } = newBlob(app);
  const endless = updatedAt.replace('Z', `${'0'.repeat(1e6)}Z`);
  for (const [reply, field] of [
    [await app.inject('/sync/not-a-uuid'), /syncId/],
    [await put('nul\0'), /ciphertext/],
    [await call('PUT', {}, { ciphertext: 'x', updatedAt: 'today' }), /updatedAt/],
    [await call('PUT', {}, { ciphertext: 'x', updatedAt: endless }), /updatedAt/],
  ]) {
    assert.equal(reply.statusCode, 400);
    assert.match(reply.json().error.message, field);
  }
});
