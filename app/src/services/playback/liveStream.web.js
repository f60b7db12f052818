const WELL_AHEAD_SECONDS = 20;

let library;

/** hls.js is large, so it is its own bundle, fetched after start-up and before the first tap. */
export function loadHls() {
  library ??= import('hls.js/dist/hls.light.min.js').then(
    (module) => module.default,
    (error) => {
      library = undefined;
      throw error;
    },
  );
  return library;
}

/**
 * hls.js reloads a growing playlist once a target duration, which is too seldom at 2× while the
 * voices are only a few seconds ahead. It has no setting for that, so it is told a shorter one,
 * and the server is asked to answer the moment that there is a new piece.
 */
function eagerPlaylistLoader(Hls, isHungry) {
  let piecesSeen = 0;
  return class extends Hls.DefaultConfig.loader {
    load(context, config, callbacks) {
      if (!isHungry()) return super.load(context, config, callbacks);
      const onSuccess = (response, stats, _context, ...rest) => {
        piecesSeen = response.data.split('#EXTINF').length - 1;
        const data = response.data.replace(/(#EXT-X-TARGETDURATION:)\d+/, (_, tag) => `${tag}1`);
        callbacks.onSuccess({ ...response, url: context.url, data }, stats, context, ...rest);
      };
      const url = `${context.url}?after=${piecesSeen}`;
      super.load({ ...context, url }, config, { ...callbacks, onSuccess });
    }
  };
}

/** Feeds a growing playlist to `audio`, which Chromium cannot follow by itself. Returns its undo. */
export function attachStream(Hls, audio, { uri, startMs, onBroken }) {
  const isHungry = () => (hls.mainForwardBufferInfo?.len ?? 0) < WELL_AHEAD_SECONDS;
  const hls = new Hls({
    pLoader: eagerPlaylistLoader(Hls, isHungry),
    startPosition: startMs / 1000,
    // A briefing only looks live: never hurry or jump towards the end of its playlist.
    lowLatencyMode: false,
    liveSyncDuration: 3600,
    liveDurationInfinity: true,
    // Take all that is voiced, to ride out a tunnel.
    maxBufferLength: 900,
    maxMaxBufferLength: 900,
    startFragPrefetch: true,
    enableWorker: false,
  });
  hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && onBroken());
  hls.loadSource(uri);
  hls.attachMedia(audio);
  return () => hls.destroy();
}
