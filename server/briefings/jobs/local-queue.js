import { fixedLines } from '#core/briefing/wording/fixed-lines.js';
import { cohostById } from '#core/cohosts.js';
import { warmMixer } from '../../audio/mix.js';
import { openVoices } from '../../voices/index.js';
import { createRunner } from './runner.js';

/** A voicing queue that hands each briefing straight to the runner in this process. */
export function queueOver(runner) {
  return {
    runner,
    capacity: async () => runner.slots,
    dispatch: async (id) => runner.start(id),
    close: () => runner.close(),
  };
}

/** Loads the voices, with every greeting voiced ahead so that a stream can start at once. */
export async function openLocalQueue({ config, store, leases, onProgress, log }) {
  const { modelsDir, voiceProcesses: processes } = config;
  const voices = await openVoices({ modelsDir, processes, onProgress, log });
  const fixed = fixedLines().map(({ cohostId, ...line }) => ({
    ...line,
    voice: cohostById(cohostId).voice,
  }));
  const greetings = fixed.filter(({ greeting }) => greeting);
  await Promise.all([voices.keep(greetings, { onProgress }), warmMixer()]);
  // The other fixed lines only help, so a briefing may go ahead of them or do without.
  voices.keep(fixed.filter(({ greeting }) => !greeting)).catch(() => {});
  const queue = queueOver(createRunner({ store, leases, voices, log }));
  return { ...queue, close: () => queue.close().finally(() => voices.close()) };
}
