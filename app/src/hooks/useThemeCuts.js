import { useEffect, useRef, useState } from 'react';
import { loadClips } from '../services/music/ownMusic';

/** Taps on a step button come in runs, and only the last needs a clip. */
const SETTLE_MS = 200;

/**
 * Where each part of `track` starts, and the making of its clips. `loading` is the key of the
 * request that is waited for. A newer request takes the place of an older one.
 */
export function useThemeCuts(track) {
  const [cuts, setCuts] = useState(track.proposal);
  const [{ loading, error }, setStatus] = useState({});
  const latest = useRef(null);

  function drop() {
    clearTimeout(latest.current);
    latest.current = null;
  }

  useEffect(() => {
    // A failure shows when the clip is asked for again.
    loadClips(track, track.proposal).catch(() => {});
    return drop;
  }, [track]);

  function request(key, load, onClips, afterMs) {
    drop();
    setStatus({ loading: key });
    const timer = setTimeout(async () => {
      const [{ value: clips, reason }] = await Promise.allSettled([load()]);
      if (latest.current !== timer) return;
      setStatus({ error: reason?.message });
      if (clips) onClips(clips);
    }, afterMs);
    latest.current = timer;
  }

  return {
    cuts,
    moved: cuts !== track.proposal,
    loading,
    error,
    /** Calls `onClips` with the clips of `parts`, or of all parts. */
    withClips: (key, onClips, parts) => request(key, () => loadClips(track, cuts, parts), onClips),
    move(part, beat, onClips) {
      const next = { ...cuts, [part]: beat };
      setCuts(next);
      request(part, () => loadClips(track, next, [part]), onClips, SETTLE_MS);
    },
    reset() {
      drop();
      setStatus({});
      setCuts(track.proposal);
    },
  };
}
