import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { sql } from 'kysely';
import { LEASE_MS } from './timing.js';

const RECHECK_MS = 1000;

const EMPTY_RECORDING = { lines: [], pieces: [], durationMs: null, audioBytes: null };

const fromRow = (row) => ({
  id: row.id,
  version: row.version,
  phase: row.phase,
  error: row.error,
  plan: JSON.parse(row.plan),
  script: JSON.parse(row.script),
  scriptDone: Boolean(row.script_done),
  recording: JSON.parse(row.recording),
});

/** Briefings in the database. `phase` goes from `working` to `done` or `failed`, and stays. */
export function createBriefingStore({ db, events, announce, exclusively }) {
  const change = (connection, id, values) =>
    connection
      .updateTable('briefings')
      .set({ ...values, version: sql`version + 1` })
      .where('id', '=', id)
      .where('phase', '=', 'working')
      .returning('id');

  async function update(id, values) {
    const changed = await change(db, id, values).executeTakeFirst();
    await announce(id);
    return Boolean(changed);
  }

  async function read(id) {
    const row = await db
      .selectFrom('briefings')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    return row && fromRow(row);
  }

  async function hasRoom(capacity, connection = db) {
    const { working } = await connection
      .selectFrom('briefings')
      .select(sql`count(*)`.as('working'))
      .where('phase', '=', 'working')
      .executeTakeFirst();
    return Number(working) < capacity;
  }

  return {
    read,
    hasRoom,

    /** The new briefing's id, or null when `capacity` briefings are being made already. */
    admit: (plan, capacity) =>
      exclusively(async (trx) => {
        if (!(await hasRoom(capacity, trx))) return null;
        const id = randomBytes(16).toString('hex');
        await trx
          .insertInto('briefings')
          .values({
            id,
            created_at: Date.now(),
            attended_at: Date.now(),
            lease_until: Date.now() + LEASE_MS,
            version: 1,
            attempts: 0,
            phase: 'working',
            plan: JSON.stringify(plan),
            script: '[]',
            script_done: 0,
            recording: JSON.stringify(EMPTY_RECORDING),
          })
          .execute();
        return id;
      }),

    /** The briefing once `isNews` holds, it is over or `signal` aborts; undefined if it is gone. */
    async waitFor(id, isNews, signal) {
      for (;;) {
        const round = new AbortController();
        const wake = () => round.abort();
        const timer = setTimeout(wake, RECHECK_MS);
        signal?.addEventListener('abort', wake);
        const woken = once(events, id, { signal: round.signal }).catch(() => {});
        try {
          const briefing = await read(id);
          if (briefing?.phase !== 'working' || isNews(briefing) || signal?.aborted) return briefing;
          await woken;
        } finally {
          clearTimeout(timer);
          signal?.removeEventListener('abort', wake);
          wake();
        }
      }
    },

    /** False when the briefing has failed or was deleted. */
    saveScript: (id, script, done) =>
      update(id, { script: JSON.stringify(script), script_done: Number(done) }),

    fail: (id, error) => update(id, { phase: 'failed', error }),

    /** Saves progress with its new files, all or nothing. False when `owner` has lost the work. */
    async saveRecording(id, owner, recording, files) {
      const saved = await db.transaction().execute(async (trx) => {
        const values = {
          recording: JSON.stringify(recording),
          phase: recording.audioBytes ? 'done' : 'working',
        };
        const owned = await change(trx, id, values).where('owner', '=', owner).executeTakeFirst();
        if (owned && files.length > 0) {
          const rows = files.map(({ name, bytes }) => ({
            briefing_id: id,
            name,
            bytes: Buffer.from(bytes),
          }));
          await trx.insertInto('briefing_files').values(rows).execute();
        }
        return Boolean(owned);
      });
      await announce(id);
      return saved;
    },

    async readFile(id, name, range) {
      const bytes = range
        ? sql`substr(bytes, ${range.start + 1}, ${range.end - range.start + 1})`
        : sql`bytes`;
      const row = await db
        .selectFrom('briefing_files')
        .select(bytes.as('bytes'))
        .where('briefing_id', '=', id)
        .where('name', '=', name)
        .executeTakeFirst();
      return row?.bytes;
    },

    async remove(id) {
      await db.deleteFrom('briefings').where('id', '=', id).execute();
      await announce(id);
    },
  };
}
