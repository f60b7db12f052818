import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { MPEGDecoder } from 'mpg123-decoder';
import { createEncoder } from 'wasm-media-encoders';
import { CODEC_DELAY, FILE_RATE, SAMPLE_RATE } from './format.js';

const DECODE_STEP_BYTES = 16_384;

// Compiled once: a new encoder is then ready in a few milliseconds, with code that is already hot.
const lame = await WebAssembly.compile(
  await readFile(createRequire(import.meta.url).resolve('wasm-media-encoders/wasm/mp3')),
);

/** A constant-bitrate encoder. Both calls return the next bytes of the file. */
export async function openMp3Encoder(kilobits, outputSampleRate = FILE_RATE) {
  const encoder = await createEncoder('audio/mpeg', lame);
  encoder.configure({
    channels: 1,
    sampleRate: SAMPLE_RATE,
    outputSampleRate,
    bitrate: kilobits,
  });
  return {
    encode: (samples) => Buffer.from(encoder.encode([samples])),
    finish: () => Buffer.from(encoder.finalize()),
  };
}

/** The samples of an MP3 from `openMp3Encoder`, at its own rate and without the codec's delay. */
export async function decodeMp3(bytes) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const chunks = [];
  for (let from = 0; from < bytes.length; from += DECODE_STEP_BYTES) {
    const [mono] = decoder.decode(bytes.subarray(from, from + DECODE_STEP_BYTES)).channelData;
    chunks.push(new Uint8Array(mono.buffer, mono.byteOffset, mono.byteLength));
    await yieldToLoop();
  }
  decoder.free();
  const { buffer, byteOffset, length } = Buffer.concat(chunks);
  return new Float32Array(buffer, byteOffset, length / 4).subarray(CODEC_DELAY);
}
