import { asText, cutTo, percentOf } from '../money/decimal.js';
import { SPOKEN_REASONS } from './gains-schema.js';

// Enough for the ear. With every digit, whole-number quantities could be solved for.
const SPOKEN_PLACES = 4;

const cutOff = (pct) => pct && asText(cutTo(pct, SPOKEN_PLACES));

const sharedReason = (leftOut) =>
  SPOKEN_REASONS.find((reason) => leftOut.length && leftOut.every(({ code }) => code === reason));

/**
 * What the cohosts may know of a valuation: the `gains` of a briefing request. In percentages
 * mode it holds no amount, and until the listener has chosen a mode there is nothing.
 */
export function gainsToSpeak({ rows, total }, mode) {
  if (mode !== 'amounts' && mode !== 'percentages') return undefined;
  const held = rows.filter(({ gainPct }) => gainPct !== null);
  if (held.length === 0 && total.leftOut.length === 0) return undefined;

  const withAmounts = mode === 'amounts';
  const amounts = (from) =>
    withAmounts && from && { value: from.value, gain: from.gain, dayChange: from.dayChange };
  const symbols = (list) => list.map(({ symbol }) => symbol);
  return {
    ...(withAmounts && { currency: total.currency }),
    converted: total.converted,
    total: {
      ...amounts(total),
      gainPct: cutOff(total.gainPct),
      dayPct: cutOff(total.dayPct),
      leftOut: symbols(total.leftOut),
      leftOutReason: sharedReason(total.leftOut) ?? null,
      dayLeftOut: symbols(total.dayLeftOut),
    },
    positions: held.map(({ holding: { symbol, type }, shown, gainPct }) => ({
      symbol,
      type,
      ...amounts(shown),
      gainPct: cutOff(gainPct),
      dayPoints: shown?.dayChange ? cutOff(percentOf(shown.dayChange, total.dayBase)) : null,
    })),
  };
}
