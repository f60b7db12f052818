const SKIP_SECONDS = 10;

/** The browser's Media Session, whose buttons call `buttons`' functions. */
export function lockScreenOf(audio, buttons) {
  const session = navigator.mediaSession;
  if (!session) return { show() {}, hide() {} };
  let seconds = 0;

  const handlers = {
    play: buttons.play,
    pause: buttons.pause,
    nexttrack: buttons.next,
    previoustrack: buttons.previous,
    seekto: ({ seekTime }) => buttons.seekTo(seekTime * 1000),
    seekbackward: ({ seekOffset }) => buttons.seekBy(-(seekOffset ?? SKIP_SECONDS) * 1000),
    seekforward: ({ seekOffset }) => buttons.seekBy((seekOffset ?? SKIP_SECONDS) * 1000),
  };
  for (const [action, handler] of Object.entries(handlers)) {
    try {
      session.setActionHandler(action, handler);
    } catch {
      // A browser throws for an action that it does not have.
    }
  }

  // A growing stream has no length of its own, and without one there is no bar to seek on.
  audio.addEventListener('timeupdate', () => {
    if (!seconds || audio.duration !== Infinity) return session.setPositionState?.();
    const position = Math.min(audio.currentTime, seconds);
    session.setPositionState?.({ duration: seconds, position, playbackRate: audio.playbackRate });
  });

  return {
    show({ title, artist, albumTitle, artworkUrl }) {
      const artwork = artworkUrl ? [{ src: artworkUrl }] : [];
      session.metadata = new MediaMetadata({ title, artist, album: albumTitle, artwork });
    },
    setLength(ms) {
      seconds = ms / 1000;
    },
    hide() {
      session.metadata = null;
    },
  };
}
