import { useEffect, useRef, useState } from 'react';
import { closeTrack, pickTrack } from '../services/music/ownMusic';

/** The listener's music file: `upload` (`{name, sent}`) while it is read, then `track` or `error`. */
export function useThemeFile() {
  const [state, setState] = useState({});
  const control = useRef(null);

  useEffect(
    () => () => {
      control.current?.abort();
      closeTrack();
    },
    [],
  );

  async function pick() {
    control.current?.abort();
    control.current = new AbortController();
    const { signal } = control.current;
    const show = (next) => signal.aborted || setState(next);
    try {
      const track = await pickTrack({ signal, onProgress: (upload) => show({ upload }) });
      if (track) show({ track });
    } catch (failure) {
      show({ error: failure.message });
    }
  }

  function cancel() {
    control.current.abort();
    setState({});
  }

  return { ...state, pick, cancel };
}
