import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sha256Of } from './checksum.js';
import { startModelProcess } from './model-process.js';
import { makeFileOnce } from './once.js';
import { modelUnavailable } from './platform.js';

const CHECKSUMS = 'SHA256SUMS';
const PATIENCE_MS = 300_000;

function checksumsOf(folder) {
  const names = readdirSync(folder).filter((name) => name !== CHECKSUMS && name[0] !== '.');
  const lineFor = (name) => `${sha256Of(join(folder, name))}  ${name}\n`;
  return names.sort().map(lineFor).join('');
}

function isWhole(folder) {
  try {
    return readFileSync(join(folder, CHECKSUMS), 'utf8') === checksumsOf(folder);
  } catch {
    return false;
  }
}

/** A folder of files derived from a model. `fill(emptyFolder)` runs if any is missing or damaged. */
export function ensureDerivedFolder(folder, fill) {
  async function make(partial) {
    await rm(partial, { recursive: true, force: true });
    await mkdir(partial);
    await fill(partial);
    await writeFile(join(partial, CHECKSUMS), checksumsOf(partial));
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
