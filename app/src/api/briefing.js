import { client } from './client';

// The server holds a poll for up to 10 s.
const POLL_TIMEOUT_MS = 20_000;

export async function postBriefing(request) {
  const { data } = await client.post('/briefing', request, {
    headers: { Prefer: 'respond-async' },
  });
  return data.id;
}

/** Answers at once without `after`; otherwise when the briefing is past that version. */
export async function pollBriefing(serverId, { after, signal }) {
  const options = { params: { after }, signal, timeout: POLL_TIMEOUT_MS };
  return (await client.get(`/briefing/${serverId}`, options)).data;
}

/** A delete that does not get through is harmless: the server forgets a briefing after an hour. */
export const deleteBriefing = (serverId) => client.delete(`/briefing/${serverId}`).catch(() => {});
