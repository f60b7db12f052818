import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { FRAME_SECONDS, toSamples } from './format.js';
import { createLimiter } from './limiter.js';
import { openMp3Encoder } from './mp3.js';
import { TARGET_SECONDS } from './playlist.js';
import { createSegmenter } from './transport.js';

/** At this rate every frame has the same size, so a byte offset is an exact time. */
const KILOBITS = 96;
const FRAME_BYTES = Math.round((FRAME_SECONDS * KILOBITS * 1000) / 8);

/** Audio encoded between two turns of the event loop. */
const STEP = toSamples(0.4);

/** HLS rounds a piece's length to the target. The margin is for what the encoder holds back. */
const LONGEST_PIECE = toSamples(TARGET_SECONDS + 0.2);
const SHORTEST_PIECE = toSamples(0.4);

/**
 * Limits and encodes what `render(from, to)` gives, once, for both the live pieces and the file.
 * A piece ends wherever the known audio does, so nothing waits for the next sentence, and a
 * player that catches up with the voices waits in a pause, not in the middle of a word.
 */
export async function startBroadcast({ render, onPiece, signal }) {
  const encoder = await openMp3Encoder(KILOBITS);
  const limit = createLimiter();
  const segment = createSegmenter(FRAME_BYTES);
  const published = [];
  let unpublished = Buffer.alloc(0);
  let position = 0;

  async function encodeUntil(end) {
    while (position < end) {
      signal.throwIfAborted();
      const to = Math.min(position + STEP, end);
      unpublished = Buffer.concat([unpublished, encoder.encode(limit(render(position, to)))]);
      position = to;
      await yieldToLoop();
    }
  }

  async function publish() {
    const count = Math.floor(unpublished.length / FRAME_BYTES);
    const frames = unpublished.subarray(0, count * FRAME_BYTES);
    unpublished = unpublished.subarray(frames.length);
    const piece = {
      index: published.push(frames) - 1,
      bytes: await segment(frames),
      seconds: Number((count * FRAME_SECONDS).toFixed(3)),
    };
    signal.throwIfAborted();
    await onPiece(piece);
  }

  /** Publishes up to `end` in pieces of equal length, the last of them after `flush`. */
  async function publishUntil(end, flush) {
    for (let left = Math.ceil((end - position) / LONGEST_PIECE); left > 0; left--) {
      await encodeUntil(position + Math.ceil((end - position) / left));
      if (left === 1) flush?.();
      await publish();
    }
  }

  return {
    async advance(end) {
      if (end - position >= SHORTEST_PIECE) await publishUntil(end);
    },
    async finish(end) {
      await publishUntil(end, () => (unpublished = Buffer.concat([unpublished, encoder.finish()])));
      const mp3 = Buffer.concat(published);
      return { mp3, durationMs: Math.round((mp3.length * 8) / KILOBITS) };
    },
  };
}
