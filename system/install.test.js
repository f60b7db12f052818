import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { DECODED_RATE, decode } from './testing/briefings.js';
import { scratchFolder, startServer } from './testing/server.js';

const ROOT = join(import.meta.dirname, '..');
const MOST_MB = 500;

// The README's setting and none of the checkout's. A compiler would fail.
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^npm_/.test(name))),
  ONNXRUNTIME_NODE_INSTALL_CUDA: 'skip',
  CC: 'false',
  CXX: 'false',
  npm_config_better_sqlite3_local_prebuilds: folderWithSqliteBinary(),
};
const run = (cwd, command, ...args) =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });

/** The checkout's own build stands in for the one that better-sqlite3 downloads. */
function folderWithSqliteBinary() {
  const { version } = createRequire(import.meta.url)('better-sqlite3/package.json');
  const { platform, arch, versions } = process;
  const name = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  const folder = scratchFolder();
  execFileSync('tar', ['czf', join(folder, name), 'build/Release/better_sqlite3.node'], {
    cwd: join(ROOT, 'node_modules/better-sqlite3'),
  });
  return folder;
}

async function assertInstalls(t, source) {
  const prefix = scratchFolder();
  const options = ['--global', '--install-links', '--prefer-offline', '--prefix', prefix];
  run(prefix, 'npm', 'install', ...options, source);

  const installed = join(prefix, 'lib/node_modules/portfolio-podcast');
  const megabytes = Math.round((parseInt(run(installed, 'du', '-sk')) * 1024) / 1e6);
  t.diagnostic(`${megabytes} MB installed`);
  assert.ok(megabytes < MOST_MB, `${megabytes} MB`);
  assert.ok(!existsSync(join(installed, 'node_modules/kokoro-js')));
  const isTestFile = (path) => !path.includes('node_modules') && /\btest(ing)?\b/.test(path);
  assert.deepEqual(readdirSync(installed, { recursive: true }).filter(isTestFile), []);

  const cli = join(prefix, 'bin/portfolio-podcast');
  writeFileSync(join(prefix, 'holdings.csv'), 'symbol,quantity,avgCost\nAAPL,10,100\n');
  assert.match(run(prefix, cli, 'brief', 'holdings.csv', '--length', 'short'), /Apple \(AAPL\)/);
  assert.ok(decode(join(prefix, 'briefing.mp3')).length > 10 * DECODED_RATE);

  const server = await startServer({ cli, env: { VOICE_PROCESSES: '1', WEB_DIR: '' } });
  t.after(server.kill);
  assert.equal((await fetch(`${server.url}/health`)).status, 200);
  const [, script] = (await (await fetch(server.url)).text()).match(/<script src="([^"]+)"/);
  const { headers } = await fetch(new URL(script, server.url), { method: 'HEAD' });
  assert.match(headers.get('content-type'), /javascript/);
}

test('installed from its package, with no compiler, brief and serve work', (t) => {
  const folder = scratchFolder();
  const tarball = run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder).trim();
  return assertInstalls(t, join(folder, tarball));
});

test(
  'and so they do from a git URL',
  { skip: !existsSync(join(ROOT, '.git')) && 'needs a git checkout' },
  (t) => assertInstalls(t, `git+file://${ROOT}`),
);
