import { letOthersIn } from '../concurrency/turns.js';
import { FRAME_SECONDS, toSamples } from './format.js';
import { createLimiter } from './limiter.js';
import { ENCODE_STEP, openMp3Encoder } from './mp3.js';
import { createPieces, SHORTEST_PIECE_SECONDS } from './pieces.js';

/** At this rate every frame has the same size, so a byte offset is an exact time. */
const KILOBITS = 96;
const FRAME_BYTES = Math.round((FRAME_SECONDS * KILOBITS * 1000) / 8);

/** Limits and encodes what `render(from, to)` gives, once, for both the stream and the file. */
export async function startStream({ render, earlierPieces, onPiece, signal }) {
  const encoder = await openMp3Encoder(KILOBITS);
  const limit = createLimiter();
  const pieces = createPieces({ frameBytes: FRAME_BYTES, earlier: earlierPieces, onPiece, signal });
  let position = 0;

  async function encodeUntil(end) {
    while (position < end) {
      signal.throwIfAborted();
      const to = Math.min(position + ENCODE_STEP, end);
      pieces.append(encoder.encode(limit(render(position, to))));
      position = to;
      await letOthersIn();
    }
  }

  return {
    /** The first sample that can still be changed. */
    position: () => position,

    async advance(end, keepSeconds) {
      await encodeUntil(end);
      await pieces.publish({ keepSeconds, leastSeconds: SHORTEST_PIECE_SECONDS });
    },

    /** Publishes the shortest of pieces: from what was kept back, or else from further on. */
    async advanceALittle() {
      while (pieces.waitingSeconds() < SHORTEST_PIECE_SECONDS) {
        await encodeUntil(position + toSamples(FRAME_SECONDS));
      }
      await pieces.publish({ keepSeconds: pieces.waitingSeconds() - SHORTEST_PIECE_SECONDS });
    },

    async finish(end) {
      await encodeUntil(end);
      pieces.append(encoder.finish());
      await pieces.publish();
      const mp3 = pieces.whole();
      return { mp3, durationMs: Math.round((mp3.length * 8) / KILOBITS) };
    },
  };
}
