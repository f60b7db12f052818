import { randomUUID } from 'node:crypto';
import { Refusal } from '#core/refusal.js';
import { AUDIO_FILE, pieceFile } from '../files.js';
import { voiceScript } from '../voicing/voice-script.js';
import { HEARTBEAT_MS, PATIENCE_MS, repeat } from '../timing.js';

// One process voices a little over twice as fast as a listener hears.
const BRIEFINGS_PER_PROCESS = 2;

const WITHDRAWN = new Error('The briefing was deleted, has failed or has another owner');
const STALLED = new Refusal('voicing_stalled', 'The voices stopped making progress.');

/** Voices stored briefings and saves the results, inside a server or a worker alike. */
export function createRunner({ store, leases, voices, log, patienceMs = PATIENCE_MS }) {
  const owner = randomUUID();
  const jobs = new Map();
  let lastVoicedAt = 0;

  // Sentences finish out of order, and any one of them shows that the voices are at work.
  const watchedVoices = {
    async speak(line) {
      const samples = await voices.speak(line);
      lastVoicedAt = Date.now();
      return samples;
    },
  };

  async function* followScript(id, job) {
    const { signal } = job.control;
    for (let known = 0; ;) {
      const briefing = await store.waitFor(
        id,
        (b) => b.scriptDone || b.script.length > known,
        signal,
      );
      if (signal.aborted || briefing?.phase !== 'working') throw WITHDRAWN;
      job.askedAt = Date.now();
      yield briefing.script.slice(known);
      if (briefing.scriptDone) return;
      known = briefing.script.length;
    }
  }

  async function voiceAndSave(id, job) {
    const { signal } = job.control;
    const briefing = (await leases.claim(id, owner)) && (await store.read(id));
    if (!briefing) return;
    job.claimed = true;
    const { plan, recording: earlier } = briefing;
    let savedPieces = earlier.pieces.length;

    async function save({ lines, pieces, mp3, durationMs = null }) {
      // A listener may have heard the earlier attempt, so what it saved is never taken back.
      if (lines.length < earlier.lines.length || pieces.length < savedPieces) return;
      const files = pieces
        .slice(savedPieces)
        .map(({ index, bytes }) => ({ name: pieceFile(index), bytes }));
      if (mp3) files.push({ name: AUDIO_FILE, bytes: mp3 });
      savedPieces = pieces.length;
      const recording = {
        lines,
        pieces: pieces.map(({ seconds }) => seconds),
        durationMs,
        audioBytes: mp3?.length ?? null,
      };
      if (!(await store.saveRecording(id, owner, recording, files))) throw WITHDRAWN;
    }

    const chapters = followScript(id, job);
    const earlierLines = earlier.lines;
    await save(
      await voiceScript({
        chapters,
        plan,
        voices: watchedVoices,
        earlierLines,
        earlier,
        signal,
        onLine: save,
      }),
    );
  }

  async function report(id, err) {
    if (err === WITHDRAWN) return;
    log.error({ err }, 'voicing failed');
    await store.fail(id, err instanceof Refusal ? err.message : 'The voices failed. Try again.');
  }

  async function heartbeat() {
    const claimed = [...jobs].filter(([, job]) => job.claimed);
    if (claimed.length === 0) return;
    const stillOwned = await leases.renew(owner);
    for (const [id, { askedAt, control }] of claimed) {
      if (!stillOwned.includes(id)) control.abort(WITHDRAWN);
      // A briefing that is far ahead of its listener rightly waits while others are voiced, so it
      // is the voices as a whole that must make progress.
      else if (Date.now() - Math.max(askedAt, lastVoicedAt) > patienceMs) control.abort(STALLED);
    }
  }
  const stopHeartbeat = repeat(heartbeat, Math.min(HEARTBEAT_MS, patienceMs), log);

  return {
    id: owner,
    slots: voices.processes * BRIEFINGS_PER_PROCESS,
    load: () => jobs.size,

    start(id) {
      jobs.get(id)?.control.abort(WITHDRAWN);
      const job = { askedAt: Date.now(), control: new AbortController() };
      job.ended = voiceAndSave(id, job)
        .catch((error) => report(id, error))
        .catch((err) => log.error({ err }, 'could not save a failure'))
        .finally(() => jobs.get(id) === job && jobs.delete(id));
      jobs.set(id, job);
    },

    /** Leaves unfinished briefings for the next runner. */
    async close() {
      await stopHeartbeat();
      const running = [...jobs.values()];
      for (const { control } of running) control.abort(WITHDRAWN);
      await Promise.all(running.map(({ ended }) => ended));
      await leases.release(owner);
    },
  };
}
