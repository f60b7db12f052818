import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import { LIFETIME_MS } from '../store/timing.js';

const QUEUE = 'briefings';
const DEAD_LETTERS = 'failed-briefings';

/** The option that has pg-boss run its statements on one of our connections. */
const on = (connection) => ({
  db: { executeSql: (text, values) => connection.executeQuery(CompiledQuery.raw(text, values)) },
});

/** A job has its briefing's id, and holds nothing else. */
export async function openPostgresQueue({ storage, log, attempts }) {
  const boss = new PgBoss({ ...on(storage.db), schedule: false });
  boss.on('error', (err) => log.warn({ err }, 'the job queue failed'));
  // Two processes that create pg-boss's tables at once deadlock.
  await storage.exclusively(async () => {
    await boss.start();
    await boss.createQueue(DEAD_LETTERS);
    await boss.createQueue(QUEUE, {
      retryLimit: attempts - 1,
      deadLetter: DEAD_LETTERS,
      expireInSeconds: LIFETIME_MS / 1000,
      retentionMinutes: LIFETIME_MS / 60_000,
    });
  });

  return {
    add: (trx, id) => boss.send(QUEUE, { id }, { id, ...on(trx) }),
    take: async (trx) => (await boss.fetch(QUEUE, on(trx)))[0]?.data.id,
    complete: (trx, id) => boss.complete(QUEUE, id, null, on(trx)),
    fail: (trx, id) => boss.fail(QUEUE, id, null, on(trx)),
    cancel: (trx, id) => boss.cancel(QUEUE, id, on(trx)),
    remove: (trx, id) => boss.deleteJob(QUEUE, id, on(trx)),

    async takeFailed(trx) {
      const letters = await boss.fetch(DEAD_LETTERS, { batchSize: 100, ...on(trx) });
      for (const { id } of letters) await boss.deleteJob(DEAD_LETTERS, id, on(trx));
      return letters.map(({ data }) => data.id);
    },

    close: () => boss.stop({ graceful: false }),
  };
}
