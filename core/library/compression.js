import { Inflate, deflateSync, strFromU8, strToU8 } from 'fflate';
import { concatBytes } from '@noble/hashes/utils.js';

export const MOST_INFLATED_BYTES = 32 * 2 ** 20;

// Deflate expands about a thousandfold at most, so one slice cannot overshoot the limit by much.
const SLICE_BYTES = 8192;

export const compress = (text) => deflateSync(strToU8(text), { level: 3 });

/** Throws if the bytes are damaged, or as soon as they pass the limit. */
export function decompress(bytes) {
  const parts = [];
  let size = 0;
  const inflater = new Inflate((part) => {
    size += part.length;
    if (size > MOST_INFLATED_BYTES) throw new RangeError('The data is too large once inflated.');
    parts.push(part);
  });
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    inflater.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
  }
  return strFromU8(concatBytes(...parts));
}
