import { randomBytes } from 'node:crypto';
import { base32 } from '@scure/base';
import { readVersioned, writeVersioned } from '#core/library/formats.js';
import { SHARE_MS, shareSnapshotSchema } from '#core/share/snapshot.js';
import { hashOf, newToken } from '../sync/tokens.js';

const CODE_BYTES = 5;
const FORMAT = { version: 1, schema: shareSnapshotSchema.pick({ name: true, items: true }) };

export function createShareStore(db, now) {
  async function create(snapshot) {
    const code = base32.encode(randomBytes(CODE_BYTES));
    const token = newToken();
    const createdAt = now();
    const isNew = await db
      .insertInto('shares')
      .values({
        code,
        token_hash: hashOf(token),
        created_at: createdAt,
        snapshot: writeVersioned(FORMAT, snapshot),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('code')
      .executeTakeFirst();
    if (!isNew) return create(snapshot);
    return { code, token, expiresAt: new Date(createdAt + SHARE_MS).toISOString() };
  }

  async function read(code) {
    const row = await db
      .selectFrom('shares')
      .select(['snapshot', 'created_at'])
      .where('code', '=', code)
      .where('created_at', '>', now() - SHARE_MS)
      .executeTakeFirst();
    if (!row) return undefined;
    const createdAt = new Date(row.created_at).toISOString();
    return { code, ...readVersioned(FORMAT, row.snapshot), createdAt };
  }

  const remove = (code, tokenHash) =>
    db
      .deleteFrom('shares')
      .where((eb) => eb.and({ code, token_hash: tokenHash }))
      .returning('code')
      .executeTakeFirst();

  const sweep = () =>
    db
      .deleteFrom('shares')
      .where('created_at', '<=', now() - SHARE_MS)
      .execute();

  return { create, read, remove, sweep };
}
