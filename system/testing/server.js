import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { scratchFolder } from '../../server/testing/folders.js';

export { scratchFolder };

export const CLI = join(import.meta.dirname, '../../server/cli/main.js');

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs the command line in a child process. `prefix` goes before it, such as a `taskset`. */
function launch(args, { env, prefix = [], cli = CLI }) {
  const [command, ...rest] = [...prefix, process.execPath, cli, ...args];
  const child = spawn(command, rest, { env: { ...process.env, LOG_LEVEL: 'info', ...env } });
  const exited = once(child, 'exit').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  process.once('exit', () => child.kill('SIGKILL'));

  const printed = (pattern) =>
    new Promise((resolve, reject) => {
      const check = () => pattern.test(output) && resolve(output.match(pattern));
      child.stdout.on('data', check);
      check();
      exited.then((code) => reject(new Error(`${args[0]} ended with ${code}:\n${output}`)));
    });
  const end = (signal) => () => {
    child.kill(signal);
    return exited;
  };
  return {
    pid: child.pid,
    printed,
    logs: () => output,
    stop: end('SIGTERM'),
    kill: end('SIGKILL'),
  };
}

/** The real `serve`, on a free port. `stop` and `kill` resolve to its exit code. */
export async function startServer({ env, now, feed, waitForVoices = true, ...options } = {}) {
  const dataDir = env?.DATA_DIR ?? scratchFolder();
  const args = ['serve', ...(now ? ['--now', now] : []), ...(feed ? ['--feed', feed] : [])];
  const server = launch(args, { ...options, env: { PORT: '0', DATA_DIR: dataDir, ...env } });
  const [, url] = await server.printed(/is at (\S+)\n/);
  if (waitForVoices) await server.printed(/^Ready/m);
  return { ...server, url, dataDir };
}

export async function startWorker(options) {
  const worker = launch(['worker'], options);
  await worker.printed(/^Ready/m);
  return worker;
}
