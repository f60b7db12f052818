import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { createQuota } from '../../storage/quota.js';
import { createWatcher } from '../../storage/watch.js';
import { WANTED_MS } from './timing.js';
import { deleteInputs, fileReaders, inputsFile, insertFiles } from './files.js';
import { insertBriefing, selectBriefing, UNFINISHED, updateBriefing } from './table.js';

const WANTED_WRITE_MS = 5000;

/** Briefings in the database, each with its files and its job in `queue`. */
export function createBriefingStore({ storage, queue, config }) {
  const { db, events, announce } = storage;
  const quota = createQuota('briefings', { storage, config });
  const read = (id) => selectBriefing(db, id);

  async function reread(id, known) {
    const version = db.selectFrom('briefings').select('version').where('id', '=', id);
    const isSame = known && known.version === (await version.executeTakeFirst())?.version;
    return isSame ? known : read(id);
  }
  const watcher = createWatcher({ events, read: reread });

  /** Updates a briefing, and does `alongside(trx)` with it, all or nothing. */
  const change = (filter, values, alongside) =>
    db.transaction().execute(async (trx) => {
      if (!(await updateBriefing(trx, filter, values))) return false;
      await alongside?.(trx);
      if (values.phase) await deleteInputs(trx, filter.id);
      await announce(filter.id, trx);
      return true;
    });

  return {
    read,
    ...fileReaders(db),
    endWaits: watcher.endWaits,
    checkSpace: () => quota.check(db),

    /** As in storage/watch.js; a briefing that is done or has failed ends the wait too. */
    waitFor: (id, holds, options) =>
      watcher.waitFor(id, (it) => !UNFINISHED.includes(it.phase) || holds(it), options),

    async add(trx, { client, plan, clips }) {
      const id = randomBytes(16).toString('hex');
      const inputs = JSON.stringify({ plan, clips });
      const bytes = quota.chargeFor(inputs);
      await quota.check(trx, { client, bytes });
      await insertBriefing(trx, { id, client, bytes, chapterCount: plan.chapterCount });
      await insertFiles(trx, id, [inputsFile(inputs)]);
      await queue.add(trx, id);
      return id;
    },

    markWanted: (id) =>
      db
        .updateTable('briefings')
        .set({ wanted_until: Date.now() + WANTED_MS + WANTED_WRITE_MS })
        .where('id', '=', id)
        .where('phase', 'in', UNFINISHED)
        .where('wanted_until', '<', Date.now() + WANTED_MS)
        .execute(),

    saveScript: (id, script, done) =>
      change({ id }, { script: JSON.stringify(script), script_done: Number(done) }),

    /** False when `owner` no longer holds the briefing's lease. */
    saveAudio(id, owner, audio, files) {
      const added = files.reduce((sum, { bytes }) => sum + bytes.length, 0);
      const values = {
        audio: JSON.stringify(audio),
        bytes: sql`bytes + ${added}`,
        ...(audio.audioBytes && { phase: 'done' }),
      };
      return change({ id, owner }, values, (trx) => insertFiles(trx, id, files));
    },

    fail: (id, error) =>
      change({ id }, { phase: 'failed', error, owner: null }, (trx) => queue.cancel(trx, id)),

    remove: (id) =>
      db.transaction().execute(async (trx) => {
        const removal = trx.deleteFrom('briefings').where('id', '=', id).returning('id');
        if (!(await removal.executeTakeFirst())) return;
        await queue.remove(trx, id);
        await announce(id, trx);
      }),
  };
}
