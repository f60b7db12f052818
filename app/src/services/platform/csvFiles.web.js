import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(read) {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  return assets ? read(assets[0].file) : null;
}
