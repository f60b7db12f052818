import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { LIMITS } from '#core/limits.js';
import { FeedFailure } from '../validation/failure.js';

const USUAL_HEADERS = { accept: '*/*', 'user-agent': 'node' };

/**
 * A cold briefing may make 200 requests, and `fetch` takes several times the processor time over each.
 * A redirect is not followed: it would carry the operator's key to another address.
 */
export async function get(url, { headers, signal }) {
  const client = new URL(url).protocol === 'https:' ? https : http;
  const all = { ...USUAL_HEADERS, ...headers, 'accept-encoding': 'gzip' };
  // A failure after the headers is met in the reply's body.
  const request = client.get(url, { headers: all, signal }).on('error', () => {});
  const [response] = await once(request, 'response');
  return response;
}

export async function readText(response) {
  const isPacked = response.headers['content-encoding'] === 'gzip';
  const body = isPacked ? pipeline(response, createGunzip(), () => {}) : response;
  const chunks = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > LIMITS.feedReplyBytes) {
      throw new FeedFailure(`sent a reply of over ${LIMITS.feedReplyBytes / 2 ** 20} MB`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}
