import { Refusal } from '#core/refusal.js';
import { isOutage, pollBriefing } from '../../api/briefing';
import { serverUrl } from '../../api/client';
import { briefingChanged } from '../../store/briefingsSlice';
import { contentChanged } from '../../store/contentsSlice';
import { store } from '../../store/store';
import { sleepUntilRetry, wakeSleepers } from '../platform/sleep';
import { keepAudio } from './files';
import { withinTimeLimit } from './timeLimit';
import { saveTranscript } from './transcripts';

const SAVE_ATTEMPTS = 3;
const SERVER_KEEPS_MS = 60 * 60 * 1000;

const retryDelayMs = (failures) => Math.min(500 * failures, 5000);

async function pollThroughOutage({ id, serverId, signal }, version) {
  const giveUpAt = Date.now() + SERVER_KEEPS_MS;
  for (let failures = 0; ; failures += 1) {
    try {
      return await pollBriefing(serverId, { after: failures ? undefined : version, signal });
    } catch (error) {
      if (error.status === 404) {
        throw new Refusal('gone', 'The server no longer has this briefing.');
      }
      if (!isOutage(error) || Date.now() > giveUpAt) throw error;
    }
    // One failure may be no more than a change from Wi-Fi to mobile data.
    if (failures === 0) continue;
    store.dispatch(contentChanged({ id, reconnecting: true }));
    await sleepUntilRetry(retryDelayMs(failures));
  }
}

async function keep({ id, signal }, audioUrl) {
  try {
    await saveTranscript(id);
    const bytes = await keepAudio(id, serverUrl(audioUrl), signal);
    store.dispatch(briefingChanged({ id, kept: true, bytes }));
    return true;
  } catch {
    return false;
  }
}

/**
 * Mirrors the server's work on `job`, `{id, serverId, signal}`, until its MP3 is kept. Throws why
 * it failed. A lost connection is waited out, unless the listener `isWaiting` for the first sound.
 */
export async function followUntilKept(job, { isWaiting }) {
  const { id } = job;
  let version;
  let begun = false;
  let attempts = 0;
  while (attempts < SAVE_ATTEMPTS) {
    const poll = pollThroughOutage(job, version);
    const reply = await (isWaiting && !begun ? withinTimeLimit(poll) : poll);
    const { status, error, segments, scriptDone, streamUrl, audioUrl, durationMs } = reply;
    if (status === 'failed') throw new Refusal('failed', error);
    store.dispatch(contentChanged({ id, segments, scriptDone, streamUrl, reconnecting: false }));
    store.dispatch(briefingChanged({ id, status, durationMs }));
    wakeSleepers();
    if (audioUrl && (await keep(job, audioUrl))) return;
    // Saved early for a restart part-way; a full disk is reported when the audio is kept.
    if (!audioUrl && !begun && status === 'ready') await saveTranscript(id).catch(() => {});
    begun = status === 'ready';
    // The next poll waits out a lost connection, so attempts are spent on a full disk.
    if (audioUrl) attempts += 1;
    version = audioUrl ? undefined : reply.version;
  }
  store.dispatch(contentChanged({ id, unsaved: true }));
}
