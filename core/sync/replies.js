// `send({method, path, headers, body, timeoutMs})` resolves to a reply, `{status, body}`. A proxy or
// a Wi-Fi sign-in page can answer with any status, so only a body of the server's own is believed.
import { z } from 'zod';
import { problem } from './problems.js';

const refusalSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export const bearer = (token) => token && { authorization: `Bearer ${token}` };

export const refusalIn = ({ body }) => refusalSchema.safeParse(body).data?.error ?? {};

export function problemOf(reply) {
  const { code, message } = refusalIn(reply);
  if (code === 'no_blob') return problem('gone');
  if (code === 'wrong_token') return problem('refused');
  if (code === 'address_quota' || code === 'storage_full') return problem('no_room', message);
  if (reply.status !== 413) return problem('busy', message);
  return problem('too_large', message ?? "Your data is more than the server's proxy accepts.");
}

export function bodyOf(reply, schema) {
  const { data } = schema.safeParse(reply.body);
  if (reply.status >= 300 || !data) throw problemOf(reply);
  return data;
}
