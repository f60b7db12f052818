/**
 * Lets jobs run one at a time, in the order they came. A job that has not had its turn after
 * `patienceMs`, or when `signal` aborts, leaves the line and gives null.
 */
export function createTurns() {
  let last = Promise.resolve();
  return (job, { patienceMs, signal }) =>
    new Promise((resolve, reject) => {
      let left = false;
      const timer = setTimeout(() => {
        left = true;
        resolve(null);
      }, patienceMs);
      last = last.then(async () => {
        clearTimeout(timer);
        await Promise.resolve(left || signal.aborted ? null : job()).then(resolve, reject);
      });
    });
}
