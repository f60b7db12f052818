import { newToken } from './tokens.js';

/** Each write is one statement that holds its own condition, so racing devices cannot both win. */
export function createSyncStore(db) {
  const find = (syncId, columns) =>
    db.selectFrom('sync_blobs').select(columns).where('sync_id', '=', syncId).executeTakeFirst();

  const receipt = ['etag', 'updated_at as updatedAt'];

  // The ETag is random, not counted, so that a database restored from a backup cannot repeat one.
  const contents = ({ ciphertext, updatedAt }) => ({
    ciphertext,
    updated_at: updatedAt,
    etag: `"${newToken()}"`,
  });

  return {
    head: (syncId) => find(syncId, ['token_hash as tokenHash', 'etag']),

    read: (syncId) => find(syncId, ['token_hash as tokenHash', 'ciphertext', ...receipt]),

    create: ({ syncId, tokenHash }, upload) =>
      db
        .insertInto('sync_blobs')
        .values({ sync_id: syncId, token_hash: tokenHash, ...contents(upload) })
        .onConflict((conflict) => conflict.doNothing())
        .returning(receipt)
        .executeTakeFirst(),

    replace: ({ syncId, tokenHash }, etag, upload) =>
      db
        .updateTable('sync_blobs')
        .set(contents(upload))
        .where((eb) => eb.and({ sync_id: syncId, token_hash: tokenHash, etag }))
        .returning(receipt)
        .executeTakeFirst(),

    remove: ({ syncId, tokenHash }) =>
      db
        .deleteFrom('sync_blobs')
        .where((eb) => eb.and({ sync_id: syncId, token_hash: tokenHash }))
        .execute(),
  };
}
