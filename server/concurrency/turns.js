import { setImmediate as nextLoop } from 'node:timers/promises';
import { currentClient } from './client.js';
import { createFairQueue } from './fair-queue.js';

/**
 * Gives `waitForTurn(client, {signal})`. Each round of the event loop lets one caller of each client
 * go on, so however much one client has waiting, a round stays short.
 */
export function createTurns(limits) {
  const queue = createFairQueue({ ...limits, running: Infinity, runningEach: 1 });
  return (client, options) =>
    new Promise((proceed, reject) => {
      queue.run(client, () => nextLoop(proceed()), options).catch(reject);
    });
}

// Whatever waits here has already got its place in a bounded queue.
const slices = createTurns({ waiting: Infinity, waitingEach: Infinity });

/** Long work awaits this before each few milliseconds of it. */
export const letOthersIn = () => slices(currentClient());

/** What a generator returns, with others let in wherever it yields. */
export async function runInTurns(steps) {
  for (;;) {
    await letOthersIn();
    const { done, value } = steps.next();
    if (done) return value;
  }
}
