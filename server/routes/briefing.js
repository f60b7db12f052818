import { z } from 'zod';
import { briefingRequestSchema } from '#core/briefing/request.js';
import { LIMITS } from '#core/limits.js';
import { statusOf } from '../briefings/status.js';
import { createFairQueue } from '../concurrency/fair-queue.js';
import { lookUp, unlessFailed } from './briefing-lookup.js';
import { acceptedSchema, briefingParams, scriptSchema, statusSchema } from './briefing-schemas.js';

const LONGEST_WAIT_MS = 10_000;

// Each reply repeats the transcript, so once voicing is well ahead they are spaced out.
const PIECES_WELL_AHEAD = 15;
const REPLY_SPACING_MS = 750;

const POLLS = { what: 'status requests', running: 20_000, runningEach: 500 };

function isLaterThan(knownVersion) {
  const askedAt = Date.now();
  return ({ version, audio }) =>
    version > knownVersion &&
    (audio.pieces.length < PIECES_WELL_AHEAD || Date.now() - askedAt > REPLY_SPACING_MS);
}

export default async function briefingRoutes(app, { briefings, store, config }) {
  app.addHook('preClose', async () => store.endWaits());

  const create = {
    bodyLimit: LIMITS.requestBytes,
    config: { rateLimit: { max: config.briefingsPerMinute } },
    schema: {
      summary: 'Starts a briefing. With `Prefer: respond-async` it answers 202 at once',
      body: briefingRequestSchema,
      response: { 200: scriptSchema, 202: acceptedSchema },
    },
  };
  app.post('/briefing', create, async ({ body, client, closed, headers }, reply) => {
    const id = await briefings.start(body, client);
    const isAsync = /\brespond-async\b/i.test(headers.prefer ?? '');
    const written =
      !isAsync && (await store.waitFor(id, ({ scriptDone }) => scriptDone, { signal: closed }));
    // Nobody else knows the id, so nobody could ever hear or delete it.
    if (closed.aborted) await store.remove(id);
    closed.throwIfAborted();

    reply.header('location', `/briefing/${id}`);
    if (isAsync) return reply.code(202).header('preference-applied', 'respond-async').send({ id });
    return { id, segments: unlessFailed(written).script };
  });

  const status = {
    compress: {},
    config: { queue: createFairQueue(POLLS) },
    schema: {
      summary: 'The state of a briefing. With `after`, waits up to 10 s for a later version',
      params: briefingParams,
      querystring: z.object({ after: z.coerce.number().int().optional() }),
      response: { 200: statusSchema },
    },
  };
  app.get('/briefing/:id', status, async (request) => {
    const { after } = request.query;
    const holds = after !== undefined && isLaterThan(after);
    return statusOf(await lookUp(store, request, { holds, timeoutMs: LONGEST_WAIT_MS }));
  });

  const remove = {
    schema: {
      summary: 'Stops the work and removes the briefing',
      params: briefingParams,
      response: { 204: z.undefined() },
    },
  };
  app.delete('/briefing/:id', remove, async (request, reply) => {
    await store.remove(request.params.id);
    return reply.code(204).send();
  });
}
