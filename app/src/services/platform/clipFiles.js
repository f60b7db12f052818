import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'music');

const written = new Map();

export function eraseClipFiles() {
  written.clear();
  if (folder().exists) folder().delete();
}

/** A base64 clip as a source for a player. */
export function clipSource(clip) {
  // What an earlier launch wrote is no longer known by name.
  if (written.size === 0) eraseClipFiles();
  if (!written.has(clip)) written.set(clip, new File(folder(), `${written.size}.mp3`));
  const file = written.get(clip);
  // The system may empty the cache folder at any time.
  if (!file.exists) {
    file.create({ intermediates: true });
    file.writeSync(clip, { encoding: 'base64' });
  }
  return { uri: file.uri };
}
