import { Refusal } from '#core/refusal.js';
import { pollBriefing } from '../../api/briefing';
import { serverUrl } from '../../api/client';
import { briefingChanged } from '../../store/briefingsSlice';
import { contentChanged } from '../../store/playerSlice';
import { store } from '../../store/store';
import { sleep } from '../platform/sleep';
import { keepAudio } from './files';
import { saveTranscript } from './transcripts';

const RETRY_MS = 1000;
const SAVE_ATTEMPTS = 3;
// Before any sound, a lost connection soon fails. After, it is waited out while the server
// still holds the briefing.
const GIVE_UP_MS = { generating: 15_000, ready: 60 * 60 * 1000 };

const isPassing = ({ status }) => !status || status === 429 || status >= 500;

async function pollThroughOutage(id, serverId, last, signal) {
  let after = last?.version;
  let lostAt;
  for (;;) {
    try {
      return await pollBriefing(serverId, { after, signal });
    } catch (error) {
      if (error.status === 404) {
        throw new Refusal('gone', 'The server no longer has this briefing.');
      }
      lostAt ??= Date.now();
      const tooLong = Date.now() - lostAt > GIVE_UP_MS[last?.status ?? 'generating'];
      if (signal.aborted || tooLong || !isPassing(error)) throw error;
      store.dispatch(contentChanged({ id, reconnecting: true }));
      after = undefined;
      await sleep(RETRY_MS);
    }
  }
}

/** Mirrors the server's work on a briefing until its MP3 is kept. Throws why it failed. */
export async function followUntilKept(id, serverId, signal) {
  let reply;
  let attempts = 0;
  while (attempts < SAVE_ATTEMPTS) {
    reply = await pollThroughOutage(id, serverId, reply, signal);
    const { status, error, segments, scriptDone, streamUrl, audioUrl, durationMs } = reply;
    if (status === 'failed') throw new Refusal('failed', error);
    store.dispatch(contentChanged({ id, segments, scriptDone, streamUrl, reconnecting: false }));
    store.dispatch(briefingChanged({ id, status, durationMs }));
    if (!audioUrl) continue;
    try {
      await Promise.all([keepAudio(id, serverUrl(audioUrl)), saveTranscript(id)]);
      store.dispatch(briefingChanged({ id, kept: true }));
      return;
    } catch {
      // The next poll waits out a lost connection, so attempts are spent on a full disk.
      attempts += 1;
      reply = { status };
    }
  }
  store.dispatch(contentChanged({ id, unsaved: true }));
}
