import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { toSamples } from '../audio/format.js';
import { openMp3Encoder } from '../audio/mp3.js';

const STEP = toSamples(1);

/** A whole MP3, made a second at a time so that other requests do not wait for it. */
export async function encodeMusic(samples, kilobits) {
  const encoder = await openMp3Encoder(kilobits);
  const chunks = [];
  for (let from = 0; from < samples.length; from += STEP) {
    chunks.push(encoder.encode(samples.subarray(from, from + STEP)));
    await yieldToLoop();
  }
  return Buffer.concat([...chunks, encoder.finish()]);
}
