const sleepers = new Set();

function wait(ms, isRetry) {
  return new Promise((resolve) => {
    const sleeper = {
      dueAt: Date.now() + ms,
      isRetry,
      wake() {
        clearTimeout(timer);
        sleepers.delete(sleeper);
        resolve();
      },
    };
    const timer = setTimeout(sleeper.wake, ms);
    sleepers.add(sleeper);
  });
}

/** Waits `ms`, by a timer or by `wakeSleepers`. */
export const sleep = (ms) => wait(ms, false);

/** Like `sleep`, but `retryNow` cuts it short. */
export const sleepUntilRetry = (ms) => wait(ms, true);

/** Timers stop on a locked Android phone, so player and network events, which go on, call this. */
export function wakeSleepers() {
  for (const sleeper of sleepers) if (sleeper.dueAt <= Date.now()) sleeper.wake();
}

export function retryNow() {
  for (const sleeper of sleepers) if (sleeper.isRetry) sleeper.wake();
}
