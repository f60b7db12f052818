import { once } from 'node:events';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';

const CHECK_EVERY_MS = 10;

/**
 * Ends this process if it grows past `bytes`. Node's own limit leaves out WebAssembly and typed
 * arrays, and a decoder holds the main thread, so another thread keeps watch.
 */
export async function limitMemory(bytes) {
  const watcher = new Worker(new URL(import.meta.url), { workerData: bytes });
  await once(watcher, 'message');
}

function check() {
  if (process.memoryUsage.rss() > workerData) process.kill(process.pid, 'SIGKILL');
}

if (!isMainThread) {
  check();
  setInterval(check, CHECK_EVERY_MS);
  parentPort.postMessage('watching');
}
