import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Gives what `read({name, size, text()})` gives, or null if the listener cancels. */
export async function pickFile(read) {
  // Apps label a CSV file in too many ways to filter by type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    return await read({ name: assets[0].name, size: copy.size, text: () => copy.text() });
  } finally {
    copy.delete();
  }
}
