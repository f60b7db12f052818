import { base64 } from '@scure/base';
import { z } from 'zod';
import { readVersioned, writeVersioned } from '../library/formats.js';
import { SECRET_BYTES } from './keys.js';
import { problem } from './problems.js';

export const IDENTITY_FORMAT = {
  version: 1,
  schema: z.object({
    id: z.string(),
    syncId: z.uuid().nullable(),
    syncSecret: z.base64().length(44),
    createdAt: z.iso.datetime(),
  }),
};

/** The anonymous identity, kept as text in `vault` (`read`, `write` and `erase`). */
export function openIdentity({ vault, randomBytes, newId, now }) {
  const reach = (work) => work.catch(() => Promise.reject(problem('vault')));
  const newSecret = async () => base64.encode(await randomBytes(SECRET_BYTES));

  async function read() {
    const text = await reach(vault.read());
    return text === null ? null : readVersioned(IDENTITY_FORMAT, text);
  }

  async function write(identity) {
    await reach(vault.write(writeVersioned(IDENTITY_FORMAT, identity)));
    return identity;
  }

  /** Makes one only when the vault answers that it has none, never when it fails to answer. */
  const ensure = async () =>
    (await read()) ??
    write({
      id: newId(),
      syncId: null,
      syncSecret: await newSecret(),
      createdAt: new Date(now()).toISOString(),
    });

  return { read, write, ensure, newSecret, erase: () => reach(vault.erase()) };
}
