import { letOthersIn } from '../concurrency/turns.js';
import { fromDecibels, scaled, toSamples } from './format.js';
import { limited } from './limiter.js';
import { loudnessOf } from './loudness.js';

/** The level of every intro, sting and outro, before the listener's volumes. */
export const MUSIC_LUFS = -15;

/** A breath or a failed take is not raised to the level of speech. */
const MOST_GAIN_DB = 30;

const TOLERANCE_DB = 0.2;
const PASSES = 3;

/**
 * Brings a clip to `lufs` under the limiter's ceiling. Limiting costs a peaky voice more loudness
 * than a smooth one, so the clip is measured again afterwards and the loss is made up.
 */
export async function levelled(samples, lufs) {
  let gainDb = 0;
  let result = samples;
  for (let pass = 0; pass < PASSES; pass++) {
    const shortfall = lufs - loudnessOf(result);
    if (pass > 0 && Math.abs(shortfall) < TOLERANCE_DB) break;
    gainDb = Math.min(gainDb + shortfall, MOST_GAIN_DB);
    await letOthersIn();
    result = limited(scaled(samples, fromDecibels(gainDb)));
  }
  return result;
}

/** Fades in over the first `riseSeconds` and out over the last `fallSeconds`. */
export function faded(samples, riseSeconds, fallSeconds) {
  const result = samples.slice();
  const curve = (share) => Math.sin((Math.PI / 2) * share) ** 2;
  const [rise, fall] = [toSamples(riseSeconds), toSamples(fallSeconds)];
  for (let i = 0; i < rise; i++) result[i] *= curve(i / rise);
  for (let i = 0; i < fall; i++) result[result.length - 1 - i] *= curve(i / fall);
  return result;
}
