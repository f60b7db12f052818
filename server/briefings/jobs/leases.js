// A lease does the two things that the job queue cannot: it shows within seconds that a worker is
// dead, and it fences that worker's writes. Its `owner` names one attempt at one briefing.
import { LEASE_MS } from '../store/timing.js';

const renewed = () => ({ lease_until: Date.now() + LEASE_MS, attended_at: Date.now() });

const update = (connection, values) => connection.updateTable('briefings').set(values);

const changedIds = async (query) => (await query.returning('id').execute()).map(({ id }) => id);

/** False when the briefing no longer needs a worker. */
export async function grantLease(db, id, owner) {
  const isFree = (eb) => eb.and({ id, phase: 'working', owner: null });
  return (await changedIds(update(db, { owner, ...renewed() }).where(isFree))).length > 0;
}

/** Those of `owners` that still hold their lease. */
export async function renewLeases(db, owners) {
  const held = await update(db, renewed())
    .where('owner', 'in', owners)
    .returning('owner')
    .execute();
  return held.map(({ owner }) => owner);
}

/** False when `owner` had lost it already. */
export async function releaseLease(trx, id, owner) {
  const release = update(trx, { owner: null }).where((eb) => eb.and({ id, owner }));
  return (await changedIds(release)).length > 0;
}

/** The ids of the briefings whose worker is taken for dead. */
export const revokeLapsedLeases = (trx) =>
  changedIds(
    update(trx, { owner: null })
      .where('owner', 'is not', null)
      .where('lease_until', '<', Date.now()),
  );
