import { Asset } from 'expo-asset';

/**
 * The URL of a bundled file. In an Android release build `fromModule` marks an image as downloaded
 * and gives its resource name, which is no URL; a fresh Asset is really copied out to a file.
 */
export async function bundledUri(module) {
  const { name, type, hash, uri } = Asset.fromModule(module);
  return (await new Asset({ name, type, hash, uri }).downloadAsync()).localUri;
}
