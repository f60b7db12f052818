import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';

/** Reads through one buffer, since a stream's would add tens of megabytes to the server's memory. */
export async function sha256Of(path) {
  const hash = createHash('sha256');
  const buffer = Buffer.alloc(1 << 20);
  const file = await open(path);
  try {
    for (;;) {
      const { bytesRead } = await file.read(buffer);
      if (bytesRead === 0) return hash.digest('hex');
      hash.update(buffer.subarray(0, bytesRead));
    }
  } finally {
    await file.close();
  }
}
