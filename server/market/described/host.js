import { currentClient } from '../../concurrency/client.js';
import { createFairQueue } from '../../concurrency/fair-queue.js';
import { FeedFailure } from '../validation/failure.js';
import { get, readText } from './http.js';

const CLIENTS_SHARE = 1 / 3;
const MOST_WAITING = 12_000;
const FIRST_PAUSE_MS = 5000;
const LONGEST_PAUSE_MS = 15 * 60_000;
const REJECTIONS = [400, 404, 413, 414, 422];

/** Retry-After is a number of seconds or a date. */
function askedPauseMs(headers) {
  const value = headers['retry-after'] ?? '';
  if (/^\d+$/.test(value)) return value * 1000;
  return Date.parse(value) - (Date.parse(headers.date) || Date.now());
}

/**
 * Requests to one host: a fair share at a time for each client, each with a deadline, and none while
 * it has asked for a pause. One that has queued for longer than its timeout is dropped unsent.
 */
export function createHost(clock, requestsAtOnce) {
  const queue = createFairQueue({
    what: 'feed requests',
    running: requestsAtOnce,
    runningEach: Math.ceil(requestsAtOnce * CLIENTS_SHARE),
    waiting: MOST_WAITING,
    waitingEach: MOST_WAITING * CLIENTS_SHARE,
  });
  let pausedUntil = -Infinity;
  let strikes = 0;

  function busy() {
    const retryAfterSeconds = Math.max(1, Math.ceil((pausedUntil - clock()) / 1000));
    return new FeedFailure('is limiting requests', { retryAfterSeconds });
  }

  function backOff(headers) {
    // Requests that were already on their way count as one refusal.
    if (clock() >= pausedUntil) strikes += 1;
    const asked = askedPauseMs(headers);
    const pause = asked > 0 ? asked : FIRST_PAUSE_MS * 2 ** (strikes - 1);
    pausedUntil = Math.max(pausedUntil, clock() + Math.min(pause, LONGEST_PAUSE_MS));
    return busy();
  }

  async function send(url, headers, signal) {
    const response = await get(url, { headers, signal });
    const { statusCode: status } = response;
    if (status < 300) {
      strikes = clock() < pausedUntil ? strikes : 0;
      return readText(response);
    }
    response.destroy();
    if (status === 429 || 'retry-after' in response.headers) throw backOff(response.headers);
    throw new FeedFailure(`answered ${status}`, { rejected: REJECTIONS.includes(status) });
  }

  return function request(url, { headers, timeoutMs }) {
    const queuedAt = performance.now();
    const tooSlow = () => new FeedFailure(`did not answer in ${timeoutMs / 1000} s`);
    function attempt() {
      if (clock() < pausedUntil) throw busy();
      if (performance.now() - queuedAt >= timeoutMs) throw tooSlow();
      const signal = AbortSignal.timeout(timeoutMs);
      return send(url, headers, signal).catch((error) => {
        throw signal.aborted ? tooSlow() : error;
      });
    }
    return queue.run(currentClient(), attempt).catch((error) => {
      if (error instanceof FeedFailure) throw error;
      if (error.code === 'busy') throw tooSlow();
      throw new FeedFailure('could not be reached', { detail: error.code });
    });
  };
}
