import { createQuota } from '../storage/quota.js';
import { newToken } from './tokens.js';

/** Each write holds its own condition, so racing devices cannot both win. No blob is ever dropped. */
export function createSyncStore({ storage, config }) {
  const { db, exclusively } = storage;
  const quota = createQuota('sync_blobs', { storage, config });

  const find = (connection, filter, columns) =>
    connection
      .selectFrom('sync_blobs')
      .select(columns)
      .where((eb) => eb.and(filter))
      .executeTakeFirst();

  const receipt = ['etag', 'updated_at as updatedAt'];

  // The ETag is random, not counted, so that a database restored from a backup cannot repeat one.
  const contentsOf = ({ ciphertext, updatedAt }) => ({
    ciphertext,
    bytes: quota.chargeFor(ciphertext),
    updated_at: updatedAt,
    etag: `"${newToken()}"`,
  });

  return {
    head: (syncId) => find(db, { sync_id: syncId }, ['token_hash as tokenHash', 'etag']),

    read: (syncId) =>
      find(db, { sync_id: syncId }, ['token_hash as tokenHash', 'ciphertext', ...receipt]),

    create: ({ syncId, tokenHash }, upload, client) =>
      exclusively(async (trx) => {
        if (await find(trx, { sync_id: syncId }, 'etag')) return undefined;
        const contents = contentsOf(upload);
        await quota.check(trx, { client, bytes: contents.bytes });
        return trx
          .insertInto('sync_blobs')
          .values({ sync_id: syncId, token_hash: tokenHash, client, ...contents })
          .returning(receipt)
          .executeTakeFirst();
      }),

    /** What a blob grows by is charged to the address that made it, wherever its devices go. */
    replace: ({ syncId, tokenHash }, etag, upload) =>
      exclusively(async (trx) => {
        const current = { sync_id: syncId, token_hash: tokenHash, etag };
        const blob = await find(trx, current, ['client', 'bytes']);
        if (!blob) return undefined;
        const contents = contentsOf(upload);
        const bytes = contents.bytes - blob.bytes;
        if (bytes > 0) await quota.check(trx, { client: blob.client, bytes, isEdit: true });
        return trx
          .updateTable('sync_blobs')
          .set(contents)
          .where((eb) => eb.and(current))
          .returning(receipt)
          .executeTakeFirst();
      }),

    remove: ({ syncId, tokenHash }) =>
      db
        .deleteFrom('sync_blobs')
        .where((eb) => eb.and({ sync_id: syncId, token_hash: tokenHash }))
        .execute(),
  };
}
