import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read back a row of over about 2 MB, and a UTF-16 unit takes up to three bytes.
const ROW_LENGTH = 400_000;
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

export async function readText(key) {
  const head = await AsyncStorage.getItem(key);
  const keys = partKeysIn(key, head);
  if (keys.length === 0) return head;
  return (await AsyncStorage.multiGet(keys)).map(([, part]) => part).join('');
}

/** Long text goes into rows beside the old ones, and one last write switches over to them. */
export async function writeText(key, text) {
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

export async function removeAllBut(kept) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => !kept.includes(key));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
