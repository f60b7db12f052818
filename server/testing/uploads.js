import { randomUUID } from 'node:crypto';

export const UPDATED_AT = '2025-03-03T12:00:00.000Z';

/** Calls on a new sync id, with its token, from `remoteAddress`. */
export function newBlob(app, remoteAddress) {
  const url = `/sync/${randomUUID()}`;
  const call = (method, more, body) => {
    const headers = { authorization: 'Bearer token', ...more };
    return app.inject({ method, url, headers, body, remoteAddress });
  };
  const put = (ciphertext, etag) =>
    call('PUT', etag && { 'if-match': etag }, { ciphertext, updatedAt: UPDATED_AT });
  return { call, put };
}

export const APPLE = { type: 'stock', symbol: 'AAPL', displayName: 'Apple' };

export const postShare = (app, name, more) =>
  app.inject({ method: 'POST', url: '/share', body: { name, items: [APPLE] }, ...more });
