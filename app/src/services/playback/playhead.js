let positionMs = 0;
const listeners = new Set();

/** Where the current briefing is. Kept out of Redux so that a tick wakes only what shows it. */
export const playhead = {
  get: () => positionMs,
  set(ms) {
    positionMs = ms;
    for (const listener of listeners) listener(ms);
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
