import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { dirname, join } from 'node:path';
import test from 'node:test';
import { promisify } from 'node:util';
import { ensureModelFile } from './download.js';
import { scratchFolder } from '../testing/folders.js';

// The hubs below are local, whatever proxy this machine has.
process.env.no_proxy = '127.0.0.1';

const CONTENT = Buffer.from(Array.from({ length: 50_000 }, (_, i) => (i * i) % 251));

function serveRange(request, response, most = Infinity) {
  const start = Number(request.headers.range?.match(/\d+/)[0] ?? 0);
  const rest = CONTENT.subarray(start);
  response.writeHead(start > 0 ? 206 : 200, { 'content-length': rest.length });
  if (rest.length <= most) return response.end(rest);
  response.write(rest.subarray(0, most), () => setTimeout(() => response.destroy(), 50));
}

async function setUp(t, serve = serveRange) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(`${request.url} ${request.headers.range ?? 'whole'}`);
    serve(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const modelsDir = scratchFolder();
  const path = join(modelsDir, 'maker/model/onnx/model.onnx');
  await mkdir(dirname(path), { recursive: true });
  const model = {
    modelsDir,
    hub: `http://127.0.0.1:${server.address().port}`,
    repo: 'maker/model',
    revision: 'abc123',
    file: 'onnx/model.onnx',
    sha256: createHash('sha256').update(CONTENT).digest('hex'),
    bytes: CONTENT.length,
  };
  return { model, path, requests, server };
}

function ensureInChild(model, env = {}) {
  const script = `import { ensureModelFile } from '${import.meta.resolve('./download.js')}';
    await ensureModelFile(${JSON.stringify(model)});`;
  return promisify(execFile)(process.execPath, ['--input-type=module', '-e', script], { env });
}

test('fetches the pinned revision, with progress, and leaves only the file', async (t) => {
  const { model, path, requests } = await setUp(t);
  const progress = [];
  assert.equal(await ensureModelFile({ ...model, onProgress: (p) => progress.push(p) }), path);
  assert.deepEqual(await readFile(path), CONTENT);
  assert.deepEqual(requests, ['/maker/model/resolve/abc123/onnx/model.onnx whole']);
  assert.deepEqual(progress.at(-1), { label: 'Downloading model', done: 50_000, total: 50_000 });
  assert.deepEqual(await readdir(dirname(path)), ['model.onnx']);
});

test('a folder that holds the file needs no network', async (t) => {
  const { model, path, requests } = await setUp(t);
  await writeFile(path, CONTENT);
  assert.equal(await ensureModelFile(model), path);
  assert.deepEqual(requests, []);
});

test('a wrong file in the folder is named and left alone', async (t) => {
  const { model, path } = await setUp(t);
  await writeFile(path, 'something else');
  await assert.rejects(ensureModelFile(model), /model\.onnx is damaged or is another version/);
  assert.equal(await readFile(path, 'utf8'), 'something else');
});

test('goes on from where a killed process stopped, past the lock that it left', async (t) => {
  const { model, path, requests } = await setUp(t);
  await writeFile(`${path}.partial`, CONTENT.subarray(0, 12_345));
  await mkdir(`${path}.lock`);
  await utimes(`${path}.lock`, 0, 0);
  assert.deepEqual(await readFile(await ensureModelFile(model)), CONTENT);
  assert.match(requests.join(), /^\S+ bytes=12345-$/);
});

test('goes on through a connection that keeps dropping', async (t) => {
  const { model, requests } = await setUp(t, (...call) => serveRange(...call, 10_000));
  assert.deepEqual(await readFile(await ensureModelFile(model)), CONTENT);
  assert.ok(requests.length >= 5);
});

test('starts again when the server ignores the range', async (t) => {
  const { model, path } = await setUp(t, (_, response) => response.end(CONTENT));
  await writeFile(`${path}.partial`, CONTENT.subarray(0, 100));
  assert.deepEqual(await readFile(await ensureModelFile(model)), CONTENT);
});

test('a download that fails its checksum is discarded', async (t) => {
  const { model, path } = await setUp(t, (_, response) => response.end(Buffer.alloc(50_000)));
  await assert.rejects(ensureModelFile(model), /failed its checksum/);
  assert.deepEqual(await readdir(dirname(path)), []);
});

test('a refusal by the hub says where the file may be put', async (t) => {
  const { model, path } = await setUp(t, (_, response) => response.writeHead(403).end());
  await assert.rejects(ensureModelFile(model), ({ code, message }) => {
    return code === 'model_unavailable' && message.includes('HTTP 403') && message.includes(path);
  });
  assert.ok(!existsSync(path));
});

test('processes that ask at once share one download', async (t) => {
  const slowly = (...call) => setTimeout(() => serveRange(...call), 700);
  const { model, path, requests } = await setUp(t, slowly);
  await Promise.all([1, 2, 3].map(() => ensureInChild(model)));
  assert.equal(requests.length, 1);
  assert.deepEqual(await readFile(path), CONTENT);
});

test('HF_ENDPOINT names a mirror', async (t) => {
  const { model, requests } = await setUp(t);
  await ensureInChild({ ...model, hub: undefined }, { HF_ENDPOINT: `${model.hub}/mirror/` });
  assert.deepEqual(requests, ['/mirror/maker/model/resolve/abc123/onnx/model.onnx whole']);
});

test('HTTPS_PROXY is asked for a tunnel to the hub, and its refusal is named', async (t) => {
  const { model, server: proxy } = await setUp(t);
  const tunnels = new Set();
  proxy.on('connect', (request, socket) => {
    tunnels.add(`https://${request.url}`);
    socket.on('error', () => {}).end('HTTP/1.1 407 Proxy Authentication Required\r\n\r\n');
  });
  const hub = model.hub.replace('http:', 'https:');
  await assert.rejects(ensureInChild({ ...model, hub }, { HTTPS_PROXY: model.hub }), {
    stderr: /Could not download .*Proxy.*407/,
  });
  assert.deepEqual([...tunnels], [hub]);
});
