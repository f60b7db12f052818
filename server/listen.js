import { buildApp } from './app.js';
import { createBriefings } from './briefings/index.js';
import { warmVoices } from './briefings/jobs/warm-voices.js';
import { listedCapacity } from './briefings/jobs/worker-list.js';
import { startWorker } from './briefings/jobs/worker.js';
import { openStore } from './briefings/open-store.js';
import { warmPlanner } from './briefings/script/warm-up.js';
import { openMarket } from './market/index.js';
import { askWorkersForPreviews } from './previews/relay.js';
import { voicePreview } from './previews/voice.js';
import { createWriter } from './writer/index.js';

const remoteWorkers = ({ storage }) => ({
  capacity: () => listedCapacity(storage.db),
  preview: askWorkersForPreviews(storage),
});

async function localWorker(opening, parts) {
  const voices = await warmVoices(opening, parts);
  const { capacity } = parts.own(startWorker({ ...parts, voices }));
  return { capacity, preview: (lines, signal) => voicePreview(voices, lines, signal) };
}

/** Listens before the models are ready, so that portfolios work during a first download. */
export async function listen({ feed, editor, openingVoices }, options) {
  const { config, env, now, log, onListening, onProgress, own } = options;
  const writer = createWriter(config, { log });
  const market = await openMarket({ feed, now, env, log, editor });
  const parts = { config, now, log, ...(await openStore({ config, log, own })) };
  const briefings = createBriefings({ ...parts, editor, writer });

  const app = await buildApp({ ...parts, market, briefings });
  await app.listen({ host: config.host, port: config.port });
  own(app);
  onListening({ port: app.server.address().port, sample: market.sample });

  const [workers] = await Promise.all([
    openingVoices
      ? localWorker(openingVoices, { ...parts, sample: market.sample, onProgress, own })
      : remoteWorkers(parts),
    editor.ready,
    warmPlanner(now()),
  ]);
  briefings.open(workers);
  own(briefings);
}
