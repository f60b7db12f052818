import { UNFINISHED } from '../store/table.js';
import { HEARTBEAT_MS, LIFETIME_MS, PATIENCE_MS } from '../store/timing.js';
import { revokeLapsedLeases } from './leases.js';

const NO_SCRIPT = 'The server stopped before the script was written. Try again.';
const NO_VOICES = 'The voices stopped before the briefing was whole. Try again.';

/** Drops old briefings, and finds those that a dead process left behind, so that none hangs. */
export async function sweepBriefings({ storage: { db }, store, queue }) {
  const ids = async (query) => (await query.execute()).map(({ id }) => id);
  const longAgo = (column, ms) =>
    db
      .selectFrom('briefings')
      .select('id')
      .where(column, '<', Date.now() - ms);

  for (const id of await ids(longAgo('created_at', LIFETIME_MS))) await store.remove(id);

  const unwritten = longAgo('created_at', PATIENCE_MS + HEARTBEAT_MS)
    .where('phase', 'in', UNFINISHED)
    .where('script_done', '=', 0);
  for (const id of await ids(unwritten)) await store.fail(id, NO_SCRIPT);

  const outOfAttempts = await db.transaction().execute(async (trx) => {
    for (const id of await revokeLapsedLeases(trx)) await queue.fail(trx, id);
    return queue.takeFailed(trx);
  });
  const untaken = await ids(longAgo('attended_at', PATIENCE_MS).where('phase', '=', 'working'));
  for (const id of [...outOfAttempts, ...untaken]) await store.fail(id, NO_VOICES);
}
