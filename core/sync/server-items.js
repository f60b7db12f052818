import { listShares } from '../library/shares.js';
import { bearer, problemOf, refusalIn } from './replies.js';

/** A small request is not waited on for long: a dead spot often gives no error, only silence. */
export const PROMPT_REPLY_MS = 8000;

const NOTHING_TO_DELETE = ['no_blob', 'wrong_token', 'share_gone'];

/** 'sync', 'share' or 'briefing', and the id or code. */
export function partsOf({ path }) {
  const [, kind, id] = path.split('/');
  return { kind, id };
}

export const itemOfShare = ({ code, token }) => ({ path: `/share/${code}`, token });

const without = (items, { path }) => items.filter((item) => item.path !== path);

const including = (items, item) => [...without(items, item), item];

/** The changes to the sync state that mark `item` as in use. */
export const keeping = ({ serverItems, pendingDeletes }, item) => ({
  serverItems: including(serverItems, item),
  pendingDeletes: without(pendingDeletes, item),
});

/** The changes to the sync state that have `items` deleted. */
export const deleting = ({ serverItems, pendingDeletes }, items) => ({
  serverItems: items.reduce(without, serverItems),
  pendingDeletes: items.reduce(including, pendingDeletes),
});

/** The blobs and unexpired shares that a sync state and a library tell of. */
export const listServerItems = ({ serverItems }, library, now) => [
  ...serverItems.filter(({ until = Infinity }) => until > now),
  ...listShares(library, now).map(itemOfShare),
];

async function deleteItem({ path, token }, send) {
  const headers = bearer(token);
  const reply = await send({ method: 'DELETE', path, headers, timeoutMs: PROMPT_REPLY_MS });
  const isGone = reply.status === 204 || NOTHING_TO_DELETE.includes(refusalIn(reply).code);
  if (!isGone) throw problemOf(reply);
}

/** An item leaves the list only when the server itself says that it is gone. Never rejects. */
export async function sendPendingDeletes(state, session) {
  let deleteFailure = null;
  for (const item of state.read().pendingDeletes) {
    try {
      await deleteItem(item, session.send);
      await state.update({ pendingDeletes: without(state.read().pendingDeletes, item) });
    } catch (error) {
      if (session.isStopped()) return;
      deleteFailure = error.message;
      if (error.code === 'offline') break;
    }
  }
  if (deleteFailure !== state.read().deleteFailure) await state.update({ deleteFailure });
}
