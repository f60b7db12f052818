import { standingLines } from '#core/briefing/standing.js';
import { cohostById } from '#core/cohosts.js';
import { warmMixer } from '../audio/mix.js';
import { openVoices } from '../voices/index.js';
import { createRecorder } from './recorder.js';

/** A studio is where briefings are voiced. This one is the recorder of this very process. */
export function studioOver(recorder) {
  return {
    recorder,
    capacity: async () => recorder.slots,
    dispatch: async (id) => recorder.start(id),
    close: () => recorder.close(),
  };
}

/** Loads the voices, with every greeting voiced ahead so that a stream can start at once. */
export async function openLocalStudio({ config, store, leases, onProgress, log }) {
  const { modelsDir, voiceProcesses: processes } = config;
  const voices = await openVoices({ modelsDir, processes, onProgress, log });
  const standing = standingLines().map(({ cohostId, ...line }) => ({
    ...line,
    voice: cohostById(cohostId).voice,
  }));
  const greetings = standing.filter(({ greeting }) => greeting);
  await Promise.all([voices.keep(greetings, { onProgress }), warmMixer()]);
  // The other fixed lines only help, so a briefing may go ahead of them or do without.
  voices.keep(standing.filter(({ greeting }) => !greeting)).catch(() => {});
  const studio = studioOver(createRecorder({ store, leases, voices, log }));
  return { ...studio, close: () => studio.close().finally(() => voices.close()) };
}
