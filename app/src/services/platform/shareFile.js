import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

/** An export outlives its share sheet, since the receiving app may read it later. */
export function eraseExports() {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

/** Hands the listener a file called `name`. `content` is text or bytes. */
export async function shareFile({ name, content, mimeType, UTI }) {
  eraseExports();
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType, UTI });
}
