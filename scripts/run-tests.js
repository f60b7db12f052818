// Node 20 takes no globs and later versions take no folders, so the test files are listed here.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

const HUNG_AFTER_MS = 20 * 60_000;

const { values, positionals } = parseArgs({
  options: { serial: { type: 'boolean' } },
  allowPositionals: true,
});
const files = positionals.flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join(folder, name)),
);
const flags = [
  '--test',
  '--test-reporter=spec',
  `--test-timeout=${HUNG_AFTER_MS}`,
  ...(values.serial ? ['--test-concurrency=1'] : []),
];
process.exitCode =
  spawnSync(process.execPath, [...flags, ...files], { stdio: 'inherit' }).status ?? 1;
