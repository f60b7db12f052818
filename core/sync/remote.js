import { Unreadable } from '../library/formats.js';
import { LIMITS } from '../limits.js';
import { NONCE_BYTES, openLibrary, sealLibrary } from './envelope.js';
import { deriveKeys } from './keys.js';
import { problem } from './problems.js';
import { downloadSchema, receiptSchema } from './wire.js';

const REFUSALS = { 401: 'refused', 404: 'gone', 413: 'too_large' };

export const bearer = (token) => ({ authorization: `Bearer ${token}` });

/** A Wi-Fi sign-in page answers 200 too, so a reply counts only if it has the right shape. */
function bodyOf({ status, body }, schema) {
  const { data } = schema.safeParse(body);
  if (status >= 300 || !data) throw problem(REFUSALS[status] ?? 'busy');
  return data;
}

/**
 * The encrypted copy on the server. `send({method, path, headers, body})` resolves to
 * `{status, body}`, and rejects only when no answer comes.
 */
export function openRemote(syncSecret, { send, randomBytes, now }) {
  const keys = deriveKeys(syncSecret);
  const serverItem = { path: `/sync/${keys.syncId}`, token: keys.token };
  let known;

  const call = (method, headers, body) =>
    send({
      method,
      path: serverItem.path,
      headers: { ...bearer(keys.token), ...headers },
      body,
    }).catch(() => Promise.reject(problem('offline')));

  /** Resolves to `{etag, library}`. A copy that has not changed is not fetched again. */
  async function download() {
    const reply = await call('GET', known && { 'if-none-match': known.etag });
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
    const reply = await call('PUT', condition, { ciphertext, updatedAt });
    if (reply.status === 412) return false;
    known = { etag: bodyOf(reply, receiptSchema).etag, library };
    return true;
  }

  return { syncSecret, syncId: keys.syncId, serverItem, download, upload };
}
