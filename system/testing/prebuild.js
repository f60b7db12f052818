import { execFile } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { scratchFolder } from './server.js';

const ROOT = join(import.meta.dirname, '../..');
const APP = join(ROOT, 'app');
const GENERATED = /^(dist|ios|android|\.expo)$/;

export const runExpo = (args, { cwd = APP, env }) =>
  promisify(execFile)(join(ROOT, 'node_modules/.bin/expo'), args, {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });

/** Runs `expo prebuild` on a copy of the app, and returns the folder that holds ios/ and android/. */
export async function prebuild(env) {
  const copy = scratchFolder();
  const folder = join(copy, 'app');
  cpSync(APP, folder, { recursive: true, filter: (path) => !GENERATED.test(relative(APP, path)) });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { cwd: folder, env });
  return folder;
}
