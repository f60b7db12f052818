// These run on the real clock: `--now` fixes only what is said about the market.

/** A script that takes longer, or voicing that stands still for longer, fails its briefing. */
export const PATIENCE_MS = 30_000;

/** A worker that has not renewed its lease for this long is taken for dead. */
export const LEASE_MS = 6000;

export const HEARTBEAT_MS = 1500;

export const LIFETIME_MS = 60 * 60 * 1000;

/** Runs `task` again and again, never two at once. Returns a function that ends it. */
export function repeat(task, everyMs, log) {
  let running;
  const timer = setInterval(() => {
    running ??= task()
      .catch((err) => log.error({ err }, 'a background task failed'))
      .finally(() => (running = undefined));
  }, everyMs);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
