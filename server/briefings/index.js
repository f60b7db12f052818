// A briefing, from request to file:
//   1. `start`, below, has the editor judge its news, and script/plan.js plans the show.
//   2. jobs/slots.js gives it a voicing slot: store/ saves it, and jobs/queue.js gets its id.
//   3. script/write.js saves its script, a chapter at a time.
//   4. jobs/worker.js takes the job, here or on another machine, and jobs/attempt.js passes the
//      script through voicing/, saving the stream's pieces and at last the MP3.
//   5. status.js tells the listener how far it is, and jobs/sweep.js removes it after an hour.
import { Refusal } from '#core/refusal.js';
import { createFairQueue } from '../concurrency/fair-queue.js';
import { logFailure, repeat } from '../concurrency/repeat.js';
import { createSlots } from './jobs/slots.js';
import { sweepBriefings } from './jobs/sweep.js';
import { planBriefing } from './script/plan.js';
import { createScriptWriting } from './script/write.js';
import { HEARTBEAT_MS } from './store/timing.js';

// The editor may take 2 s over each, and the last in line must still be answered in time.
const STARTS = { what: 'briefings', running: 16, runningEach: 2, waiting: 112, waitingEach: 14 };

const notNow = (code, reason) =>
  new Refusal(code, `${reason} Try again shortly.`, { status: 503, retryAfterSeconds: 10 });

/**
 * Makes briefings. It answers 503 until `open` gives it the workers, whose voices take a while to
 * load: `{capacity(), preview(lines, signal)}`, for the one in this process or for all the others.
 */
export function createBriefings(parts) {
  const { storage, store, editor, now, log } = parts;
  const slots = createSlots(parts);
  const scripts = createScriptWriting(parts);
  const starts = createFairQueue(STARTS);
  let unavailable = notNow('starting', 'The server is still loading its voices.');
  let workers;
  let sweeping;

  async function requireCapacity() {
    if (unavailable) throw unavailable;
    const capacity = await workers.capacity();
    if (capacity === 0) throw notNow('no_voices', 'No voices are running on the server.');
    return capacity;
  }

  async function start(request, client) {
    const capacity = await requireCapacity();
    // Planning is the costly part, so a server that is plainly full refuses before it.
    await slots.checkRoom(client, capacity);
    const { show, plan } = await planBriefing(await editor.review(request, now()), now());
    const id = await slots.admit({ client, plan, clips: request.clips }, capacity);
    scripts.start(id, show);
    return id;
  }

  async function sweep() {
    await sweepBriefings(parts);
    await slots.reassign(await workers.capacity());
  }

  return {
    sweep,

    open(loadedWorkers) {
      workers = loadedWorkers;
      unavailable = null;
      sweeping = repeat(sweep, HEARTBEAT_MS, logFailure(log));
    },

    /** The id of a new briefing, which is written and voiced from here on. */
    start: (request, client) => starts.run(client, () => start(request, client)),

    preview: (lines, signal) => requireCapacity().then(() => workers.preview(lines, signal)),

    /** Rejects with the reason why no briefing can be made, other than a full queue. */
    async checkHealth() {
      await requireCapacity();
      await Promise.all([storage.checkWritable(), store.checkSpace()]).catch((error) => {
        throw error instanceof Refusal ? notNow(error.code, error.message) : error;
      });
    },

    async close() {
      unavailable = notNow('stopping', 'The server is restarting.');
      await Promise.all([sweeping?.close(), scripts.close()]);
    },
  };
}
