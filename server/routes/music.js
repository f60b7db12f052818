import { z } from 'zod';
import { excerptSchema, trackSchema } from '#core/music/cuts.js';
import { MUSIC_FILE } from '#core/music/file.js';
import { createFairQueue } from '../concurrency/fair-queue.js';
import { readInParts } from '../http/body-parts.js';
import { makeClip } from '../music/clip.js';
import { readTrack } from '../music/read-track.js';

const EXCERPT_BYTES = 128 * 1024;

const queueOf = (what, running, waiting) =>
  createFairQueue({ what, running, runningEach: 1, waiting, waitingEach: 3 });

async function uploadRoute(app) {
  // A slow upload holds only memory, so more files may arrive at once than are decoded at once.
  const uploads = queueOf('music uploads', 4, 20);
  const decoding = queueOf('music files', 2, 4);

  // Phones label music in too many ways to go by the label.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', readInParts);

  const upload = {
    bodyLimit: MUSIC_FILE.bytes,
    config: { queue: uploads, rateLimit: { max: 20 } },
    schema: {
      summary: `Reads the body as ${MUSIC_FILE.formats} music and proposes cuts. Keeps nothing`,
      response: { 200: trackSchema },
    },
  };
  app.post('/music', upload, ({ client, closed: signal, body = [] }) =>
    decoding.run(client, () => readTrack(body, { signal }), { signal }),
  );
}

export default async function musicRoutes(app) {
  await app.register(uploadRoute);

  const cut = {
    bodyLimit: EXCERPT_BYTES,
    config: { queue: queueOf('music clips', 2, 30), rateLimit: { max: 120 } },
    schema: {
      summary: 'Cuts, fades and levels a clip from an excerpt of what POST /music gave',
      body: excerptSchema,
      response: { 200: z.object({ clip: z.string() }) },
    },
  };
  app.post('/music/clip', cut, async ({ body }) => ({ clip: await makeClip(body) }));
}
