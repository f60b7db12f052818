import { Refusal } from '#core/refusal.js';
import { isLoopback } from './config.js';
import { openEditor } from './editor/index.js';
import { openVoicesFor } from './voices/index.js';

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
 * Starts the models' processes first, so that they load while this one loads its own code.
 * Whatever it opens is handed to `own`, to be closed in the reverse order.
 */
export async function serve(options) {
  const { config, log, onProgress, own, openVoices = openVoicesFor } = options;
  const feed = feedFor(config);
  const editor = own(openEditor({ modelsDir: config.modelsDir, onProgress, log }));
  const openingVoices = config.databaseUrl ? undefined : openVoices(options).then(own);
  // Its failure is met once the server listens.
  openingVoices?.catch(() => {});
  const { listen } = await import('./listen.js');
  await listen({ feed, editor, openingVoices }, options);
}
