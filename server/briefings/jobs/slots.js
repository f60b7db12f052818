import { Refusal } from '#core/refusal.js';
import { updateBriefing } from '../store/table.js';
import { LIFETIME_MS } from '../store/timing.js';

const ofClient = (briefings, client) => briefings.filter((it) => it.client === client);

/**
 * `{}` for a free slot, `{takenFrom}` for another's, or null. One address may use every slot, but
 * gives up its newest to an address that has at least two fewer.
 */
function findSlot({ working, client, capacity, ownWaiting = 0 }) {
  if (working.length + ownWaiting < capacity) return {};
  const counts = new Map();
  for (const it of working) counts.set(it.client, (counts.get(it.client) ?? 0) + 1);
  const most = Math.max(...counts.values());
  if (most < (counts.get(client) ?? 0) + ownWaiting + 2) return null;
  return { takenFrom: working.findLast((it) => counts.get(it.client) === most) };
}

/** Decides which briefings are voiced, of which `capacity` can be at once. */
export function createSlots({ storage, store, queue }) {
  const { db, exclusively } = storage;

  const select = (connection, phase) =>
    connection
      .selectFrom('briefings')
      .select(['id', 'client'])
      .where('phase', '=', phase)
      .orderBy('created_at');

  const selectWaiting = (connection) =>
    select(connection, 'paused').where('wanted_until', '>=', Date.now()).execute();

  const selectUnwanted = (connection) =>
    select(connection, 'working').where('wanted_until', '<', Date.now()).execute();

  async function pause(trx, { id }) {
    const values = { phase: 'paused', owner: null };
    if (await updateBriefing(trx, { id }, values)) await queue.remove(trx, id);
  }

  // It stays wanted from now on, or a caller who seldom asks might never see it finish.
  async function resume(trx, { id }) {
    const now = Date.now();
    const values = { phase: 'working', attended_at: now, wanted_until: now + LIFETIME_MS };
    if (await updateBriefing(trx, { id }, values)) await queue.add(trx, id);
  }

  async function slotForNew(connection, client, capacity) {
    const working = await select(connection, 'working').execute();
    const ownWaiting = ofClient(await selectWaiting(connection), client).length;
    const slot = findSlot({ working, client, capacity, ownWaiting });
    if (slot) return slot;
    const reason = `The server is voicing its limit of ${capacity} briefings. Try again shortly.`;
    throw new Refusal('voicing_queue_full', reason, { status: 429, retryAfterSeconds: 10 });
  }

  return {
    checkRoom: (client, capacity) => slotForNew(db, client, capacity),

    /** Stores a new briefing in a slot, and gives its id. */
    admit: (briefing, capacity) =>
      exclusively(async (trx) => {
        const { takenFrom } = await slotForNew(trx, briefing.client, capacity);
        if (takenFrom) await pause(trx, takenFrom);
        return store.add(trx, briefing);
      }),

    /** Pauses the briefings that nobody asks about, and resumes those that somebody does. */
    reassign: (capacity) =>
      exclusively(async (trx) => {
        for (const briefing of await selectUnwanted(trx)) await pause(trx, briefing);
        let working = await select(trx, 'working').execute();
        for (const briefing of await selectWaiting(trx)) {
          const slot = findSlot({ working, client: briefing.client, capacity });
          if (!slot) continue;
          if (slot.takenFrom) await pause(trx, slot.takenFrom);
          await resume(trx, briefing);
          working = [...working.filter((it) => it !== slot.takenFrom), briefing];
        }
      }),
  };
}
