import { sql } from 'kysely';
import { LEASE_MS } from '../timing.js';

/** Who is voicing which briefing. An owner keeps its work only as long as it keeps renewing. */
export function createLeases({ db }) {
  const working = () => db.updateTable('briefings').where('phase', '=', 'working');
  const fresh = () => ({ lease_until: Date.now() + LEASE_MS, attended_at: Date.now() });

  return {
    async claim(id, owner) {
      const claimed = await working()
        .set({ owner, attempts: sql`attempts + 1`, ...fresh() })
        .where('id', '=', id)
        .where('owner', 'is', null)
        .returning('id')
        .executeTakeFirst();
      return Boolean(claimed);
    },

    /** The ids that `owner` still holds. */
    async renew(owner) {
      const held = await working()
        .set(fresh())
        .where('owner', '=', owner)
        .returning('id')
        .execute();
      return held.map(({ id }) => id);
    },

    /** An orderly handover, which does not count against the briefing. */
    release: (owner) =>
      working()
        .set({ lease_until: 0, attempts: sql`attempts - 1` })
        .where('owner', '=', owner)
        .execute(),

    /** Frees the briefings whose lease ran out. Each goes to one caller only. */
    takeLapsed: () =>
      working()
        .set({ owner: null, lease_until: Date.now() + LEASE_MS })
        .where('lease_until', '<', Date.now())
        .returning(['id', 'attempts', 'attended_at as attendedAt'])
        .execute(),
  };
}
