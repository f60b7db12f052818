import { Refusal } from '#core/refusal.js';

/** The feed could not answer. The reason holds no address, key or symbol, so it can be logged. */
export class FeedFailure extends Refusal {
  constructor(reason, { retryAfterSeconds, rejected = false, detail } = {}) {
    super('feed_unavailable', `The market feed ${reason}.`, {
      status: retryAfterSeconds ? 503 : 502,
      retryAfterSeconds,
    });
    /** The feed is up but turned this request down, as some do for an unknown symbol. */
    this.rejected = rejected;
    /** May quote the reply, so only check-feed shows it. */
    Object.defineProperty(this, 'detail', { value: detail });
  }
}
