import parseRange from 'range-parser';
import { z } from 'zod';
import { Refusal } from '#core/refusal.js';
import { playlistText } from '../audio/playlist.js';
import { AUDIO_FILE, PLAYLIST_FILE, pieceFile } from '../briefings/files.js';
import { canStream } from '../briefings/status.js';
import { briefingParams, found, unlessFailed } from './briefing-schemas.js';

const UNSATISFIABLE = -1;
const LONGEST_WAIT_MS = 3000;

const described = (summary, params = briefingParams) => ({ schema: { summary, params } });

/** Answers with the one range asked for, or the whole, as RFC 9110 allows for any other header. */
async function sendBytes(request, reply, { type, size, read }) {
  const ranges = parseRange(size, request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${size}`);
    throw new Refusal('bad_range', `The range lies outside the ${size} bytes.`, { status: 416 });
  }
  const range = ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const bytes = found(await read(range));
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply.type(type).header('accept-ranges', 'bytes').send(bytes);
}

export default async function audioRoutes(app, { store }) {
  const playlist = described('The HLS playlist, which grows while the briefing is voiced');
  playlist.schema.querystring = z.object({
    after: z.coerce.number().default(-1).describe('Waits briefly for more pieces than this'),
  });
  app.get(`/briefing/:id/${PLAYLIST_FILE}`, playlist, async ({ params, query }, reply) => {
    const hasMore = ({ recording }) => recording.pieces.length > query.after;
    const briefing = unlessFailed(
      await store.waitFor(params.id, hasMore, AbortSignal.timeout(LONGEST_WAIT_MS)),
    );
    found(canStream(briefing));
    const pieces = briefing.recording.pieces.map((seconds, index) => ({ index, seconds }));
    reply.type('application/vnd.apple.mpegurl');
    return playlistText(pieces, { ended: briefing.phase === 'done' });
  });

  const pieceParams = briefingParams.extend({ index: z.coerce.number().int().min(0) });
  const piece = described('One piece of the stream', pieceParams);
  app.get(`/briefing/:id/${pieceFile(':index')}`, piece, async (request, reply) => {
    const { id, index } = request.params;
    const bytes = found(await store.readFile(id, pieceFile(index)));
    const read = (range) => (range ? bytes.subarray(range.start, range.end + 1) : bytes);
    return sendBytes(request, reply, { type: 'video/mp2t', size: bytes.length, read });
  });

  const audio = described('The whole briefing as an MP3. Honours `Range`');
  app.get(`/briefing/:id/${AUDIO_FILE}`, audio, async (request, reply) => {
    const { id } = request.params;
    const size = found(unlessFailed(await store.read(id)).recording.audioBytes);
    const read = (range) => store.readFile(id, AUDIO_FILE, range);
    return sendBytes(request, reply, { type: 'audio/mpeg', size, read });
  });
}
