import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { requestFor } from '#core/briefing/request.js';

export { until } from '../../server/testing/until.js';

export const getJson = async (url) => (await fetch(url)).json();

/** A briefing request for `items`, gathered from the server's own market routes. */
export async function gatherRequest(url, items, { now = Date.now(), ...choices } = {}) {
  const ask = (path, query) => getJson(`${url}/${path}?${new URLSearchParams(query)}`);
  return requestFor({
    items,
    quotes: await ask('quotes', { symbols: items.map(({ symbol }) => symbol) }),
    source: {
      news: ({ symbol }) => ask('news', { symbol }),
      fundamentals: ({ symbol }) => ask('fundamentals', { symbol }),
    },
    now,
    cohostIds: ['nora', 'marcus'],
    length: 'short',
    ...choices,
  });
}

export const postJson = (url, body, headers) =>
  fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

export const postBriefing = (url, request) =>
  postJson(`${url}/briefing`, request, { prefer: 'respond-async' });

export async function startBriefing(url, request) {
  const reply = await postBriefing(url, request);
  if (reply.status !== 202) throw new Error(`${reply.status}: ${await reply.text()}`);
  return (await reply.json()).id;
}

/** Follows a briefing until `holds(status)`, which by default means whole. Throws if it fails. */
export async function statusWhen(url, id, holds = ({ audioUrl }) => audioUrl) {
  for (let version = 0; ;) {
    const status = await getJson(`${url}/briefing/${id}?after=${version}`);
    if (status.error) throw new Error(JSON.stringify(status.error));
    if (holds(status)) return status;
    version = status.version;
  }
}

export const DECODED_RATE = 24000;

/** Mono samples of a file or URL, as ffmpeg decodes it. */
export function decode(source) {
  const args = ['-v', 'error', '-i', source, '-ac', '1', '-ar', DECODED_RATE, '-f', 'f32le', '-'];
  const bytes = execFileSync('ffmpeg', args, { maxBuffer: 2 ** 28 });
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** The level in dB of the stretch that a segment takes up. */
export function levelDuring(samples, { startMs, endMs }) {
  const [from, to] = [startMs, endMs].map((ms) => Math.round((ms * DECODED_RATE) / 1000));
  const power = samples.subarray(from, to).reduce((total, sample) => total + sample ** 2, 0);
  return 10 * Math.log10(power / (to - from));
}

/** A process's children on Linux, each with its command line. */
export const childrenOf = (pid) =>
  readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8')
    .split(' ')
    .filter(Boolean)
    .map((child) => ({
      pid: Number(child),
      command: readFileSync(`/proc/${child}/cmdline`, 'utf8'),
    }));
