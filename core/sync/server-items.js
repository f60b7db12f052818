import { bearer } from './remote.js';

export const withoutItem = (items, { path }) => items.filter((item) => item.path !== path);

export const withItem = (items, item) => [...withoutItem(items, item), item];

/** True once the server itself says that nothing is left for this token to delete. */
export async function withdraw({ path, token }, send) {
  const reply = await send({ method: 'DELETE', path, headers: bearer(token) });
  return reply.status === 204 || ([401, 404].includes(reply.status) && Boolean(reply.body?.error));
}
