// Stands in for a model that works in bursts, and waits for a core between them.
import { setTimeout as sleep } from 'node:timers/promises';
import { answerRequests } from '../model-process.js';

answerRequests(async ({ bursts, workMs, waitMs }) => {
  for (let burst = 0; burst < bursts; burst++) {
    const start = process.cpuUsage();
    for (let used = 0; used < 1000 * workMs;) {
      const { user, system } = process.cpuUsage(start);
      used = user + system;
    }
    await sleep(waitMs);
  }
  return { done: true };
});
