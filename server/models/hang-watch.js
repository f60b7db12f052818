import { setTimeout as sleep } from 'node:timers/promises';
import pidusage from 'pidusage';

// Where processor time cannot be read, a process seems to use none, and only the clock counts.
const cpuMsOf = (pid) =>
  pidusage(pid).then(
    ({ ctime }) => ctime,
    () => 0,
  );

/**
 * Resolves once a process has hung: after `patienceMs` it is using no processor time, or it goes on
 * to use that much again. One that merely gets a small share of busy cores has not hung.
 */
export async function untilHung(pid, patienceMs, signal) {
  const nextReading = () => sleep(patienceMs / 2, pid, { signal }).then(cpuMsOf);
  const first = await nextReading();
  let [before, now] = [first, await nextReading()];
  while (now > before && now - first < patienceMs) [before, now] = [now, await nextReading()];
  signal.throwIfAborted();
}
