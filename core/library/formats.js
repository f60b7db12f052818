import { z } from 'zod';

const wrapperSchema = z.object({ version: z.int().positive(), data: z.unknown() });

/** Stored text that this release must leave as it is. `reason` is 'damaged' or 'newer'. */
export class Unreadable extends Error {
  constructor(reason) {
    super(reason === 'newer' ? 'Saved by a newer version of the app.' : 'The data is damaged.');
    this.name = 'Unreadable';
    this.reason = reason;
  }
}

/**
 * Everything that a device stores or syncs is written this way. A format is
 * `{version, schema, migrations?}`, where `migrations[n]` turns version n's data into version
 * n + 1's. A step throws if its data is not what that version wrote.
 */
export const writeVersioned = ({ version }, data) => JSON.stringify({ version, data });

function migrate({ version, migrations }, stored) {
  let { data } = stored;
  for (let from = stored.version; from < version; from += 1) data = migrations[from](data);
  return data;
}

export function readVersioned(format, text) {
  try {
    const stored = wrapperSchema.parse(JSON.parse(text));
    if (stored.version <= format.version) return format.schema.parse(migrate(format, stored));
  } catch {
    throw new Unreadable('damaged');
  }
  throw new Unreadable('newer');
}
