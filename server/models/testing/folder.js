import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** An empty folder that lasts as long as the test `t`. */
export async function newFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'models-'));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
}
