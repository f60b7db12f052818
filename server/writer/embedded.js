import { Refusal } from '#core/refusal.js';
import { startModelProcess } from '../models/model-process.js';
import { grammarFor } from './grammar.js';
import { ModelFault } from './reply.js';
import { createTurns } from './turns.js';

const CHILD = new URL('./child.js', import.meta.url);
const LOAD_MS = 300_000;
// The child stops itself when a request's time is up. One that is still silent after this has hung.
const GRACE_MS = 15_000;

/** A GGUF model in a child process, which is replaced when it dies or hangs. */
export async function openEmbeddedModel({ canTalk, tokenBudget, log, script = CHILD, ...load }) {
  const inTurn = createTurns();
  let closed = false;
  let current = null;

  function start() {
    const child = startModelProcess(script);
    const loaded = child.ask({ load }, LOAD_MS);
    loaded.catch(child.stop);
    const running = { ...child, loaded };
    child.ended.then(() => current === running && (current = null));
    return running;
  }

  async function run({ system, user, offer, talkers, seed, endsAt }) {
    if (closed) throw new ModelFault('was shut down');
    const child = (current ??= start());
    try {
      await child.loaded;
      const question = { system, user, seed, endsAt, grammar: grammarFor(offer, talkers) };
      return await child.ask({ question }, endsAt - Date.now() + GRACE_MS);
    } catch (err) {
      if (!closed) log?.warn({ err }, "the writer's process failed and will be replaced");
      child.stop();
      await child.ended;
      throw new ModelFault('stopped unexpectedly');
    }
  }

  current = start();
  await current.loaded.catch((error) => {
    const advice = 'Check that it is a whole GGUF file of a chat model.';
    const message = `Could not load the writer's model ${load.path} (${error.message}). ${advice}`;
    throw new Refusal('model_unavailable', message, { status: 503 });
  });

  return {
    canTalk,
    tokenBudget,
    pid: () => current?.pid,
    ask: (question) => inTurn(() => run(question), question),
    async close() {
      closed = true;
      current?.stop();
      await current?.ended;
    },
  };
}
