import { Refusal } from '#core/refusal.js';
import { warmVoices } from './briefings/jobs/warm-voices.js';
import { keepListed } from './briefings/jobs/worker-list.js';
import { startWorker } from './briefings/jobs/worker.js';
import { openStore } from './briefings/open-store.js';
import { answerPreviews } from './previews/relay.js';
import { openVoicesFor } from './voices/index.js';

/** Voices briefings and previews for the servers that share the database. */
export async function work({ config, log, onProgress, own }) {
  if (!config.databaseUrl) {
    throw new Refusal('no_database', 'A worker needs DATABASE_URL, the same as its servers have.');
  }
  const { storage, queue, store } = await openStore({ config, log, own });
  const voices = await warmVoices(openVoicesFor({ config, onProgress, log }).then(own), {
    onProgress,
  });
  const worker = own(startWorker({ storage, queue, store, voices, log, delayMsWhenFull: 120 }));
  own(answerPreviews({ storage, voices, log }));
  own(await keepListed(storage.db, worker, log));
  return worker;
}
