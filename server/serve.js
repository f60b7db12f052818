import { Refusal } from '#core/refusal.js';
import { buildApp } from './app.js';
import { createLeases } from './briefings/jobs/leases.js';
import { openWriterFor, warmPlanner } from './briefings/script/plan.js';
import { createAdmission } from './briefings/script/admission.js';
import { openPostgresQueue } from './briefings/jobs/postgres-queue.js';
import { createBriefingStore } from './briefings/store.js';
import { openLocalQueue } from './briefings/jobs/local-queue.js';
import { sweepBriefings } from './briefings/jobs/sweep.js';
import { HEARTBEAT_MS, repeat } from './briefings/timing.js';
import { isLoopback } from './config.js';
import { openMarket } from './market/index.js';
import { openStorage } from './storage/index.js';

function feedFor({ marketFeed, host, publicUrl, trustProxy }) {
  if (marketFeed) return marketFeed;
  const isPublic = publicUrl && !isLoopback(new URL(publicUrl).hostname);
  if (isLoopback(host) && !isPublic && !trustProxy) return 'sample';
  throw new Refusal(
    'no_feed',
    'Others can reach this server, so name a feed: MARKET_FEED=FILE, or MARKET_FEED=sample for invented prices.',
  );
}

/**
 * Listens first and loads the models after, so that portfolios work during a first download.
 * Whatever it opens is handed to `own` or `onExit`, to be closed in the reverse order.
 */
export async function serve({ config, env, now, log, onListening, onProgress, onExit, own }) {
  const market = await openMarket({ feed: feedFor(config), now, env, log });
  const storage = own(await openStorage({ ...config, log }));
  const { db } = storage;
  const store = createBriefingStore(storage);
  const leases = createLeases(storage);
  const admission = createAdmission({ store, now, log });

  const app = await buildApp({ config, log, now, db, market, store, admission });
  await app.listen({ host: config.host, port: config.port });
  own(app);
  onListening({ port: app.server.address().port, sample: market.sample });

  const openVoicingQueue = config.databaseUrl ? openPostgresQueue : openLocalQueue;
  const [queue, writer] = await Promise.all([
    openVoicingQueue({ config, storage, store, leases, onProgress, log }).then(own),
    openWriterFor(config, { onProgress, log }).then(own),
  ]);
  await warmPlanner(now());

  admission.open({ writer, queue });
  own(admission);
  onExit(repeat(() => sweepBriefings({ db, store, leases, queue }), HEARTBEAT_MS, log));
}
