import { Refusal } from '#core/refusal.js';
import { createLeases } from './briefings/leases.js';
import { workQueue } from './briefings/queue.js';
import { createBriefingStore } from './briefings/store.js';
import { openLocalStudio } from './briefings/studio.js';
import { openStorage } from './storage/index.js';

/** Voices briefings for the servers that share the database. */
export async function work({ config, log, onProgress, onExit, own }) {
  if (!config.databaseUrl) {
    throw new Refusal('no_database', 'A worker needs DATABASE_URL, the same as its servers have.');
  }
  const storage = own(await openStorage({ ...config, log }));
  const store = createBriefingStore(storage);
  const leases = createLeases(storage);
  const { recorder } = own(await openLocalStudio({ config, store, leases, onProgress, log }));
  onExit(await workQueue({ storage, recorder, config, log }));
  return recorder;
}
