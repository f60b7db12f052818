import DataLoader from 'dataloader';
import { currentClient } from '../concurrency/client.js';
import { createFairQueue } from '../concurrency/fair-queue.js';
import { startModelProcess } from '../models/model-process.js';
import { CHILD, prepareClassifier } from './model-files.js';

const TIMEOUT_MS = 60_000;
const RETRY_MS = 60_000;
/** Enough to keep the model busy while this thread is, and few enough to let others in between. */
const BATCH_SIZE = 8;
/** Nearly all its work is the runtime's, so its JavaScript needs neither room nor optimising. */
const SMALL_PROCESS = ['--max-semi-space-size=1', '--no-opt'];
const QUEUE = {
  what: 'sets of headlines',
  running: 1,
  runningEach: 1,
  waiting: 4000,
  waitingEach: 1000,
};

/**
 * The model, in a process of its own. `read({marked, source})` gives `judge`'s answer.
 * A process that dies is started again for the next call; a start that fails, a minute later.
 */
export function openReader({ modelsDir, onProgress, log }) {
  const queue = createFairQueue(QUEUE);
  let child;
  let started;
  let closed = false;

  async function start() {
    const load = await prepareClassifier({ modelsDir, onProgress });
    if (closed) throw new Error('The editor is closed.');
    child = startModelProcess(CHILD, SMALL_PROCESS);
    await child.ask({ load }, TIMEOUT_MS);
    child.ended.then(() => (started = undefined));
  }

  function giveUpForNow(error) {
    child?.stop();
    if (!closed) log?.warn(`Briefings have no news until the editor loads. ${error.message}`);
    setTimeout(() => (started = undefined), RETRY_MS).unref();
    throw error;
  }

  const running = () => (started ??= start().catch(giveUpForNow));

  async function readAll(headlines) {
    await running();
    return (await child.ask({ headlines }, TIMEOUT_MS)).answers;
  }

  const batches = new DataLoader(
    (headlines) => queue.run(currentClient(), () => readAll(headlines)),
    { maxBatchSize: BATCH_SIZE, cache: false },
  );

  return {
    ready: running().catch(() => {}),
    read: (headline) => batches.load(headline),
    pid: () => child?.pid,
    async close() {
      closed = true;
      child?.stop();
      await child?.ended;
    },
  };
}
