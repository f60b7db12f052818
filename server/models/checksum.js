import { createHash } from 'node:crypto';
import { closeSync, openSync, readSync } from 'node:fs';

/**
 * Reads through one buffer, since a stream's would add tens of megabytes to the server's memory. It
 * blocks, since at a start each read would otherwise wait for the loading of many modules.
 */
export function sha256Of(path) {
  const hash = createHash('sha256');
  const buffer = Buffer.alloc(1 << 20);
  const file = openSync(path);
  try {
    for (let bytes; (bytes = readSync(file, buffer)) > 0;) hash.update(buffer.subarray(0, bytes));
    return hash.digest('hex');
  } finally {
    closeSync(file);
  }
}
