import { AsyncResource } from 'node:async_hooks';
import pLimit from 'p-limit';

export const logFailure = (log) => (err) => log.error({ err }, 'a background task failed');

/** Runs `task` every `everyMs`, and after each `runSoon`, but never two at once. */
export function repeat(task, everyMs, onError) {
  const serially = pLimit(1);
  // The work is not counted against the share of whichever client's request woke it.
  const run = AsyncResource.bind(() => serially(task).catch(onError));
  let isClosed = false;
  function runSoon() {
    if (!isClosed && serially.pendingCount === 0) run();
  }
  const timer = setInterval(runSoon, everyMs);
  return {
    runSoon,
    async close() {
      isClosed = true;
      clearInterval(timer);
      serially.clearQueue();
      await serially(() => {});
    },
  };
}
