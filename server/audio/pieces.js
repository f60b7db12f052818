import { FRAME_SECONDS } from './format.js';
import { TARGET_SECONDS } from './playlist.js';
import { createSegmenter } from './transport.js';

const framesIn = (seconds) => Math.round(seconds / FRAME_SECONDS);

export const SHORTEST_PIECE_SECONDS = 3 * FRAME_SECONDS;

/** HLS rounds a piece's length to the target. */
const MOST_FRAMES = framesIn(TARGET_SECONDS + 0.4);

/**
 * Cuts MP3 frames into the stream's pieces, each `{index, bytes, seconds}`. `earlier` are the
 * lengths of those that an interrupted attempt published, which are cut the same again.
 */
export function createPieces({ frameBytes, earlier = [], onPiece, signal }) {
  const segment = createSegmenter(frameBytes);
  const published = [];
  let waiting = Buffer.alloc(0);
  const waitingFrames = () => Math.floor(waiting.length / frameBytes);

  async function cut(count) {
    const frames = waiting.subarray(0, count * frameBytes);
    waiting = waiting.subarray(frames.length);
    const piece = {
      index: published.push(frames) - 1,
      bytes: await segment(frames),
      seconds: Number((count * FRAME_SECONDS).toFixed(3)),
    };
    signal.throwIfAborted();
    await onPiece(piece);
  }

  return {
    append: (bytes) => void (waiting = Buffer.concat([waiting, bytes])),
    waitingSeconds: () => waitingFrames() * FRAME_SECONDS,
    whole: () => Buffer.concat(published),

    /** Publishes all but the last `keepSeconds`, unless that leaves under `leastSeconds`. */
    async publish({ keepSeconds = 0, leastSeconds = 0 } = {}) {
      while (published.length < earlier.length) {
        const count = framesIn(earlier[published.length]);
        if (count > waitingFrames()) return;
        await cut(count);
      }
      let due = waitingFrames() - framesIn(keepSeconds);
      if (due < framesIn(leastSeconds)) return;
      for (let left = Math.ceil(due / MOST_FRAMES); left > 0; left--) {
        const count = Math.ceil(due / left);
        await cut(count);
        due -= count;
      }
    },
  };
}
