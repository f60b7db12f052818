import { Refusal } from '#core/refusal.js';
import { createLeases } from './briefings/jobs/leases.js';
import { workQueue } from './briefings/jobs/postgres-queue.js';
import { createBriefingStore } from './briefings/store.js';
import { openLocalQueue } from './briefings/jobs/local-queue.js';
import { openStorage } from './storage/index.js';

/** Voices briefings for the servers that share the database. */
export async function work({ config, log, onProgress, onExit, own }) {
  if (!config.databaseUrl) {
    throw new Refusal('no_database', 'A worker needs DATABASE_URL, the same as its servers have.');
  }
  const storage = own(await openStorage({ ...config, log }));
  const store = createBriefingStore(storage);
  const leases = createLeases(storage);
  const { runner } = own(await openLocalQueue({ config, store, leases, onProgress, log }));
  onExit(await workQueue({ storage, runner, config, log }));
  return runner;
}
