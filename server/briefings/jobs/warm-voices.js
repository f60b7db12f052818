import { fixedLines } from '#core/briefing/wording/fixed-lines.js';
import { COHOSTS } from '#core/cohosts.js';
import { DAY_MS } from '#core/market/history.js';
import { warmMixer } from '../../audio/mix.js';

// Greetings name the weekday, and each call gives three days' worth.
const linesForAWeek = (now, sample) =>
  [0, 3, 5].flatMap((days) => fixedLines({ now: now + days * DAY_MS, sample }));

/** The voices that are `opening`, with the greetings voiced ahead so that a stream can start at once. */
export async function warmVoices(opening, { now = Date.now, sample, onProgress }) {
  const [voices] = await Promise.all([opening, warmMixer()]);
  const lines = linesForAWeek(now(), sample);
  await voices.keep(lines.slice(0, COHOSTS.length), { onProgress });
  // The lines after today's only help, so a briefing may go ahead of them or do without.
  voices.keep(lines.slice(COHOSTS.length)).catch(() => {});
  return voices;
}
