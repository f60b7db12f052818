import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Gives what `read({name, size, text()})` gives, or null if the listener cancels. */
export async function pickFile(read) {
  // Apps label a CSV file in too many ways to filter by type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    // The file's own text() throws on iOS at a byte that is not UTF-8.
    const text = async () => new TextDecoder().decode(await copy.bytes());
    return await read({ name: assets[0].name, size: copy.size, text });
  } finally {
    copy.delete();
  }
}
