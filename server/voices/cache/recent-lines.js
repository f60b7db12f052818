import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { letOthersIn } from '../../concurrency/turns.js';

// Nearly six hours of speech.
const CAPACITY_BYTES = 1e9;
const CIPHER = 'aes-256-gcm';

async function openNamelessFile(folder) {
  const path = join(folder, randomUUID());
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}

/**
 * The lines voiced most recently, on disk, where the newest overwrite the oldest. Even public lines
 * show what someone follows, so the file has no name, goes with the process, and is encrypted with
 * a key that is never stored.
 */
export async function openRecentLines(folder, capacity = CAPACITY_BYTES) {
  // The temporary folder comes second, since it is often in memory.
  const file = await openNamelessFile(folder).catch(() => openNamelessFile(tmpdir()));
  const secret = randomBytes(32);
  const entries = new Map();
  // Positions count all bytes ever written, and wrap around only on the way to the file.
  let end = 0;

  function makeRoom(length) {
    const rest = capacity - (end % capacity);
    end += length + (length > rest ? rest : 0);
    for (const [key, { position }] of entries) {
      if (position >= end - capacity) break;
      entries.delete(key);
    }
    return end - length;
  }

  async function write(key, samples) {
    const length = samples.byteLength;
    if (length > capacity) return;
    const nonce = randomBytes(12);
    const cipher = createCipheriv(CIPHER, secret, nonce);
    const sealed = [cipher.update(samples), cipher.final()];
    const position = makeRoom(length);
    entries.delete(key);
    entries.set(key, { position, length, nonce, tag: cipher.getAuthTag() });
    await file.writev(sealed, position % capacity);
  }

  async function unseal({ position, length, nonce, tag }) {
    const bytes = new Uint8Array(length);
    await file.read(bytes, { position: position % capacity });
    await letOthersIn();
    const decipher = createDecipheriv(CIPHER, secret, nonce).setAuthTag(tag);
    bytes.set(decipher.update(bytes));
    decipher.final();
    return new Int16Array(bytes.buffer);
  }

  // A line that was overwritten meanwhile, or that a full disk cut short, fails its tag.
  const read = async (key) =>
    entries.has(key) ? unseal(entries.get(key)).catch(() => null) : null;

  return { read, write, close: () => file.close() };
}
