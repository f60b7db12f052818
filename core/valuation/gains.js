import { asText, cutTo } from '../money/decimal.js';
import { roundPercent } from '../money/format.js';
import { leastBy, mostBy, sortedBy } from '../sorting.js';
import { SPOKEN_REASONS } from './gains-schema.js';

const AMOUNT_PLACES = 12;
const RANKED_POSITIONS = 3;
const POSITION_AMOUNTS = ['value', 'gain', 'dayChange', 'realised', 'income'];
const TOTAL_AMOUNTS = [...POSITION_AMOUNTS, 'currencyGain', 'overallGain', 'dayCurrencyChange'];

const MODES = {
  amounts: {
    amounts: (from, names) =>
      from &&
      Object.fromEntries(
        names.map((name) => [name, from[name] && asText(cutTo(from[name], AMOUNT_PLACES))]),
      ),
    percent: (pct) => pct,
    tells: ({ shown, gainPct }) => shown !== null || gainPct !== null,
  },
  // With more digits than are spoken, costs and the ratios of quantities could be solved for.
  percentages: {
    amounts: () => null,
    percent: (pct) => pct && asText(roundPercent(pct)),
    tells: ({ gainPct }) => gainPct !== null,
  },
};

const named = ({ holding: { symbol, type } }) => ({ symbol, type });

const symbols = (list) => list.map(({ symbol }) => symbol);

const sharedReason = (leftOut) =>
  SPOKEN_REASONS.find((reason) => leftOut.length && leftOut.every(({ code }) => code === reason));

/** Who pushed the day hardest in its own direction, and who pulled hardest against it. */
function forcesOf(moving, dayChange) {
  if (moving.length < 2 || !Number(dayChange)) return { driver: null, drag: null };
  const shareOf = ({ shown }) => shown.dayChange / dayChange;
  const [driver, drag] = [mostBy(moving, shareOf), leastBy(moving, shareOf)];
  const share = shareOf(driver) > 1.02 ? 'all' : shareOf(driver) > 0.5 ? 'most' : 'top';
  return { driver: { ...named(driver), share }, drag: shareOf(drag) < 0 ? named(drag) : null };
}

function totalToSpeak(total, { amounts, percent }) {
  const periods = Object.entries(total.periods).map(([name, period]) => [
    name,
    period && { ...amounts(period, ['gain']), pct: percent(period.pct), assumed: period.assumed },
  ]);
  return {
    ...amounts(total, TOTAL_AMOUNTS),
    gainPct: percent(total.gainPct),
    dayPct: percent(total.dayPct),
    dayCurrencyPct: percent(total.dayCurrencyPct),
    periods: Object.fromEntries(periods),
    leftOut: symbols(total.leftOut),
    leftOutReason: sharedReason(total.leftOut) ?? null,
    dayLeftOut: symbols(total.dayLeftOut),
  };
}

/**
 * What the cohosts may know of a valuation: the `gains` of a briefing request. In percentages
 * mode it holds no amount, and until the listener has chosen a mode there is nothing.
 */
export function gainsToSpeak({ rows, total }, modeName) {
  const mode = MODES[modeName];
  if (!mode) return undefined;
  const told = rows.filter(mode.tells);
  if (told.length === 0 && total.leftOut.length === 0 && total.dayPct === null) return undefined;

  const moving = rows.filter(({ shown }) => Number(shown?.dayChange));
  const ranked = sortedBy(moving, ({ shown }) => -Math.abs(shown.dayChange)).slice(
    0,
    RANKED_POSITIONS,
  );
  return {
    ...(modeName === 'amounts' && { currency: total.currency }),
    converted: total.converted,
    oldRates: total.oldRates,
    total: { ...totalToSpeak(total, mode), ...forcesOf(moving, total.dayChange) },
    positions: told.map((row) => ({
      ...named(row),
      ...mode.amounts(row.soldOut ? { ...row.shown, gain: null } : row.shown, POSITION_AMOUNTS),
      gainPct: mode.percent(row.gainPct),
      dayRank: ranked.indexOf(row) + 1 || null,
    })),
  };
}
