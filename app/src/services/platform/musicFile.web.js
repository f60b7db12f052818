import { getDocumentAsync } from 'expo-document-picker';

const TYPES = ['audio/*', '.mp3', '.m4a', '.wav', '.flac', '.ogg', '.opus'];

export async function pickMusicFile(send) {
  const file = (await getDocumentAsync({ type: TYPES, base64: false })).assets?.[0].file;
  return file ? send({ name: file.name, size: file.size, body: file }) : null;
}
