import { createAudioPlayer } from 'expo-audio';
import { pause as pauseBriefing } from './playback/playback';

const layers = new Map();

export const stopPreviews = () => [...layers.values()].forEach(({ stop }) => stop());

/**
 * Plays a bundled sound, pausing any briefing. Each `layer` holds one sound at a time, so a
 * 'voice' can speak over the 'main' one. `onEnd(finished)` is called once, however it ends.
 */
export function playPreview(asset, options = {}) {
  const { volume = 1, loop = false, layer = 'main', onEnd, onProgress } = options;
  pauseBriefing();
  layers.get(layer)?.stop();

  const player = createAudioPlayer(asset, { updateInterval: 100 });
  const isLive = () => layers.get(layer) === preview;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish || status.error) end(!status.error);
    else if (status.playing) onProgress?.(status.currentTime, status.duration);
  });

  function end(finished) {
    if (!isLive()) return;
    layers.delete(layer);
    subscription.remove();
    player.pause();
    player.release();
    onEnd?.(finished);
  }

  const preview = {
    stop: () => end(false),
    setVolume(next) {
      if (isLive()) player.volume = next;
    },
  };
  layers.set(layer, preview);
  player.volume = volume;
  player.loop = loop;
  try {
    player.play();
  } catch {
    // iOS refuses the audio session while a call is going on.
    Promise.resolve().then(preview.stop);
  }
  return preview;
}
