import { once } from 'node:events';
import { crc32 } from 'node:zlib';
import { Refusal } from '#core/refusal.js';
import { promptFor } from './prompt.js';
import { ModelFault, readReply, replySchema } from './reply.js';

export const TIMING = {
  // A chapter lasts longer than this, so a briefing that waits its turn never leaves the voices idle.
  turnMs: 6000,
  // From here on, chapters get the code's choice.
  cutoffMs: 20_000,
  // A model that has given nothing by now has failed, inside the 30 s that a script may take.
  deadlineMs: 29_000,
};

const failure = (code, reason) => new Refusal(code, `The AI model ${reason}.`, { status: 502 });

/** One chapter's choice, tried twice. Null when the model had no time for it. */
async function choose({ model, offer, personas, meter, ...waiting }) {
  const talkers = model.canTalk && offer.talk ? personas : [];
  const prompt = promptFor({ offer, personas, canTalk: model.canTalk });
  const schema = replySchema(
    offer,
    talkers.map(({ id }) => id),
  );
  for (let attempt = 1; ; attempt++) {
    // The same chapter gets the same arrangement, and a second try a different one.
    const seed = crc32(prompt.user, attempt) >>> 1;
    try {
      const reply = await model.ask({ ...prompt, offer, talkers, schema, seed, ...waiting });
      meter.tokens += reply?.tokens ?? 0;
      return reply && readReply(reply, schema);
    } catch (error) {
      if (waiting.signal.aborted || !(error instanceof ModelFault)) throw error;
      if (attempt === 2) throw failure('model_failed', `${error.message}, on both tries`);
    }
  }
}

/** What `work` gives, or null once `ms` have passed. Either way the work is then told to stop. */
async function within(ms, signal, work) {
  const done = new AbortController();
  const stop = AbortSignal.any([done.signal, signal]);
  const timer = setTimeout(() => done.abort(), ms);
  try {
    return await Promise.race([once(stop, 'abort').then(() => null), work(stop)]);
  } finally {
    clearTimeout(timer);
    done.abort();
  }
}

/** The show's chapters in order, each as soon as it is arranged. */
export async function* writeShow(show, { model, signal = new AbortController().signal, timing }) {
  const started = performance.now();
  const msUntil = (limit) => limit - (performance.now() - started);
  const meter = { tokens: 0 };
  // Until the model has answered or made this show wait in line, its silence counts as a failure.
  let excused = false;

  async function arrange(offer) {
    if (meter.tokens >= model.tokenBudget || msUntil(timing.cutoffMs) <= 0) return null;
    const ms = msUntil(excused ? timing.cutoffMs : timing.deadlineMs);
    const outcome = await within(ms, signal, async (stop) => ({
      choice: await choose({
        model,
        offer,
        personas: show.personas,
        meter,
        signal: stop,
        patienceMs: timing.turnMs,
        // A little late, so that a reply cut off by the clock is never taken for the model's fault.
        endsAt: Date.now() + ms + 500,
      }),
    }));
    signal.throwIfAborted();
    if (!outcome && !excused) throw failure('model_timeout', 'did not answer within 30 seconds');
    excused = true;
    return outcome?.choice;
  }

  for (let index = 0; index < show.chapters.length; index++) {
    signal.throwIfAborted();
    const offer = show.offer(index);
    yield show.perform(index, (offer && (await arrange(offer))) ?? undefined);
  }
}
