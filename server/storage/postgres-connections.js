import pg from 'pg';
import { repeat } from '../concurrency/repeat.js';
import { databaseFailed } from './failures.js';

/** In a failover, connections go silent without closing. After this long one is given up. */
export const SILENCE_MS = 5000;

const PING_MS = 2000;

// PostgreSQL's codes for a lost connection, a standby, a deadlock, lack of resources and a shutdown.
const OUTAGE = /^(08|25006|25P03|40|53|57|58)/;

const isOutage = (error) => !(error instanceof pg.DatabaseError) || OUTAGE.test(error.code);

/** A pool for Kysely, which would otherwise put a connection that timed out back into use. */
export function createPool(settings, log) {
  const pool = new pg.Pool({
    ...settings,
    connectionTimeoutMillis: SILENCE_MS,
    async onConnect(client) {
      client.on('error', () => {});
      // The database must likewise not keep a silent client's locks.
      await client.query(`set idle_in_transaction_session_timeout = ${2 * SILENCE_MS}`);
    },
  });
  // These errors are met again by whoever uses the connection next.
  pool.on('error', () => {});

  function outage(err) {
    log.warn({ err }, 'lost the database');
    return databaseFailed({ code: err.code ?? 'no answer' });
  }

  async function connect() {
    const client = await pool.connect().catch((err) => Promise.reject(outage(err)));
    let failure;
    async function query(text, values) {
      if (failure) throw failure;
      return client.query(text, values).catch((err) => {
        failure = isOutage(err) ? outage(err) : err;
        throw failure;
      });
    }
    // Given a failure, the pool closes the connection, and that rolls its transaction back.
    return { query, release: () => client.release(failure) };
  }

  return { connect, end: () => pool.end() };
}

/** Keeps one connection listening to `channel`. Waiters also poll, so a gap only delays them. */
export async function listen({ connectionString, channel, onPayload, log }) {
  let client;

  async function connect() {
    client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: SILENCE_MS,
      query_timeout: SILENCE_MS,
    });
    client.on('notification', ({ payload }) => onPayload(payload)).on('error', () => {});
    await client.connect();
  }

  async function ping() {
    try {
      if (!client) await connect();
      await client.query(`listen ${channel}`);
    } catch (error) {
      client?.end();
      client = undefined;
      throw error;
    }
  }

  await ping();
  const pinging = repeat(ping, PING_MS, (err) => log.warn({ err }, 'lost the database'));
  return { close: () => pinging.close().then(() => client?.end()) };
}
