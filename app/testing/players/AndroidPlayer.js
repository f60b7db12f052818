import { Player, session } from './Player';

/** Follows AudioModule.kt, AudioPlayer.kt, BaseAudioPlayer.kt and AudioRecords.kt. */
export class AndroidPlayer extends Player {
  /** While it buffers, it reports that it is playing if it was before. */
  get currentStatus() {
    const { currentTime, state } = this;
    const isBuffering = state === 'buffering';
    const playing = isBuffering ? Boolean(this.wasPlaying) : this.playing;
    const isLoaded = ['ready', 'ended'].includes(state);
    return { playing, currentTime, isBuffering, isLoaded, playbackState: state };
  }

  get needsFocus() {
    const intendsToPlay = this.playWhenReady && ['buffering', 'ready'].includes(this.state);
    return this.keepsFocus || intendsToPlay || this.resumesAfterCall;
  }

  change(fields, extra) {
    super.change(fields, extra);
    if (this.state !== 'buffering') this.wasPlaying = this.playing;
    session.hasFocus &&= session.players.some((player) => player.needsFocus);
  }

  /** During a call, focus is granted only once the call is over. */
  play() {
    session.hasFocus = true;
    this.keepsFocus = this.options.keepAudioSessionActive;
    if (session.inCall) this.resumesAfterCall = true;
    else this.change({ playWhenReady: true });
  }

  pause() {
    this.resumesAfterCall = false;
    this.stop();
  }

  /** ExoPlayer is still set to play, and starts whatever it is given next. */
  finish() {
    this.change({ state: 'ended' }, { didJustFinish: true });
  }

  /** It resolves at once, and buffers afterwards. */
  async seekTo(seconds) {
    const { source, state } = this;
    this.change({ currentTime: seconds, state: 'buffering' });
    process.nextTick(() => this.source === source && this.change({ state }));
  }

  setPlaybackRate(rate) {
    this.rate = rate;
  }

  /** `artworkUrl` is converted to a java.net.URL. */
  checkMetadata({ artworkUrl }) {
    super.checkMetadata();
    if (artworkUrl && !artworkUrl.includes(':')) throw new Error(`no protocol: ${artworkUrl}`);
  }

  onUnreachable() {
    this.fail();
  }

  /** Only the holder of audio focus is told, and a player that is buffering is passed over. */
  onCallBegan() {
    if (!session.hasFocus || !this.playing) return;
    this.resumesAfterCall = true;
    this.stop();
  }

  onCallEnded() {
    if (this.resumesAfterCall) this.change({ resumesAfterCall: false, playWhenReady: true });
  }
}
