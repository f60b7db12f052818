import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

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

/** An export outlives its share sheet, since the receiving app may read it later. */
export function eraseExports() {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

export async function shareCsv(name, text) {
  eraseExports();
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
