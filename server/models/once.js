import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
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
 * Makes `path` unless it exists. `make(partialPath)` runs in one process at a time, the others
 * wait for it, and the file appears under its name only when whole.
 */
export async function makeFileOnce(path, make) {
  if (existsSync(path)) return path;
  await mkdir(dirname(path), { recursive: true });
  const release = await waitForLock(path);
  try {
    if (existsSync(path)) return path;
    await make(`${path}.partial`);
    await rename(`${path}.partial`, path);
    return path;
  } finally {
    await release().catch(() => {});
  }
}
