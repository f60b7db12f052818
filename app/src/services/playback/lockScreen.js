const OPTIONS = { showSeekBackward: true, showSeekForward: true, isLiveStream: false };

/**
 * The lock-screen controls of an expo-audio player, which drive it directly. On Android they also
 * hold the foreground service that keeps a locked phone playing. Only a playlist can have next and
 * previous there, and a briefing is one track.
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
      active = false;
      player.clearLockScreenControls();
      // The system resumes whatever a call paused, so nothing is left for it to resume.
      player.replace(null);
    },
  };
}
