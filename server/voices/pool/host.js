import { readFileSync } from 'node:fs';
import { availableParallelism, totalmem } from 'node:os';
import { dirname } from 'node:path/posix';

const BYTES_PER_PROCESS = 600e6;
// The server, its editor and the operating system.
const BYTES_FOR_THE_REST = 800e6;

function readIfPresent(path) {
  try {
    return readFileSync(path, 'utf8');
  } catch {
    return '';
  }
}

/** The tightest CPU quota, in cores, on this process's control group or any above it. */
export function coreQuota(read = readIfPresent) {
  const v1 = ['quota', 'period'].map((name) => read(`/sys/fs/cgroup/cpu/cpu.cfs_${name}_us`));
  const limits = [v1];
  let group = read('/proc/self/cgroup').match(/^0::(\/.*)$/m)?.[1] ?? '/';
  for (; group !== '/'; group = dirname(group)) {
    limits.push(read(`/sys/fs/cgroup${group}/cpu.max`).split(' '));
  }
  limits.push(read('/sys/fs/cgroup/cpu.max').split(' '));
  return Math.min(...limits.map(([quota, period]) => quota / period).filter((cores) => cores > 0));
}

const thisHost = () => ({
  cores: Math.min(availableParallelism(), coreQuota()),
  memory: Math.min(totalmem(), process.constrainedMemory() || Infinity),
});

/** One single-threaded process a core, as far as memory allows. */
export function processesThatFit({ cores, memory } = thisHost()) {
  const byMemory = Math.floor((memory - BYTES_FOR_THE_REST) / BYTES_PER_PROCESS);
  return Math.max(1, Math.min(Math.round(cores), byMemory));
}
