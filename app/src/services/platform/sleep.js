const sleepers = new Set();

/**
 * Waits `ms`. Timers stop on a locked Android phone while player and network events still
 * arrive, so those wake sleepers too.
 */
export function sleep(ms) {
  return new Promise((resolve) => {
    const sleeper = {
      dueAt: Date.now() + ms,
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

export function wakeSleepers(until = Date.now()) {
  for (const sleeper of sleepers) if (sleeper.dueAt <= until) sleeper.wake();
}
