import { readFile, writeFile } from 'node:fs/promises';

/*
 * All that we train: `tensors` by name, the `sources` that have a cue, and `centre`, the average
 * story's embedding. The file holds each tensor as signed bytes and their scale.
 */
export const WEIGHTS_FILE = new URL('weights.json', import.meta.url);
const LARGEST = 127;

function packed(_name, value) {
  if (!(value instanceof Float32Array)) return value;
  const scale = value.reduce((peak, each) => Math.max(peak, Math.abs(each)), 0) / LARGEST;
  const { buffer } = Int8Array.from(value, (each) => Math.round(each / scale));
  return { scale, bytes: Buffer.from(buffer).toString('base64') };
}

function unpacked(_name, value) {
  if (!value.bytes) return value;
  const bytes = new Int8Array(Buffer.from(value.bytes, 'base64'));
  return Float32Array.from(bytes).map((each) => each * value.scale);
}

export const readWeights = async () => JSON.parse(await readFile(WEIGHTS_FILE, 'utf8'), unpacked);
export const writeWeights = (weights) => writeFile(WEIGHTS_FILE, JSON.stringify(weights, packed));
