import { createHash, randomBytes } from 'node:crypto';
import { Refusal } from '#core/refusal.js';

export const newToken = () => randomBytes(24).toString('base64url');

/** Only this is stored. Tokens are long and random, so a fast hash is enough. */
export const hashOf = (token) => createHash('sha256').update(token).digest('hex');

export function bearerHash({ headers }) {
  const token = headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token) return hashOf(token);
  throw new Refusal('no_token', 'This needs the header "Authorization: Bearer <token>".', {
    status: 401,
  });
}
