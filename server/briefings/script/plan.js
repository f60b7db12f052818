import { randomInt } from 'node:crypto';
import { briefingRequestSchema, requestFor } from '#core/briefing/request.js';
import { planShow } from '#core/briefing/show.js';
import { DEFAULT_COHOST_IDS } from '#core/cohosts.js';
import { openMarket } from '../../market/index.js';
import { sampleRecords } from '../../market/sample/index.js';
import { sourceOver } from '../../market/source.js';

/** The show for the writer, and what the runner needs to know before there is a script. */
export function planBriefing(request, now) {
  const show = planShow(request, { now, seed: randomInt(2 ** 31) });
  const date = new Date(now).toLocaleDateString('en-US', {
    dateStyle: 'long',
    timeZone: request.timeZone,
  });
  const plan = {
    title: `${request.title || 'Your portfolio'}, ${date}`,
    cohosts: show.cohosts.map(({ id, name, voice }) => ({ id, name, voice })),
    music: request.music,
    mood: show.mood,
    chapterCount: show.chapters.length,
  };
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
