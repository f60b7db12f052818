import { randomInt } from 'node:crypto';
import { briefingRequestSchema, requestFor } from '#core/briefing/request.js';
import { planShow } from '#core/briefing/show.js';
import { DEFAULT_COHOST_IDS } from '#core/cohosts.js';
import { openMarket } from '../../market/index.js';
import { sampleRecords } from '../../market/sample/index.js';
import { openWriter } from '../../writer/index.js';

export const openWriterFor = ({ modelsDir, writerModel, writerUrl }, options) =>
  openWriter({ modelsDir, model: writerModel, url: writerUrl, ...options });

/** A market as the `source` of `requestFor`. */
export const sourceOver = (market) => ({
  news: ({ symbol, type }) => market.news(symbol, type),
  fundamentals: ({ symbol, type }) => market.fundamentals(symbol, type),
});

/** The show for the writer, and what the runner needs to know before there is a script. */
export function planBriefing(request, now) {
  const show = planShow(request, { now, seed: randomInt(2 ** 31) });
  const plan = { music: request.music, mood: show.mood, chapterCount: show.chapters.length };
  return { show, plan };
}

/** Plans the largest kind of show and drops it, so that the first listener meets no cold code. */
export async function warmPlanner(now) {
  const market = await openMarket({ feed: 'sample', now: () => now });
  const symbols = sampleRecords(now).instruments.map(({ symbol }) => symbol);
  const quotes = await market.quotes(symbols.filter((_, index) => index % 2 === 0));
  const choices = { cohostIds: DEFAULT_COHOST_IDS, length: 'long' };
  const request = await requestFor({
    items: quotes,
    quotes,
    source: sourceOver(market),
    now,
    ...choices,
  });
  planBriefing(briefingRequestSchema.parse(request), now);
}
