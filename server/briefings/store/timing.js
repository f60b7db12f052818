// These run on the real clock: `--now` fixes only what is said about the market.

/** A script that takes longer, or voicing that stands still for longer, fails its briefing. */
export const PATIENCE_MS = 30_000;

/** A briefing that nobody has asked about for this long is paused. */
export const WANTED_MS = 30_000;

/** A worker that has not renewed its lease for this long is taken for dead. */
export const LEASE_MS = 6000;

export const HEARTBEAT_MS = 1500;

export const LIFETIME_MS = 60 * 60 * 1000;
