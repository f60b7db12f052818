import { PostgresAdapter } from 'kysely';

const required = (column) => column.notNull();

export const up = (db) =>
  db.schema
    .createTable('previews')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('created_at', 'double precision', required)
    .addColumn('state', 'text', required)
    .addColumn('lines', 'text', required)
    .addColumn('mp3', db.getExecutor().adapter instanceof PostgresAdapter ? 'bytea' : 'blob')
    .execute();
