import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';

const MIGRATIONS = new URL('migrations/', import.meta.url);

async function getMigrations() {
  const files = (await readdir(MIGRATIONS)).filter((name) => /^\d+-[\w-]+\.js$/.test(name));
  const load = async (file) => [file.replace('.js', ''), await import(new URL(file, MIGRATIONS))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

export async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
