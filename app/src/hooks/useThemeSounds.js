import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { playAudition } from '../services/previews/audition';
import { playPreview } from '../services/previews/preview';

export const AUDITION = 'audition';

/**
 * What a theme screen is playing, one thing at a time, each known by a `key`.
 * `progress` runs from 0 to 1. The sound stops when the screen is left.
 */
export function useThemeSounds() {
  const current = useRef(null);
  const [{ key: playing, progress }, setState] = useState({});

  const stop = useCallback(() => current.current?.preview.stop(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  function begin(key, start) {
    stop();
    setState({ key, progress: 0 });
    const preview = start(() => {
      current.current = null;
      setState({});
    });
    current.current = { key, preview };
  }

  function play(key, sound, volume) {
    const onProgress = (at, duration) => setState({ key, progress: at / duration || 0 });
    begin(key, (onEnd) => playPreview(sound, { volume, onProgress, onEnd }));
  }

  const isOn = (key) => current.current?.key === key;

  return {
    playing,
    progress,
    play,
    stop,
    toggle: (key, sound, volume) => (isOn(key) ? stop() : play(key, sound, volume)),
    /** Like `play`, but a sound that is already playing only changes its volume. */
    adjust: (key, sound, volume) =>
      isOn(key) ? current.current.preview.setVolume(volume) : play(key, sound, volume),
    audition: (theme, cohosts) =>
      begin(AUDITION, (onEnd) => playAudition({ theme, cohosts, onEnd })),
  };
}
