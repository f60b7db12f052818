import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '#core/refusal.js';
import { logFailure, repeat } from '../../concurrency/repeat.js';
import { HEARTBEAT_MS, PATIENCE_MS } from '../store/timing.js';
import { LEASE_LOST, voiceAndSave } from './attempt.js';
import { grantLease, releaseLease, renewLeases } from './leases.js';
import { JOBS_CHANGED } from './queue.js';

// One process voices over twice as fast as a listener hears.
const BRIEFINGS_PER_PROCESS = 2;

const CLOSING = new Error('The worker is stopping');
const STALLED = new Refusal('voicing_stalled', 'The voices stopped making progress.');

/**
 * Takes jobs from the queue and voices them, inside a server or a `worker` process alike.
 * The fuller it is, the more of `delayMsWhenFull` it waits first, so that an idler worker wins.
 */
export function startWorker(parts) {
  const { storage, store, queue, voices, log } = parts;
  const { patienceMs = PATIENCE_MS, delayMsWhenFull = 0 } = parts;
  const { db, events } = storage;
  const workerId = randomUUID();
  const attempts = new Set();
  const capacity = () => (voices.pids().length > 0 ? voices.processes * BRIEFINGS_PER_PROCESS : 0);
  let attemptCount = 0;
  let lastVoicedAt = 0;

  // Sentences finish out of order, and any one of them shows that the voices are at work.
  async function speak(line) {
    const samples = await voices.speak(line);
    lastVoicedAt = Date.now();
    return samples;
  }

  /** Only the holder of the lease may end the job. */
  const endJob = ({ id, owner }, ...steps) =>
    db.transaction().execute(async (trx) => {
      if (!(await releaseLease(trx, id, owner))) return;
      for (const step of steps) await step(trx, id);
    });

  async function run(attempt) {
    const { id, owner, control } = attempt;
    const onChapter = () => (attempt.askedAt = Date.now());
    try {
      await voiceAndSave({
        id,
        owner,
        store,
        voices: { speak },
        signal: control.signal,
        onChapter,
      });
    } catch (err) {
      control.abort(err);
      if (err === LEASE_LOST) return;
      // An orderly handover uses up none of the job's attempts.
      if (err === CLOSING) return endJob(attempt, queue.remove, queue.add);
      log.error({ err }, 'voicing failed');
      const isFinal = err instanceof Refusal && err.status < 500;
      return isFinal ? store.fail(id, err.message) : endJob(attempt, queue.fail);
    }
    return endJob(attempt, queue.complete);
  }

  async function fillSlots() {
    while (attempts.size < capacity()) {
      await sleep((delayMsWhenFull * attempts.size) / capacity());
      const id = await queue.take(db);
      if (!id) return;
      const owner = `${workerId}/${++attemptCount}`;
      if (!(await grantLease(db, id, owner))) continue;
      const attempt = { id, owner, askedAt: Date.now(), control: new AbortController() };
      attempts.add(attempt);
      attempt.ended = run(attempt)
        .catch(logFailure(log))
        .then(() => attempts.delete(attempt))
        .then(heartbeat.runSoon);
    }
  }

  async function checkAttempts() {
    if (attempts.size === 0) return;
    const owners = [...attempts].map(({ owner }) => owner);
    const holders = await renewLeases(db, owners);
    for (const { owner, askedAt, control } of attempts) {
      if (!holders.includes(owner)) control.abort(LEASE_LOST);
      // A briefing that is far ahead of its listener rightly waits while others are voiced, so it
      // is the voices as a whole that must make progress.
      else if (Date.now() - Math.max(askedAt, lastVoicedAt) > patienceMs) control.abort(STALLED);
    }
  }

  const beat = () => checkAttempts().then(fillSlots);
  const heartbeat = repeat(beat, Math.min(HEARTBEAT_MS, patienceMs), logFailure(log));
  events.on(JOBS_CHANGED, heartbeat.runSoon);
  heartbeat.runSoon();

  return {
    id: workerId,
    capacity,

    /** Leaves unfinished briefings to the next worker. */
    async close() {
      events.off(JOBS_CHANGED, heartbeat.runSoon);
      await heartbeat.close();
      for (const { control } of attempts) control.abort(CLOSING);
      await Promise.all([...attempts].map(({ ended }) => ended));
    },
  };
}
