import { pause as pauseBriefing } from '../playback/controls';
import { startClip } from './clip';

const layers = new Map();

export const stopPreviews = () => [...layers.values()].forEach(({ stop }) => stop());

/**
 * Plays a bundled sound or a `{uri}`, pausing any briefing. Each `layer` holds one sound, so a
 * 'voice' can speak over the 'main' one. `onEnd(finished)` is called once, however it ends.
 */
export function playPreview(asset, options = {}) {
  const { volume = 1, loop = false, layer = 'main', onEnd, onProgress } = options;
  pauseBriefing();
  layers.get(layer)?.stop();

  const clip = startClip(asset, { volume, loop, onProgress, onOver: end });
  const isLive = () => layers.get(layer) === preview;

  function end(finished) {
    if (!isLive()) return;
    layers.delete(layer);
    clip.release();
    onEnd?.(finished);
  }

  const preview = {
    stop: () => end(false),
    setVolume: (next) => isLive() && clip.setVolume(next),
  };
  layers.set(layer, preview);
  return preview;
}
