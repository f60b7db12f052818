import { setMaxListeners } from 'node:events';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { toSamples } from '../../audio/format.js';
import { startMix } from '../../audio/mix.js';
import { holdsEnoughToStart, secondsIn } from '../../audio/playlist.js';
import { tagged } from '../../audio/tags.js';
import { firstWordFor, KEEP_ALIVE_MS, secondsToKeepSince } from './pace.js';
import { requestLines } from './schedule.js';

const FIRST_ATTEMPT = { lines: [], pieces: [] };
const STILL_WAITING = Symbol('still waiting');

/** More than any show has, so that no chapter's voicing waits for the mixer. */
const CHAPTERS_AHEAD = 1000;

function withLength(samples, length = samples.length) {
  if (length === samples.length) return samples;
  const fitted = new Int16Array(length);
  fitted.set(samples.subarray(0, length));
  return fitted;
}

const voicedGreetings = (lines) =>
  Promise.all(
    lines
      .filter(({ greeting }) => greeting)
      .map(async (line) => ({ ...line, samples: await line.voiced })),
  );

function tagsOf({ title, cohosts }, script, lines) {
  const starts = lines.map(({ segment, startMs }) => ({ ...script[segment].chapter, startMs }));
  return {
    title,
    artist: cohosts.map(({ name }) => name).join(' and '),
    chapters: starts.filter(({ index }, at) => index !== starts[at - 1]?.index),
  };
}

/**
 * Voices and mixes `chapters` (lists of segments) while they are still being written. Whenever the
 * stream grows, `onLine({lines, pieces})` gets every piece so far, and where each line lies:
 * `{segment, endsSegment, startMs, endMs}`, and `start` and `length` in samples. `earlier` is what
 * an interrupted attempt saved (`pieces` as lengths in seconds), which this one keeps exactly.
 */
export async function voiceScript(options) {
  const { chapters, plan, clips, voices, earlier = FIRST_ATTEMPT, signal, onLine } = options;
  const over = new AbortController();
  const stop = signal ? AbortSignal.any([signal, over.signal]) : over.signal;
  setMaxListeners(0, stop);
  const requested = Readable.from(requestLines({ chapters, plan, voices, signal: stop }), {
    highWaterMark: CHAPTERS_AHEAD,
    signal: stop,
  })
    .on('error', (error) => over.abort(error))
    .iterator();
  const [script, lines, pieces] = [[], [], []];
  const earlierEnd = toSamples(secondsIn(earlier.pieces));
  let mix;

  async function keepingAlive(work) {
    while (holdsEnoughToStart(pieces.map(({ seconds }) => seconds))) {
      // What the earlier attempt published is fixed, so nothing can be added before its end.
      if (lines.length < earlier.lines.length) break;
      const tick = sleep(KEEP_ALIVE_MS, STILL_WAITING, { signal: stop });
      if ((await Promise.race([work, tick])) !== STILL_WAITING) break;
      await mix.keepAlive({ notBefore: earlierEnd });
      await onLine({ lines, pieces });
    }
    return work;
  }

  async function add({ segment, endsSegment, voiced, release, ...line }) {
    const before = earlier.lines[lines.length];
    const samples = withLength(await keepingAlive(voiced), before?.length);
    const times = await mix.add({ ...line, samples, notBefore: before?.start ?? earlierEnd });
    release();
    lines.push({ segment, endsSegment, length: samples.length, ...times });
    await onLine({ lines, pieces });
  }

  try {
    let { value: chapter } = await requested.next();
    const greetings = await voicedGreetings(chapter.lines);
    mix = await startMix({
      music: plan.music,
      mood: plan.mood,
      clips,
      firstWord: earlier.lines[0]?.start ?? firstWordFor(plan.music, greetings),
      earlierPieces: earlier.pieces,
      secondsToKeep: secondsToKeepSince(Date.now()),
      onPiece: (piece) => void pieces.push(piece),
    });
    while (chapter) {
      script.push(...chapter.segments);
      while (chapter.lines.length > 0) await add(chapter.lines.shift());
      ({ value: chapter } = await keepingAlive(requested.next()));
    }
    const audio = await mix.finish({ notBefore: earlierEnd });
    return { lines, pieces, ...audio, mp3: tagged(audio, tagsOf(plan, script, lines)) };
  } catch (error) {
    mix?.cancel();
    throw stop.aborted ? stop.reason : error;
  } finally {
    over.abort();
  }
}
