import pLimit from 'p-limit';
import { Refusal } from '#core/refusal.js';
import { logFailure } from '../../concurrency/repeat.js';
import { letOthersIn } from '../../concurrency/turns.js';
import { PATIENCE_MS } from '../store/timing.js';

const TOO_SLOW = new Refusal('script_failed', 'The AI model did not finish the script in time.');
const CLOSING = new Refusal('script_failed', 'The server is restarting. Try again shortly.');

/** Has `writer` word each show, and saves its script a chapter at a time, for the worker. */
export function createScriptWriting({ store, writer, log, patienceMs = PATIENCE_MS }) {
  const running = new Map();

  async function writeAndSave(id, show, { signal }) {
    const script = [];
    const serially = pLimit(1);
    const save = (isDone) => serially(() => store.saveScript(id, script, isDone));
    try {
      for await (const segments of writer.write(show, { signal })) {
        script.push(...segments);
        // Chapters that come while one is being saved are saved together.
        if (serially.pendingCount === 0) save(false).catch(logFailure(log));
        await letOthersIn();
      }
      serially.clearQueue();
      await save(true);
    } catch (thrown) {
      const err = signal.reason ?? thrown;
      const reason = err instanceof Refusal ? err.message : 'The script could not be written.';
      if (await store.fail(id, reason)) log.warn({ err }, 'a script failed');
    }
  }

  return {
    start(id, show) {
      const control = new AbortController();
      const timer = setTimeout(() => control.abort(TOO_SLOW), patienceMs);
      // The wait ends when the briefing fails or is deleted, and then the model must stop too.
      store.waitFor(id, () => false, control).then(() => control.abort(), logFailure(log));
      const ended = writeAndSave(id, show, control)
        .catch(logFailure(log))
        .finally(() => {
          clearTimeout(timer);
          control.abort();
          running.delete(control);
        });
      running.set(control, ended);
    },

    async close() {
      for (const control of running.keys()) control.abort(CLOSING);
      await Promise.all(running.values());
    },
  };
}
