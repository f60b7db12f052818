import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { makeFileOnce } from '../../models/once.js';

const holdsSamples = (bytes) => bytes > 0 && bytes % Int16Array.BYTES_PER_ELEMENT === 0;

/** The fixed lines on disk, as raw 16-bit samples. The key carries the format's version. */
export function openKeptLines(folder) {
  const pathOf = (key) => join(folder, `${key}.pcm`);

  const has = async (key) => holdsSamples((await stat(pathOf(key)).catch(() => null))?.size);

  async function read(key) {
    const bytes = await readFile(pathOf(key)).catch(() => null);
    return holdsSamples(bytes?.length) ? new Int16Array(new Uint8Array(bytes).buffer) : null;
  }

  const write = (key, samples) =>
    makeFileOnce(pathOf(key), (partial) => writeFile(partial, samples, { flush: true }), {
      isWhole: () => has(key),
    });

  return { has, read, write };
}
