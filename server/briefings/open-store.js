import { openStorage } from '../storage/index.js';
import { openJobQueue } from './jobs/queue.js';
import { createBriefingStore } from './store/index.js';

/** All that a server and a worker have in common: the database, the job queue and the briefings. */
export async function openStore({ config, log, own }) {
  const storage = own(await openStorage({ ...config, log }));
  const queue = own(await openJobQueue({ storage, config, log }));
  return { storage, queue, store: createBriefingStore({ storage, queue, config }) };
}
