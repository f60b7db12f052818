/**
 * The database, brought to this release:
 * - `db` is Kysely.
 * - `announce(topic, trx?)` emits `topic` on `events` in every process that shares the database.
 * - `exclusively(work)` runs `work(trx)` in a transaction while no other such call does.
 * - `disk(trx?)` gives `{free, size}` in bytes, infinite where the disk is another machine's.
 * - `checkWritable()` rejects while nothing can be saved.
 */
export async function openStorage({ databaseUrl, dataDir, log }) {
  const storage = databaseUrl
    ? await (await import('./postgres.js')).openPostgres(databaseUrl, log)
    : await (await import('./sqlite.js')).openSqlite(dataDir, log);
  storage.events.setMaxListeners(0);
  return storage;
}
