import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sha256Of } from './checksum.js';
import { startModelProcess } from './model-process.js';
import { makeFileOnce } from './once.js';
import { modelUnavailable } from './platform.js';

const CHECKSUMS = 'SHA256SUMS';
const PATIENCE_MS = 300_000;

async function checksumsOf(folder) {
  const names = (await readdir(folder)).filter((name) => name !== CHECKSUMS && name[0] !== '.');
  const lineFor = async (name) => `${await sha256Of(join(folder, name))}  ${name}\n`;
  return (await Promise.all(names.sort().map(lineFor))).join('');
}

const isWhole = (folder) =>
  Promise.all([readFile(join(folder, CHECKSUMS), 'utf8'), checksumsOf(folder)]).then(
    ([recorded, found]) => recorded === found,
    () => false,
  );

/** A folder of files derived from a model. `fill(emptyFolder)` runs if any is missing or damaged. */
export function ensureDerivedFolder(folder, fill) {
  async function make(partial) {
    await rm(partial, { recursive: true, force: true });
    await mkdir(partial);
    await fill(partial);
    await writeFile(join(partial, CHECKSUMS), await checksumsOf(partial));
  }
  return makeFileOnce(folder, make, { isWhole }).catch((error) => {
    throw modelUnavailable(`Could not write ${folder}: ${error.message}`);
  });
}

/** In a process of its own, so that no lasting one keeps the memory that it takes. */
export function deriveInChild(script, derive) {
  const child = startModelProcess(script);
  return child.ask({ derive }, PATIENCE_MS).finally(child.stop);
}
