import { buildApp } from '../app.js';
import { createLeases } from '../briefings/jobs/leases.js';
import { createAdmission } from '../briefings/script/admission.js';
import { createBriefingStore } from '../briefings/store.js';
import { readConfig } from '../config.js';
import { createLog } from '../log.js';
import { openMarket } from '../market/index.js';
import { openStorage } from '../storage/index.js';

/** The real app over a database in memory, with no writer or voices until a test gives them. */
export async function buildTestApp({ now = Date.now, market, env = {}, log, patienceMs } = {}) {
  log ??= createLog('silent');
  const config = readConfig({ WEB_DIR: import.meta.dirname, ...env });
  const storage = await openStorage({ log });
  const { db } = storage;
  const store = createBriefingStore(storage);
  const admission = createAdmission({ store, now, log, patienceMs });
  market ??= await openMarket({ feed: 'sample', now, env, log });

  const app = await buildApp({ config, log, now, db, market, store, admission });
  app.decorate('db', db);
  app.decorate('briefings', { db, store, admission, leases: createLeases(storage), log });
  app.addHook('onClose', () => admission.close().then(storage.close));
  return app;
}
