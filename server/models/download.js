import { createWriteStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { sha256Of } from './checksum.js';
import { makeFileOnce } from './once.js';
import { modelUnavailable, requireRuntime } from './platform.js';

const HUB = 'https://huggingface.co';
const FRUITLESS_TRIES = 3;
const SILENCE_MS = 60_000;

const firstCause = (error) => (error.cause && firstCause(error.cause)) || error.message;

const sizeOf = (path) =>
  stat(path).then(
    ({ size }) => size,
    () => 0,
  );

/** Appends to `partial` what it lacks, or starts it again if the server ignores the range. */
async function fetchRest(url, partial, report) {
  // Node's own fetch ignores HTTPS_PROXY. Most starts download nothing, and need not load this.
  const { EnvHttpProxyAgent, fetch } = await import('undici');
  const dispatcher = new EnvHttpProxyAgent();
  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(new Error('no reply for a minute')), SILENCE_MS);
  try {
    const held = await sizeOf(partial);
    const headers = held > 0 ? { range: `bytes=${held}-` } : {};
    const response = await fetch(url, { dispatcher, headers, signal: silence.signal });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    const resumed = response.status === 206;
    let done = resumed ? held : 0;
    async function* counted(chunks) {
      for await (const chunk of chunks) {
        timer.refresh();
        report((done += chunk.length));
        yield chunk;
      }
    }
    await pipeline(
      response.body,
      counted,
      createWriteStream(partial, { flags: resumed ? 'a' : 'w' }),
    );
  } finally {
    clearTimeout(timer);
    await dispatcher.destroy();
  }
}

/** Goes on through dropped connections for as long as tries bring new bytes. */
async function fetchWhole(url, partial, bytes, report) {
  let most = await sizeOf(partial);
  let fruitless = 0;
  while (most < bytes) {
    const failure = await fetchRest(url, partial, report).catch((error) => error);
    const held = await sizeOf(partial);
    fruitless = held > most ? 0 : fruitless + 1;
    most = Math.max(most, held);
    if (fruitless === FRUITLESS_TRIES) throw failure ?? new Error('the file is too short');
    await sleep(200 * fruitless);
  }
}

/**
 * The path of `<modelsDir>/<repo>/<file>`, fetched if it is not there and checked either way.
 * `onProgress` gets `{label, done, total}` in bytes.
 */
export async function ensureModelFile({
  modelsDir,
  repo,
  revision,
  file,
  sha256,
  bytes,
  onProgress = () => {},
  hub = process.env.HF_ENDPOINT || HUB,
}) {
  requireRuntime();
  const path = join(modelsDir, repo, file);
  const url = `${hub.replace(/\/$/, '')}/${repo}/resolve/${revision}/${file}`;
  const label = `Downloading ${repo.split('/').at(-1)}`;
  let checked = false;

  await makeFileOnce(path, async (partial) => {
    await fetchWhole(url, partial, bytes, (done) =>
      onProgress({ label, done, total: bytes }),
    ).catch((error) => {
      const cause = firstCause(error);
      throw modelUnavailable(
        `Could not download ${url} (${cause}). Try again, or save it as ${path}.`,
      );
    });
    checked = sha256Of(partial) === sha256;
    if (checked) return;
    await rm(partial);
    throw modelUnavailable(
      `The download of ${url} failed its checksum and was discarded. Try again.`,
    );
  });

  if (checked || sha256Of(path) === sha256) return path;
  throw modelUnavailable(
    `${path} is damaged or is another version. Delete it to have it fetched again.`,
  );
}
