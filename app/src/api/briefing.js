import { client } from './client';

export const ANSWER_WITHIN_MS = 30_000;
// A dead spot often gives no error, only silence, so a small request is not waited on for long.
const PROMPT_REPLY_MS = 5000;
const HELD_POLL_MS = 10_000;

/** It cannot be aborted: the server may have started, and only its answer says what to delete. */
export async function postBriefing(request) {
  const options = { headers: { Prefer: 'respond-async' }, timeout: ANSWER_WITHIN_MS };
  return (await client.post('/briefing', request, options)).data.id;
}

/** Answers at once without `after`; otherwise when the briefing is past that version. */
export async function pollBriefing(serverId, { after, signal } = {}) {
  const timeout = PROMPT_REPLY_MS + (after === undefined ? 0 : HELD_POLL_MS);
  return (await client.get(`/briefing/${serverId}`, { params: { after }, signal, timeout })).data;
}

export const deleteBriefing = (serverId) =>
  client.delete(`/briefing/${serverId}`, { timeout: PROMPT_REPLY_MS });

/** Whether a request's failure may pass by itself. */
export const isOutage = ({ offline, status }) => offline || status === 429 || status >= 500;
