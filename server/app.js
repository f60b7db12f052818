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
import { LIMITS } from '#core/limits.js';
import { identifyClients } from './http/client.js';
import {
  errorSchema,
  refuseTooManyRequests,
  refuseUnknownRoute,
  sendError,
} from './http/errors.js';
import { shareFairly } from './http/fairness.js';
import audioRoutes from './routes/audio.js';
import briefingRoutes from './routes/briefing.js';
import catalogRoutes from './routes/catalog.js';
import marketRoutes from './routes/market.js';
import shareRoutes from './routes/share.js';
import syncRoutes from './routes/sync.js';
import webRoutes from './routes/web.js';
import { version } from './version.js';

const ROUTES = [
  catalogRoutes,
  marketRoutes,
  briefingRoutes,
  audioRoutes,
  syncRoutes,
  shareRoutes,
  webRoutes,
];

function withErrorReplies({ schema, ...route }) {
  const response = { ...schema?.response, '4xx': errorSchema, '5xx': errorSchema };
  return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
}

/** Builds the HTTP app from `{config, log, now, db, market, store, admission}`. It does not listen. */
export async function buildApp(services) {
  const { config, log } = services;
  const app = Fastify({
    loggerInstance: log,
    bodyLimit: LIMITS.requestBytes,
    trustProxy: config.trustProxy ?? false,
    requestTimeout: 60_000,
    forceCloseConnections: 'idle',
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  identifyClients(app);
  shareFairly(app, config);
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  });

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
