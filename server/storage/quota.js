import { Refusal } from '#core/refusal.js';
import { storageFull } from './failures.js';

const KB = 1024;
const MB = KB * KB;

// `part` is of STORAGE_MB, and `partEach` is one address's part of that. A row is charged in whole
// `unit`s, which also bounds the number of rows.
const STORES = {
  briefings: { what: 'briefings', part: 0.5, partEach: 1 / 4, unit: 64 * KB, isShortLived: true },
  sync_blobs: { what: 'synced data', part: 0.45, partEach: 1 / 64, unit: 16 * KB },
  shares: { what: 'shared portfolios', part: 0.05, partEach: 1 / 64, unit: 4 * KB },
};

/** New rows stop here, so that what is stored already can still be edited. */
const PART_FOR_NEW = 0.8;

const diskReserve = (size) => Math.min(256 * MB, size / 4);

const inMegabytes = (bytes) => `${Number((bytes / MB).toPrecision(3))} MB`;

/** The bounds of one table, whose rows each have a `client` and the `bytes` charged to it. */
export function createQuota(table, { storage, config }) {
  const { what, part, partEach, unit, isShortLived } = STORES[table];

  async function bytesUsed(connection, filter = {}) {
    const { used } = await connection
      .selectFrom(table)
      .select(({ fn }) => fn.sum('bytes').as('used'))
      .where((eb) => eb.and(filter))
      .executeTakeFirst();
    return Number(used);
  }

  /** Refuses unless `bytes` more fit. It is exact inside `storage.exclusively`. */
  async function check(connection, { client, bytes = unit, isEdit = false } = {}) {
    const whole = config.storageMb * MB * part * (isEdit ? 1 : PART_FOR_NEW);
    if (client && (await bytesUsed(connection, { client })) + bytes > whole * partEach) {
      const reason = `This address has its limit of ${inMegabytes(whole * partEach)} of ${what} on the server.`;
      throw new Refusal('address_quota', reason, { status: 429, retryAfterSeconds: 3600 });
    }
    if ((await bytesUsed(connection)) + bytes > whole) {
      throw storageFull(`The server holds its limit of ${inMegabytes(whole)} of ${what}.`);
    }
    const { free, size } = await storage.disk(connection);
    if (free - bytes < diskReserve(size) / (isEdit || isShortLived ? 4 : 1)) throw storageFull();
  }

  return { check, chargeFor: (text) => Math.ceil(Buffer.byteLength(text) / unit) * unit };
}
