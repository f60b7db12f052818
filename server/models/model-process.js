import { fork } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import { untilHung } from './hang-watch.js';

const NICENESS = 5;
const LOWEST_PRIORITY = 19;

// One heap for all threads strands no freed memory, and a heap that keeps what is freed saves
// asking the system for the same pages with every sentence.
const GLIBC_HEAP = {
  MALLOC_ARENA_MAX: '1',
  MALLOC_MMAP_THRESHOLD_: String(2 ** 22),
  MALLOC_TRIM_THRESHOLD_: String(2 ** 24),
};

/** The process died or hung, as opposed to refusing a request. */
export class ProcessLost extends Error {}

/** A child process that answers one request at a time. `ended` resolves once it is gone. */
export function startModelProcess(script, execArgv = []) {
  const child = fork(script, {
    execArgv,
    // It makes no connections, and loading certificates would slow its start.
    env: { ...process.env, ...GLIBC_HEAP, NODE_EXTRA_CA_CERTS: undefined },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // Requests for quotes must not wait behind a model, nor other programs starve it.
  if (child.pid) setPriority(child.pid, Math.min(LOWEST_PRIORITY, getPriority() + NICENESS));

  const stop = () => child.kill('SIGKILL');
  let loss;
  let waiting;
  const ended = new Promise((resolve) => {
    const lose = (cause) => {
      loss ??= new ProcessLost(`A model's process stopped (${cause}).`);
      waiting?.reject(loss);
      resolve();
    };
    child.on('exit', (code, signal) => lose(signal ?? `exit code ${code}`));
    child.on('error', (error) => {
      stop();
      lose(error.code);
    });
  });
  child.on('message', (reply) =>
    reply.error ? waiting.reject(new Error(reply.error)) : waiting.resolve(reply),
  );

  function endAsHung() {
    loss = new ProcessLost("A model's process stopped answering.");
    stop();
  }

  async function ask(request, patienceMs) {
    if (loss) throw loss;
    const watch = new AbortController();
    untilHung(child.pid, patienceMs, watch.signal).then(endAsHung, () => {});
    try {
      return await new Promise((resolve, reject) => {
        waiting = { resolve, reject };
        child.send(request);
      });
    } finally {
      watch.abort();
    }
  }

  return { pid: child.pid, ask, stop, ended };
}

/** The child's side: replies to each request with `await answer(request)`, or with its error. */
export function answerRequests(answer) {
  // Ctrl-C reaches the whole process group, but the parent decides when its children stop.
  process.on('SIGINT', () => {});
  process.on('disconnect', () => process.exit());
  process.on('message', async (request) => {
    const reply = await answer(request).catch((error) => ({ error: error.message }));
    process.send(reply, () => {});
  });
}
