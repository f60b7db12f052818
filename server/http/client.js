import { hash } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { Refusal } from '#core/refusal.js';
import { onBehalfOf } from '../concurrency/client.js';

// What a provider commonly gives one home.
const IPV6_PREFIX_BITS = 56;

// 20 bits: two listeners rarely share a value, yet each stands for some 4,000 IPv4 addresses.
const HEX_DIGITS = 5;

const CLOSED = new Refusal('closed', 'The caller hung up.', { status: 499 });

/** What every rate, queue and quota knows an address by. The address cannot be read back from it. */
export const clientOf = (address = '') =>
  hash('sha256', normalizeIP(address, IPV6_PREFIX_BITS)).slice(0, HEX_DIGITS);

/** Fastify's own `request.signal` aborts as soon as a body has been read. */
function closedSignal({ socket }, reply) {
  const control = new AbortController();
  function close() {
    socket.off('close', close);
    control.abort(CLOSED);
  }
  reply.raw.once('close', close);
  // A reply that waits behind another on the same connection is never told.
  socket.setMaxListeners(0).once('close', close);
  return control.signal;
}

/** Adds `request.client`, and `request.closed`, which aborts once answered or hung up on. */
export function identifyClients(app) {
  app.decorateRequest('client', '');
  app.decorateRequest('closed', null);
  app.addHook('onRequest', async (request, reply) => {
    request.client = clientOf(request.ip);
    request.closed = closedSignal(request, reply);
  });
  app.addHook('preHandler', (request, _reply, proceed) => onBehalfOf(request.client, proceed));
}
