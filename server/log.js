import pino from 'pino';

// An address or an error's message may quote a symbol, a figure, a sync id or a share code, so a
// request is logged by its route and an error by its kind and its place in the code.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ status: reply.statusCode }),
  err: (error) => ({
    name: error?.name,
    code: error?.code,
    at: error?.stack?.match(/(?<=^ +at ).*:\d+:\d+\)?$/gm),
  }),
};

// Given no message, pino would log the error's own.
function logMethod(args, method) {
  method.apply(this, typeof args[0] === 'object' && args.length === 1 ? [args[0], ''] : args);
}

export const createLog = (level, destination = process.stderr) =>
  pino({ level, serializers, hooks: { logMethod } }, destination);
