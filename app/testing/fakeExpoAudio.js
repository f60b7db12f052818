/**
 * A stand-in for expo-audio 57 and the phone around it. Each behaviour follows the native source:
 * AudioModule.swift, AudioPlayer.swift and MediaController.swift on iOS; AudioModule.kt and
 * BaseAudioPlayer.kt on Android. Status events arrive later, as they do from native code.
 */
import { Platform } from 'react-native';

const onIos = () => Platform.OS === 'ios';
const session = {};

class FakePlayer {
  constructor(source, options) {
    Object.assign(this, { options, source: null, loop: false, volume: 1, currentTime: 0 });
    Object.assign(this, { playing: false, isLoaded: false, isBuffering: false });
    Object.assign(this, { chosenRate: 1, rate: 1, lockScreen: null, activations: 0 });
    this.listeners = new Set();
    if (source) this.replace(source);
  }

  get currentStatus() {
    const { playing, isLoaded, isBuffering, currentTime } = this;
    return { playing, isLoaded, isBuffering, currentTime, didJustFinish: false, error: null };
  }

  addListener(_name, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(extra) {
    const status = { ...this.currentStatus, ...extra };
    Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  setPlaying(playing) {
    if (this.playing === playing) return;
    this.playing = playing;
    if (!playing && !onIos()) session.focus = false;
    this.emit();
  }

  replace(source) {
    Object.assign(this, { source, isLoaded: false, currentTime: 0 });
    Promise.resolve().then(() => {
      this.isLoaded = true;
      this.emit();
    });
  }

  play() {
    if (onIos() && session.inCall) throw new Error('Session activation failed');
    session.focus = true;
    this.rate = this.chosenRate;
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  async seekTo(seconds, before, after) {
    // AVPlayer's default tolerance is infinite.
    const exact = !onIos() || (before === 0 && after === 0);
    this.currentTime = exact ? seconds : Math.floor(seconds / 10) * 10;
    await null;
    this.emit();
  }

  setPlaybackRate(rate) {
    this.chosenRate = rate;
    if (this.playing || !onIos()) this.rate = rate;
  }

  setActiveForLockScreen(active, metadata, options) {
    this.lockScreen = active ? { metadata, options } : null;
    if (active) this.activations += 1;
  }

  updateLockScreenMetadata(metadata) {
    if (this.lockScreen) this.lockScreen.metadata = metadata;
  }

  release() {
    session.players = session.players.filter((player) => player !== this);
  }
}

export function createAudioPlayer(source, options = {}) {
  session.players.push(new FakePlayer(source, options));
  return session.players.at(-1);
}

export async function setAudioModeAsync(mode) {
  session.mode = mode;
}

export async function setIsAudioActiveAsync(active) {
  if (!active) session.players.forEach((player) => player.pause());
}

const sounding = () => session.players.filter((player) => player.playing);

/** What a test does to the phone. */
export const phone = {
  reset() {
    Object.assign(session, { players: [], interrupted: [], mode: {}, focus: false, inCall: false });
  },
  get players() {
    return session.players;
  },
  lock() {
    const { shouldPlayInBackground, interruptionMode } = session.mode;
    const allowed = shouldPlayInBackground && interruptionMode === 'doNotMix';
    for (const player of sounding()) if (!allowed || !player.lockScreen) player.pause();
  },
  pass(seconds) {
    for (const player of sounding()) {
      player.currentTime += seconds * player.rate;
      player.emit();
    }
  },
  finishTrack() {
    for (const player of sounding()) {
      player.playing = false;
      player.emit({ didJustFinish: true });
    }
  },
  breakTrack() {
    const [player] = session.players;
    Object.assign(player, { playing: false, isLoaded: false });
    player.emit({ error: 'Source error' });
  },
  /** A call or a spoken prompt. Android tells only the holder of audio focus. */
  interrupt() {
    session.inCall = true;
    session.interrupted = onIos() || session.focus ? sounding() : [];
    session.interrupted.forEach((player) => player.pause());
  },
  endInterruption() {
    session.inCall = false;
    for (const player of session.interrupted.splice(0)) {
      // iOS resumes with AVPlayer.play(), which is always at 1×.
      if (onIos()) player.rate = 1;
      session.focus = true;
      player.setPlaying(true);
    }
  },
  /** The lock screen's button drives the native player, and on Android takes no audio focus. */
  pressLockScreenButton() {
    const player = session.players.find(({ lockScreen }) => lockScreen);
    // iOS gains another handler on each activation.
    const presses = onIos() ? player.activations : 1;
    for (let i = 0; i < presses; i += 1) player.setPlaying(!player.playing);
  },
};

phone.reset();
