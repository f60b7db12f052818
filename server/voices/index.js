import { join } from 'node:path';
import { defaultModelsDir } from '../models/folder.js';
import { processesThatFit } from './pool/host.js';
import { openKeptLines } from './cache/kept-lines.js';
import { KOKORO } from './model/kokoro.js';
import { openLines } from './cache/lines.js';
import { openRecentLines } from './cache/recent-lines.js';
import { openPool } from './pool/pool.js';
import { CHILD, prepareVoices } from './model/prepare.js';

// Raise this with any change to how a line sounds, so that lines kept on disk are voiced again.
const SOUND_VERSION = 4;

/**
 * `speak({voice, spoken, personal, startBy, signal})` gives trimmed 24 kHz mono samples; the line
 * that must start soonest goes first. `keep(lines)` voices lines ahead and keeps them on disk.
 */
export async function openVoices({
  modelsDir = defaultModelsDir(),
  processes = processesThatFit(),
  onProgress,
  log,
} = {}) {
  const load = await prepareVoices({ modelsDir, onProgress });
  const pool = await openPool({ size: processes, script: CHILD, load, log });
  const recent = await openRecentLines(modelsDir);
  const { speak, keep } = openLines({
    run: pool.run,
    kept: openKeptLines(join(modelsDir, 'lines')),
    recent,
    edition: [KOKORO.revision, SOUND_VERSION],
    log,
  });
  return { processes, speak, keep, pids: pool.pids, close: () => pool.close().then(recent.close) };
}

export const openVoicesFor = ({ config, onProgress, log }) =>
  openVoices({ modelsDir: config.modelsDir, processes: config.voiceProcesses, onProgress, log });
