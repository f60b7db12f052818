import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const STYLE_SIZE = 256;
const FOLDER = join(createRequire(import.meta.url).resolve('kokoro-js'), '../../voices');

/** A voice's file holds one style for each length of input, counted in phonemes. */
async function readOwnStyle(voiceId, phonemeCount) {
  const file = await readFile(join(FOLDER, `${voiceId}.bin`)).catch(() => null);
  if (!file || !/^[ab][fm]_/.test(voiceId))
    throw new Error(`There is no English voice "${voiceId}".`);
  const offset = file.byteOffset + phonemeCount * STYLE_SIZE * Float32Array.BYTES_PER_ELEMENT;
  return new Float32Array(file.buffer, offset, STYLE_SIZE).slice();
}

/** A voice is `{id, speed, blend?: {id, weight}}`, where `weight` is the second voice's share. */
export async function readStyle({ id, blend }, phonemeCount) {
  const style = await readOwnStyle(id, phonemeCount);
  if (!blend) return style;
  const second = await readOwnStyle(blend.id, phonemeCount);
  return style.map((value, i) => (1 - blend.weight) * value + blend.weight * second[i]);
}
