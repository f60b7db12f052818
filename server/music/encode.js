import { ENCODE_STEP, openMp3Encoder } from '../audio/mp3.js';
import { letOthersIn } from '../concurrency/turns.js';

/** A whole MP3, made a little at a time so that other requests do not wait for it. */
export async function encodeMusic(samples, kilobits) {
  const encoder = await openMp3Encoder(kilobits);
  const chunks = [];
  for (let from = 0; from < samples.length; from += ENCODE_STEP) {
    chunks.push(encoder.encode(samples.subarray(from, from + ENCODE_STEP)));
    await letOthersIn();
  }
  return Buffer.concat([...chunks, encoder.finish()]);
}
