import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { THEME_CLIPS } from '../../assets/themes';
import { playAudition } from '../services/previews/audition';
import { playPreview } from '../services/previews/preview';

/**
 * What the theme screen is playing, one thing at a time, each known by a `key`.
 * `progress` runs from 0 to 1. The sound stops when the screen is left.
 */
export function useThemeSounds() {
  const current = useRef(null);
  const [{ key: playing, progress }, setState] = useState({});

  const stop = useCallback(() => current.current?.sound.stop(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  function begin(key, start) {
    stop();
    setState({ key, progress: 0 });
    const sound = start(() => {
      current.current = null;
      setState({});
    });
    current.current = { key, sound };
  }

  /** Starts a clip, or only changes its volume if `key` is already playing. */
  function play(key, themeId, clip, volume) {
    if (current.current?.key === key) return current.current.sound.setVolume(volume);
    const onProgress = (at, duration) => setState({ key, progress: at / duration || 0 });
    begin(key, (onEnd) => playPreview(THEME_CLIPS[themeId][clip], { volume, onProgress, onEnd }));
  }

  const audition = (key, show) => begin(key, (onEnd) => playAudition({ ...show, onEnd }));

  return { playing, progress, play, audition, stop };
}
