import { PAUSE_SECONDS } from '#core/pauses.js';
import { scaled, toSamples } from '../audio/format.js';
import { levelled } from '../audio/level.js';
import { encodeMusic } from '../music/encode.js';

const KILOBITS = 64;
const LUFS = -16;

/** An MP3 of `lines`, each `{voice, spoken}`. They are the listener's own, so none is cached. */
export async function voicePreview(voices, lines, signal) {
  const startBy = Date.now();
  const voiced = await Promise.all(
    lines.map((line) => voices.speak({ ...line, personal: true, startBy, signal })),
  );
  const pause = toSamples(PAUSE_SECONDS.remark);
  const whole = new Float32Array(voiced.reduce((sum, { length }) => sum + length + pause, 0));
  let at = 0;
  for (const samples of voiced) {
    whole.set(await levelled(scaled(samples, 2 ** -15), LUFS), at);
    at += samples.length + pause;
  }
  return encodeMusic(whole, KILOBITS);
}
