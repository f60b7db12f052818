import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { CompiledQuery, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { currentClient } from '../concurrency/client.js';
import { createFairQueue } from '../concurrency/fair-queue.js';

const QUERIES = { what: 'queries', running: 1, runningEach: 1, waiting: 50_000, waitingEach: 5000 };

// SQLite can roll a change of schema back, so an upgrade that is cut short leaves no half.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function createDriver({ file, errorFor }) {
  const thread = new Worker(new URL('sqlite-thread.js', import.meta.url), {
    workerData: { file },
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });
  thread.unref();

  async function executeQuery({ sql, parameters }) {
    thread.postMessage({ sql, parameters });
    const [{ result, failure }] = await once(thread, 'message');
    if (failure) throw errorFor(failure);
    return result;
  }

  const queue = createFairQueue(QUERIES);
  const acquireConnection = () =>
    new Promise((resolve, reject) => {
      const untilReleased = () => new Promise((release) => resolve({ executeQuery, release }));
      queue.run(currentClient(), untilReleased).catch(reject);
    });
  const run = (connection, sql) => connection.executeQuery(CompiledQuery.raw(sql));

  return {
    async init() {},
    acquireConnection,
    releaseConnection: async (connection) => connection.release(),
    beginTransaction: (connection) => run(connection, 'begin immediate'),
    commitTransaction: (connection) => run(connection, 'commit'),
    // On a full disk SQLite has rolled back by itself, and saying so would hide the cause.
    rollbackTransaction: (connection) => run(connection, 'rollback').catch(() => {}),
    async destroy() {
      await acquireConnection();
      thread.ref();
      thread.postMessage(null);
      await once(thread, 'exit');
    },
  };
}

/** SQLite on a thread of its own, so that waiting for the disk holds up no other request. */
export const threadedSqlite = (options) => ({
  createDriver: () => createDriver(options),
  createAdapter: () => new TransactionalAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
