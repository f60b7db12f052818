import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import { HEARTBEAT_MS, LEASE_MS, repeat } from '../timing.js';

const QUEUE = 'voicing';

// A busier worker reaches for a new job a little later, so that an idle one gets it.
const YIELD_MS_WHEN_FULL = 120;

// A job holds only an id. Leases recover lost work within seconds, so pg-boss never retries.
async function openQueue({ storage, config, log }) {
  const boss = new PgBoss({ connectionString: config.databaseUrl, max: 2, schedule: false });
  boss.on('error', (err) => log.warn({ err }, 'the job queue failed'));
  await storage.exclusively(async () => {
    await boss.start();
    await boss.createQueue(QUEUE, { retryLimit: 0, retentionMinutes: 5 });
  });
  return boss;
}

/** The queue of a server whose voicing is done by workers. */
export async function openPostgresQueue({ storage, config, log }) {
  const boss = await openQueue({ storage, config, log });
  return {
    async capacity() {
      const { slots } = await storage.db
        .selectFrom('workers')
        .select(sql`sum(slots)`.as('slots'))
        .where('lease_until', '>', Date.now())
        .executeTakeFirst();
      return Number(slots);
    },
    async dispatch(id) {
      await boss.send(QUEUE, { id });
      await storage.announce(QUEUE);
    },
    close: () => boss.stop(),
  };
}

/** The worker's side: offers `runner`'s slots and fills them. Returns a function that ends it. */
export async function workQueue({ storage, runner, config, log }) {
  const { db, events } = storage;
  const boss = await openQueue({ storage, config, log });
  let taking = Promise.resolve();

  async function takeJobs() {
    while (runner.load() < runner.slots) {
      await sleep((YIELD_MS_WHEN_FULL * runner.load()) / runner.slots);
      const [job] = await boss.fetch(QUEUE);
      if (!job) return;
      runner.start(job.data.id);
      await boss.deleteJob(QUEUE, job.id);
    }
  }

  function lookForJobs() {
    taking = taking.then(takeJobs).catch((err) => log.warn({ err }, 'could not take a job'));
  }

  async function checkIn() {
    const lease = { slots: runner.slots, lease_until: Date.now() + LEASE_MS };
    await db.deleteFrom('workers').where('lease_until', '<', Date.now()).execute();
    await db
      .insertInto('workers')
      .values({ id: runner.id, ...lease })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(lease))
      .execute();
    lookForJobs();
  }

  events.on(QUEUE, lookForJobs);
  await checkIn();
  const stopCheckingIn = repeat(checkIn, HEARTBEAT_MS, log);

  return async () => {
    events.off(QUEUE, lookForJobs);
    await stopCheckingIn();
    await taking;
    await db.deleteFrom('workers').where('id', '=', runner.id).execute();
    await boss.stop();
  };
}
