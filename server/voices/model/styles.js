import { readFile } from 'node:fs/promises';

const STYLE_SIZE = 256;
// Filled by scripts/copy-voices.js.
const FOLDER = new URL('../styles/', import.meta.url);

/** A voice's file holds one style for each length of input, counted in phonemes. */
async function readOwnStyle(voiceId, phonemeCount) {
  const isEnglish = /^[ab][fm]_\w+$/.test(voiceId);
  const file = isEnglish && (await readFile(new URL(`${voiceId}.bin`, FOLDER)).catch(() => null));
  if (!file) throw new Error(`There is no English voice "${voiceId}".`);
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
