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

/** A format is `{version, schema}`. Everything that a device stores or syncs is written this way. */
export const writeVersioned = ({ version }, data) => JSON.stringify({ version, data });

export function readVersioned({ version, schema }, text) {
  try {
    const wrapper = wrapperSchema.parse(JSON.parse(text));
    if (wrapper.version <= version) return schema.parse(wrapper.data);
  } catch {
    throw new Unreadable('damaged');
  }
  throw new Unreadable('newer');
}
