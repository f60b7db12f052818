import { setMaxListeners } from 'node:events';
import { PassThrough } from 'node:stream';
import { cohostById } from '#core/cohosts.js';
import { estimateSeconds } from '#core/speech/index.js';
import { startMix } from '../audio/mix.js';

const FASTEST_PLAYBACK = 2;

function boundaryBefore(segment, previous) {
  if (!previous) return 'start';
  return segment.chapter.index === previous.chapter.index ? 'turn' : 'chapter';
}

/** Asks for every sentence as soon as it is written, each with the time that it is needed by. */
async function requestLines(chapters, voices, signal, lines) {
  const script = [];
  let neededAt = Date.now();
  for await (const segments of chapters) {
    for (const segment of segments) {
      const cohost = cohostById(segment.speaker);
      for (const [place, { spoken, personal }] of segment.sentences.entries()) {
        const voiced = voices.speak({ voice: cohost.voice, spoken, personal, neededAt, signal });
        // Its failure is met when its turn comes, or never, if an earlier line fails.
        voiced.catch(() => {});
        const after = place > 0 ? 'sentence' : boundaryBefore(segment, script.at(-1));
        lines.write({ segment: script.length, after, voiced });
        neededAt += (estimateSeconds(spoken, cohost) * 1000) / FASTEST_PLAYBACK;
      }
      script.push(segment);
    }
  }
  lines.end();
}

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
export async function recordShow({ chapters, plan, voices, earlierLines = [], signal, onLine }) {
  const over = new AbortController();
  const stop = signal ? AbortSignal.any([signal, over.signal]) : over.signal;
  setMaxListeners(0, stop);
  const requested = new PassThrough({ objectMode: true, signal: stop }).on('error', () => {});
  requestLines(chapters, voices, stop, requested).catch((error) => over.abort(error));

  const lines = [];
  const pieces = [];
  let mix;
  try {
    const { music, mood } = plan;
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
