import { once } from 'node:events';
import { createFairQueue } from '../concurrency/fair-queue.js';
import { createTurns } from '../concurrency/turns.js';
import { clientOf } from './client.js';

const CONNECTIONS = { what: 'connections', running: 50_000, runningEach: 2000 };

const REQUESTS = { what: 'requests', waiting: 20_000, waitingEach: 2000 };

function limitConnections(server) {
  const queue = createFairQueue(CONNECTIONS);
  server.on('connection', (socket) => {
    const untilClosed = () => new Promise((resolve) => socket.once('close', resolve));
    queue.run(clientOf(socket.remoteAddress), untilClosed).catch(() => socket.destroy());
  });
}

/** One request of an address for each round of the event loop, so that its burst delays nobody. */
function interleaveRequests(app) {
  const waitForTurn = createTurns(REQUESTS);
  app.decorateRequest('yieldToOthers', function () {
    return waitForTurn(this.client, { signal: this.closed });
  });
  app.addHook('onRequest', async (request) => request.yieldToOthers());
  // Bodies that were sent together arrive together. Parsing one takes a turn, and checking it another.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    request.yieldToOthers().then(() => parseJson(request, bytes.toString(), done), done);
  });
  app.addHook('preValidation', async (request) => request.body && request.yieldToOthers());
}

/**
 * A route with `config.queue` waits for a place before its body is read. It keeps the place until
 * its reply has left and its handler has ended, so hanging up gains a caller nothing.
 */
function queueRoute(route) {
  const { config, handler } = route;
  if (!config?.queue) return;
  const handling = new WeakMap();

  function waitForPlace(request, _reply, _payload, proceed) {
    async function holdPlace() {
      proceed();
      if (!request.closed.aborted) await once(request.closed, 'abort');
      await Promise.allSettled([handling.get(request)]);
    }
    config.queue.run(request.client, holdPlace, { signal: request.closed }).catch(proceed);
  }

  route.preParsing = [waitForPlace, route.preParsing ?? []].flat();
  route.handler = function (request, reply) {
    request.closed.throwIfAborted();
    handling.set(request, handler.call(this, request, reply));
    return handling.get(request);
  };
}

/** Behind a proxy every connection is the proxy's, so there they are its to limit. */
export function shareFairly(app, { trustProxy }) {
  if (!trustProxy) limitConnections(app.server);
  interleaveRequests(app);
  app.addHook('onRoute', queueRoute);
}
