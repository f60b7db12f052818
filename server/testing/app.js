import { buildApp } from '../app.js';
import { createBriefings } from '../briefings/index.js';
import { openStore } from '../briefings/open-store.js';
import { readConfig } from '../config.js';
import { fakeEditor } from '../editor/testing/fake.js';
import { createLog } from '../log.js';
import { openMarket } from '../market/index.js';
import { createWriter } from '../writer/index.js';

/** The real app, with no voices until a test gives them. Without a DATA_DIR it stores in memory. */
export async function buildTestApp({ now = Date.now, market, env = {}, log, ...more } = {}) {
  log ??= createLog('silent');
  const config = { ...readConfig({ WEB_DIR: import.meta.dirname, ...env }), dataDir: env.DATA_DIR };
  const stored = await openStore({ config, log, own: (thing) => thing });
  const [editor, writer] = [fakeEditor(), createWriter({})];
  const briefings = createBriefings({ ...stored, editor, writer, now, log, ...more });
  market ??= await openMarket({ feed: 'sample', now, env, log, editor });

  const services = { ...stored, config, log, now, market, briefings };
  const app = await buildApp(services);
  app.decorate('db', stored.storage.db);
  app.decorate('services', services);
  app.addHook('onClose', () =>
    briefings.close().then(stored.queue.close).then(stored.storage.close),
  );
  return app;
}
