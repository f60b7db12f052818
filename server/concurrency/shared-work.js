import { setMaxListeners } from 'node:events';

/**
 * Lets everyone who asks for a key while its work is in flight share that work's outcome.
 *
 * `run(key, start, caller)` calls `start({signal, callers})` unless the key is in flight. A caller
 * is any object, and stops waiting when its optional `signal` aborts. `callers` is the live set of
 * those still waiting, and the work's own `signal` aborts when the last of them has left.
 */
export function createSharedWork() {
  const inFlight = new Map();

  function begin(key, start, caller) {
    const controller = new AbortController();
    const callers = new Set([caller]);
    const forget = () => inFlight.get(key) === work && inFlight.delete(key);
    const work = {
      callers,
      result: Promise.resolve(start({ signal: controller.signal, callers })).finally(forget),
      cancel() {
        forget();
        controller.abort();
      },
    };
    inFlight.set(key, work);
    return work;
  }

  const run = (key, start, details) =>
    new Promise((resolve, reject) => {
      const caller = { ...details };
      const { signal } = caller;
      signal?.throwIfAborted();
      const work = inFlight.get(key) ?? begin(key, start, caller);
      work.callers.add(caller);
      const leave = () => {
        reject(signal.reason);
        work.callers.delete(caller);
        if (work.callers.size === 0) work.cancel();
      };
      if (signal) {
        // One signal may serve hundreds of calls, as a briefing's does its sentences.
        setMaxListeners(0, signal);
        signal.addEventListener('abort', leave);
      }
      work.result.then(resolve, reject).finally(() => signal?.removeEventListener('abort', leave));
    });

  return { run, has: (key) => inFlight.has(key) };
}
