import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Voiced lines on disk, as raw 16-bit samples. The key carries the format's version. */
export function openKeptLines(folder) {
  const pathOf = (key) => join(folder, `${key}.pcm`);

  async function read(key) {
    const bytes = await readFile(pathOf(key)).catch(() => null);
    if (!bytes?.length || bytes.length % 2 !== 0) return null;
    return new Int16Array(new Uint8Array(bytes).buffer);
  }

  async function write(key, samples) {
    const partial = `${pathOf(key)}.${randomUUID()}`;
    await mkdir(folder, { recursive: true });
    await writeFile(partial, samples, { flush: true });
    await rename(partial, pathOf(key));
  }

  return { read, write };
}
