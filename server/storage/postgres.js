import { EventEmitter } from 'node:events';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { Refusal } from '#core/refusal.js';
import { databaseFailed } from './failures.js';
import { migrate } from './migrate.js';
import { createPool, listen, SILENCE_MS } from './postgres-connections.js';

const CHANNEL = 'portfolio_podcast';

const refuse = (what) => (error) => {
  throw new Refusal('database', `DATABASE_URL: ${what} (${error.message || error.code})`);
};

export async function openPostgres(connectionString, log) {
  const events = new EventEmitter();
  const onPayload = (topic) => events.emit(topic);
  const listener = await listen({ connectionString, channel: CHANNEL, onPayload, log }).catch(
    refuse('cannot connect'),
  );

  function connect(settings) {
    const pool = createPool({ connectionString, ...settings }, log);
    return new Kysely({ dialect: new PostgresDialect({ pool }) });
  }

  // A migration may rightly take minutes.
  const withoutTimeout = connect();
  await migrate(withoutTimeout)
    .catch(refuse('cannot bring the database to this release'))
    .finally(() => withoutTimeout.destroy());

  const db = connect({ query_timeout: SILENCE_MS });
  return {
    db,
    events,
    announce: (topic, connection = db) =>
      sql`select pg_notify(${CHANNEL}, ${topic})`.execute(connection),
    exclusively: (work) =>
      db.transaction().execute(async (trx) => {
        await sql`select pg_advisory_xact_lock(hashtext(${CHANNEL}))`.execute(trx);
        return work(trx);
      }),
    disk: async () => ({ free: Infinity, size: Infinity }),
    async checkWritable() {
      const { rows } = await sql`show transaction_read_only`.execute(db);
      if (rows[0].transaction_read_only === 'on') throw databaseFailed({ code: 'read-only' });
    },
    close: () => Promise.all([listener.close(), db.destroy()]),
  };
}
