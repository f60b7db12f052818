import { z } from 'zod';
import { briefingRequestSchema } from '#core/briefing/request.js';
import { statusOf } from '../briefings/status.js';
import {
  acceptedSchema,
  briefingParams,
  found,
  scriptSchema,
  statusSchema,
  unlessFailed,
} from './briefing-schemas.js';

const LONGEST_WAIT_MS = 10_000;

// Each reply repeats the transcript, so once voicing is well ahead they are spaced out.
const PIECES_WELL_AHEAD = 15;
const REPLY_SPACING_MS = 750;

export default async function briefingRoutes(app, { admission, store, config }) {
  const waits = new Set();
  app.addHook('preClose', async () => waits.forEach((wait) => wait.abort()));

  async function nextAfter(id, version) {
    const wait = new AbortController();
    const timer = setTimeout(() => wait.abort(), LONGEST_WAIT_MS);
    const askedAt = Date.now();
    const isNews = (briefing) =>
      briefing.version > version &&
      (briefing.recording.pieces.length < PIECES_WELL_AHEAD ||
        Date.now() - askedAt > REPLY_SPACING_MS);
    waits.add(wait);
    try {
      return await store.waitFor(id, isNews, wait.signal);
    } finally {
      clearTimeout(timer);
      waits.delete(wait);
    }
  }

  const create = {
    config: { rateLimit: { max: config.briefingsPerMinute, timeWindow: 60_000 } },
    schema: {
      summary: 'Starts a briefing. With `Prefer: respond-async` it answers 202 at once',
      body: briefingRequestSchema,
      response: { 200: scriptSchema, 202: acceptedSchema },
    },
  };
  app.post('/briefing', create, async (request, reply) => {
    const id = await admission.start(request.body);
    reply.header('location', `/briefing/${id}`);
    if (/\brespond-async\b/i.test(request.headers.prefer ?? '')) {
      return reply.code(202).header('preference-applied', 'respond-async').send({ id });
    }
    const { script } = unlessFailed(await store.waitFor(id, ({ scriptDone }) => scriptDone));
    return { id, segments: script };
  });

  const status = {
    compress: {},
    schema: {
      summary: 'The state of a briefing. With `after`, waits up to 10 s for a later version',
      params: briefingParams,
      querystring: z.object({ after: z.coerce.number().int().optional() }),
      response: { 200: statusSchema },
    },
  };
  app.get('/briefing/:id', status, async ({ params: { id }, query: { after } }) =>
    statusOf(found(await (after === undefined ? store.read(id) : nextAfter(id, after)))),
  );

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
