import { Player, session } from './Player';

/** Follows AudioModule.swift, AudioPlayer.swift and AudioUtils.swift. */
export class IosPlayer extends Player {
  get currentStatus() {
    const { playing, currentTime, duration, itemIsReady, state } = this;
    // A queue player drops an item that fails, and having none counts as buffering.
    const isBuffering = state !== 'ready';
    return { playing, currentTime, duration, isBuffering, isLoaded: Boolean(itemIsReady) };
  }

  /** During a call the session cannot be activated, which is only logged. */
  play() {
    this.rate = this.chosenRate ?? 1;
    this.keepsSession = this.options.keepAudioSessionActive;
    if (!session.inCall) this.change({ playWhenReady: true });
  }

  /** The audio session is closed a moment later, which stops any sound that is still loading. */
  pause() {
    this.stop();
    if (this.options.keepAudioSessionActive) return;
    Promise.resolve().then(() => {
      if (session.players.some((player) => player.keepsSession || player.playing)) return;
      session.players.forEach((player) => player.stop());
    });
  }

  /** Only its position tells an item that has ended from one that is paused. */
  finish() {
    this.currentTime ||= 1;
    this.duration = this.currentTime;
    this.change({ playWhenReady: false }, { didJustFinish: true });
  }

  async seekTo(seconds, before, after) {
    await null;
    // AVPlayer's default tolerance is infinite.
    this.currentTime = before === 0 && after === 0 ? seconds : Math.floor(seconds / 10) * 10;
    this.emit();
  }

  setPlaybackRate(rate) {
    this.chosenRate = rate;
    if (this.playing) this.rate = rate;
  }

  /** AVPlayer may wait for ever, with no error. */
  onUnreachable() {}

  onCallBegan() {
    this.resumesAfterCall = this.playing;
    this.stop();
  }

  /** It resumes with AVPlayer.play(), at 1×, even what has been paused since. */
  onCallEnded() {
    if (this.resumesAfterCall) this.change({ playWhenReady: true, rate: 1 });
  }
}
