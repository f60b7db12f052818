import { Refusal } from '#core/refusal.js';

export function found(thing) {
  if (thing) return thing;
  const reason =
    'No such briefing or audio: it is not made yet, was deleted, or is over an hour old.';
  throw new Refusal('unknown_briefing', reason, { status: 404 });
}

export function unlessFailed(briefing) {
  if (found(briefing).phase !== 'failed') return briefing;
  throw new Refusal('briefing_failed', briefing.error, { status: 502 });
}

/** The briefing that `request` names, once it `holds` or after `timeoutMs`. Asking keeps it going. */
export async function lookUp(store, request, { holds, timeoutMs } = {}) {
  const { id } = request.params;
  await store.markWanted(id);
  if (!holds) return found(await store.read(id));
  const briefing = await store.waitFor(id, holds, { signal: request.closed, timeoutMs });
  // All who wait on one briefing wake at the same moment.
  await request.yieldToOthers();
  return found(briefing);
}
