import { createAudioPlayer } from 'expo-audio';

/** Starts a sound on a player of its own. `onOver(finished)` is never called at once. */
export function startClip(sound, { volume, loop, onProgress, onOver }) {
  // Otherwise iOS closes the audio session just after one sound stops, as the next is loading.
  const player = createAudioPlayer(sound, { updateInterval: 100, keepAudioSessionActive: true });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish || status.error) onOver(!status.error);
    else if (status.playing) onProgress?.(status.currentTime, status.duration);
  });
  Object.assign(player, { volume, loop });
  player.play();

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
