import { MOST_OWN_COHOSTS, ownCohostSchema } from '../cohosts.js';
import { Refusal } from '../refusal.js';
import { parseOrRefuse } from '../validate.js';
import { compareBy } from './records.js';
import { valuesOf, write } from './registers.js';

/** By name. One that this release cannot voice is kept in the library, but not listed. */
export const listOwnCohosts = (cohosts) =>
  valuesOf(cohosts)
    .flatMap((cohost) => ownCohostSchema.safeParse(cohost).data ?? [])
    .sort(compareBy('name', 'id'));

/** Adds a cohost, or replaces the one with its id. */
export function saveOwnCohost(library, given, { now }) {
  const cohost = parseOrRefuse(ownCohostSchema, given);
  if (
    !library.cohosts[cohost.id]?.value &&
    listOwnCohosts(library.cohosts).length >= MOST_OWN_COHOSTS
  ) {
    const message = `You can have at most ${MOST_OWN_COHOSTS} cohosts of your own. Delete one first.`;
    throw new Refusal('too_many_cohosts', message);
  }
  return write(library, 'cohosts', cohost.id, cohost, now);
}

export const deleteOwnCohost = (library, id, { now }) => write(library, 'cohosts', id, null, now);
