import { setMaxListeners } from 'node:events';

/**
 * Lets everyone who asks for the same key share one job. The job is needed as soon as its most
 * urgent asker needs it, and is cancelled when the last of them leaves.
 */
export function shareJobs(run) {
  const jobs = new Map();

  function begin(key, line, startBy) {
    const controller = new AbortController();
    const job = { line, startBy, signal: controller.signal };
    const forget = () => jobs.get(key) === shared && jobs.delete(key);
    const cancel = () => {
      forget();
      controller.abort();
    };
    const shared = { job, askers: 0, cancel, result: run(job, key).finally(forget) };
    jobs.set(key, shared);
    return shared;
  }

  return (key, { line, startBy, signal }) =>
    new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      const shared = jobs.get(key) ?? begin(key, line, startBy);
      shared.job.startBy = Math.min(shared.job.startBy, startBy);
      shared.askers += 1;
      const leave = () => {
        reject(signal.reason);
        if (--shared.askers === 0) shared.cancel();
      };
      if (signal) {
        // One briefing's signal serves all of its sentences.
        setMaxListeners(0, signal);
        signal.addEventListener('abort', leave);
      }
      shared.result
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', leave));
    });
}
