import AsyncStorage from '@react-native-async-storage/async-storage';
import { base64 } from '@scure/base';
import { compress, decompress } from '#core/library/compression.js';

// Android cannot read back a row of over about 2 MB, and a UTF-16 unit takes up to three bytes.
const ROW_LENGTH = 400_000;
// It holds 6 MB in all, and a write needs room for the old text beside the new.
const PLAIN_LENGTH = 1_500_000;
const COMPRESSED = 'deflate:';
const INDEX = /^parts:([ab]):(\d+)$/;

const partKeys = (key, side, count) =>
  Array.from({ length: count }, (_, index) => `${key}/${side}/${index}`);

function partKeysIn(key, head) {
  const index = head?.match(INDEX);
  return index ? partKeys(key, index[1], Number(index[2])) : [];
}

function split(text) {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const end = start + ROW_LENGTH;
    // Half of a surrogate pair would not survive the trip through UTF-8.
    parts.push(text.slice(start, text.codePointAt(end - 1) > 0xffff ? end + 1 : end));
    start += parts.at(-1).length;
  }
  return parts;
}

async function readParts(key) {
  const head = await AsyncStorage.getItem(key);
  const keys = partKeysIn(key, head);
  if (keys.length === 0) return head;
  return (await AsyncStorage.multiGet(keys)).map(([, part]) => part).join('');
}

/** Long text goes into rows beside the old ones, and one last write switches over to them. */
async function writeParts(key, text) {
  const before = await AsyncStorage.getItem(key);
  let head = text;
  if (text.length > ROW_LENGTH) {
    const side = before?.match(INDEX)?.[1] === 'a' ? 'b' : 'a';
    const parts = split(text);
    const keys = partKeys(key, side, parts.length);
    await AsyncStorage.multiSet(keys.map((partKey, index) => [partKey, parts[index]]));
    head = `parts:${side}:${parts.length}`;
  }
  await AsyncStorage.setItem(key, head);
  const unused = partKeysIn(key, before);
  if (unused.length > 0) await AsyncStorage.multiRemove(unused);
}

export async function readText(key) {
  const text = await readParts(key);
  if (!text?.startsWith(COMPRESSED)) return text;
  try {
    return decompress(base64.decode(text.slice(COMPRESSED.length)));
  } catch {
    // As it is, so that it is reported as damaged and can be set aside.
    return text;
  }
}

export const writeText = (key, text) =>
  writeParts(key, text.length > PLAIN_LENGTH ? COMPRESSED + base64.encode(compress(text)) : text);

export async function removeAllBut(kept) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => !kept.includes(key));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
