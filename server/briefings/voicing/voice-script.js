import { setMaxListeners } from 'node:events';
import { PassThrough } from 'node:stream';
import { startMix } from '../../audio/mix.js';
import { requestLines } from './schedule.js';

function withLength(samples, length = samples.length) {
  if (length === samples.length) return samples;
  const fitted = new Int16Array(length);
  fitted.set(samples.subarray(0, length));
  return fitted;
}

/**
 * Voices and mixes `chapters` while they are still being written. After each sentence,
 * `onLine({lines, pieces})` gets the timeline so far and every stream piece so far.
 * `earlierLines` is the timeline of an interrupted attempt, which this one keeps to the sample.
 */
export async function voiceScript({ chapters, plan, voices, earlierLines = [], signal, onLine }) {
  const over = new AbortController();
  const stop = signal ? AbortSignal.any([signal, over.signal]) : over.signal;
  setMaxListeners(0, stop);
  const requested = new PassThrough({ objectMode: true, signal: stop }).on('error', () => {});
  const { music, mood } = plan;
  requestLines({ chapters, music, voices, signal: stop }, requested).catch((error) =>
    over.abort(error),
  );

  const lines = [];
  const pieces = [];
  let mix;
  try {
    mix = await startMix({ music, mood, onPiece: (piece) => void pieces.push(piece) });
    for await (const { segment, after, voiced } of requested) {
      const samples = withLength(await voiced, earlierLines[lines.length]?.length);
      lines.push({ segment, length: samples.length, ...(await mix.add({ samples, after })) });
      await onLine({ lines, pieces });
    }
    return { lines, pieces, ...(await mix.finish()) };
  } catch (error) {
    await mix?.cancel();
    throw stop.aborted ? stop.reason : error;
  } finally {
    over.abort();
  }
}
