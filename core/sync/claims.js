import { bearer } from './remote.js';

export const withoutClaim = (claims, { path }) => claims.filter((claim) => claim.path !== path);

export const withClaim = (claims, claim) => [...withoutClaim(claims, claim), claim];

/** True once the server itself says that nothing is left for this token to delete. */
export async function withdraw({ path, token }, send) {
  const reply = await send({ method: 'DELETE', path, headers: bearer(token) });
  return reply.status === 204 || ([401, 404].includes(reply.status) && Boolean(reply.body?.error));
}
