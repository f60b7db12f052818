import { sql } from 'kysely';
import { WANTED_MS } from './timing.js';

export const UNFINISHED = ['working', 'paused'];

const NO_AUDIO = { lines: [], pieces: [], durationMs: null, audioBytes: null };

/**
 * A stored briefing:
 * - `phase` is `working` while it has a voicing slot and `paused` without, then `done` or `failed`.
 * - `version` rises with each change that a listener can see.
 * - `script` holds the segments written so far.
 * - `audio` holds the timeline's `lines`, the seconds of each of the stream's `pieces`, and, once
 *   the MP3 is whole, `durationMs` and `audioBytes`.
 */
export async function selectBriefing(db, id) {
  const row = await db.selectFrom('briefings').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) return undefined;
  return {
    id,
    version: row.version,
    phase: row.phase,
    error: row.error,
    chapterCount: JSON.parse(row.outline).chapterCount,
    script: JSON.parse(row.script),
    scriptDone: Boolean(row.script_done),
    audio: JSON.parse(row.audio),
  };
}

export const insertBriefing = (trx, { id, client, bytes, chapterCount }) =>
  trx
    .insertInto('briefings')
    .values({
      id,
      client,
      bytes,
      created_at: Date.now(),
      attended_at: Date.now(),
      wanted_until: Date.now() + WANTED_MS,
      lease_until: 0,
      version: 1,
      attempts: 0,
      phase: 'working',
      outline: JSON.stringify({ chapterCount }),
      script: '[]',
      script_done: 0,
      audio: JSON.stringify(NO_AUDIO),
    })
    .execute();

/** Changes an unfinished briefing that matches `filter`. False when there is none. */
export async function updateBriefing(trx, filter, values) {
  const { numUpdatedRows } = await trx
    .updateTable('briefings')
    .set({ ...values, version: sql`version + 1` })
    .where((eb) => eb.and(filter))
    .where('phase', 'in', UNFINISHED)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
