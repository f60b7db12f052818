import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { MPEGDecoder } from 'mpg123-decoder';
import { createEncoder } from 'wasm-media-encoders';
import { letOthersIn } from '../concurrency/turns.js';
import { CODEC_DELAY, FILE_RATE, joined, SAMPLE_RATE } from './format.js';

/** How much is coded between two turns of the event loop. */
export const ENCODE_STEP = SAMPLE_RATE / 8;
const DECODE_STEP_BYTES = 16_384;

// Compiled once: a new encoder is then ready in a few milliseconds, with code that is already hot.
const lame = await WebAssembly.compile(
  await readFile(createRequire(import.meta.url).resolve('wasm-media-encoders/wasm/mp3')),
);

// Each takes a memory of its own, which only a full collection frees, so they are used again.
const idleEncoders = [];

/** A constant-bitrate encoder. Both calls return the next bytes of the file. */
export async function openMp3Encoder(kilobits, outputSampleRate = FILE_RATE) {
  const encoder = idleEncoders.pop() ?? (await createEncoder('audio/mpeg', lame));
  encoder.configure({
    channels: 1,
    sampleRate: SAMPLE_RATE,
    outputSampleRate,
    bitrate: kilobits,
  });
  return {
    encode: (samples) => Buffer.from(encoder.encode([samples])),
    finish() {
      idleEncoders.push(encoder);
      return Buffer.from(encoder.finalize());
    },
  };
}

/** The samples of an MP3 from `openMp3Encoder`, at its own rate and without the codec's delay. */
export async function decodeMp3(bytes) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const chunks = [];
  for (let from = 0; from < bytes.length; from += DECODE_STEP_BYTES) {
    chunks.push(decoder.decode(bytes.subarray(from, from + DECODE_STEP_BYTES)).channelData[0]);
    await letOthersIn();
  }
  decoder.free();
  return joined(chunks).subarray(CODEC_DELAY);
}
