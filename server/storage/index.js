import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';
import { Refusal } from '#core/refusal.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

const MIGRATIONS = new URL('migrations/', import.meta.url);

async function getMigrations() {
  const files = (await readdir(MIGRATIONS)).filter((name) => /^\d+-[\w-]+\.js$/.test(name));
  const load = async (file) => [file.replace('.js', ''), await import(new URL(file, MIGRATIONS))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

/**
 * `db` is Kysely. `announce(topic)` emits `topic` on `events` in every process that shares the
 * database. `exclusively(work)` runs `work(trx)` while no other such call does.
 */
export async function openStorage({ databaseUrl, dataDir, log }) {
  const storage = databaseUrl ? await openPostgres(databaseUrl, log) : openSqlite(dataDir);
  const migrator = new Migrator({ db: storage.db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await storage.close();
    throw new Refusal('database', `Cannot bring the database to this release: ${error.message}`);
  }
  storage.events.setMaxListeners(0);
  return storage;
}
