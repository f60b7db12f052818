import { CLIP_SECONDS } from '#core/music/clips.js';
import { fromDecibels, scaled, toSamples } from '../server/audio/format.js';
import { faded, levelled, MUSIC_LUFS } from '../server/audio/level.js';
import { limited } from '../server/audio/limiter.js';
import { loudnessOf } from '../server/audio/loudness.js';
import { arrange } from './arrange.js';
import { perform } from './perform.js';

/** The level of a bed's loudest three seconds, which `gainsFor` then takes far under speech. */
const BED_LUFS = -20;

/** The ear hardly counts bass, and a meter without weighting does, so take the higher reading. */
function loudestStretch(loop) {
  const window = toSamples(3);
  const twice = Float32Array.from([...loop, ...loop]);
  let loudest = -Infinity;
  for (let from = 0; from < loop.length; from += toSamples(0.25)) {
    const stretch = twice.subarray(from, from + window);
    const power = stretch.reduce((sum, sample) => sum + sample * sample, 0) / window;
    loudest = Math.max(loudest, loudnessOf(stretch), 10 * Math.log10(power));
  }
  return loudest;
}

/** What rings on after the last bar is laid over the first, so the loop has no seam. */
function looped(samples, length) {
  const loop = samples.slice(0, length);
  samples.subarray(length).forEach((sample, i) => (loop[i] += sample));
  // The limiter hears the loop on either side, so its gain has no seam either.
  const thrice = Float32Array.from([...loop, ...loop, ...loop]);
  const gain = fromDecibels(BED_LUFS - loudestStretch(loop));
  return limited(scaled(thrice, gain)).subarray(length, 2 * length);
}

/** One `{reading, part, lead, drums}` of a score, played, faded and levelled. */
export async function master(soundFont, score, variant) {
  const { part } = variant;
  const { brightestHertz } = score;
  const arrangement = arrange(score, variant);
  const [seconds, fadeSeconds] = {
    intro: [arrangement.seconds + 0.6, 1.2],
    bed: [arrangement.seconds + 5, 1],
    sting: [CLIP_SECONDS.sting, 0.9],
    outro: [CLIP_SECONDS.outro, 1.2],
  }[part];
  const played = await perform(soundFont, arrangement.tracks, { seconds, brightestHertz });
  const samples = faded(played, 0.002, fadeSeconds);
  if (part === 'bed') return looped(samples, toSamples(arrangement.seconds));
  return levelled(samples, MUSIC_LUFS);
}
