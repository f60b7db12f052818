import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import serveStatic from '@fastify/static';
import { HASHED_FOLDERS, WEB_PAGES } from '#core/web-pages.js';

const schema = { hide: true };

/** The browser build. Files with hashed names are cached for good, and all others revalidated. */
export default async function webRoutes(app, { config }) {
  const root = resolve(config.webDir);
  if (!existsSync(join(root, 'index.html'))) {
    app.log.warn('WEB_DIR holds no browser build, so only the API is served');
    return;
  }
  await app.register(serveStatic, { root, index: false, preCompressed: true });
  for (const page of WEB_PAGES) {
    app.get(page, { schema }, (_request, reply) => reply.sendFile('index.html'));
  }
  for (const folder of HASHED_FOLDERS) {
    app.get(`${folder}*`, { schema }, ({ params }, reply) =>
      reply.sendFile(folder + params['*'], { immutable: true, maxAge: '1y' }),
    );
  }
}
