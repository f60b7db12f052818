import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { until } from '../briefings.js';

/** llama.cpp's server on a free loopback port, once it has loaded the model. */
export async function startLlamaServer(gguf, key) {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');

  const args = [
    '-m',
    gguf,
    '--host',
    '127.0.0.1',
    '--port',
    port,
    '--api-key',
    key,
    '-t',
    1,
    '-c',
    8192,
  ];
  const server = spawn(process.env.LLAMA_SERVER ?? 'llama-server', args, { stdio: 'ignore' });
  await once(server, 'spawn');
  const url = `http://127.0.0.1:${port}`;
  await until(() =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    ),
  );
  return { url, stop: () => void server.kill('SIGKILL') };
}
