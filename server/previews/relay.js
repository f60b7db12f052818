// With PostgreSQL only workers have voices, so a preview goes to one through a short-lived row.
// It is no job: it is worth nothing after a few seconds, and is never tried again.
import { randomUUID } from 'node:crypto';
import { Refusal } from '#core/refusal.js';
import { logFailure, repeat } from '../concurrency/repeat.js';
import { createWatcher } from '../storage/watch.js';
import { voicePreview } from './voice.js';

export const PREVIEW_TIMEOUT_MS = 15_000;

const PREVIEW_ASKED = 'previews';
const POLL_MS = 2000;

const ofId = (query, id) => query.where('id', '=', id);

/** The server's side: a function like `voicePreview`, without the voices. */
export function askWorkersForPreviews({ db, events, announce }) {
  const read = (id) => ofId(db.selectFrom('previews'), id).selectAll().executeTakeFirst();
  const { waitFor } = createWatcher({ events, read });

  return async (lines, signal) => {
    const id = randomUUID();
    const values = { id, created_at: Date.now(), state: 'waiting', lines: JSON.stringify(lines) };
    await db.insertInto('previews').values(values).execute();
    try {
      await announce(PREVIEW_ASKED);
      const preview = await waitFor(id, ({ state }) => state === 'ended', { signal });
      signal.throwIfAborted();
      if (preview?.mp3) return preview.mp3;
      throw new Refusal('voicing_failed', 'The voices failed. Try again.', { status: 502 });
    } finally {
      await ofId(db.deleteFrom('previews'), id).execute();
    }
  };
}

/** The worker's side. It takes at most one preview for each voice process. */
export function answerPreviews({ storage: { db, events, announce }, voices, log }) {
  const running = new Set();

  async function answer({ id, lines }) {
    const signal = AbortSignal.timeout(PREVIEW_TIMEOUT_MS);
    const mp3 = await voicePreview(voices, JSON.parse(lines), signal).catch(logFailure(log));
    await ofId(db.updateTable('previews'), id).set({ state: 'ended', mp3 }).execute();
    await announce(id);
  }

  const waiting = (query) => query.where('state', '=', 'waiting');
  const take = (id) =>
    ofId(waiting(db.updateTable('previews')), id)
      .set({ state: 'taken' })
      .returning(['id', 'lines'])
      .executeTakeFirst();

  async function takeWaiting() {
    const abandonedAt = Date.now() - 2 * PREVIEW_TIMEOUT_MS;
    await db.deleteFrom('previews').where('created_at', '<', abandonedAt).execute();
    const oldestFirst = waiting(db.selectFrom('previews')).select('id').orderBy('created_at');
    for (const { id } of await oldestFirst.execute()) {
      const preview = running.size < voices.processes && (await take(id));
      if (!preview) continue;
      const ended = answer(preview)
        .catch(logFailure(log))
        .then(() => running.delete(ended))
        .then(polling.runSoon);
      running.add(ended);
    }
  }

  const polling = repeat(takeWaiting, POLL_MS, logFailure(log));
  events.on(PREVIEW_ASKED, polling.runSoon);
  return { close: () => polling.close().then(() => Promise.all(running)) };
}
