import trackBeats from '@audio/beat-track';
import { CLIP_KILOBITS } from '#core/music/clips.js';
import { WAVEFORM_BARS_PER_SECOND } from '#core/music/cuts.js';
import { MUSIC_FILE } from '#core/music/file.js';
import { Refusal } from '#core/refusal.js';
import { fromDecibels, SAMPLE_RATE, scaled } from '../audio/format.js';
import { limited } from '../audio/limiter.js';
import { loudnessOf } from '../audio/loudness.js';
import { encodeMusic } from './encode.js';
import { propose } from './propose.js';
import { waveformOf } from './waveform.js';

/** Quiet and loud files are treated alike from here on, with room left for their peaks. */
const TRACK_LUFS = -20;

const AUDIBLE = fromDecibels(-40);

/** Many files end in seconds of silence, which would be the whole of an outro. */
const withoutSilentEnd = (samples) =>
  samples.subarray(0, samples.findLastIndex((sample) => Math.abs(sample) > AUDIBLE) + 1);

/**
 * The time of each beat. Music with no pulse gets a steady one all the same. With frames of this
 * size a beat reads about 15 ms early, so a cut there keeps its attack whole.
 */
function beatsOf(samples) {
  const { beats } = trackBeats(samples, { fs: SAMPLE_RATE, frameSize: 1024, hopSize: 256 });
  return Array.from(beats, (time) => Number(time.toFixed(3)));
}

/** Decoded music as a track (`trackSchema`). */
export async function trackOf(decoded) {
  const loudness = loudnessOf(decoded);
  if (loudness === -Infinity) throw new Refusal('silent_audio', 'This file is silent.');
  const samples = withoutSilentEnd(limited(scaled(decoded, fromDecibels(TRACK_LUFS - loudness))));
  const seconds = samples.length / SAMPLE_RATE;
  if (seconds < MUSIC_FILE.leastSeconds) {
    throw new Refusal('too_short', `This music lasts under ${MUSIC_FILE.leastSeconds} seconds.`);
  }
  const beats = beatsOf(samples);
  return {
    seconds,
    beats,
    waveform: waveformOf(samples, Math.round(seconds * WAVEFORM_BARS_PER_SECOND)),
    proposal: propose(samples, { beats, seconds }),
    audio: (await encodeMusic(samples, CLIP_KILOBITS)).toString('base64'),
  };
}
