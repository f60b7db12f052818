const required = (column) => column.notNull();

export async function up(db) {
  await db.schema
    .createTable('shares')
    .addColumn('code', 'text', (column) => column.primaryKey())
    .addColumn('token_hash', 'text', required)
    .addColumn('created_at', 'double precision', required)
    .addColumn('snapshot', 'text', required)
    .execute();
  await db.schema.createIndex('shares_by_age').on('shares').column('created_at').execute();
}
