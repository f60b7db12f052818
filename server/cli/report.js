import { asText } from '#core/money/decimal.js';

/** What `brief --json` prints. A position's amounts are in its own currency. */
export function jsonReport({ rows, total }, segments) {
  return {
    positions: rows.map(({ holding, quote, changePct, own, gainPct }) => ({
      symbol: holding.symbol,
      currency: quote?.currency ?? null,
      price: quote && asText(quote.price),
      changePct,
      value: own?.value ?? null,
      gain: own?.gain ?? null,
      gainPct,
    })),
    total: {
      currency: total.currency,
      value: total.value,
      gain: total.gain,
      dayChange: total.dayChange,
      leftOut: total.leftOut.map(({ symbol }) => symbol),
    },
    segments,
  };
}
