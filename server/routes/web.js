import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import serveStatic from '@fastify/static';

const PAGES = ['/', '/s/:code', '/portfolio/:portfolioId'];

/** The browser build. Its scripts and assets have hashed names, so they are cached for good. */
export default async function webRoutes(app, { config }) {
  const root = resolve(config.webDir);
  if (!existsSync(join(root, 'index.html'))) {
    app.log.warn('WEB_DIR holds no browser build, so only the API is served');
    return;
  }
  await app.register(serveStatic, {
    root,
    index: false,
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });
  for (const page of PAGES) {
    app.get(page, { schema: { hide: true } }, (_request, reply) =>
      reply.sendFile('index.html', { immutable: false, maxAge: 0 }),
    );
  }
}
