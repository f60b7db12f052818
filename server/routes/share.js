import { z } from 'zod';
import { LIMITS } from '#core/limits.js';
import { Refusal } from '#core/refusal.js';
import {
  readShareCode,
  SHARE_GONE,
  shareReceiptSchema,
  shareRequestSchema,
  shareSnapshotSchema,
} from '#core/share/snapshot.js';
import { logFailure, repeat } from '../concurrency/repeat.js';
import appLinkRoutes from '../share/app-links.js';
import { createShareStore } from '../share/store.js';
import { bearerHash } from '../sync/tokens.js';

const SHARES_PER_MINUTE = 30;
const LOOKUPS_PER_MINUTE = 30;
const SWEEP_MS = 60 * 60_000;

const params = z.object({ code: z.string().transform((typed) => readShareCode(typed) ?? '') });

const gone = () => new Refusal('share_gone', SHARE_GONE, { status: 404 });

export default async function shareRoutes(app, { storage, now, config }) {
  const store = createShareStore({ storage, config, now });
  await store.sweep();
  app.addHook('onClose', repeat(store.sweep, SWEEP_MS, logFailure(app.log)).close);
  await app.register(appLinkRoutes, { config });

  app.post(
    '/share',
    {
      bodyLimit: LIMITS.requestBytes,
      config: { rateLimit: { max: SHARES_PER_MINUTE } },
      schema: {
        summary: 'Shares a name and symbols for 30 days. Position fields are refused.',
        body: shareRequestSchema,
        response: { 201: shareReceiptSchema },
      },
    },
    async (request, reply) => {
      const receipt = await store.create(request.body, request.client);
      const origin = config.publicUrl ?? `${request.protocol}://${request.host}`;
      return reply.code(201).send({ ...receipt, url: `${origin}/s/${receipt.code}` });
    },
  );

  app.get(
    '/share/:code',
    {
      // HEAD would get an allowance of guesses of its own.
      exposeHeadRoute: false,
      config: { rateLimit: { max: LOOKUPS_PER_MINUTE } },
      schema: { summary: 'A shared portfolio.', params, response: { 200: shareSnapshotSchema } },
    },
    async (request) => (await store.read(request.params.code)) ?? Promise.reject(gone()),
  );

  app.delete(
    '/share/:code',
    { schema: { summary: 'Withdraws a share, given its token.', params } },
    async (request, reply) => {
      // A wrong token is answered like an unknown code, so this is no way round the limit on guesses.
      if (!(await store.remove(request.params.code, bearerHash(request)))) throw gone();
      return reply.code(204).send();
    },
  );
}
