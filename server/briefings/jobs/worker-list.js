// How `worker` processes tell the servers that they are there, and how much they can voice.
import { logFailure, repeat } from '../../concurrency/repeat.js';
import { HEARTBEAT_MS, LEASE_MS } from '../store/timing.js';

export async function listedCapacity(db) {
  const { slots } = await db
    .selectFrom('workers')
    .select(({ fn }) => fn.sum('slots').as('slots'))
    .where('lease_until', '>', Date.now())
    .executeTakeFirst();
  return Number(slots);
}

export async function keepListed(db, worker, log) {
  async function renew() {
    const lease = { slots: worker.capacity(), lease_until: Date.now() + LEASE_MS };
    await db.deleteFrom('workers').where('lease_until', '<', Date.now()).execute();
    await db
      .insertInto('workers')
      .values({ id: worker.id, ...lease })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(lease))
      .execute();
  }

  await renew();
  const renewing = repeat(renew, HEARTBEAT_MS, logFailure(log));
  return {
    async close() {
      await renewing.close();
      await db.deleteFrom('workers').where('id', '=', worker.id).execute();
    },
  };
}
