import { fixedLines } from '#core/briefing/wording/fixed-lines.js';
import { COHOSTS } from '#core/cohosts.js';
import { DAY_MS } from '#core/market/history.js';
import { warmMixer } from '../../audio/mix.js';
import { openVoices as openKokoro } from '../../voices/index.js';

// Greetings name the weekday, and each call gives three days' worth.
const linesForAWeek = (now, sample) =>
  [0, 3, 5].flatMap((days) => fixedLines({ now: now + days * DAY_MS, sample }));

/** Loads the voices, with the greetings voiced ahead so that a stream can start at once. */
export async function loadVoices(parts) {
  const { config, now = Date.now, sample, onProgress, log, own, openVoices = openKokoro } = parts;
  const { modelsDir, voiceProcesses: processes } = config;
  const loading = openVoices({ modelsDir, processes, onProgress, log }).then(own);
  const [voices] = await Promise.all([loading, warmMixer()]);
  const lines = linesForAWeek(now(), sample);
  await voices.keep(lines.slice(0, COHOSTS.length), { onProgress });
  // The lines after today's only help, so a briefing may go ahead of them or do without.
  voices.keep(lines.slice(COHOSTS.length)).catch(() => {});
  return voices;
}
