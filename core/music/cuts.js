import { z } from 'zod';
import { audioSchema, CLIP_PARTS, CLIP_SECONDS, FRAME } from './clips.js';

export const WAVEFORM_BARS_PER_SECOND = 10;

/** An MP3 frame cannot be decoded without the few before it. */
const SPARE_FRAMES = 4;

/** A listener's music as the server read it: all that is needed to cut clips from it. */
export const trackSchema = z.object({
  seconds: z.number(),
  beats: z.array(z.number()).describe('The time of each beat, in seconds'),
  waveform: z.array(z.number()).describe(`Heights to 100, ${WAVEFORM_BARS_PER_SECOND} a second`),
  proposal: z.record(z.enum(CLIP_PARTS), z.int()).describe('The beat on which each part starts'),
  audio: z.string().describe("The whole of the music, in a clip's form"),
});

/** Enough of a track's audio to make one clip: `seconds` of it, `from` that far in. */
export const excerptSchema = z.object({
  part: z.enum(CLIP_PARTS),
  audio: audioSchema(CLIP_SECONDS.intro),
  from: z.number().min(0).max(1),
  seconds: z.number().positive().max(CLIP_SECONDS.intro),
});

/** The last beat that leaves `part` at least half of its length. */
export function lastBeatFor({ beats, seconds }, part) {
  const latest = seconds - CLIP_SECONDS[part] / 2;
  return Math.max(1, beats.filter((time) => time <= latest).length) - 1;
}

export function nearestBeat({ beats }, time) {
  const distances = beats.map((beat) => Math.abs(beat - time));
  return distances.indexOf(Math.min(...distances));
}

/** `{start, end}` of `part` from the beat numbered `beat`, to a later beat or the music's end. */
export function cutAt({ beats, seconds }, part, beat) {
  const start = beats[beat];
  const latest = start + CLIP_SECONDS[part];
  return { start, end: [...beats, seconds].findLast((time) => time < latest) };
}

export function excerptFor(track, part, beat) {
  const { start, end } = cutAt(track, part, beat);
  const firstFrame = Math.max(0, Math.floor(start / FRAME.seconds) - SPARE_FRAMES);
  const lastFrame = Math.ceil(end / FRAME.seconds) + SPARE_FRAMES;
  return {
    part,
    audio: track.audio.slice(firstFrame * FRAME.characters, lastFrame * FRAME.characters),
    from: start - firstFrame * FRAME.seconds,
    seconds: end - start,
  };
}

/** The waveform from `start` to `end` as `count` bars. A bar outside the music is null. */
export function heightsOf({ waveform }, { start, end }, count) {
  const edge = (bar) => (start + (bar * (end - start)) / count) * WAVEFORM_BARS_PER_SECOND;
  return Array.from({ length: count }, (_, bar) => {
    const from = Math.round(edge(bar));
    if (from < 0 || from >= waveform.length) return null;
    const heights = waveform.slice(from, Math.max(from + 1, Math.round(edge(bar + 1))));
    return Math.round(heights.reduce((sum, height) => sum + height) / heights.length);
  });
}
