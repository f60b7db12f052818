import { repeat } from '../concurrency/repeat.js';

// An announcement is lost while the connection that listens is down.
const RECHECK_MS = 1000;

/**
 * Lets any number of callers wait on a row, whose id is announced when it changes, for the cost of
 * one. `read(id, known)` may give `known` back if nothing has changed.
 */
export function createWatcher({ events, read }) {
  const watches = new Map();

  function startWatch(id) {
    const waiters = new Set();
    let latest;
    async function look() {
      latest = await read(id, latest);
      for (const waiter of waiters) waiter.see(latest);
    }
    const looking = repeat(look, RECHECK_MS, (error) => waiters.forEach((w) => w.reject(error)));
    events.on(id, looking.runSoon);

    function remove(waiter) {
      waiters.delete(waiter);
      if (waiters.size > 0) return;
      watches.delete(id);
      events.off(id, looking.runSoon);
      looking.close();
    }
    watches.set(id, { waiters, remove, lookSoon: looking.runSoon });
    return watches.get(id);
  }

  /** The row once `holds(row)`, or as it is when the wait ends; undefined if gone. */
  async function waitFor(id, holds, { signal, timeoutMs } = {}) {
    const { waiters, remove, lookSoon } = watches.get(id) ?? startWatch(id);
    let hasEnded = signal?.aborted;
    function end() {
      hasEnded = true;
      lookSoon();
    }
    const waiter = { end };
    const timer = timeoutMs && setTimeout(end, timeoutMs);
    signal?.addEventListener('abort', end);
    try {
      return await new Promise((resolve, reject) => {
        const see = (row) => (!row || hasEnded || holds(row)) && resolve(row);
        waiters.add(Object.assign(waiter, { see, reject }));
        lookSoon();
      });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', end);
      remove(waiter);
    }
  }

  const endWaits = () => watches.forEach(({ waiters }) => waiters.forEach(({ end }) => end()));

  return { waitFor, endWaits };
}
