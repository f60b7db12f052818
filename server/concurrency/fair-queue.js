import { Refusal } from '#core/refusal.js';

const RETRY_AFTER_SECONDS = 5;

const busy = (message) =>
  new Refusal('busy', `${message} Try again shortly.`, {
    status: 429,
    retryAfterSeconds: RETRY_AFTER_SECONDS,
  });

/**
 * A bounded queue that no client can fill. At most `running` tasks run and `waiting` wait, and of
 * those one client has at most `runningEach` and `waitingEach`. A free place goes to the client
 * with the fewest running, in rotation. `what` names the tasks in a refusal, such as "uploads".
 */
export function createFairQueue({ what, running, runningEach, waiting = 0, waitingEach = 0 }) {
  const clients = new Map();
  const total = { running: 0, waiting: 0 };

  const mayStart = (own) => total.running < running && own.running < runningEach;

  /** A Map keeps its order, so this also puts the client last in the rotation. */
  function count(client, own, change) {
    own.running += change;
    total.running += change;
    clients.delete(client);
    if (own.running + own.waiting.size > 0) clients.set(client, own);
  }

  function startNext() {
    let next;
    for (const own of clients.values()) {
      if (own.waiting.size > 0 && mayStart(own) && !(next?.running <= own.running)) next = own;
    }
    next?.waiting.values().next().value();
  }

  function waitForPlace(client, own, signal) {
    if (own.waiting.size >= waitingEach && own.running + own.waiting.size > 0) {
      throw busy(
        `This address has its limit of ${own.running + own.waiting.size} ${what} at once.`,
      );
    }
    if (total.waiting >= waiting) {
      throw busy(`The server has its limit of ${total.running + total.waiting} ${what} at once.`);
    }
    return new Promise((resolve, reject) => {
      function leave(started) {
        signal?.removeEventListener('abort', giveUp);
        own.waiting.delete(start);
        total.waiting -= 1;
        count(client, own, started);
      }
      function start() {
        leave(1);
        resolve();
      }
      function giveUp() {
        leave(0);
        reject(signal.reason);
      }
      signal?.addEventListener('abort', giveUp);
      own.waiting.add(start);
      total.waiting += 1;
      clients.set(client, own);
    });
  }

  return {
    /** The result of `task()`, or a 429 Refusal. A `signal` that aborts gives up the wait. */
    async run(client, task, { signal } = {}) {
      signal?.throwIfAborted();
      const own = clients.get(client) ?? { running: 0, waiting: new Set() };
      if (mayStart(own)) count(client, own, 1);
      else await waitForPlace(client, own, signal);
      try {
        return await task();
      } finally {
        count(client, own, -1);
        startNext();
      }
    },
  };
}
