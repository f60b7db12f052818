import { useSyncExternalStore } from 'react';

const STEP_MS = 30_000;

const read = () => Math.floor(Date.now() / STEP_MS) * STEP_MS;

function subscribe(listener) {
  const timer = setInterval(listener, STEP_MS);
  return () => clearInterval(timer);
}

/** The time in half-minute steps, for what is worked out as it is shown. */
export const useNow = () => useSyncExternalStore(subscribe, read);
