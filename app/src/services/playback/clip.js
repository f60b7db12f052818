import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

/** Starts a bundled sound on a player of its own. `onOver(finished)` is never called at once. */
export function startClip(asset, { volume, loop, onProgress, onOver }) {
  const player = createAudioPlayer(asset, { updateInterval: 100 });
  let starting = true;
  let unwanted = false;

  function dispose() {
    subscription.remove();
    player.pause();
    player.release();
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.currentTime > 0 || status.error) starting = false;
    if (unwanted) {
      if (!starting) dispose();
    } else if (status.didJustFinish || status.error) onOver(!status.error);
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
      // Pausing expo-audio's browser player as it starts leaves an unhandled rejection.
      if (!starting || Platform.OS !== 'web') return dispose();
      unwanted = true;
      player.muted = true;
    },
  };
}
