import { preload } from 'expo-audio';

/** A browser fetches bundled sounds, so hold them in memory to play at once and offline. */
export function keepSounds(assets) {
  assets.forEach((asset) => preload(asset));
}
