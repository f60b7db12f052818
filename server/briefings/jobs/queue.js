import { createSqliteQueue } from './sqlite-queue.js';

/** Announced whenever a worker may have a job to take or one to drop. */
export const JOBS_CHANGED = 'jobs';

const ATTEMPTS = 3;

/**
 * The voicing queue. A job is a briefing's id. Every call first takes a connection: the transaction
 * that changes the briefing, where there is one, so that the two cannot disagree.
 * - `add`, `cancel` and `remove` are the server's.
 * - `take` gives a worker the next id, which it ends with `complete` or `fail`.
 * - A failed job is tried again, and after its last attempt comes out of `takeFailed`.
 */
export async function openJobQueue({ storage, config, log }) {
  const open = config.databaseUrl
    ? (await import('./postgres-queue.js')).openPostgresQueue
    : createSqliteQueue;
  const queue = await open({ storage, log, attempts: ATTEMPTS });

  const announced = (change) => async (trx, id) => {
    await change(trx, id);
    await storage.announce(JOBS_CHANGED, trx);
  };
  return {
    ...queue,
    add: announced(queue.add),
    cancel: announced(queue.cancel),
    remove: announced(queue.remove),
    fail: announced(queue.fail),
  };
}
