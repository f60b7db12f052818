import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, base64urlnopad, hex } from '@scure/base';

export const SECRET_BYTES = 32;

/** Sixteen random bytes as a version 4 UUID. */
export function asUuid(bytes) {
  bytes[6] = (bytes[6] & 0x0f) | 0x40;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/**
 * The server sees `syncId` and `token`, and neither gives away the secret or `key`. Deriving the
 * id too keeps the sync code short enough to type.
 */
export function deriveKeys(syncSecret) {
  const derive = (purpose, length) =>
    hkdf(
      sha256,
      base64.decode(syncSecret),
      undefined,
      utf8ToBytes(`portfolio-podcast/sync/1/${purpose}`),
      length,
    );
  return {
    syncId: asUuid(derive('id', 16)),
    token: base64urlnopad.encode(derive('token', 32)),
    key: derive('key', 32),
  };
}
