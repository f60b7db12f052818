import { asUuid } from '#core/sync/keys.js';

// crypto.randomUUID is missing from a page served over plain HTTP, as on a home network.
const draw = (length) => crypto.getRandomValues(new Uint8Array(length));

export const randomBytes = async (length) => draw(length);

export const newId = () => asUuid(draw(16));
