import { answerRequests } from '../../models/model-process.js';
import { writeParts } from '../engine/parts.js';
import { warmPhonemizer } from './phonemes.js';
import { loadSynthesizer } from './synthesizer.js';

// The first line is slow while the kernels compile, and no listener should wait for that.
const WARM_UP = { voice: { id: 'af_heart' }, spoken: 'Hello.' };

let synthesizer;

answerRequests(async ({ cut, load, line }) => {
  if (line) return { samples: await synthesizer.speak(line) };
  if (cut) await writeParts(cut.modelPath, cut.folder);
  if (load) {
    await warmPhonemizer();
    synthesizer = await loadSynthesizer(load);
    await synthesizer.speak(WARM_UP);
  }
  return {};
});
