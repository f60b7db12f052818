// The two databases beside this file were written by release 1.0.0. Each holds a blob, a share,
// a finished briefing and an unfinished one.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { buildTestApp } from '../../testing/app.js';

const WRITTEN_AT = '2025-01-10T15:35:00.000Z';

export const releasedDatabase = (kind) =>
  gunzipSync(readFileSync(new URL(`release-1.0.0.${kind}.gz`, import.meta.url)));

export async function assertOpensWhole(t, env) {
  const app = await buildTestApp({ env, now: () => Date.parse(WRITTEN_AT), market: {} });
  t.after(() => app.close());

  const url = '/sync/11111111-1111-4111-8111-111111111111';
  const headers = { authorization: 'Bearer token' };
  const { ciphertext, etag } = (await app.inject({ url, headers })).json();
  assert.equal(ciphertext, 'sealed-library');
  const body = { ciphertext: 'A'.repeat(50_000), updatedAt: WRITTEN_AT };
  const edit = { method: 'PUT', url, headers: { ...headers, 'if-match': etag }, body };
  assert.equal((await app.inject(edit)).statusCode, 200);

  const { code } = await app.db.selectFrom('shares').select('code').executeTakeFirst();
  assert.equal((await app.inject(`/share/${code}`)).json().items[0].symbol, 'AAPL');

  const byPhase = app.db.selectFrom('briefings').select('id').orderBy('phase');
  const [finished, unfinished] = await Promise.all(
    (await byPhase.execute()).map(async ({ id }) => (await app.inject(`/briefing/${id}`)).json()),
  );
  assert.equal(finished.segments[0].endMs, 1300);
  const mp3 = (await app.inject(finished.audioUrl)).rawPayload;
  assert.ok(mp3.equals(Buffer.alloc(600_000, '0123456')));
  assert.match(unfinished.error, /upgraded/);
}
