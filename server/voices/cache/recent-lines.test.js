import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, readFile, readlink } from 'node:fs/promises';
import { join } from 'node:path';
import test from 'node:test';
import { scratchFolder } from '../../testing/folders.js';
import { openRecentLines } from './recent-lines.js';

const OPEN_FILES = '/proc/self/fd';
const samplesOf = (n) => new Int16Array(20 + ((7 * n) % 60)).fill(n);

async function afterFiftyLines(t, folder) {
  const recent = await openRecentLines(folder, 1000);
  t.after(recent.close);
  for (let n = 1; n <= 50; n++) await recent.write(n, samplesOf(n));
  return recent;
}

test('the newest lines overwrite the oldest, and none comes back changed', async (t) => {
  const recent = await afterFiftyLines(t, scratchFolder());
  for (let n = 50, bytes = 0; n > 0; n--) {
    bytes += samplesOf(n).byteLength;
    const samples = await recent.read(n);
    if (bytes > 1000) assert.equal(samples, null);
    else if (samples || bytes < 800) assert.deepEqual(samples, samplesOf(n));
  }
});

test('a folder that cannot be written does not cost the cache', async (t) => {
  const recent = await afterFiftyLines(t, import.meta.filename);
  assert.deepEqual(await recent.read(50), samplesOf(50));
});

const onLinux = { skip: !existsSync(OPEN_FILES) && `needs ${OPEN_FILES}` };

test(
  'the file has no name, keeps to its size and holds no audio in the clear',
  onLinux,
  async (t) => {
    const folder = scratchFolder();
    await afterFiftyLines(t, folder);
    assert.deepEqual(await readdir(folder), []);
    const links = (await readdir(OPEN_FILES)).map((name) => join(OPEN_FILES, name));
    const targets = await Promise.all(links.map((link) => readlink(link).catch(() => '')));
    const bytes = await readFile(links[targets.findIndex((target) => target.startsWith(folder))]);
    assert.ok(bytes.length > 800 && bytes.length <= 1000);
    assert.ok(!bytes.includes(Buffer.from(samplesOf(50).buffer, 0, 8)));
  },
);
