import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32, base64 } from '@scure/base';
import { Refusal } from '../refusal.js';
import { inGroups, tidyBase32 } from '../share/typed-code.js';

const VERSION = 1;
const CHECK_BYTES = 2;
const CODE_LENGTH = 56;

const withCheck = (bytes) =>
  base32.encode(concatBytes(bytes, sha256(bytes).subarray(0, CHECK_BYTES)));

/** A version, the secret and a checksum, in 14 groups of four. The QR code holds this same text. */
export const writeSyncCode = (syncSecret) =>
  inGroups(withCheck(concatBytes(Uint8Array.of(VERSION), base64.decode(syncSecret))));

export function readSyncCode(typed) {
  const code = tidyBase32(typed);
  if (code.length !== CODE_LENGTH) {
    const message = `A sync code has ${CODE_LENGTH} characters, and this one has ${code.length}.`;
    throw new Refusal('code_length', message);
  }
  const bytes = /^[A-Z2-7]+$/.test(code) && base32.decode(code).subarray(0, -CHECK_BYTES);
  if (!bytes || withCheck(bytes) !== code) {
    throw new Refusal('code_mistyped', 'This code has a mistake in it. Check each group of four.');
  }
  if (bytes[0] !== VERSION) {
    throw new Refusal('code_newer', 'This code is from a newer version of the app. Update first.');
  }
  return base64.encode(bytes.subarray(1));
}
