import { Refusal } from '#core/refusal.js';
import { buildApp } from './app.js';
import { createLeases } from './briefings/leases.js';
import { openWriterFor, warmPlanner } from './briefings/plan.js';
import { createProducer } from './briefings/producer.js';
import { openRemoteStudio } from './briefings/queue.js';
import { createBriefingStore } from './briefings/store.js';
import { openLocalStudio } from './briefings/studio.js';
import { sweepBriefings } from './briefings/sweep.js';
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
  const producer = createProducer({ store, now, log });

  const app = await buildApp({ config, log, now, db, market, store, producer });
  await app.listen({ host: config.host, port: config.port });
  own(app);
  onListening({ port: app.server.address().port, sample: market.sample });

  const openStudio = config.databaseUrl ? openRemoteStudio : openLocalStudio;
  const [studio, writer] = await Promise.all([
    openStudio({ config, storage, store, leases, onProgress, log }).then(own),
    openWriterFor(config, { onProgress, log }).then(own),
  ]);
  await warmPlanner(now());

  producer.open({ writer, studio });
  own(producer);
  onExit(repeat(() => sweepBriefings({ db, store, leases, studio }), HEARTBEAT_MS, log));
}
