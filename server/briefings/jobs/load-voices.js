import { fixedLines } from '#core/briefing/wording/fixed-lines.js';
import { cohostById } from '#core/cohosts.js';
import { warmMixer } from '../../audio/mix.js';
import { openVoices as openKokoro } from '../../voices/index.js';

/** Loads the voices, with every greeting voiced ahead so that a stream can start at once. */
export async function loadVoices({ config, onProgress, log, own, openVoices = openKokoro }) {
  const { modelsDir, voiceProcesses: processes } = config;
  const voices = own(await openVoices({ modelsDir, processes, onProgress, log }));
  const fixed = fixedLines().map(({ cohostId, ...line }) => ({
    ...line,
    voice: cohostById(cohostId).voice,
  }));
  const greetings = fixed.filter(({ greeting }) => greeting);
  await Promise.all([voices.keep(greetings, { onProgress }), warmMixer()]);
  // The other fixed lines only help, so a briefing may go ahead of them or do without.
  voices.keep(fixed.filter(({ greeting }) => !greeting)).catch(() => {});
  return voices;
}
