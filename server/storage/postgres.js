import { EventEmitter } from 'node:events';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { Refusal } from '#core/refusal.js';

const CHANNEL = 'portfolio_podcast';
const RECONNECT_MS = 1000;

/** Keeps one connection listening. Waiters also poll, so a gap only delays them. */
async function listen(connectionString, events, log) {
  let client;
  let retry;
  let closed = false;
  async function connect() {
    client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
    client.on('notification', ({ payload }) => events.emit(payload));
    client.on('error', (err) => log.warn({ err }, 'lost the database'));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', reconnect);
  }
  function reconnect() {
    if (!closed) retry = setTimeout(() => connect().catch(reconnect), RECONNECT_MS);
  }
  await connect().catch((error) => {
    throw new Refusal('database', `DATABASE_URL: cannot connect (${error.message || error.code})`);
  });
  return () => {
    closed = true;
    clearTimeout(retry);
    return client.end();
  };
}

export async function openPostgres(connectionString, log) {
  const events = new EventEmitter();
  const stopListening = await listen(connectionString, events, log);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'lost the database')),
  );
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  return {
    db,
    events,
    announce: (topic) => sql`select pg_notify(${CHANNEL}, ${topic})`.execute(db),
    exclusively: (work) =>
      db.transaction().execute(async (trx) => {
        await sql`select pg_advisory_xact_lock(hashtext(${CHANNEL}))`.execute(trx);
        return work(trx);
      }),
    close: () => Promise.all([stopListening(), db.destroy()]),
  };
}
