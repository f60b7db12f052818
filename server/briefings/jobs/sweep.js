import { HEARTBEAT_MS, LIFETIME_MS, PATIENCE_MS } from '../timing.js';

const MOST_ATTEMPTS = 3;

/** Finds work that a dead process left behind, so that no briefing hangs, and drops old ones. */
export async function sweepBriefings({ db, store, leases, queue }) {
  const startedOver = (ms) =>
    db
      .selectFrom('briefings')
      .select('id')
      .where('created_at', '<', Date.now() - ms);

  for (const { id } of await startedOver(LIFETIME_MS).execute()) await store.remove(id);

  const unwritten = startedOver(PATIENCE_MS + HEARTBEAT_MS)
    .where('phase', '=', 'working')
    .where('script_done', '=', 0);
  for (const { id } of await unwritten.execute()) {
    await store.fail(id, 'The server stopped before the script was written. Try again.');
  }

  for (const { id, attempts, attendedAt } of await leases.takeLapsed()) {
    if (attempts >= MOST_ATTEMPTS || Date.now() - attendedAt > PATIENCE_MS) {
      await store.fail(id, 'The voices stopped before the briefing was whole. Try again.');
    } else {
      await queue.dispatch(id);
    }
  }
}
