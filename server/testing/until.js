import { setTimeout as sleep } from 'node:timers/promises';

export async function until(holds, seconds = 120) {
  for (const end = Date.now() + seconds * 1000; Date.now() < end; await sleep(100)) {
    if (await holds()) return;
  }
  throw new Error(`Still false after ${seconds} s: ${holds}`);
}
