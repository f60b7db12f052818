import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { cancelSample, loadSample } from '../services/cohosts/samples';
import { playPreview } from '../services/previews/preview';

/**
 * `play(key, samples)` plays samples in a row, in place of any before, until the screen is left.
 * `playing` is that key, `index` the sample being heard, and `error` why the last could not load.
 */
export function useVoiceSamples() {
  const current = useRef(null);
  const [{ key: playing, index, error }, setState] = useState({});

  const stop = useCallback(() => {
    const { timer, preview, samples } = current.current ?? {};
    current.current = null;
    clearTimeout(timer);
    preview?.stop();
    samples?.forEach(cancelSample);
    setState({});
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function playThrough(key, run) {
    const sounds = await Promise.all(run.samples.map(loadSample));
    for (const [at, sound] of sounds.entries()) {
      if (current.current !== run) return;
      setState({ key, index: at });
      const finished = await new Promise((onEnd) => (run.preview = playPreview(sound, { onEnd })));
      if (!finished) return;
    }
  }

  function play(key, samples, { afterMs } = {}) {
    stop();
    const run = { samples };
    current.current = run;
    // An error stays until something is heard, so that the page does not jump at each try.
    setState({ key, error });
    const end = (failure) => current.current === run && setState({ error: failure });
    const start = () => playThrough(key, run).then(end, end);
    if (afterMs) run.timer = setTimeout(start, afterMs);
    else start();
  }

  return {
    playing,
    index,
    error,
    loading: playing !== undefined && index === undefined,
    play,
    stop,
    toggle: (key, samples) => (key === playing ? stop() : play(key, samples)),
  };
}
