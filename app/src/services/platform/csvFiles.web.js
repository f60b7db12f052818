import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(read) {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  return assets ? read(assets[0].file) : null;
}

/** A download belongs to the listener, not to the app. */
export function eraseExports() {}

export async function shareCsv(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
