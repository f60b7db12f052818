import { z } from 'zod';
import { voiceSchema } from '#core/cohosts.js';
import { Refusal } from '#core/refusal.js';
import { speakText } from '#core/speech/index.js';
import { boundedList } from '#core/validate.js';
import { createFairQueue } from '../concurrency/fair-queue.js';
import { PREVIEW_TIMEOUT_MS } from '../previews/relay.js';

const MOST_LINES = 4;
const MOST_CHARACTERS = 240;
const PREVIEWS_PER_MINUTE = 60;
const QUEUE = { what: 'previews', running: 4, runningEach: 1, waiting: 32, waitingEach: 4 };

const TOO_LONG = `a preview speaks at most ${MOST_CHARACTERS} characters`;
const TOO_SLOW = new Refusal('voices_busy', 'The voices are busy. Try again shortly.', {
  status: 503,
  retryAfterSeconds: 5,
});

const lineSchema = z.object({
  voice: voiceSchema,
  text: z.string().max(MOST_CHARACTERS, TOO_LONG),
});

const bodySchema = z.object({
  lines: boundedList(lineSchema, MOST_LINES).refine(({ length }) => length > 0, 'expected a line'),
});

function toSpoken(lines) {
  const spokenLines = lines.map(({ voice, text }) => {
    const spoken = speakText(text);
    if (/\p{L}/u.test(spoken ?? '')) return { voice, spoken };
    throw new Refusal(
      'unspeakable',
      'The voices cannot read this. Spell it as it sounds in English.',
    );
  });
  // Figures grow when they are spelled out.
  if (spokenLines.reduce((sum, { spoken }) => sum + spoken.length, 0) > MOST_CHARACTERS) {
    throw new Refusal('invalid_input', `lines: ${TOO_LONG}`);
  }
  return spokenLines;
}

export default async function previewRoutes(app, { briefings }) {
  const options = {
    config: { queue: createFairQueue(QUEUE), rateLimit: { max: PREVIEWS_PER_MINUTE } },
    schema: { summary: 'Speaks a few short lines, and answers with an MP3', body: bodySchema },
  };
  // A line cannot be taken back from a voice, so a caller that hangs up keeps its place meanwhile.
  app.post('/preview', options, async (request, reply) => {
    const lines = toSpoken(request.body.lines);
    const signal = AbortSignal.timeout(PREVIEW_TIMEOUT_MS);
    const mp3 = await briefings
      .preview(lines, signal)
      .catch((error) => Promise.reject(signal.aborted ? TOO_SLOW : error));
    reply.type('audio/mpeg');
    return mp3;
  });
}
