import { Unreadable } from '../library/formats.js';
import { LIMITS } from '../limits.js';
import { NONCE_BYTES, openLibrary, sealLibrary } from './envelope.js';
import { deriveKeys } from './keys.js';
import { problem } from './problems.js';
import { bearer, bodyOf } from './replies.js';
import { downloadSchema, receiptSchema } from './wire.js';

/** The encrypted copy on the server. */
export function openRemote(syncSecret, { send, randomBytes, now }) {
  const keys = deriveKeys(syncSecret);
  const serverItem = { path: `/sync/${keys.syncId}`, token: keys.token };
  let known;

  const call = (request, headers) =>
    send({ ...request, path: serverItem.path, headers: { ...bearer(keys.token), ...headers } });

  /** Resolves to `{etag, library}`. A copy that has not changed is not fetched again. */
  async function download({ timeoutMs } = {}) {
    const condition = known && { 'if-none-match': known.etag };
    const reply = await call({ method: 'GET', timeoutMs }, condition);
    if (known && reply.status === 304) return known;
    const { etag, ciphertext } = bodyOf(reply, downloadSchema);
    try {
      known = { etag, library: openLibrary(ciphertext, keys) };
      return known;
    } catch (error) {
      throw error instanceof Unreadable ? problem(error.reason) : error;
    }
  }

  /** Replaces the copy that has `etag`, or with none creates one. False if someone else was first. */
  async function upload(library, etag) {
    const ciphertext = sealLibrary(library, keys, await randomBytes(NONCE_BYTES));
    if (ciphertext.length > LIMITS.syncBlobBytes) throw problem('too_large');
    const condition = etag ? { 'if-match': etag } : { 'if-none-match': '*' };
    const updatedAt = new Date(now()).toISOString();
    const reply = await call({ method: 'PUT', body: { ciphertext, updatedAt } }, condition);
    if (reply.status === 412) return false;
    known = { etag: bodyOf(reply, receiptSchema).etag, library };
    return true;
  }

  return { syncSecret, syncId: keys.syncId, serverItem, download, upload };
}
