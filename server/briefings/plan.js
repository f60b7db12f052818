import { randomInt } from 'node:crypto';
import { briefingRequestSchema } from '#core/briefing/request.js';
import { planShow } from '#core/briefing/show.js';
import { DEFAULT_COHOST_IDS } from '#core/cohosts.js';
import { openWriter } from '../writer/index.js';

export const openWriterFor = ({ modelsDir, writerModel, writerUrl }, options) =>
  openWriter({ modelsDir, model: writerModel, url: writerUrl, ...options });

/** The show for the writer, and what the recorder needs to know before there is a script. */
export function planBriefing(request, now) {
  const show = planShow(request, { now, seed: randomInt(2 ** 31) });
  const plan = { music: request.music, mood: show.mood, chapterCount: show.chapters.length };
  return { show, plan };
}

/** Plans a throwaway show, so that the first listener does not wait for cold code. */
export function warmPlanner(now) {
  const asOf = new Date(now).toISOString();
  const quotes = [{ symbol: 'A', type: 'stock', price: 2, prevClose: 1.9, currency: 'USD', asOf }];
  const request = { quotes, cohostIds: DEFAULT_COHOST_IDS, length: 'short' };
  planBriefing(briefingRequestSchema.parse(request), now);
}
