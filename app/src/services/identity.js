import { openIdentity } from '#core/sync/identity.js';
import { newId, randomBytes } from './random';
import { vault } from './vault';

export const identity = openIdentity({ vault, randomBytes, newId, now: () => Date.now() });
