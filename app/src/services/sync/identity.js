import { openIdentity } from '#core/sync/identity.js';
import { newId, randomBytes } from '../platform/random';
import { vault } from '../platform/vault';

export const identity = openIdentity({ vault, randomBytes, newId, now: () => Date.now() });
