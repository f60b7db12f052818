import { PAUSE_SECONDS } from '#core/pauses.js';
import { joined, scaled, toSamples } from '../audio/format.js';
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
  const pause = new Float32Array(toSamples(PAUSE_SECONDS.remark));
  const clips = await Promise.all(voiced.map((each) => levelled(scaled(each, 2 ** -15), LUFS)));
  return encodeMusic(joined(clips.flatMap((clip) => [clip, pause])), KILOBITS);
}
