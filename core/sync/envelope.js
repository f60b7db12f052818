import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { compress, decompress } from '../library/compression.js';
import { readVersioned, Unreadable, writeVersioned } from '../library/formats.js';
import { LIBRARY_FORMAT } from '../library/schema.js';

const VERSION = 2;
const TEXT_BY_VERSION = { 1: (bytes) => new TextDecoder().decode(bytes), 2: decompress };
export const NONCE_BYTES = 12;

// With the id as additional data, the server cannot pass off one blob as another.
const cipher = ({ key, syncId }, nonce) => gcm(key, nonce, utf8ToBytes(syncId));

/** `<version>.<base64 of the nonce and the AES-256-GCM ciphertext>`. The nonce must be fresh. */
export function sealLibrary(library, keys, nonce) {
  const sealed = cipher(keys, nonce).encrypt(compress(writeVersioned(LIBRARY_FORMAT, library)));
  return `${VERSION}.${base64.encode(concatBytes(nonce, sealed))}`;
}

function decrypt(text, keys, toText) {
  try {
    const bytes = base64.decode(text);
    const nonce = bytes.subarray(0, NONCE_BYTES);
    return toText(cipher(keys, nonce).decrypt(bytes.subarray(NONCE_BYTES)));
  } catch {
    throw new Unreadable('damaged');
  }
}

export function openLibrary(envelope, keys) {
  const [, version, text] = envelope.match(/^(\d+)\.(.*)$/s) ?? [];
  const toText = TEXT_BY_VERSION[version];
  if (!toText) throw new Unreadable(version > VERSION ? 'newer' : 'damaged');
  return readVersioned(LIBRARY_FORMAT, decrypt(text, keys, toText));
}
