import assert from 'node:assert/strict';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import test from 'node:test';
import { ensureDerivedFolder } from './derived.js';
import { scratchFolder } from '../testing/folders.js';

for (const [fault, damage] of [
  ['has one byte changed', (path) => writeFile(path, 'weighty')],
  ['is cut short', (path) => writeFile(path, 'wei')],
  ['is missing', (path) => rm(path)],
]) {
  test(`a derived file is made once, and again when it ${fault}`, async (t) => {
    const folder = join(scratchFolder(), 'parts');
    const fill = t.mock.fn((into) => writeFile(join(into, 'model.bin'), 'weights'));
    await Promise.all([1, 2].map(() => ensureDerivedFolder(folder, fill)));
    await ensureDerivedFolder(folder, fill);
    assert.equal(fill.mock.callCount(), 1);

    await damage(join(folder, 'model.bin'));
    await ensureDerivedFolder(folder, fill);
    assert.equal(await readFile(join(folder, 'model.bin'), 'utf8'), 'weights');
  });
}

test('a folder that cannot be written is named', async () => {
  const folder = join(import.meta.filename, 'parts');
  await assert.rejects(ensureDerivedFolder(folder, assert.fail), ({ message }) =>
    message.startsWith(`Could not write ${folder}`),
  );
});
