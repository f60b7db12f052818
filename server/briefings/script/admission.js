import { setMaxListeners } from 'node:events';
import { Refusal } from '#core/refusal.js';
import { planBriefing } from './plan.js';
import { PATIENCE_MS } from '../timing.js';

const RETRY_AFTER_SECONDS = 10;

const notYet = (status, code, message) =>
  new Refusal(code, message, { status, retryAfterSeconds: RETRY_AFTER_SECONDS });

const queueFull = (slots) =>
  notYet(
    429,
    'voicing_queue_full',
    `The server is voicing its limit of ${slots} briefings. Try again shortly.`,
  );

/**
 * Accepts briefings, writes their scripts and hands them to a queue for voicing.
 * It answers 503 until `open` gives it a writer and a queue, which take a while to load.
 */
export function createAdmission({ store, now, log, patienceMs = PATIENCE_MS }) {
  const writing = new Set();
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  let parts;

  async function capacity() {
    const slots = closing.signal.aborted ? 0 : await parts?.queue.capacity();
    if (slots) return slots;
    throw parts
      ? notYet(503, 'no_voices', 'No voices are running on the server. Try again shortly.')
      : notYet(503, 'starting', 'The server is still loading its voices. Try again shortly.');
  }

  async function writeScript(id, show) {
    const control = new AbortController();
    const giveUp = (reason) => control.abort(new Refusal('script_failed', reason));
    const timer = setTimeout(giveUp, patienceMs, 'The AI model did not finish the script in time.');
    const onClose = () => giveUp('The server is restarting. Try again shortly.');
    closing.signal.addEventListener('abort', onClose);
    const script = [];
    try {
      for await (const segments of parts.writer.write(show, { signal: control.signal })) {
        script.push(...segments);
        if (!(await store.saveScript(id, script, false))) return control.abort();
      }
      await store.saveScript(id, script, true);
    } catch (thrown) {
      const err = control.signal.aborted ? control.signal.reason : thrown;
      log.warn({ err }, 'a script failed');
      await store.fail(
        id,
        err instanceof Refusal ? err.message : 'The script could not be written.',
      );
    } finally {
      clearTimeout(timer);
      closing.signal.removeEventListener('abort', onClose);
    }
  }

  return {
    open: (loaded) => void (parts = loaded),
    capacity,

    async start(request) {
      const slots = await capacity();
      // Planning is the costly part, so a server that is plainly full refuses before it.
      if (!(await store.hasRoom(slots))) throw queueFull(slots);
      const { show, plan } = planBriefing(request, now());
      const id = await store.admit(plan, slots);
      if (!id) throw queueFull(slots);
      const written = writeScript(id, show)
        .catch((err) => log.error({ err }, 'could not save a script'))
        .finally(() => writing.delete(written));
      writing.add(written);
      await parts.queue.dispatch(id);
      return id;
    },

    async close() {
      closing.abort();
      await Promise.all(writing);
    },
  };
}
