import { Player, session } from './Player';

/** Follows AudioModule.swift, AudioPlayer.swift and AudioUtils.swift. */
export class IosPlayer extends Player {
  get currentStatus() {
    const { playing, currentTime, itemIsReady, source, state } = this;
    const isBuffering = !source || state === 'buffering';
    return { playing, currentTime, isBuffering, isLoaded: Boolean(itemIsReady) };
  }

  /** During a call the session cannot be activated, which is only logged. */
  play() {
    this.rate = this.chosenRate ?? 1;
    if (!session.inCall) this.change({ playWhenReady: true });
  }

  pause() {
    this.stop();
  }

  finish() {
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
