import { attachStream, loadHls } from './liveStream.web';
import { lockScreenOf } from './lockScreen';

/** The browser's twin of output.js: one audio element, since expo-audio's cannot take hls.js. */
export function openOutput(report, lockScreenButtons) {
  const audio = document.body.appendChild(document.createElement('audio'));
  audio.id = 'briefing-audio';
  let track = null;
  let wanted = false;
  loadHls().catch(() => {});

  function start() {
    audio.play().catch((error) => {
      if (error.name !== 'NotAllowedError') return;
      wanted = false;
      report('paused');
    });
  }

  function stateNow() {
    if (audio.paused) return 'paused';
    if (audio.readyState >= audio.HAVE_FUTURE_DATA) return 'playing';
    if (track.failing) return 'broken';
    return track.flowing ? 'stalled' : 'waiting';
  }

  function update() {
    if (!track?.attached || audio.readyState === audio.HAVE_NOTHING || audio.ended) return;
    if (audio.seeking) return;
    wanted = !audio.paused;
    const state = stateNow();
    track.flowing ||= state === 'playing';
    report(state, audio.currentTime * 1000);
  }
  for (const name of ['playing', 'pause', 'waiting', 'timeupdate', 'seeked']) {
    audio.addEventListener(name, update);
  }
  audio.addEventListener('ended', () => track && report('ended'));
  audio.addEventListener('error', () => track?.attached && report('broken'));

  async function attach(loading, { uri, live }) {
    const Hls = live && (await loadHls());
    if (track !== loading) return;
    if (live && Hls.isSupported()) {
      // What is already buffered plays out before a lost stream counts as broken.
      const onBroken = () => {
        loading.failing = true;
        if (audio.readyState < audio.HAVE_FUTURE_DATA) report('broken');
      };
      loading.detach = attachStream(Hls, audio, { uri, startMs: loading.startMs, onBroken });
    } else {
      audio.src = uri;
    }
    audio.currentTime = loading.startMs / 1000;
    loading.attached = true;
    if (wanted) start();
  }

  function unload() {
    const leaving = track;
    track = null;
    leaving?.detach?.();
    audio.removeAttribute('src');
    // Called within a tap, this also earns Safari's leave to play later.
    audio.load();
  }

  return {
    lockScreen: lockScreenOf(audio, lockScreenButtons),
    load({ startMs, loop, volume, play, ...source }) {
      const loading = { startMs, attached: false, flowing: false, failing: false };
      track = loading;
      wanted = play;
      // An iPhone's browser ignores `volume`, but not `muted`.
      Object.assign(audio, { loop, volume, muted: volume === 0 });
      attach(loading, source).catch(() => track === loading && report('broken'));
    },
    play() {
      wanted = true;
      if (track.attached) start();
    },
    pause() {
      wanted = false;
      audio.pause();
    },
    seek(ms) {
      Object.assign(track, { startMs: ms, flowing: false });
      if (!track.attached) return;
      audio.currentTime = ms / 1000;
      if (track.failing) report('broken');
    },
    setRate(rate) {
      // Loading a source resets the speed to the default one.
      audio.defaultPlaybackRate = rate;
      audio.playbackRate = rate;
    },
    unload,
  };
}
