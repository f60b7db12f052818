import { EventEmitter } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';

/** With no `dataDir` the database is held in memory. */
export function openSqlite(dataDir) {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(dataDir ? join(dataDir, 'portfolio-podcast.sqlite') : ':memory:');
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // A briefing may speak its listener's gains, so what is deleted is overwritten.
  database.pragma('secure_delete = ON');

  const db = new Kysely({ dialect: new SqliteDialect({ database }) });
  const events = new EventEmitter();
  return {
    db,
    events,
    announce: async (topic) => void events.emit(topic),
    exclusively: (work) => db.transaction().execute(work),
    close: () => db.destroy(),
  };
}
