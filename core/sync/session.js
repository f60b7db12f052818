import pLimit from 'p-limit';
import { problem } from './problems.js';

/** Runs a device's sync work one piece at a time, over a `send` that can be stopped. */
export function createSession(sendOverNetwork) {
  const serially = pLimit(1);
  let controller = new AbortController();

  const isStopped = () => controller.signal.aborted;

  function throwIfStopped() {
    if (isStopped()) throw problem('offline', 'It was stopped before it finished.');
  }

  /** Rejects when no answer comes, and drops an answer that comes after `stop`. */
  async function send(request) {
    throwIfStopped();
    const { signal } = controller;
    const reply = await sendOverNetwork({ ...request, signal }).catch(() => null);
    throwIfStopped();
    if (!reply) throw problem('offline');
    return reply;
  }

  /** Ends the work that is running or waiting at its next step, and then runs `next`. */
  function stop(next) {
    controller.abort();
    return serially(() => {
      controller = new AbortController();
      return next?.();
    });
  }

  return { serially, send, stop, isStopped, throwIfStopped };
}
