const HOUR_MS = 60 * 60 * 1000;

const CACHE_TRUST_MS = 72 * HOUR_MS;
export const SANDBOX_DAYS = 30;

export const NO_ENTITLEMENT = Object.freeze({ radioMode: false, expiresAt: null, checkedAt: null });

/**
 * Whether the last verified entitlement opens Radio Mode now. One rule serves a fresh check and a
 * cached one: a verdict is trusted for under 72 hours, and a known expiry beats it. A verdict
 * dated in the future means that the clock was turned back, so its age is unknown.
 */
export function allowsRadioMode({ radioMode, expiresAt, checkedAt }, now) {
  const age = now - Date.parse(checkedAt);
  const trusted = age >= 0 && age < CACHE_TRUST_MS;
  return radioMode && trusted && (expiresAt === null || Date.parse(expiresAt) > now);
}

export const sandboxExpiry = (now) => new Date(now + SANDBOX_DAYS * 24 * HOUR_MS).toISOString();
