const required = (column) => column.notNull();

export const up = (db) =>
  db.schema
    .createTable('sync_blobs')
    .addColumn('sync_id', 'text', (column) => column.primaryKey())
    .addColumn('token_hash', 'text', required)
    .addColumn('etag', 'text', required)
    .addColumn('updated_at', 'text', required)
    .addColumn('ciphertext', 'text', required)
    .execute();
