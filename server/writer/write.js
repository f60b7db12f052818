import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { talkBudgetOf } from '#core/briefing/dialogue/budget.js';
import { mergeDialogue } from '#core/briefing/dialogue/merge.js';
import { Refusal } from '#core/refusal.js';
import { messagesFor } from './prompt.js';
import { ModelFault, readReply } from './reply.js';

export const TIMING = {
  // From here on, the phrasebook words the chapters that the model has not.
  cutoffMs: 20_000,
  // A model that has given nothing by now has failed, inside the 30 s that a script may take.
  deadlineMs: 29_000,
};

// Servers batch requests, so a few at once finish more chapters. Many would delay the first.
const CHAPTERS_AT_ONCE = 2;

const failure = (code, reason) => new Refusal(code, `The AI model ${reason}.`, { status: 502 });

async function askTwice(ask, request) {
  for (let attempt = 1; ; attempt++) {
    try {
      return readReply(await ask({ ...request, seed: randomInt(2 ** 31) }));
    } catch (error) {
      if (!(error instanceof ModelFault)) throw error;
      if (request.signal.aborted) return null;
      if (attempt === 2) throw failure('model_failed', `${error.message}, on both tries`);
    }
  }
}

/** The show's chapters in order, each as soon as it is worded. */
export async function* writeShow(
  show,
  { ask, signal = new AbortController().signal, timing, log },
) {
  const finished = new AbortController();
  const stop = AbortSignal.any([finished.signal, signal]);
  const nullAfter = (ms) => sleep(ms, null, { signal: stop }).catch(() => null);
  const [cutoff, deadline] = [timing.cutoffMs, timing.deadlineMs].map(nullAfter);
  const said = new Set();
  const limit = pLimit(CHAPTERS_AT_ONCE);

  const jobs = show.chapters.map((chapter) => {
    const draft = show.draft(chapter.index);
    const reply =
      draft &&
      limit(() =>
        askTwice(ask, { messages: messagesFor({ show, chapter, draft, said }), signal: stop }),
      );
    // A failure is thrown when its chapter is due, if the show gets that far.
    reply?.catch(() => {});
    return { chapter, draft, reply };
  });

  const linesOf = (chapter, draft, segments) =>
    mergeDialogue(draft, segments, {
      cohosts: show.cohosts,
      name: chapter.name,
      said,
      mostWords: talkBudgetOf(draft, show),
      onFaults: (faults) => log?.info({ faults }, "some of the model's talk was dropped"),
    });

  let answered = false;
  try {
    for (const { chapter, draft, reply } of jobs) {
      const segments = reply && (await Promise.race([reply, answered ? cutoff : deadline]));
      signal.throwIfAborted();
      answered ||= Boolean(segments);
      if (reply && !answered) throw failure('model_timeout', 'did not answer within 30 seconds');
      yield show.perform(chapter.index, segments && linesOf(chapter, draft, segments));
    }
  } finally {
    limit.clearQueue();
    finished.abort();
  }
}
