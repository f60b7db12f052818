import { briefingRequestSchema, requestFor } from '#core/briefing/request.js';
import { DEFAULT_COHOST_IDS } from '#core/cohosts.js';
import { openMarket } from '../../market/index.js';
import { sampleRecords } from '../../market/sample/index.js';
import { sourceOver } from '../../market/source.js';
import { planBriefing } from './plan.js';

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
  await planBriefing(briefingRequestSchema.parse(request), now);
}
