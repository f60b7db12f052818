import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { identifyClients } from './http/client.js';
import {
  errorSchema,
  refuseTooManyRequests,
  refuseUnknownRoute,
  sendError,
} from './http/errors.js';
import { shareFairly } from './http/fairness.js';
import { secureReplies } from './http/security.js';
import audioRoutes from './routes/audio.js';
import briefingRoutes from './routes/briefing.js';
import catalogRoutes from './routes/catalog.js';
import healthRoutes from './routes/health.js';
import marketRoutes from './routes/market.js';
import musicRoutes from './routes/music.js';
import previewRoutes from './routes/preview.js';
import shareRoutes from './routes/share.js';
import syncRoutes from './routes/sync.js';
import webRoutes from './routes/web.js';
import { version } from './version.js';

const ROUTES = [
  healthRoutes,
  catalogRoutes,
  marketRoutes,
  briefingRoutes,
  audioRoutes,
  musicRoutes,
  previewRoutes,
  syncRoutes,
  shareRoutes,
  webRoutes,
];

function withErrorReplies({ schema, ...route }) {
  const response = { ...schema?.response, '4xx': errorSchema, '5xx': errorSchema };
  return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
}

/** The HTTP app over `{config, log, now, storage, store, market, briefings}`. It does not listen. */
export async function buildApp(services) {
  const { config, log } = services;
  const app = Fastify({
    loggerInstance: log,
    // Parsing a body is costly, so a route that takes a larger one says so, and has a lower rate.
    bodyLimit: 16 * 1024,
    trustProxy: config.trustProxy ?? false,
    // Long enough to upload music from a phone; a connection that falls silent is closed sooner.
    requestTimeout: 600_000,
    connectionTimeout: 120_000,
    routerOptions: { ignoreTrailingSlash: true },
    forceCloseConnections: 'idle',
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  secureReplies(app, config);
  identifyClients(app);
  shareFairly(app, config);

  await app.register(cors, {
    origin: config.allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
  });
  await app.register(rateLimit, {
    max: config.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: ({ client }) => client,
    errorResponseBuilder: refuseTooManyRequests,
  });
  await app.register(compress, {
    global: false,
    encodings: ['gzip'],
    requestEncodings: ['identity'],
  });
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Portfolio Podcast', version } },
    transform: withErrorReplies,
  });
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, refuseUnknownRoute);

  for (const routes of ROUTES) await app.register(routes, services);
  return app;
}
