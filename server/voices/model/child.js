import { setImmediate as tick } from 'node:timers/promises';
import { answerRequests } from '../../models/model-process.js';
import { toPhonemes } from './phonemes.js';
import { loadSynthesizer } from './synthesizer.js';

const PRACTICE = { voice: { id: 'af_heart' }, spoken: 'Hello.' };
const PRACTICE_SENTENCE = 'Shares rose two point five percent today, while the dollar was lower.';
const PRACTICE_ROUNDS = 8;

let synthesizer;
let warmedUp;
let hasWork = false;

/** The first lines are slow while eSpeak and the kernels compile, so idle time is used for that. */
async function warmUpWhileIdle() {
  const steps = [
    ...Array(PRACTICE_ROUNDS).fill(() => toPhonemes(PRACTICE_SENTENCE, PRACTICE.voice.id)),
    () => synthesizer.speak(PRACTICE),
  ];
  for (const step of steps) {
    await tick();
    if (!hasWork) await step();
  }
}

answerRequests(async ({ derive, load, line }) => {
  if (derive)
    await (await import('../engine/parts.js')).writeParts(derive.modelPath, derive.folder);
  if (load) {
    synthesizer = await loadSynthesizer(load);
    // A fault here shows again with the first line, whose caller is told of it.
    warmedUp = warmUpWhileIdle().catch(() => {});
  }
  if (!line) return {};
  hasWork = true;
  await warmedUp;
  return { samples: await synthesizer.speak(line) };
});
