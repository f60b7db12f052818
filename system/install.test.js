import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { launchBrowser, openApp } from './testing/browser.js';
import { DECODED_RATE, decode } from './testing/briefings.js';
import { scratchFolder, startServer } from './testing/server.js';
import { finishOnboarding } from './testing/steps.js';

const ROOT = join(import.meta.dirname, '..');

// The same settings as the README's install line, and none of the checkout's.
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^npm_/.test(name))),
  ONNXRUNTIME_NODE_INSTALL_CUDA: 'skip',
};
const run = (cwd, command, ...args) =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });

test('installed from its package outside the checkout, brief and serve work', async (t) => {
  const folder = scratchFolder();
  const tarball = run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder).trim();
  run(folder, 'npm', 'install', '--prefix', folder, '--prefer-offline', `./${tarball}`);
  const cli = join(folder, 'node_modules/.bin/portfolio-podcast');

  writeFileSync(join(folder, 'holdings.csv'), 'symbol,quantity,avgCost\nAAPL,10,100\n');
  assert.match(run(folder, cli, 'brief', 'holdings.csv', '--length', 'short'), /Apple \(AAPL\)/);
  assert.ok(decode(join(folder, 'briefing.mp3')).length > 20 * DECODED_RATE);

  const server = await startServer({ cli, env: { VOICE_PROCESSES: '1', WEB_DIR: '' } });
  t.after(server.kill);
  const browser = await launchBrowser();
  t.after(() => browser.close());
  await finishOnboarding((await openApp(browser, server.url)).page);
  assert.equal((await fetch(`${server.url}/health`)).status, 200);
});
