import { PostgresAdapter } from 'kysely';

const required = (column) => column.notNull();
const ofBriefing = (column) => column.notNull().references('briefings.id').onDelete('cascade');

export async function up(db) {
  const bytes = db.getExecutor().adapter instanceof PostgresAdapter ? 'bytea' : 'blob';
  await db.schema
    .createTable('briefings')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('created_at', 'double precision', required)
    .addColumn('version', 'integer', required)
    .addColumn('phase', 'text', required)
    .addColumn('error', 'text')
    .addColumn('owner', 'text')
    .addColumn('lease_until', 'double precision', required)
    .addColumn('attended_at', 'double precision', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('plan', 'text', required)
    .addColumn('script', 'text', required)
    .addColumn('script_done', 'integer', required)
    .addColumn('recording', 'text', required)
    .execute();
  await db.schema.createIndex('briefings_by_phase').on('briefings').column('phase').execute();
  await db.schema
    .createTable('briefing_files')
    .addColumn('briefing_id', 'text', ofBriefing)
    .addColumn('name', 'text', required)
    .addColumn('bytes', bytes, required)
    .addPrimaryKeyConstraint('briefing_files_key', ['briefing_id', 'name'])
    .execute();
  await db.schema
    .createTable('workers')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('slots', 'integer', required)
    .addColumn('lease_until', 'double precision', required)
    .execute();
}
