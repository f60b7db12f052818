/** The state of the phone, which all players share. */
export const session = {};

/** What both platforms share. `state` is 'idle', 'buffering', 'ready' or 'ended'. */
export class Player {
  constructor(options) {
    Object.assign(this, { options, source: null, loop: false, volume: 1, currentTime: 0, rate: 1 });
    Object.assign(this, { state: 'idle', playWhenReady: false, resumesAfterCall: false });
    Object.assign(this, { lockScreen: null, activations: 0, listeners: new Set() });
  }

  get playing() {
    return this.playWhenReady && this.state === 'ready';
  }

  addListener(_name, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Events arrive later, as they do from native code. */
  emit(extra) {
    const status = { ...this.currentStatus, ...extra };
    Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  change(fields, extra) {
    if (Object.entries(fields).every(([name, value]) => this[name] === value)) return;
    Object.assign(this, fields);
    this.emit(extra);
  }

  stop() {
    this.change({ playWhenReady: false });
  }

  fail() {
    this.change({ state: 'idle', itemIsReady: false }, { error: 'Source error' });
  }

  replace(source) {
    Object.assign(this, { source, currentTime: 0, duration: 0, itemIsReady: false });
    this.state = source ? 'buffering' : 'idle';
    if (!source) return this.stop();
    Promise.resolve().then(() => {
      if (this.source !== source) return;
      if (session.offline && source.uri?.startsWith('http')) this.onUnreachable();
      else this.change({ state: 'ready', itemIsReady: true });
    });
  }

  setActiveForLockScreen(active, metadata, options) {
    this.checkMetadata(metadata);
    this.lockScreen = active ? { metadata, options } : null;
    if (active) this.activations += 1;
  }

  updateLockScreenMetadata(metadata) {
    this.checkMetadata(metadata);
    if (this.lockScreen) this.lockScreen.metadata = metadata;
  }

  checkMetadata() {
    if (session.lockScreenFails) throw new Error('The playback service could not start');
  }

  clearLockScreenControls() {
    this.lockScreen = null;
  }

  release() {
    session.players = session.players.filter((player) => player !== this);
  }
}
