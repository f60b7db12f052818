import { constants } from 'node:fs';
import {
  access,
  copyFile,
  readFile,
  realpath,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { readMemory } from '#core/briefing/memory.js';
import { Refusal } from '#core/refusal.js';
import { printable } from './printable.js';

const statOf = (path) => stat(path).catch(() => null);
const cannotWrite = (path, why) => new Refusal('bad_output', `Cannot write ${path}: ${why}.`);

/** Refuses before any work is done. `others` are the files not to overwrite, by what they are. */
export async function checkWritable(path, others) {
  for (const [name, other] of Object.entries(others)) {
    if (other && resolve(path) === resolve(other))
      throw cannotWrite(path, `it is the ${name} file`);
  }
  if ((await statOf(path))?.isDirectory()) throw cannotWrite(path, 'it is a folder');
  await access(dirname(path), constants.W_OK).catch(() => {
    throw cannotWrite(path, 'its folder is missing or read-only');
  });
}

async function writeThenRename(path, content) {
  const target = await realpath(path).catch(() => path);
  const partial = `${target}.${process.pid}.partial`;
  try {
    await writeFile(partial, content, { flush: true, mode: (await statOf(target))?.mode });
    await rename(partial, target);
  } finally {
    await rm(partial, { force: true });
  }
}

/** An earlier file stays until the new one is whole. A device or a pipe is never replaced. */
export async function replaceFile(path, content) {
  const write = (await statOf(path))?.isFile() === false ? writeFile : writeThenRename;
  await write(path, content).catch(({ code, message }) => {
    throw cannotWrite(path, code === 'ENOSPC' ? 'the disk is full' : message);
  });
}

export const writeMemoryFile = (path, memory) => replaceFile(path, `${JSON.stringify(memory)}\n`);

/** A file that is no memory does not fail the briefing, and is kept in case it was named by mistake. */
export async function readMemoryFile(path) {
  if (!(await statOf(path))?.size) return readMemory();
  const saved = await readFile(path, 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  const memory = readMemory(saved);
  if (JSON.stringify(memory) !== JSON.stringify(saved)) {
    await copyFile(path, `${path}.damaged`);
    console.error(
      printable(`${path} is not a memory that can be read whole. A copy is ${path}.damaged.`),
    );
  }
  return memory;
}
