import { Readable } from 'node:stream';
import { z } from 'zod';
import { LIMITS } from '#core/limits.js';
import { Refusal } from '#core/refusal.js';
import { downloadSchema, receiptSchema, uploadSchema } from '#core/sync/wire.js';
import { createFairQueue } from '../concurrency/fair-queue.js';
import { letOthersIn } from '../concurrency/turns.js';
import { createSyncStore } from '../sync/store.js';
import { bearerHash } from '../sync/tokens.js';

const PATH = '/sync/:syncId';
const UPLOADS_PER_MINUTE = 240;
const ROOM_FOR_JSON = 1024;
const PIECE_LENGTH = 2 ** 17;
const TRANSFERS = { what: 'syncs', running: 32, runningEach: 3, waiting: 2000, waitingEach: 200 };

const params = z.object({ syncId: z.guid('expected a UUID').toLowerCase() });
// Only the ciphertext is charged to a quota, so a time may not run on in endless decimals.
const body = uploadSchema.extend({ updatedAt: uploadSchema.shape.updatedAt.max(40) });

const ownerOf = (request) => ({ syncId: request.params.syncId, tokenHash: bearerHash(request) });

/** A proxy that compresses a reply marks its ETag as weak. */
const etagIn = (header) => header?.replace(/^W\//, '');

function ownedBy({ tokenHash }, blob) {
  if (!blob) throw new Refusal('no_blob', 'Nothing is synced under this id.', { status: 404 });
  if (blob.tokenHash === tokenHash) return blob;
  throw new Refusal('wrong_token', 'The token does not belong to this sync id.', { status: 401 });
}

/** A blob's JSON, with others let in while it is written. */
async function* inPieces({ etag, updatedAt, ciphertext }) {
  yield JSON.stringify({ etag, updatedAt, ciphertext: '' }).slice(0, -2);
  for (let from = 0; from < ciphertext.length; from += PIECE_LENGTH) {
    await letOthersIn();
    yield JSON.stringify(ciphertext.slice(from, from + PIECE_LENGTH)).slice(1, -1);
  }
  yield '"}';
}

export default async function syncRoutes(app, services) {
  const store = createSyncStore(services);
  const queue = createFairQueue(TRANSFERS);

  app.get(
    PATH,
    {
      config: { queue },
      schema: {
        summary: 'The encrypted library. Honours If-None-Match.',
        params,
        response: { 200: downloadSchema },
      },
    },
    async (request, reply) => {
      const owner = ownerOf(request);
      const { etag } = ownedBy(owner, await store.head(owner.syncId));
      if (etag === etagIn(request.headers['if-none-match'])) {
        return reply.code(304).header('etag', etag).send();
      }
      const blob = ownedBy(owner, await store.read(owner.syncId));
      reply.header('etag', blob.etag).type('application/json');
      return reply.send(Readable.from(inPieces(blob), { objectMode: false }));
    },
  );

  app.put(
    PATH,
    {
      bodyLimit: LIMITS.syncBlobBytes + ROOM_FOR_JSON,
      config: { queue, rateLimit: { max: UPLOADS_PER_MINUTE } },
      schema: {
        summary: 'With If-Match, replaces that version. Without it, only creates.',
        params,
        body,
        response: { 200: receiptSchema },
      },
    },
    async (request, reply) => {
      const owner = ownerOf(request);
      if (request.body.ciphertext.length > LIMITS.syncBlobBytes) {
        const reason = `A sync blob is limited to ${LIMITS.syncBlobBytes / 2 ** 20} MB.`;
        throw new Refusal('too_large', reason, { status: 413 });
      }
      const etag = etagIn(request.headers['if-match']);
      const receipt = await (etag
        ? store.replace(owner, etag, request.body)
        : store.create(owner, request.body, request.client));
      if (receipt) return reply.header('etag', receipt.etag).send(receipt);
      ownedBy(owner, await store.head(owner.syncId));
      const reason = 'The blob has changed. Fetch it, merge, and send its ETag as If-Match.';
      throw new Refusal('stale_etag', reason, { status: 412 });
    },
  );

  app.delete(PATH, { schema: { summary: 'Removes the blob.', params } }, async (request, reply) => {
    const owner = ownerOf(request);
    ownedBy(owner, await store.head(owner.syncId));
    await store.remove(owner);
    return reply.code(204).send();
  });
}
