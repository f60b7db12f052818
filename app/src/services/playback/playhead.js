// Ticks come several times a second, so a longer step was a seek from the lock screen.
const LONGEST_TICK_MS = 3000;

let positionMs = 0;
let joinedAtMs = 0;
const listeners = new Set();

function move(ms) {
  positionMs = ms;
  for (const listener of listeners) listener(ms);
}

/** Where the current briefing is. Kept out of Redux so that a tick wakes only what shows it. */
export const playhead = {
  get: () => positionMs,

  /** Jumps to `ms`. */
  set(ms) {
    joinedAtMs = ms;
    move(ms);
  },

  /** Follows the output. Gives the step, and where the unbroken run that it is part of began. */
  playTo(toMs) {
    const fromMs = positionMs;
    if (Math.abs(toMs - fromMs) > LONGEST_TICK_MS) joinedAtMs = toMs;
    move(toMs);
    return { joinedAtMs, fromMs, toMs };
  },

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
