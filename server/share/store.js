import { randomBytes } from 'node:crypto';
import { base32 } from '@scure/base';
import { readVersioned, writeVersioned } from '#core/library/formats.js';
import { SHARE_MS, shareSnapshotSchema } from '#core/share/snapshot.js';
import { createQuota } from '../storage/quota.js';
import { hashOf, newToken } from '../sync/tokens.js';

const CODE_BYTES = 5;
const FORMAT = { version: 1, schema: shareSnapshotSchema.pick({ name: true, items: true }) };

export function createShareStore({ storage, config, now }) {
  const { db, exclusively } = storage;
  const quota = createQuota('shares', { storage, config });

  async function insertUnderNewCode(trx, values) {
    const inserted = await trx
      .insertInto('shares')
      .values({ code: base32.encode(randomBytes(CODE_BYTES)), ...values })
      .onConflict((conflict) => conflict.doNothing())
      .returning('code')
      .executeTakeFirst();
    return inserted?.code ?? insertUnderNewCode(trx, values);
  }

  const create = (portfolio, client) =>
    exclusively(async (trx) => {
      const snapshot = writeVersioned(FORMAT, portfolio);
      const charge = { client, bytes: quota.chargeFor(snapshot) };
      await quota.check(trx, charge);
      const token = newToken();
      const values = { token_hash: hashOf(token), created_at: now(), snapshot, ...charge };
      const code = await insertUnderNewCode(trx, values);
      return { code, token, expiresAt: new Date(values.created_at + SHARE_MS).toISOString() };
    });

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
