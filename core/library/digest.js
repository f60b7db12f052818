import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

const ID_BYTES = 12;

const sortKeys = (_key, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** The same text on every device, whatever the order of the keys. */
export const canonicalText = (value) => JSON.stringify(value, sortKeys);

/** A short id that every device derives alike. Stored ids rest on it, so it must never change. */
export const digest = (...parts) =>
  base64urlnopad.encode(sha256(utf8ToBytes(canonicalText(parts))).subarray(0, ID_BYTES));
