import { Refusal } from '#core/refusal.js';
import { buildApp } from './app.js';
import { createBriefings } from './briefings/index.js';
import { loadVoices } from './briefings/jobs/load-voices.js';
import { listedCapacity } from './briefings/jobs/worker-list.js';
import { startWorker } from './briefings/jobs/worker.js';
import { openStore } from './briefings/open-store.js';
import { warmPlanner } from './briefings/script/warm-up.js';
import { isLoopback } from './config.js';
import { openEditor } from './editor/index.js';
import { openMarket } from './market/index.js';
import { askWorkersForPreviews } from './previews/relay.js';
import { voicePreview } from './previews/voice.js';
import { createWriter } from './writer/index.js';

function feedFor({ marketFeed, host, publicUrl, trustProxy }) {
  if (marketFeed) return marketFeed;
  const isPublic = publicUrl && !isLoopback(new URL(publicUrl).hostname);
  if (isLoopback(host) && !isPublic && !trustProxy) return 'sample';
  throw new Refusal(
    'no_feed',
    'Others can reach this server, so name a feed: MARKET_FEED=FILE, or MARKET_FEED=sample for invented prices.',
  );
}

const remoteWorkers = ({ storage }) => ({
  capacity: () => listedCapacity(storage.db),
  preview: askWorkersForPreviews(storage),
});

async function localWorker(parts) {
  const voices = await loadVoices(parts);
  const { capacity } = parts.own(startWorker({ ...parts, voices }));
  return { capacity, preview: (lines, signal) => voicePreview(voices, lines, signal) };
}

/**
 * Listens first and loads the models after, so that portfolios work during a first download.
 * Whatever it opens is handed to `own`, to be closed in the reverse order.
 */
export async function serve({ config, env, now, log, onListening, onProgress, own, openVoices }) {
  const writer = createWriter(config, { log });
  const feed = feedFor(config);
  const editor = own(openEditor({ modelsDir: config.modelsDir, onProgress, log }));
  const market = await openMarket({ feed, now, env, log, editor });
  const parts = { config, now, log, ...(await openStore({ config, log, own })) };
  const briefings = createBriefings({ ...parts, editor, writer });

  const app = await buildApp({ ...parts, market, briefings });
  await app.listen({ host: config.host, port: config.port });
  own(app);
  onListening({ port: app.server.address().port, sample: market.sample });

  const [workers] = await Promise.all([
    config.databaseUrl
      ? remoteWorkers(parts)
      : localWorker({ ...parts, sample: market.sample, onProgress, own, openVoices }),
    editor.ready,
    warmPlanner(now()),
  ]);
  briefings.open(workers);
  own(briefings);
}
