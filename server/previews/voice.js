import { PAUSE_SECONDS } from '#core/pauses.js';
import { scaled, toSamples } from '../audio/format.js';
import { levelled } from '../audio/level.js';
import { openMp3Encoder } from '../audio/mp3.js';

const KILOBITS = 64;
const LUFS = -16;

/** An MP3 of `lines`, each `{voice, spoken}`. They are the listener's own, so none is cached. */
export async function voicePreview(voices, lines, signal) {
  const startBy = Date.now();
  const voiced = await Promise.all(
    lines.map((line) => voices.speak({ ...line, personal: true, startBy, signal })),
  );
  const encoder = await openMp3Encoder(KILOBITS);
  const pause = new Float32Array(toSamples(PAUSE_SECONDS.remark));
  const parts = [];
  for (const samples of voiced) {
    const speech = await levelled(scaled(samples, 2 ** -15), LUFS);
    parts.push(encoder.encode(speech), encoder.encode(pause));
  }
  return Buffer.concat([...parts, encoder.finish()]);
}
