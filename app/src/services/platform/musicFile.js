import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Gives what `send({name, size, body})` gives, or null if the listener cancels. */
export async function pickMusicFile(send) {
  // Neither system counts every Ogg or Opus file as audio.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  try {
    // React Native streams such a body from the disk.
    return await send({ name, size: new File(uri).size, body: { uri } });
  } finally {
    new File(uri).delete();
  }
}
