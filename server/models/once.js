import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';

const LOCK = {
  realpath: false,
  stale: 20_000,
  // A laptop that slept loses its lock. That is no reason to crash: the rename is still atomic.
  onCompromised: () => {},
};

// The library's own retries would also wait out errors that never pass, such as a read-only folder.
async function waitForLock(path) {
  for (;;) {
    try {
      return await lockfile.lock(path, LOCK);
    } catch (error) {
      if (error.code !== 'ELOCKED') throw error;
      await sleep(100);
    }
  }
}

/**
 * Makes the file or folder `path` unless it `isWhole`, which by default is to exist.
 * `make(partialPath)` runs in one process at a time, the others wait for it, and the result appears
 * under its name only when it is finished.
 */
export async function makeFileOnce(path, make, { isWhole = existsSync } = {}) {
  if (await isWhole(path)) return path;
  await mkdir(dirname(path), { recursive: true });
  const release = await waitForLock(path);
  try {
    if (await isWhole(path)) return path;
    await make(`${path}.partial`);
    await rm(path, { recursive: true, force: true });
    await rename(`${path}.partial`, path);
    return path;
  } finally {
    await release().catch(() => {});
  }
}
