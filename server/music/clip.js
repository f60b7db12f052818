import { CLIP_KILOBITS, CLIP_SECONDS } from '#core/music/clips.js';
import { Refusal } from '#core/refusal.js';
import { toSamples } from '../audio/format.js';
import { faded, levelled, MUSIC_LUFS } from '../audio/level.js';
import { loudnessOf } from '../audio/loudness.js';
import { decodeMusic } from '../audio/recordings.js';
import { encodeMusic } from './encode.js';

const FADE_IN_SECONDS = 0.015;
const FADE_OUT_SECONDS = { intro: 2, sting: 0.9, outro: 1.8 };

/** Cuts, fades and levels an excerpt (`excerptSchema`), and gives the clip. */
export async function makeClip({ part, audio, from, seconds }) {
  const length = Math.min(seconds, CLIP_SECONDS[part]);
  const decoded = await decodeMusic(Buffer.from(audio, 'base64'));
  const cut = decoded.subarray(toSamples(from), toSamples(from + length));
  if (loudnessOf(cut) === -Infinity) {
    throw new Refusal('silent_audio', `The music is silent where the ${part} is.`);
  }
  const shaped = faded(cut, FADE_IN_SECONDS, Math.min(FADE_OUT_SECONDS[part], 0.4 * length));
  return (await encodeMusic(await levelled(shaped, MUSIC_LUFS), CLIP_KILOBITS)).toString('base64');
}
