import { randomInt } from 'node:crypto';
import { planShow } from '#core/briefing/show.js';

/** The show for the writer, and what the recorder needs to know before there is a script. */
export function planBriefing(request, now) {
  const show = planShow(request, { now, seed: randomInt(2 ** 31) });
  const plan = { music: request.music, mood: show.mood, chapterCount: show.chapters.length };
  return { show, plan };
}
