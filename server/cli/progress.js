import { SingleBar } from 'cli-progress';

const LOG_EVERY_MS = 5000;

/** A bar on standard error for each label in turn; without a terminal, a line now and then. */
export function createProgress() {
  let bar;
  let shown;
  const stop = () => bar?.stop();

  function onProgress({ label, done, total }) {
    if (label !== shown) {
      // Two models load side by side; the second gets its bar when the first is done.
      if (bar?.isActive || done >= total) return;
      shown = label;
      bar = new SingleBar({
        format: `${label} [{bar}] {percentage}%`,
        barsize: 30,
        noTTYOutput: true,
        notTTYSchedule: LOG_EVERY_MS,
        stopOnComplete: true,
        gracefulExit: false,
        linewrap: true,
      });
      bar.start(total, done);
    }
    if (bar.isActive) bar.update(done);
  }

  return { onProgress, stop };
}
