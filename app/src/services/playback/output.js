import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { lockScreenOf } from './lockScreen';

const REWIND_MS = 2000;
const END_MARGIN_SECONDS = 0.05;

/** A track that has ended or broken looks paused until its own event comes. iOS names neither. */
const isOver = ({ playbackState, isLive, currentTime, duration }) =>
  ['ended', 'idle'].includes(playbackState) ||
  (!isLive && duration > 0 && currentTime >= duration - END_MARGIN_SECONDS);

/**
 * The phone's one long-lived player. `report(state, positionMs)` hears 'waiting' (to start),
 * 'playing', 'stalled' (it ran out of audio), 'paused', 'ended' and 'broken', whether the app, the
 * lock screen or a call brought it about.
 */
export function openOutput(report) {
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
  });
  // On Android this option also holds the audio focus through a seek, a stall and a new track.
  const player = createAudioPlayer(null, { updateInterval: 200, keepAudioSessionActive: true });
  /**
   * `startMs` is null once the track has been sent there, and `seeks` counts those under way. It
   * has `sounded` since it was last started, is `flowing` since the last seek, has `buffered` since
   * it last asked for audio focus, and is `interrupted` when something else has paused it.
   */
  let track = null;
  let wanted = false;
  let rate = 1;

  function start() {
    track.sounded = false;
    player.setPlaybackRate(rate, 'medium');
    player.play();
  }

  function pause() {
    wanted = false;
    player.pause();
  }

  async function seek(ms) {
    const seeking = Object.assign(track, { flowing: false, interrupted: false });
    seeking.seeks += 1;
    // Without the two zeros iOS may land seconds away.
    await player.seekTo(ms / 1000, 0, 0);
    seeking.seeks -= 1;
  }

  async function goToStart(loading) {
    const { startMs } = loading;
    loading.startMs = null;
    await seek(startMs);
    if (track === loading && wanted) start();
  }

  function reportPlaying(positionMs) {
    // iOS resumes after a call at 1×.
    if (!track.sounded) player.setPlaybackRate(rate, 'medium');
    track.sounded = true;
    report('playing', positionMs);
  }

  function resumedFromOutside(positionMs) {
    wanted = true;
    track.sounded = false;
    const fromMs = Math.max(0, positionMs - (track.interrupted ? REWIND_MS : 0));
    if (track.interrupted) seek(fromMs);
    reportPlaying(fromMs);
  }

  /** Android does not pause a buffering player for a call. Starting afresh makes it wait its turn. */
  function askForFocusAgain() {
    track.buffered = false;
    player.pause();
    start();
  }

  function reportProgress({ playing, isBuffering, currentTime }) {
    const positionMs = currentTime * 1000;
    const sounding = playing && !isBuffering;
    if (!wanted) {
      if (sounding) resumedFromOutside(positionMs);
      else report('paused', positionMs);
    } else if (isBuffering) {
      track.buffered = Platform.OS === 'android';
      report(track.flowing ? 'stalled' : 'waiting', positionMs);
    } else if (sounding && track.buffered) {
      askForFocusAgain();
    } else if (sounding) {
      track.flowing = true;
      reportPlaying(positionMs);
    } else if (track.sounded) {
      wanted = false;
      track.interrupted = true;
      report('paused', positionMs);
    } else {
      report('waiting', positionMs);
    }
  }

  player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
    // Events queue up, so one may describe a moment before the last command. Ask the player.
    const status = player.currentStatus;
    if (!track) {
      if (status.playing) player.pause();
    } else if (error) {
      report('broken');
    } else if (track.startMs !== null) {
      if (status.isLoaded) goToStart(track);
    } else if (didJustFinish) {
      // Android would start the next track by itself, before it has been sent to its place.
      pause();
      report('ended');
    } else if (track.seeks === 0 && !isOver(status)) {
      reportProgress(status);
    }
  });

  return {
    lockScreen: lockScreenOf(player),
    load({ uri, startMs, loop, volume, play }) {
      track = { startMs, seeks: 0 };
      wanted = play;
      Object.assign(player, { loop, volume });
      player.replace({ uri });
    },
    unload() {
      track = null;
      // Pausing what a call has paused would stop Android from resuming afterwards.
      if (wanted) pause();
    },
    play() {
      wanted = true;
      if (track.startMs === null) start();
    },
    pause,
    seek(ms) {
      if (track.startMs === null) seek(ms);
      else track.startMs = ms;
    },
    setRate(next) {
      rate = next;
      player.setPlaybackRate(rate, 'medium');
    },
  };
}
