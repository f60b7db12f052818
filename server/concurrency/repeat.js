import pLimit from 'p-limit';

export const logFailure = (log) => (err) => log.error({ err }, 'a background task failed');

/** Runs `task` every `everyMs`, and after each `runSoon`, but never two at once. */
export function repeat(task, everyMs, onError) {
  const serially = pLimit(1);
  let isClosed = false;
  function runSoon() {
    if (!isClosed && serially.pendingCount === 0) serially(task).catch(onError);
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
