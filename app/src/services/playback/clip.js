import { createAudioPlayer } from 'expo-audio';

/** Starts a bundled sound on a player of its own. `onOver(finished)` is never called at once. */
export function startClip(asset, { volume, loop, onProgress, onOver }) {
  const player = createAudioPlayer(asset, { updateInterval: 100 });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish || status.error) onOver(!status.error);
    else if (status.playing) onProgress?.(status.currentTime, status.duration);
  });
  Object.assign(player, { volume, loop });
  try {
    player.play();
  } catch {
    // iOS refuses the audio session while a call is going on.
    Promise.resolve(false).then(onOver);
  }
  return {
    setVolume(next) {
      player.volume = next;
    },
    release() {
      subscription.remove();
      player.pause();
      player.release();
    },
  };
}
