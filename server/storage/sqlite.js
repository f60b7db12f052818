import { EventEmitter } from 'node:events';
import { mkdir, statfs } from 'node:fs/promises';
import { resolve } from 'node:path';
import { Kysely, sql } from 'kysely';
import { Refusal } from '#core/refusal.js';
import { databaseFailed, storageFull } from './failures.js';
import { migrate } from './migrate.js';
import { threadedSqlite } from './sqlite-dialect.js';

const MB = 2 ** 20;
const JOURNAL_BYTES = 4 * MB;
const LARGEST_CHECKED_AT_START = 256 * MB;
const WRITE_CHECK_MS = 5000;

// What is deleted or replaced must be in no file. So freed pages are overwritten, and the journal
// is one that each commit empties: a write-ahead log keeps old pages.
const PRAGMAS = [
  'journal_mode = TRUNCATE',
  'secure_delete = ON',
  'temp_store = MEMORY',
  'synchronous = FULL',
  'cache_size = -4000',
];

const FILE_FAILURE = /^SQLITE_(FULL|IOERR|READONLY|CANTOPEN|CORRUPT|NOTADB|BUSY)/;

const pragma = async (db, text) =>
  Object.values((await sql.raw(`pragma ${text}`).execute(db)).rows[0] ?? {})[0];

const bytesIn = async (db, pages) => (await pragma(db, pages)) * (await pragma(db, 'page_size'));

const rewriteHeader = (db) => pragma(db, 'user_version = 0');

async function prepare(db, dataDir) {
  if (dataDir) await mkdir(dataDir, { recursive: true, mode: 0o700 });
  for (const text of PRAGMAS) await pragma(db, text);
  const isSmall = (await bytesIn(db, 'page_count')) <= LARGEST_CHECKED_AT_START;
  if (isSmall && (await pragma(db, 'quick_check(1)')) !== 'ok') throw new Error('It is damaged.');
  await rewriteHeader(db);
  await migrate(db);
}

/** With no `dataDir` the database is held in memory. */
export async function openSqlite(dataDir, log) {
  const file = dataDir ? resolve(dataDir, 'portfolio-podcast.sqlite') : ':memory:';
  let isOpen = false;
  let writableAt = 0;

  function errorFor({ message, code }) {
    if (!FILE_FAILURE.test(code)) return Object.assign(new Error(message), { code });
    writableAt = 0;
    if (isOpen) log.error(`${file}: ${message}`);
    return code === 'SQLITE_FULL' ? storageFull() : databaseFailed({ message });
  }

  const db = new Kysely({ dialect: threadedSqlite({ file, errorFor }) });
  await prepare(db, dataDir).catch(async ({ message }) => {
    await db.destroy();
    throw new Refusal('database', `Cannot use ${file}: ${message}`);
  });
  isOpen = true;

  const events = new EventEmitter();
  return {
    db,
    events,
    // There is one connection, so a listener's read waits for the transaction that announced.
    announce: async (topic) => void events.emit(topic),
    exclusively: (work) => db.transaction().execute(work),

    async disk(connection = db) {
      if (!dataDir) return { free: Infinity, size: Infinity };
      const { bavail, blocks, bsize } = await statfs(dataDir);
      const free = bavail * bsize;
      // The file never shrinks: its free pages are used again, if a journal fits beside it.
      const reusable = free > JOURNAL_BYTES ? await bytesIn(connection, 'freelist_count') : 0;
      return { free: free + reusable, size: blocks * bsize };
    },

    async checkWritable() {
      if (Date.now() - writableAt < WRITE_CHECK_MS) return;
      await rewriteHeader(db);
      writableAt = Date.now();
    },

    close: () => db.destroy(),
  };
}
