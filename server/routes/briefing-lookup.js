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
  const wait = { signal: request.closed, timeoutMs };
  const briefing = await (holds ? store.waitFor(id, holds, wait) : store.read(id));
  // Requests that waited together wake at the same moment.
  await request.yieldToOthers();
  return found(briefing);
}
