import { Asset } from 'expo-asset';

/** expo-audio's browser player leaves an unhandled rejection when it is stopped while loading. */
export function startClip(asset, { volume, loop, onProgress, onOver }) {
  const audio = Object.assign(new Audio(Asset.fromModule(asset).uri), { volume, loop });
  audio.ontimeupdate = () => onProgress?.(audio.currentTime, audio.duration || 0);
  audio.onended = () => onOver(true);
  audio.onerror = () => onOver(false);
  audio.play().catch(() => onOver(false));
  return {
    setVolume(next) {
      audio.volume = next;
    },
    release() {
      audio.ontimeupdate = null;
      audio.pause();
    },
  };
}
