import { setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

const OPTIONS = { showSeekBackward: true, showSeekForward: true, isLiveStream: false };

/**
 * The lock-screen controls of an expo-audio player. On Android they also hold the foreground
 * service that keeps a locked phone playing.
 */
export function lockScreenOf(player) {
  let active = false;
  return {
    show(metadata) {
      if (active) player.updateLockScreenMetadata(metadata);
      else player.setActiveForLockScreen(true, metadata, OPTIONS);
      active = true;
    },
    hide() {
      if (!active) return;
      if (Platform.OS === 'ios') {
        // expo-audio adds its iOS handlers again on each activation, after which a headset's
        // play/pause button fires twice. So the controls stay, and the session is given up.
        setIsAudioActiveAsync(false).catch(() => {});
        return;
      }
      player.setActiveForLockScreen(false);
      active = false;
    },
  };
}
