import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { lockScreenOf } from './lockScreen';

const REWIND_MS = 2000;

/**
 * The phone's one long-lived player. `report(state, positionMs)` hears 'playing', 'waiting',
 * 'paused', 'ended' and 'broken', whether the app, the lock screen or a call brought it about.
 */
export function openOutput(report) {
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  const player = createAudioPlayer(null, { updateInterval: 200, keepAudioSessionActive: true });
  const lockScreen = lockScreenOf(player);
  let track = null;
  let wanted = false;
  let sounded = false;
  let rate = 1;

  function start() {
    sounded = false;
    try {
      player.setPlaybackRate(rate, 'medium');
      player.play();
    } catch {
      // iOS refuses the audio session while a call is going on.
      wanted = false;
      report('paused');
    }
  }

  async function seek(ms) {
    const seeking = track;
    seeking.seeks += 1;
    // Without the two zeros iOS may land seconds away.
    await player.seekTo(ms / 1000, 0, 0);
    seeking.seeks -= 1;
  }

  async function settle(loading) {
    const { startMs } = loading;
    loading.startMs = null;
    await seek(startMs);
    if (track === loading && wanted) start();
  }

  function resumedFromOutside(positionMs) {
    wanted = true;
    const fromMs = Math.max(0, positionMs - (track.interrupted ? REWIND_MS : 0));
    if (track.interrupted) seek(fromMs);
    track.interrupted = false;
    // Android's lock screen resumes without audio focus, and iOS resumes after a call at 1×.
    start();
    sounded = true;
    if (wanted) report('playing', fromMs);
  }

  player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
    // Events queue up, so one may describe a moment before the last command. Ask the player.
    const { playing, isBuffering, isLoaded, currentTime } = player.currentStatus;
    const sounding = playing && !isBuffering;
    const positionMs = currentTime * 1000;
    if (!track) {
      // The system resumes whatever a call paused, even if it was closed in the meantime.
      if (sounding) player.pause();
    } else if (error) {
      report('broken');
    } else if (track.startMs !== null) {
      if (isLoaded) settle(track);
    } else if (didJustFinish) {
      wanted = false;
      report('ended');
    } else if (track.seeks > 0) {
      // The old position would be reported until the seek lands.
    } else if (sounding && !wanted) {
      resumedFromOutside(positionMs);
    } else if (sounding) {
      sounded = true;
      report('playing', positionMs);
    } else if (wanted && sounded && !isBuffering) {
      wanted = false;
      track.interrupted = true;
      report('paused', positionMs);
    } else {
      report(wanted ? 'waiting' : 'paused', positionMs);
    }
  });

  function pause() {
    wanted = false;
    player.pause();
  }

  return {
    load({ uri, startMs, loop, play, metadata }) {
      player.pause();
      track = { startMs, seeks: 0, interrupted: false };
      wanted = play;
      player.loop = loop;
      player.replace({ uri });
      lockScreen.show(metadata);
    },
    play() {
      wanted = true;
      if (track.startMs === null) start();
    },
    pause,
    seek(ms) {
      track.interrupted = false;
      if (track.startMs === null) seek(ms);
      else track.startMs = ms;
    },
    setRate(next) {
      rate = next;
      player.setPlaybackRate(rate, 'medium');
    },
    unload() {
      track = null;
      pause();
    },
    hideControls: lockScreen.hide,
  };
}
