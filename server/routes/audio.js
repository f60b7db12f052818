import { Readable } from 'node:stream';
import parseRange from 'range-parser';
import { z } from 'zod';
import { Refusal } from '#core/refusal.js';
import { playlistText } from '../audio/playlist.js';
import { canStream } from '../briefings/status.js';
import { AUDIO_FILE, PLAYLIST_FILE, pieceFile } from '../briefings/store/files.js';
import { createFairQueue } from '../concurrency/fair-queue.js';
import { found, lookUp, unlessFailed } from './briefing-lookup.js';
import { briefingParams } from './briefing-schemas.js';

const UNSATISFIABLE = -1;
const LONGEST_WAIT_MS = 3000;

// The app fetches each briefing's once, and it may be 7 MB.
const MP3S_PER_MINUTE = 300;

const POLLS = { what: 'playlist requests', running: 20_000, runningEach: 500 };
const MP3S = { what: 'downloads', running: 512, runningEach: 32, waiting: 2000, waitingEach: 200 };

/** Answers with the one range asked for, or the whole, as RFC 9110 allows for any other header. */
function sendBytes(request, reply, { type, size, read }) {
  const ranges = parseRange(size, request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${size}`);
    throw new Refusal('bad_range', `The range lies outside the ${size} bytes.`, { status: 416 });
  }
  const range = ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const { start = 0, end = size - 1 } = range ?? {};
  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${size}`);
  reply.type(type).headers({ 'accept-ranges': 'bytes', 'content-length': end - start + 1 });
  return reply.send(read({ start, end }));
}

export default async function audioRoutes(app, { store }) {
  const playlist = {
    config: { queue: createFairQueue(POLLS) },
    schema: {
      summary: 'The HLS playlist, which grows while the briefing is voiced',
      params: briefingParams,
      querystring: z.object({
        after: z.coerce.number().default(-1).describe('Waits briefly for more pieces than this'),
      }),
    },
  };
  app.get(`/briefing/:id/${PLAYLIST_FILE}`, playlist, async (request, reply) => {
    const holds = ({ audio }) => audio.pieces.length > request.query.after;
    const briefing = await lookUp(store, request, { holds, timeoutMs: LONGEST_WAIT_MS });
    found(canStream(unlessFailed(briefing)));
    const pieces = briefing.audio.pieces.map((seconds, index) => ({ index, seconds }));
    reply.type('application/vnd.apple.mpegurl');
    return playlistText(pieces, { ended: briefing.phase === 'done' });
  });

  const piece = {
    schema: {
      summary: 'One piece of the stream',
      params: briefingParams.extend({ index: z.coerce.number().int().min(0) }),
    },
  };
  app.get(`/briefing/:id/${pieceFile(':index')}`, piece, async (request, reply) => {
    const bytes = found(await store.readPiece(request.params.id, request.params.index));
    const read = ({ start, end }) => bytes.subarray(start, end + 1);
    return sendBytes(request, reply, { type: 'video/mp2t', size: bytes.length, read });
  });

  const audio = {
    config: { queue: createFairQueue(MP3S), rateLimit: { max: MP3S_PER_MINUTE } },
    schema: { summary: 'The whole briefing as an MP3. Honours `Range`', params: briefingParams },
  };
  app.get(`/briefing/:id/${AUDIO_FILE}`, audio, async (request, reply) => {
    const briefing = unlessFailed(await lookUp(store, request));
    const size = found(briefing.audio.audioBytes);
    const read = (range) => Readable.from(store.readMp3(briefing.id, range), { objectMode: false });
    return sendBytes(request, reply, { type: 'audio/mpeg', size, read });
  });
}
