import { sql } from 'kysely';

// Nobody knows which address made an earlier row, so each counts as its own client.
const TABLES = [
  ['briefings', 'id', sql`0`],
  ['sync_blobs', 'sync_id', sql`(octet_length(ciphertext) + 16383) / 16384 * 16384`],
  ['shares', 'code', sql`octet_length(snapshot)`],
];

export async function up(db) {
  for (const [table, key, bytes] of TABLES) {
    const alter = db.schema.alterTable(table);
    await alter.addColumn('client', 'text', (column) => column.notNull().defaultTo('')).execute();
    await alter.addColumn('bytes', 'integer', (column) => column.notNull().defaultTo(0)).execute();
    await db
      .updateTable(table)
      .set({ client: sql.ref(key), bytes })
      .execute();
    await db.schema
      .createIndex(`${table}_by_client`)
      .on(table)
      .columns(['client', 'bytes'])
      .execute();
  }
}
