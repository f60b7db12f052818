import { Refusal } from '#core/refusal.js';

export const databaseFailed = ({ message, code }) =>
  new Refusal('database', `The server's database failed (${message || code}).`, {
    status: 503,
    retryAfterSeconds: 5,
  });

export const storageFull = (message = "The server's disk is full.") =>
  new Refusal('storage_full', message, { status: 507 });
