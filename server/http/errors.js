import { z } from 'zod';
import { Refusal } from '#core/refusal.js';
import { describeIssue } from '#core/validate.js';

export const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

const LONGEST_MESSAGE = 400;

function refusalFor(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const path = instancePath.split('/').filter(Boolean);
    return new Refusal('invalid_input', describeIssue(path, message));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const kilobytes = Math.round(request.routeOptions.bodyLimit / 1024);
    const limit = kilobytes < 1024 ? `${kilobytes} KB` : `${Math.round(kilobytes / 1024)} MB`;
    const reason = `The request is over the limit of ${limit}.`;
    return new Refusal('too_large', reason, { status: 413 });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal('bad_request', error.message, { status: error.statusCode });
  }
  request.log.error({ err: error, req: request }, 'a request failed');
  return new Refusal('internal', 'Something went wrong on the server.', { status: 500 });
}

export function sendError(error, request, reply) {
  const { status, code, message, retryAfterSeconds } = refusalFor(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply
    .code(status)
    .type('application/json')
    .send({ error: { code, message: message.slice(0, LONGEST_MESSAGE) } });
}

export function refuseUnknownRoute() {
  throw new Refusal('not_found', 'There is no such route.', { status: 404 });
}

export function refuseTooManyRequests(_request, { max, ttl }) {
  const seconds = Math.ceil(ttl / 1000);
  const reason = `Over the limit of ${max} such requests from one address. Try again in ${seconds} s.`;
  return new Refusal('rate_limited', reason, { status: 429, retryAfterSeconds: seconds });
}
